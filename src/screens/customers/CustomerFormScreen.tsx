import {type ReactElement, useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {
  type AppForm,
  DecimalField,
  FormScreen,
  MoneyField,
  SelectField,
  useAppForm,
} from '../../components';
import {useDefaultCompanyId, useHasPermission, useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {PartyFields} from '../parties/PartyFields';
import {
  buildPartyCreation,
  buildPartyUpdate,
  buildPartyValues,
  partySchema,
  type PartyValues,
} from '../parties/partySchema';
import {useBaseCurrency, useCompanyPriceLists} from './terms';

export function CustomerFormScreen({navigation, route}: ScreenProps<'CustomerForm'>): ReactElement {
  const {t} = useTranslation();
  const customer = route.params?.customer;
  const canAdjust = useHasPermission('customers.adjust');
  const createCustomer = useApiMutation('post', '/customers');
  const updateCustomer = useApiMutation('patch', '/customers/{id}');
  const form = useAppForm(
    partySchema,
    buildPartyValues(customer, useDefaultCompanyId(), useToday()),
  );

  async function saveCustomer(values: PartyValues) {
    const terms = {
      price_list_id: values.price_list_id || undefined,
      discount_percent: values.discount_percent || '0',
      credit_limit: values.credit_limit || '0',
    };
    if (customer) {
      await updateCustomer({
        path: {id: customer.id},
        body: {
          ...buildPartyUpdate(values, customer.version),
          ...terms,
          price_list_id: terms.price_list_id ?? null,
        },
      });
      navigation.goBack();
    } else {
      const {id} = await createCustomer({body: {...buildPartyCreation(values), ...terms}});
      navigation.replace('Customer', {id});
    }
  }

  return (
    <FormScreen
      title={t(customer ? 'customers.edit' : 'customers.create')}
      form={form}
      onSubmit={saveCustomer}>
      <PartyFields control={form.control} isNew={!customer} canSetOpeningBalance={canAdjust}>
        <TermFields form={form} />
      </PartyFields>
    </FormScreen>
  );
}

function TermFields({form: {control, resetField}}: {form: AppForm<PartyValues>}) {
  const {t} = useTranslation();
  const companyId = useWatch({control, name: 'company_id'});
  const currency = useBaseCurrency(companyId);
  const lists = useCompanyPriceLists(companyId);

  // A list belongs to one company.
  useEffect(() => resetField('price_list_id'), [companyId, resetField]);

  return (
    <>
      {lists.length > 0 && (
        <SelectField
          control={control}
          name="price_list_id"
          label={t('customers.priceList')}
          options={[
            {value: '', label: t('customers.noPriceList')},
            ...lists.map(list => ({value: list.id, label: list.name})),
          ]}
        />
      )}
      <DecimalField
        control={control}
        name="discount_percent"
        label={t('customers.discount')}
        maxPlaceCount={4}
        suffix="%"
      />
      <MoneyField
        control={control}
        name="credit_limit"
        label={t('customers.creditLimit')}
        hint={t('customers.creditLimitHint')}
        currency={currency}
      />
    </>
  );
}
