import {adminModule} from '../screens/admin/module';
import {auditModule} from '../screens/audit/module';
import {filesModule} from '../screens/files/module';
import {invoicesModule} from '../screens/invoices/module';
import {notificationsModule} from '../screens/notifications/module';
import {settingsModule} from '../screens/settings/module';
import {suppliersModule} from '../screens/suppliers/module';
import {syncModule} from '../screens/sync/module';
import type {AppModule} from './types';

/** The registry behind the navigator, the tabs and the Home grid, in the order of the tiles. */
export const modules: AppModule[] = [
  invoicesModule,
  suppliersModule,
  adminModule,
  auditModule,
  notificationsModule,
  settingsModule,
  syncModule,
  filesModule,
];
