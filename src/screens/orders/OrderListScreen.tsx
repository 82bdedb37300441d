import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type OrderFilters,
  type OrderSummary,
  useOrderList,
  useOrderTotalsQuery,
} from '../../api/orders';
import {usePriceLists} from '../../api/prices';
import {
  ActionBar,
  Button,
  IconButton,
  LedgerRow,
  PagedList,
  QueuedWriteRows,
  Screen,
  SearchBox,
  StatusTabs,
  useDialogs,
} from '../../components';
import {useActiveCompanyId, useCompanyTag, useHasPermission} from '../../hooks/useSession';
import {useQueuedWrites} from '../../hooks/useSyncQueue';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {ExportButton} from '../spreadsheets/ExportButton';
import {OrderBadges} from './OrderBadges';
import {OrderFilterBand} from './OrderFilterBand';
import {countOrders, OrderTotalBar} from './OrderTotalBar';
import {isActive, isUndelivered} from './statuses';

const tabs = [
  'all',
  'draft',
  'confirmed',
  'out_for_delivery',
  'delivered',
  'collected',
  'uninvoiced',
  'cancelled',
  'void',
] as const;

type Tab = (typeof tabs)[number];

export function OrderListScreen({route}: ScreenProps<'OrderList'>): ReactElement {
  const {t} = useTranslation();
  const {status: initialStatus, uninvoiced, ...initialFilters} = route.params?.filters ?? {};
  const [tab, setTab] = useState<Tab>(initialStatus ?? (uninvoiced ? 'uninvoiced' : 'all'));
  const [filters, setFilters] = useState<OrderFilters>(initialFilters);
  const [search, setSearch] = useState('');
  const status = tab === 'all' || tab === 'uninvoiced' ? undefined : tab;
  const tabFilters = {...filters, uninvoiced: tab === 'uninvoiced' || undefined};
  const query = {company_id: useActiveCompanyId(), ...tabFilters, status, search};
  const orders = useOrderList(query);
  const allGroups = useOrderTotalsQuery(filters).data?.groups ?? [];
  const tabGroups = useOrderTotalsQuery(tabFilters).data?.groups;
  const pendingGroups = allGroups.filter(
    group => isUndelivered(group.status) || group.status === 'delivered',
  );
  const queuedWrites = useQueuedWrites('order');
  const showsOpenAmount =
    !filters.product_id && Boolean(status === 'delivered' || filters.due_from || filters.due_to);

  return (
    <Screen
      title={t('orders.title')}
      actions={
        <>
          <ExportButton route="/reports/orders/xlsx" request={{query}} name={t('orders.title')} />
          <PriceListButton />
        </>
      }>
      <OrderFilterBand filters={filters} names={route.params?.names} onChange={setFilters} />
      <StatusTabs<Tab>
        tabs={tabs.map(value => ({
          value,
          label: t(`orders.tabs.${value}`),
          count: countOrders(pendingGroups.filter(group => group.status === value)),
        }))}
        value={tab}
        onChange={setTab}
      />
      <SearchBox placeholder={t('orders.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={orders}
        isFiltered={tab !== 'all' || search !== '' || Object.values(filters).some(Boolean)}
        header={<QueuedWriteRows writes={queuedWrites} />}
        empty={{icon: 'cart-outline', title: t('orders.emptyTitle'), hint: t('orders.emptyHint')}}
        renderItem={order => <OrderRow order={order} showsOpenAmount={showsOpenAmount} />}
      />
      {tabGroups && search === '' && (
        <OrderTotalBar
          groups={tabGroups.filter(group =>
            status ? group.status === status : isActive(group.status),
          )}
          showsOpenAmount={showsOpenAmount}
        />
      )}
      <ListActions />
    </Screen>
  );
}

function OrderRow({order, showsOpenAmount}: {order: OrderSummary; showsOpenAmount: boolean}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();
  const canViewAll = useHasPermission('orders.view_all');
  const isUnpaid = order.status === 'delivered';
  const amount = showsOpenAmount ? order.open_amount : (order.product_amount ?? order.total);
  const partialPaymentDetail = showsOpenAmount
    ? t('payables.ofTotal', {total: formatMoney(order.total, order.currency)})
    : t('parties.openAmountOf', {amount: formatMoney(order.open_amount, order.currency)});

  return (
    <LedgerRow
      title={order.customer_name}
      amount={formatMoney(amount, order.currency)}
      details={[
        t('orders.number', {number: order.number}),
        formatDate(order.date),
        canViewAll && order.salesperson_name,
        isUnpaid && order.due_date && t('parties.dueOn', {date: formatDate(order.due_date)}),
        isUnpaid && order.open_amount !== order.total && partialPaymentDetail,
        getCompanyTag(order.company_id),
      ]}
      badge={<OrderBadges order={order} />}
      onPress={() => navigation.navigate('Order', {id: order.id})}
    />
  );
}

function ListActions() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = useHasPermission('orders.create');
  const canDispatch = useHasPermission('orders.dispatch');

  return (
    <ActionBar>
      {canDispatch && (
        <Button
          variant="outline"
          icon="truck-outline"
          label={t('orders.dispatch')}
          onPress={() => navigation.navigate('OrderDispatch')}
        />
      )}
      {canCreate && (
        <Button
          icon="plus"
          label={t('orders.create')}
          onPress={() => navigation.navigate('OrderEntry')}
        />
      )}
    </ActionBar>
  );
}

/** Opens a price list to read or share, for a salesperson, who has no Prices tile. */
function PriceListButton() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();
  const canCreate = useHasPermission('orders.create');
  const useItems = (search: string) => usePriceLists({search});

  async function openPriceList() {
    const list = await dialogs.pickItem({
      title: t('prices.title'),
      useItems,
      describeItem: ({name, company_id}) => ({title: name, details: [getCompanyTag(company_id)]}),
    });
    if (list) {
      navigation.navigate('PriceList', {id: list.id});
    }
  }

  return canCreate ? (
    <IconButton
      icon="tag-multiple-outline"
      label={t('orders.viewPrices')}
      onPress={openPriceList}
    />
  ) : null;
}
