import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type FieldProps, SelectField, TextField} from '../../components';
import {useMonthOptions} from '../hr/months';

type PresetFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'>;

export function PeriodField<Values extends FieldValues>(
  props: PresetFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  return <SelectField {...props} label={t('common.period')} options={useMonthOptions()} />;
}

export function StubTitleField<Values extends FieldValues>(
  props: PresetFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField {...props} label={t('payStubs.stubTitle')} hint={t('payStubs.stubTitleHint')} />
  );
}
