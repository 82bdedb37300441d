import {useEffect} from 'react';

import {deliverySource, type Order} from '../../api/orders';
import type {ListQuery} from '../../api/queries';
import {useReferenceList} from '../../hooks/useReferenceData';
import {useActiveCompanyId} from '../../hooks/useSession';
import {useQueuedWrites} from '../../hooks/useSyncQueue';

/** Lists, from SQLite, every order that driverId, or any driver, has yet to deliver. */
export function useDeliveries(driverId: string | undefined): ListQuery<Order> {
  const query = useReferenceList(deliverySource, {
    companyId: useActiveCompanyId(),
    groupKey: driverId,
  });
  const queuedIds = useQueuedWrites('delivery').map(write => write.request.path?.id);
  const {hasNextPage, isFetching, isError, fetchNextPage, data} = query;

  // The load list and the counts need every page.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage, data]);

  return {...query, data: data?.filter(order => !queuedIds.includes(order.id))} as ListQuery<Order>;
}
