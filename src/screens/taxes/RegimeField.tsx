import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';

import {useRegimesQuery} from '../../api/taxes';
import {type FieldProps, QueryView, SelectField} from '../../components';
import {useRegimeOptions} from './options';

interface RegimeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Offers the empty value under this label. */
  emptyLabel?: string;
}

/** Chooses the code of an RG 830 regime, once the regimes have loaded. */
export function RegimeField<Values extends FieldValues>({
  emptyLabel,
  ...props
}: RegimeFieldProps<Values>): ReactElement {
  const query = useRegimesQuery();
  const regimeOptions = useRegimeOptions();
  const options = emptyLabel ? [{value: '', label: emptyLabel}, ...regimeOptions] : regimeOptions;
  return <QueryView query={query}>{() => <SelectField {...props} options={options} />}</QueryView>;
}
