import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type FieldProps, SegmentedField} from '../../components';

export function DirectionField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'> & {onChange?(): void},
): ReactElement {
  const {t} = useTranslation();
  const options = (['in', 'out'] as const).map(value => ({
    value,
    label: t(`treasury.directions.${value}`),
  }));
  return <SegmentedField {...props} label={t('treasury.kind')} options={options} />;
}
