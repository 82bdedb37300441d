import {
  lastOrderSource,
  type Order,
  type OrderFilters,
  type OrderSummary,
  salespersonSource,
} from '../../api/orders';
import type {Permission} from '../../api/types';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {OrderEntryScreen} from './entry/OrderEntryScreen';
import type {EntryParams} from './entry/useInitialEntry';
import {OrderDispatchScreen} from './OrderDispatchScreen';
import type {FilterNames} from './OrderFilterBand';
import {OrderInvoiceScreen} from './OrderInvoiceScreen';
import {OrderListScreen} from './OrderListScreen';
import {OrderSavedScreen} from './OrderSavedScreen';
import {OrderScreen} from './OrderScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    OrderList: {filters: OrderFilters; names?: FilterNames} | undefined;
    Order: {id: string};
    OrderEntry: EntryParams | undefined;
    /** order is absent while it is queued. */
    OrderSaved: {order?: Order; customerName: string; formattedTotal: string};
    OrderDispatch: undefined;
    OrderInvoice: {order: OrderSummary};
  }
}

const permissions: Permission[] = ['orders.create', 'orders.view_all', 'orders.dispatch'];

export const ordersModule: AppModule = {
  screens: {
    OrderList: OrderListScreen,
    Order: OrderScreen,
    OrderEntry: OrderEntryScreen,
    OrderSaved: OrderSavedScreen,
    OrderDispatch: OrderDispatchScreen,
    OrderInvoice: OrderInvoiceScreen,
  },
  tiles: [
    {
      screen: 'OrderList',
      icon: 'cart-outline',
      titleKey: 'orders.title',
      isVisible: membership => hasPermission(membership, ...permissions),
    },
  ],
  recordScreens: {
    order: {
      screen: 'Order',
      permissions: [...permissions, 'deliveries.deliver', 'deliveries.view_all'],
    },
  },
  rejectedWriteScreens: {order: 'OrderEntry'},
  referenceSources: [lastOrderSource, salespersonSource],
};
