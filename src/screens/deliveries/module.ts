import {deliverySource, type Order} from '../../api/orders';
import {hasPermission, useHasPermission, useUser} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {DeliveryFormScreen} from './DeliveryFormScreen';
import {DeliveryListScreen} from './DeliveryListScreen';
import {DeliverySavedScreen} from './DeliverySavedScreen';
import {useDeliveries} from './useDeliveries';

declare module '../../navigation/types' {
  interface ScreenParams {
    DeliveryList: undefined;
    DeliveryForm:
      {order: Order; rejectedWriteId?: never} | {order?: never; rejectedWriteId: string};
    DeliverySaved: {order: Order; isQueued?: boolean};
  }
}

function useDeliveryCount(): number | undefined {
  const user = useUser();
  return useDeliveries(useHasPermission('deliveries.view_all') ? undefined : user.id).data?.length;
}

export const deliveriesModule: AppModule = {
  screens: {
    DeliveryList: DeliveryListScreen,
    DeliveryForm: DeliveryFormScreen,
    DeliverySaved: DeliverySavedScreen,
  },
  tiles: [
    {
      screen: 'DeliveryList',
      icon: 'truck-outline',
      titleKey: 'deliveries.title',
      isVisible: membership => hasPermission(membership, ...deliverySource.permissions),
      useBadgeCount: useDeliveryCount,
    },
  ],
  rejectedWriteScreens: {delivery: 'DeliveryForm'},
  referenceSources: [deliverySource],
};
