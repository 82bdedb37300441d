import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {type Order, useOrderList} from '../../api/orders';
import type {ListQuery} from '../../api/queries';
import {
  EmptyState,
  type EmptyStateProps,
  FilterBand,
  LedgerRow,
  PagedList,
  QueryView,
  QueuedWriteRows,
  Screen,
  StatusTabs,
} from '../../components';
import {useActiveCompanyId, useHasPermission, useUser} from '../../hooks/useSession';
import {formatDecimal, formatQuantity} from '../../utils/decimals';
import {PickerFilter} from '../orders/PickerFilter';
import {buildDriverPicker} from '../orders/useOrderDispatch';
import {CollectedTodayBar} from '../payments/CollectedTodayBar';
import {CollectionCard, DeliveryCard} from './DeliveryCards';
import {sumProductLoads} from './productLoads';
import {useDeliveries, useQueuedDeliveryResults} from './useDeliveries';

type Tab = 'pending' | 'uncollected' | 'load';

export function DeliveryListScreen(): ReactElement {
  const {t} = useTranslation();
  const user = useUser();
  const companyId = useActiveCompanyId();
  const canViewAll = useHasPermission('deliveries.view_all');
  const canViewPayments = useHasPermission('payments.collect', 'payments.view_all');
  const [tab, setTab] = useState<Tab>('pending');
  const [chosenDriverId, setChosenDriverId] = useState<string>();
  const driverId = canViewAll ? chosenDriverId : user.id;
  const deliveries = useDeliveries(driverId);
  const uncollected = useOrderList({status: 'delivered', driver_id: driverId});
  const queuedWrites = useQueuedDeliveryResults().filter(
    ({kind}) => tab === 'pending' || kind === 'delivery',
  );
  const header = queuedWrites.length > 0 ? <QueuedWriteRows writes={queuedWrites} /> : null;
  const empty: EmptyStateProps = {
    icon: 'truck-outline',
    title: t(`deliveries.empty.${tab}.title`),
    hint: t(`deliveries.empty.${tab}.hint`),
  };

  return (
    <Screen title={t('deliveries.title')}>
      {canViewAll && (
        <FilterBand>
          <PickerFilter
            icon="account-outline"
            label={t('orders.driver')}
            picker={buildDriverPicker(companyId)}
            onChange={setChosenDriverId}
          />
        </FilterBand>
      )}
      <StatusTabs<Tab>
        tabs={[
          {value: 'pending', label: t('deliveries.tabs.pending'), count: deliveries.data?.length},
          {
            value: 'uncollected',
            label: t('deliveries.tabs.uncollected'),
            count: uncollected.hasNextPage ? undefined : uncollected.data?.length,
          },
          {value: 'load', label: t('deliveries.tabs.load')},
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'pending' && (
        <PagedList
          layout="cards"
          query={deliveries}
          header={header}
          empty={empty}
          renderItem={order => <DeliveryCard order={order} />}
        />
      )}
      {tab === 'uncollected' && (
        <PagedList
          layout="cards"
          query={uncollected}
          header={header}
          empty={empty}
          renderItem={order => <CollectionCard order={order} />}
        />
      )}
      {tab === 'load' && <LoadList deliveries={deliveries} empty={empty} />}
      {canViewPayments && <CollectedTodayBar userId={driverId} />}
    </Screen>
  );
}

function LoadList({deliveries, empty}: {deliveries: ListQuery<Order>; empty: EmptyStateProps}) {
  return (
    <QueryView query={deliveries}>
      {orders => (
        <FlatList
          data={sumProductLoads(orders)}
          ListEmptyComponent={<EmptyState {...empty} />}
          renderItem={({item: load}) => (
            <LedgerRow
              title={load.name}
              amount={formatQuantity(load.baseQty, load.baseUnit)}
              details={[...load.presentations.values()].map(
                ({name, qty}) => `${formatDecimal(qty)} × ${name}`,
              )}
            />
          )}
        />
      )}
    </QueryView>
  );
}
