import {type Customer, customerSource} from '../../api/customers';
import type {Permission} from '../../api/types';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {CustomerFormScreen} from './CustomerFormScreen';
import {CustomerListScreen} from './CustomerListScreen';
import {CustomerScreen} from './CustomerScreen';
import {CustomerStatementScreen} from './CustomerStatementScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    CustomerList: undefined;
    Customer: {id: string};
    CustomerStatement: {id: string};
    CustomerForm: {customer: Customer} | undefined;
  }
}

const permissions: Permission[] = ['customers.view', 'customers.manage'];

export const customersModule: AppModule = {
  screens: {
    CustomerList: CustomerListScreen,
    Customer: CustomerScreen,
    CustomerStatement: CustomerStatementScreen,
    CustomerForm: CustomerFormScreen,
  },
  tiles: [
    {
      screen: 'CustomerList',
      icon: 'storefront-outline',
      titleKey: 'customers.title',
      isVisible: membership => hasPermission(membership, ...permissions),
    },
  ],
  firstStepScreens: {customer: 'CustomerForm'},
  recordScreens: {customer: {screen: 'Customer', permissions}},
  referenceSources: [customerSource],
};
