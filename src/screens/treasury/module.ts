import {
  type Category,
  categorySource,
  type MovementFilters,
  type Register,
  registerSource,
} from '../../api/treasury';
import type {Permission, Schemas} from '../../api/types';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {CashCountScreen} from './CashCountScreen';
import {CategoryFormScreen} from './CategoryFormScreen';
import {CategoryListScreen} from './CategoryListScreen';
import {CategoryScreen} from './CategoryScreen';
import {MovementFormScreen} from './MovementFormScreen';
import {MovementListScreen} from './MovementListScreen';
import {MovementScreen} from './MovementScreen';
import {RegisterFormScreen} from './RegisterFormScreen';
import {RegisterListScreen} from './RegisterListScreen';
import {RegisterScreen} from './RegisterScreen';
import {TransferFormScreen} from './TransferFormScreen';
import {TransferListScreen} from './TransferListScreen';
import {TransferScreen} from './TransferScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    RegisterList: undefined;
    Register: {id: string};
    RegisterForm: {register: Register} | undefined;
    CashCount: {register: Register};
    MovementList: MovementFilters | undefined;
    Movement: {id: string};
    MovementForm: {
      register?: Register;
      direction?: Schemas['CashDirection'];
      rejectedWriteId?: string;
    };
    TransferList: undefined;
    Transfer: {id: string};
    TransferForm: {source: Register; destination?: Register; amount?: string} | undefined;
    CategoryList: undefined;
    Category: {id: string};
    CategoryForm: {kind: Category['kind']; category?: Category};
  }
}

const viewPermissions: Permission[] = ['cash.view', 'cash.view_all'];
const registerPermissions: Permission[] = [
  ...viewPermissions,
  'cash.create',
  'cash.transfer',
  'cash.manage',
];

export const treasuryModule: AppModule = {
  screens: {
    RegisterList: RegisterListScreen,
    Register: RegisterScreen,
    RegisterForm: RegisterFormScreen,
    CashCount: CashCountScreen,
    MovementList: MovementListScreen,
    Movement: MovementScreen,
    MovementForm: MovementFormScreen,
    TransferList: TransferListScreen,
    Transfer: TransferScreen,
    TransferForm: TransferFormScreen,
    CategoryList: CategoryListScreen,
    Category: CategoryScreen,
    CategoryForm: CategoryFormScreen,
  },
  tiles: [
    {
      screen: 'RegisterList',
      icon: 'cash-register',
      titleKey: 'treasury.title',
      tabTitleKey: 'treasury.tabTitle',
      isVisible: membership => hasPermission(membership, ...registerPermissions),
    },
  ],
  firstStepScreens: {register: 'RegisterList'},
  recordScreens: {
    register: {screen: 'Register', permissions: registerPermissions},
    cash_movement: {screen: 'Movement', permissions: viewPermissions},
    transfer: {screen: 'Transfer', permissions: [...viewPermissions, 'cash.transfer']},
    category: {screen: 'Category', permissions: [...viewPermissions, 'cash.create', 'cash.manage']},
  },
  rejectedWriteScreens: {cash_movement: 'MovementForm'},
  referenceSources: [registerSource, categorySource],
};
