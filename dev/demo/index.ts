import type {LocalServer} from '../server/LocalServer';
import {seedCatalog} from './catalog';
import {seedInvoices} from './invoices';
import {seedOrganizations} from './organizations';
import {seedProduction} from './production';

/** Fills an empty database through the API. */
export async function seedDemoData(server: LocalServer): Promise<void> {
  const demo = await seedOrganizations(server);
  for (const seedModule of [seedInvoices, seedCatalog, seedProduction]) {
    await seedModule(demo);
  }
}
