import type {Invoice} from '../../api/invoices';
import type {Permission} from '../../api/types';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {ReceiptFormScreen} from './ReceiptFormScreen';
import {ReceiptListScreen} from './ReceiptListScreen';
import {ReceiptScreen} from './ReceiptScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    ReceiptList: undefined;
    Receipt: {id: string};
    ReceiptForm: {invoice: Invoice} | undefined;
  }
}

const permissions: Permission[] = ['receipts.view', 'receipts.create'];

export const receiptsModule: AppModule = {
  screens: {ReceiptList: ReceiptListScreen, Receipt: ReceiptScreen, ReceiptForm: ReceiptFormScreen},
  tiles: [
    {
      screen: 'ReceiptList',
      icon: 'dolly',
      titleKey: 'receipts.title',
      tabTitleKey: 'receipts.tabTitle',
      isVisible: membership => hasPermission(membership, ...permissions),
    },
  ],
  recordScreens: {receipt: {screen: 'Receipt', permissions}},
};
