import {filesModule} from '../screens/files/module';
import {invoicesModule} from '../screens/invoices/module';
import {suppliersModule} from '../screens/suppliers/module';
import {syncModule} from '../screens/sync/module';
import type {AppModule} from './types';

/** The registry behind the navigator, the tabs and the Home grid, in the order of the tiles. */
export const modules: AppModule[] = [invoicesModule, suppliersModule, syncModule, filesModule];
