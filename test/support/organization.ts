import {randomUUID} from 'node:crypto';

import {addMember, createOrganization, type Organization} from '../../dev/server/accounts';
import type {Schemas} from '../../src/api/types';
import {getScratchServer} from './scratchServer';

function buildPerson(fullName: string) {
  return {email: `${randomUUID()}@example.com`, fullName};
}

/** Creates an empty organization whose company is the recipient of the sample invoices. */
export function createTestOrganization({
  name = 'Grupo La Espiga',
  companyName = 'Panificados La Espiga S.A.',
} = {}) {
  return createOrganization(getScratchServer(), {
    name,
    companyName,
    taxId: '30716543214',
    admin: buildPerson('Marta Quiroga'),
  });
}

export function createTestMember(
  organization: Organization,
  roleKey: Schemas['RoleKey'],
  companyIds?: string[],
) {
  return addMember(organization, roleKey, buildPerson('Julián Sosa'), companyIds);
}

export function createSecondCompany(organization: Organization) {
  return organization.admin.api.post('/companies', {
    body: {
      legal_name: 'Distribuidora Espiga Sur S.R.L.',
      tax_id: '30717654338',
      base_currency: 'ARS',
    },
  });
}
