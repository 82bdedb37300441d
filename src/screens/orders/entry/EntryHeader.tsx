import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useCachedCustomers} from '../../../api/customers';
import {priceListSource} from '../../../api/prices';
import {FilterBand, FilterRow, useDialogs} from '../../../components';
import {useReferenceList} from '../../../hooks/useReferenceData';
import {formatDate} from '../../../utils/dates';
import {describeError} from '../../../utils/i18n';
import {type CustomerChoice, customerPicker} from '../../customers/customerPicker';
import {type EntryStore, listOrderedLines, type OrderEntry} from './orderEntry';
import {useEntryBuilder} from './useEntryBuilder';

/** The customer, the price list and the delivery date. A saved draft keeps its customer. */
export function EntryHeader({store}: {store: EntryStore}): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {customer, list, deliveryDate, draft} = useStore(store);
  const {changeCustomer, changeList} = useTermPickers(store, customer.company_id);

  async function changeDeliveryDate() {
    const date = await dialogs.pickDate({title: t('orders.deliveryDate'), value: deliveryDate});
    if (date) {
      store.setState({deliveryDate: date});
    }
  }

  const showError = (error: unknown) => dialogs.showToast(describeError(error), 'danger');

  return (
    <>
      <FilterBand>
        <FilterRow
          icon="storefront-outline"
          label={t('customers.customer')}
          value={customer.name}
          onPress={draft ? undefined : () => changeCustomer().catch(showError)}
        />
      </FilterBand>
      <FilterBand>
        <FilterRow
          icon="tag-outline"
          label={t('customers.priceList')}
          value={list.name}
          isCompact
          onPress={() => changeList().catch(showError)}
        />
        <FilterRow
          icon="truck-outline"
          label={t('orders.deliveryDate')}
          value={formatDate(deliveryDate)}
          onPress={changeDeliveryDate}
        />
      </FilterBand>
    </>
  );
}

function useTermPickers(store: EntryStore, companyId: string) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {createEntry, priceLines} = useEntryBuilder();
  const useLists = (search: string) => useReferenceList(priceListSource, {search, companyId});

  async function applyTerms(terms: Partial<OrderEntry>) {
    const previous = store.getState();
    const entry = {...previous, ...terms};
    const lines =
      entry.list.id === previous.list.id
        ? entry.lines
        : await priceLines(entry, listOrderedLines(entry));
    store.setState({...terms, lines});
  }

  async function changeCustomer() {
    const picked = await dialogs.pickItem<CustomerChoice>({
      ...customerPicker,
      title: t('customers.customer'),
      useItems: useCachedCustomers,
    });
    if (picked) {
      const {customer, discountPercent, list} = await createEntry(picked.id);
      await applyTerms({customer, discountPercent, list});
    }
  }

  async function changeList() {
    const list = await dialogs.pickItem({
      title: t('customers.priceList'),
      useItems: useLists,
      describeItem: ({name, currency}) => ({
        title: name,
        details: [t(`common.currencies.${currency}`)],
      }),
    });
    if (list) {
      await applyTerms({list});
    }
  }

  return {changeCustomer, changeList};
}
