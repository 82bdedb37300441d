import type {LocalServer} from '../server/LocalServer';
import {seedAdministration} from './administration';
import {seedCatalog} from './catalog';
import {seedChannels} from './channels';
import {seedExpenses} from './expenses';
import {seedHr} from './hr';
import {seedInvoices} from './invoices';
import {seedOrganizations} from './organizations';
import {seedPayables} from './payables';
import {seedProduction} from './production';
import {seedSales} from './sales';
import {seedTaxes} from './taxes';
import {seedTreasury} from './treasury';

/** Fills an empty database through the API. */
export async function seedDemoData(server: LocalServer): Promise<void> {
  const demo = await seedOrganizations(server);
  for (const seedModule of [
    seedAdministration,
    seedInvoices,
    seedChannels,
    seedTreasury,
    seedTaxes,
    seedPayables,
    seedExpenses,
    seedCatalog,
    seedProduction,
    seedSales,
    seedHr,
  ]) {
    await seedModule(demo);
  }
}
