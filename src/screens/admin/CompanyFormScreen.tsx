import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {Currency} from '../../api/types';
import {
  CheckboxField,
  FormScreen,
  SectionTitle,
  SegmentedField,
  TaxIdField,
  TextField,
  useAppForm,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useRuntime} from '../../store/contexts';
import {currencies} from '../../utils/decimals';
import {buildChoiceSchema, buildTaxIdSchema, buildTextSchema, yup} from '../../utils/validation';

const companySchema = yup.object({
  legal_name: buildTextSchema().required(),
  tax_id: buildTaxIdSchema().required(),
  address: buildTextSchema(300),
  base_currency: buildChoiceSchema<Currency>(),
  is_withholding_agent: yup.boolean().defined(),
});

export function CompanyFormScreen({navigation, route}: ScreenProps<'CompanyForm'>): ReactElement {
  const {t} = useTranslation();
  const {session} = useRuntime();
  const company = route.params?.company;
  const createCompany = useApiMutation('post', '/companies');
  const updateCompany = useApiMutation('patch', '/companies/{id}');
  const form = useAppForm(companySchema, {
    legal_name: company?.legal_name ?? '',
    tax_id: company?.tax_id ?? '',
    address: company?.address ?? '',
    base_currency: company?.base_currency ?? 'ARS',
    is_withholding_agent: company?.is_withholding_agent ?? false,
  });

  async function saveCompany(values: yup.InferType<typeof companySchema>) {
    const {id} = company
      ? await updateCompany({path: {id: company.id}, body: {...values, version: company.version}})
      : await createCompany({body: values});
    // The switcher and every form read the companies from the account.
    await session.refreshAccount();
    navigation.popTo('Company', {id});
  }

  return (
    <FormScreen
      title={t(company ? 'admin.companies.edit' : 'admin.companies.create')}
      form={form}
      onSubmit={saveCompany}>
      <SectionTitle icon="domain" title={t('common.company')} />
      <TextField
        control={form.control}
        name="legal_name"
        label={t('admin.companies.legalName')}
        autoCapitalize="words"
      />
      <TaxIdField control={form.control} name="tax_id" label={t('common.taxId')} />
      <TextField
        control={form.control}
        name="address"
        label={t('admin.companies.address')}
        hint={t('admin.companies.addressHint')}
      />
      <SegmentedField
        control={form.control}
        name="base_currency"
        label={t('admin.companies.baseCurrency')}
        options={currencies.map(value => ({value, label: t(`common.currencies.${value}`)}))}
      />
      <CheckboxField
        control={form.control}
        name="is_withholding_agent"
        label={t('withholding.agent')}
        hint={t('withholding.agentHint')}
      />
    </FormScreen>
  );
}
