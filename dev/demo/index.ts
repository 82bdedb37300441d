import type {LocalServer} from '../server/LocalServer';
import {seedAdministration} from './administration';
import {seedInvoices} from './invoices';
import {seedOrganizations} from './organizations';

/** Fills an empty database through the API. */
export async function seedDemoData(server: LocalServer): Promise<void> {
  const demo = await seedOrganizations(server);
  for (const seedModule of [seedAdministration, seedInvoices]) {
    await seedModule(demo);
  }
}
