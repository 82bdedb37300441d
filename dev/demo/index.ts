import type {LocalServer} from '../server/LocalServer';
import {seedExpenses} from './expenses';
import {seedInvoices} from './invoices';
import {seedOrganizations} from './organizations';
import {seedPayables} from './payables';
import {seedTreasury} from './treasury';

/** Fills an empty database through the API. */
export async function seedDemoData(server: LocalServer): Promise<void> {
  const demo = await seedOrganizations(server);
  for (const seedModule of [seedInvoices, seedTreasury, seedPayables, seedExpenses]) {
    await seedModule(demo);
  }
}
