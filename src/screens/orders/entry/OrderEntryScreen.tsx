import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCachedCustomers} from '../../../api/customers';
import {LedgerRow, PagedList, QueryView, Screen, SearchBox, useDialogs} from '../../../components';
import {useCompanyTag, useHasPermission} from '../../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../../navigation/types';
import {describeError} from '../../../utils/i18n';
import {customerPicker} from '../../customers/customerPicker';
import {OrderEditor} from './OrderEditor';
import type {OrderEntry} from './orderEntry';
import {useEntryBuilder} from './useEntryBuilder';
import {useEntryStorage} from './useEntryStorage';
import {buildStorageName, useInitialEntry} from './useInitialEntry';

export function OrderEntryScreen({route: {params = {}}}: ScreenProps<'OrderEntry'>): ReactElement {
  const {t} = useTranslation();
  const storage = useEntryStorage(buildStorageName(params));
  const query = useInitialEntry(params, storage);
  const [startedEntry, setStartedEntry] = useState<OrderEntry>();

  return (
    <Screen
      title={t(params.draft || params.rejectedWriteId ? 'orders.actions.edit' : 'orders.create')}
      isForm>
      <QueryView query={query}>
        {({entry = startedEntry, isRestored = false}) =>
          entry ? (
            <OrderEditor
              initialEntry={entry}
              isRestored={isRestored}
              storage={storage}
              replacesId={params.rejectedWriteId}
            />
          ) : (
            <CustomerSelection onStart={setStartedEntry} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function CustomerSelection({onStart}: {onStart(entry: OrderEntry): void}) {
  const {t} = useTranslation();
  const {showToast} = useDialogs();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();
  const {createEntry} = useEntryBuilder();
  const canManage = useHasPermission('customers.manage');
  const [search, setSearch] = useState('');
  const customers = useCachedCustomers(search);

  return (
    <>
      <SearchBox placeholder={t('orders.customerPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={customers}
        isFiltered={search !== ''}
        empty={{
          icon: 'storefront-outline',
          title: t('customers.emptyTitle'),
          hint: t('customers.emptyHint'),
          action: canManage && {
            label: t('customers.create'),
            onPress: () => navigation.replace('CustomerForm'),
          },
        }}
        renderItem={customer => (
          <LedgerRow
            {...customerPicker.describeItem(customer)}
            details={[customer.address, getCompanyTag(customer.company_id)]}
            onPress={() =>
              createEntry(customer.id).then(onStart, error =>
                showToast(describeError(error), 'danger'),
              )
            }
          />
        )}
      />
    </>
  );
}
