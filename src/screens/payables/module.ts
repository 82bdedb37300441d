import {
  type PayableInvoice,
  type PaymentOrder,
  usePaymentOrderCountsQuery,
} from '../../api/payables';
import {hasPermission, useHasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {DueInvoiceListScreen} from './DueInvoiceListScreen';
import {PaymentOrderFormScreen} from './PaymentOrderFormScreen';
import {PaymentOrderListScreen} from './PaymentOrderListScreen';
import {PaymentOrderPaidScreen} from './PaymentOrderPaidScreen';
import type {SupplierChoice} from './paymentOrderSchema';
import {PaymentOrderScreen} from './PaymentOrderScreen';
import {paymentOrderPermissions} from './permissions';

declare module '../../navigation/types' {
  interface ScreenParams {
    PaymentOrderList: {supplier_id: string; invoice_id?: string} | undefined;
    PaymentOrder: {id: string};
    /** order is a draft to edit. supplier or invoice prefills a new one. */
    PaymentOrderForm: {order?: PaymentOrder; supplier?: SupplierChoice; invoice?: PayableInvoice};
    PaymentOrderPaid: {order: PaymentOrder};
    DueInvoiceList: undefined;
  }
}

/** Counts the orders that wait for this user. */
function useActionableOrderCount(): number {
  const {draft = 0, approved = 0} = usePaymentOrderCountsQuery().data ?? {};
  const canApprove = useHasPermission('payment_orders.approve');
  const canPay = useHasPermission('payment_orders.pay');
  return (canApprove ? draft : 0) + (canPay ? approved : 0);
}

export const payablesModule: AppModule = {
  screens: {
    PaymentOrderList: PaymentOrderListScreen,
    PaymentOrder: PaymentOrderScreen,
    PaymentOrderForm: PaymentOrderFormScreen,
    PaymentOrderPaid: PaymentOrderPaidScreen,
    DueInvoiceList: DueInvoiceListScreen,
  },
  tiles: [
    {
      screen: 'PaymentOrderList',
      icon: 'checkbook',
      titleKey: 'payables.title',
      tabTitleKey: 'payables.tabTitle',
      isVisible: membership => hasPermission(membership, ...paymentOrderPermissions),
      useBadgeCount: useActionableOrderCount,
    },
  ],
  recordScreens: {payment_order: {screen: 'PaymentOrder', permissions: paymentOrderPermissions}},
};
