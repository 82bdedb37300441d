import {adminModule} from '../screens/admin/module';
import {auditModule} from '../screens/audit/module';
import {catalogModule} from '../screens/catalog/module';
import {channelsModule} from '../screens/channels/module';
import {customersModule} from '../screens/customers/module';
import {dashboardModule} from '../screens/dashboard/module';
import {deliveriesModule} from '../screens/deliveries/module';
import {expensesModule} from '../screens/expenses/module';
import {filesModule} from '../screens/files/module';
import {hrModule} from '../screens/hr/module';
import {invoicesModule} from '../screens/invoices/module';
import {notificationsModule} from '../screens/notifications/module';
import {ordersModule} from '../screens/orders/module';
import {payablesModule} from '../screens/payables/module';
import {paymentsModule} from '../screens/payments/module';
import {payStubsModule} from '../screens/payStubs/module';
import {pricesModule} from '../screens/prices/module';
import {productionModule} from '../screens/production/module';
import {receiptsModule} from '../screens/receipts/module';
import {settingsModule} from '../screens/settings/module';
import {spreadsheetsModule} from '../screens/spreadsheets/module';
import {suppliersModule} from '../screens/suppliers/module';
import {syncModule} from '../screens/sync/module';
import {taxesModule} from '../screens/taxes/module';
import {treasuryModule} from '../screens/treasury/module';
import type {AppModule} from './types';

/** The registry behind the navigator, the tabs and the Home grid, in the order of the tiles. */
export const modules: AppModule[] = [
  dashboardModule,
  invoicesModule,
  ordersModule,
  deliveriesModule,
  treasuryModule,
  paymentsModule,
  payablesModule,
  suppliersModule,
  customersModule,
  expensesModule,
  taxesModule,
  productionModule,
  receiptsModule,
  catalogModule,
  pricesModule,
  hrModule,
  payStubsModule,
  spreadsheetsModule,
  adminModule,
  auditModule,
  channelsModule,
  notificationsModule,
  settingsModule,
  syncModule,
  filesModule,
];
