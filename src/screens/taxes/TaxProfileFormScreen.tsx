import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {Schemas} from '../../api/types';
import {DateField, FormScreen, SectionTitle, SelectField, useAppForm} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {buildChoiceSchema, buildTextSchema, yup} from '../../utils/validation';
import {RegimeField} from './RegimeField';

type Status = Schemas['IncomeTaxStatus'];

const statuses: Status[] = ['registered', 'unregistered', 'monotributo', 'exempt'];

function isSubjectToWithholding(status: Status): boolean {
  return status === 'registered' || status === 'unregistered';
}

const profileSchema = yup.object({
  income_tax_status: buildChoiceSchema<Status>(),
  regime_code: buildTextSchema().when('income_tax_status', {
    is: isSubjectToWithholding,
    then: schema => schema.required(),
  }),
  excluded_until: buildTextSchema(),
});

export function TaxProfileFormScreen({
  navigation,
  route,
}: ScreenProps<'TaxProfileForm'>): ReactElement {
  const {t} = useTranslation();
  const {supplierId, profile} = route.params;
  const saveProfile = useApiMutation('post', '/suppliers/{id}/tax-profile');
  const form = useAppForm(profileSchema, {
    income_tax_status: profile.income_tax_status ?? 'registered',
    regime_code: String(profile.regime_code ?? ''),
    excluded_until: profile.excluded_until ?? '',
  });
  const {control} = form;
  const isSubject = isSubjectToWithholding(useWatch({control, name: 'income_tax_status'}));

  async function submitProfile(values: yup.InferType<typeof profileSchema>) {
    const terms = {
      regime_code: Number(values.regime_code),
      excluded_until: values.excluded_until || undefined,
    };
    const body = {income_tax_status: values.income_tax_status, ...(isSubject && terms)};
    await saveProfile({path: {id: supplierId}, body});
    navigation.goBack();
  }

  return (
    <FormScreen title={t('withholding.profile')} form={form} onSubmit={submitProfile}>
      <SectionTitle icon="bank-outline" title={t('withholding.incomeTax')} />
      <SelectField
        control={control}
        name="income_tax_status"
        label={t('withholding.status')}
        hint={isSubject ? undefined : t('withholding.notices.not_subject')}
        options={statuses.map(value => ({value, label: t(`withholding.statuses.${value}`)}))}
      />
      {isSubject && (
        <>
          <RegimeField control={control} name="regime_code" label={t('withholding.usualRegime')} />
          <DateField
            control={control}
            name="excluded_until"
            label={t('withholding.excludedUntil')}
            hint={t('withholding.excludedUntilHint')}
            isClearable
          />
        </>
      )}
    </FormScreen>
  );
}
