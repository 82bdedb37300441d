import {useEffect} from 'react';

import {deliverySource, type Order} from '../../api/orders';
import type {ListQuery} from '../../api/queries';
import type {QueuedWrite} from '../../cache/queuedWrite';
import {useReferenceList} from '../../hooks/useReferenceData';
import {useActiveCompanyId} from '../../hooks/useSession';
import {useQueuedWrites} from '../../hooks/useSyncQueue';

/** Returns the queued writes that mark an order as delivered or as not delivered. */
export function useQueuedDeliveryResults(): QueuedWrite[] {
  return useQueuedWrites().filter(({kind}) => kind === 'delivery' || kind === 'order_return');
}

/** Lists, from SQLite, every order that driverId, or any driver, has yet to deliver. */
export function useDeliveries(driverId: string | undefined): ListQuery<Order> {
  const query = useReferenceList(deliverySource, {
    companyId: useActiveCompanyId(),
    groupKey: driverId,
  });
  const queuedIds = useQueuedDeliveryResults().map(write => write.request.path?.id);
  const {hasNextPage, isFetching, isError, fetchNextPage, data} = query;

  // The load list and the counts need every page.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage, data]);

  return {...query, data: data?.filter(order => !queuedIds.includes(order.id))} as ListQuery<Order>;
}
