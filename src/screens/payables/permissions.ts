import type {Permission} from '../../api/types';

/** Any of these shows the payment orders. */
export const paymentOrderPermissions: Permission[] = [
  'payment_orders.view',
  'payment_orders.prepare',
  'payment_orders.approve',
  'payment_orders.pay',
  'payment_orders.void',
];
