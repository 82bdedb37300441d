import type {Payment} from '../../api/payments';
import type {Permission} from '../../api/types';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {PaymentFormScreen} from './PaymentFormScreen';
import {PaymentListScreen} from './PaymentListScreen';
import {PaymentSavedScreen} from './PaymentSavedScreen';
import type {PaymentTarget} from './paymentSchema';
import {PaymentScreen} from './PaymentScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    PaymentList: undefined;
    Payment: {id: string};
    PaymentForm: PaymentTarget | undefined;
    PaymentSaved: {payment: Payment; change?: string};
  }
}

const permissions: Permission[] = ['payments.collect', 'payments.view_all'];

export const paymentsModule: AppModule = {
  screens: {
    PaymentList: PaymentListScreen,
    Payment: PaymentScreen,
    PaymentForm: PaymentFormScreen,
    PaymentSaved: PaymentSavedScreen,
  },
  tiles: [
    {
      screen: 'PaymentList',
      icon: 'hand-coin-outline',
      titleKey: 'payments.title',
      isVisible: membership => hasPermission(membership, ...permissions),
    },
  ],
  recordScreens: {payment: {screen: 'Payment', permissions}},
};
