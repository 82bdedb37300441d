import type {Schemas} from '../../api/types';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {AccountAdjustmentScreen} from '../parties/AccountAdjustmentScreen';
import {SupplierFormScreen} from './SupplierFormScreen';
import {SupplierListScreen} from './SupplierListScreen';
import {SupplierScreen} from './SupplierScreen';
import {SupplierStatementScreen} from './SupplierStatementScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    SupplierList: undefined;
    Supplier: {id: string};
    SupplierStatement: {id: string};
    /** An edit form takes the record, so that it saves the version that the user saw. */
    SupplierForm: {supplier: Schemas['Party']} | undefined;
    AccountAdjustment: {kind: 'supplier' | 'customer'; party: Schemas['Party']};
  }
}

export const suppliersModule: AppModule = {
  screens: {
    SupplierList: SupplierListScreen,
    Supplier: SupplierScreen,
    SupplierStatement: SupplierStatementScreen,
    SupplierForm: SupplierFormScreen,
    AccountAdjustment: AccountAdjustmentScreen,
  },
  tiles: [
    {
      screen: 'SupplierList',
      icon: 'factory',
      titleKey: 'suppliers.title',
      isVisible: membership => hasPermission(membership, 'suppliers.view', 'suppliers.manage'),
    },
  ],
  recordScreens: {
    supplier: {screen: 'Supplier', permissions: ['suppliers.view', 'suppliers.manage']},
  },
};
