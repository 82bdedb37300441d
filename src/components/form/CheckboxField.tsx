import type {ReactElement} from 'react';
import {type FieldValues, useController} from 'react-hook-form';

import {CheckRow} from '../lists/CheckRow';
import type {FieldProps} from './FieldFrame';

/** A yes-or-no field. */
export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const {field} = useController({control, name});
  return (
    <CheckRow
      title={label}
      subtitle={hint}
      isChecked={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}
