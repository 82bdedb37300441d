import type {Schemas} from '../../src/api/types';
import {getToday, shiftDate} from '../../src/utils/dates';
import {
  addMember,
  createOrganization,
  type Member,
  type Organization,
  type Person,
} from '../server/accounts';
import type {LocalServer} from '../server/LocalServer';

type RoleKey = Schemas['RoleKey'];

export const demoLogins: Record<RoleKey, Person> = {
  administrator: {email: 'admin@laespiga.example', fullName: 'Marta Quiroga'},
  accountant: {email: 'contadora@laespiga.example', fullName: 'Lucía Benítez'},
  cashier: {email: 'tesorero@laespiga.example', fullName: 'Hernán Paz'},
  seller: {email: 'vendedor@laespiga.example', fullName: 'Julián Sosa'},
  operator: {email: 'operaria@laespiga.example', fullName: 'Rosa Ledesma'},
  driver: {email: 'repartidor@laespiga.example', fullName: 'Diego Acuña'},
  hr_officer: {email: 'rrhh@laespiga.example', fullName: 'Paula Iturbe'},
  employee: {email: 'empleado@laespiga.example', fullName: 'Ramón Villalba'},
};

/** What each module's seed function receives. */
export interface Demo {
  server: LocalServer;
  /** The food manufacturer. Its first company is the bakery. */
  group: Organization;
  bakeryId: string;
  distributorId: string;
  /** A second organization, whose books the same accountant keeps. */
  winery: Organization;
  members: Record<RoleKey, Member>;
}

/** Returns the business date dayCount days ago. */
export function getPastDate(dayCount: number): string {
  return shiftDate(getToday('America/Argentina/Buenos_Aires'), -dayCount);
}

export async function seedOrganizations(server: LocalServer): Promise<Demo> {
  const group = await createOrganization(server, {
    name: 'Grupo La Espiga',
    companyName: 'Panificados La Espiga S.A.',
    taxId: '30716543214',
    admin: demoLogins.administrator,
  });
  const {api} = group.admin;
  await api.patch('/companies/{id}', {
    path: {id: group.companyId},
    body: {address: 'Av. San Martín 2450, Caseros'},
  });
  const distributor = await api.post('/companies', {
    body: {
      legal_name: 'Distribuidora Espiga Sur S.R.L.',
      tax_id: '30717654338',
      base_currency: 'ARS',
      address: 'Av. Calchaquí 3100, Quilmes',
    },
  });

  const members = {administrator: group.admin} as Demo['members'];
  for (const roleKey of Object.keys(demoLogins) as RoleKey[]) {
    members[roleKey] ??= await addMember(group, roleKey, demoLogins[roleKey], [
      group.companyId,
      distributor.id,
    ]);
  }

  const winery = await createOrganization(server, {
    name: 'Bodega Tres Acequias',
    companyName: 'Tres Acequias S.A.',
    taxId: '30713579242',
    admin: {email: 'admin@tresacequias.example', fullName: 'Federico Olmos'},
  });
  await addMember(winery, 'accountant', demoLogins.accountant);

  return {server, group, bakeryId: group.companyId, distributorId: distributor.id, winery, members};
}
