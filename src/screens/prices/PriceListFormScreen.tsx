import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {Currency} from '../../api/types';
import {
  CheckboxField,
  CompanyField,
  CurrencyField,
  FormScreen,
  Notice,
  TextField,
  useAppForm,
} from '../../components';
import {useDefaultCompanyId} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {buildChoiceSchema, buildTextSchema, yup} from '../../utils/validation';

const schema = yup.object({
  company_id: buildTextSchema().required(),
  name: buildTextSchema().required(),
  currency: buildChoiceSchema<Currency>(),
  includes_vat: yup.boolean().defined(),
  archived: yup.boolean().defined(),
});

export function PriceListFormScreen({
  navigation,
  route,
}: ScreenProps<'PriceListForm'>): ReactElement {
  const {t} = useTranslation();
  const list = route.params?.list;
  const mode = route.params?.mode ?? 'create';
  const defaultCompanyId = useDefaultCompanyId();
  const createList = useApiMutation('post', '/price-lists');
  const updateList = useApiMutation('patch', '/price-lists/{id}');
  const form = useAppForm(schema, {
    company_id: list?.company_id ?? defaultCompanyId,
    name: mode === 'edit' ? list?.name : '',
    currency: list?.currency ?? 'ARS',
    includes_vat: list?.includes_vat ?? true,
    archived: list?.archived ?? false,
  });
  const {control} = form;

  async function saveList({
    company_id,
    currency,
    archived,
    ...fields
  }: yup.InferType<typeof schema>) {
    if (list && mode === 'edit') {
      await updateList({path: {id: list.id}, body: {...fields, archived, version: list.version}});
      navigation.goBack();
    } else {
      const {id} = await createList({
        body: {...fields, company_id, currency, copy_from_id: list?.id},
      });
      navigation.replace('PriceList', {id});
    }
  }

  return (
    <FormScreen title={t(`prices.${mode}`)} form={form} onSubmit={saveList}>
      {mode === 'copy' && <Notice tone="info" message={t('prices.copyHint', {name: list?.name})} />}
      {!list && <CompanyField control={control} name="company_id" />}
      <TextField control={control} name="name" label={t('common.name')} />
      {!list && <CurrencyField control={control} name="currency" />}
      <CheckboxField
        control={control}
        name="includes_vat"
        label={t('prices.includesVat')}
        hint={t('prices.includesVatHint')}
      />
      {mode === 'edit' && (
        <CheckboxField
          control={control}
          name="archived"
          label={t('common.archive')}
          hint={t('common.archiveHint')}
        />
      )}
    </FormScreen>
  );
}
