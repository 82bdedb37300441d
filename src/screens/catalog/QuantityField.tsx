import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';

import {DecimalField, type FieldProps} from '../../components';

interface QuantityFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  unit?: string;
  autoFocus?: boolean;
}

export function QuantityField<Values extends FieldValues>({
  unit,
  ...props
}: QuantityFieldProps<Values>): ReactElement {
  return <DecimalField maxPlaceCount={6} suffix={unit} {...props} />;
}
