import type {SpreadsheetKind} from '../../api/spreadsheets';
import type {Permission, Schemas} from '../../api/types';
import {hasPermission} from '../../hooks/useSession';

/** Either permission exports a list, and manage imports it. Its name and hint are in the `kinds` strings. */
export const kindPermissions: Record<SpreadsheetKind, {view: Permission; manage: Permission}> = {
  products: {view: 'products.view', manage: 'products.manage'},
  customers: {view: 'customers.view', manage: 'customers.manage'},
  suppliers: {view: 'suppliers.view', manage: 'suppliers.manage'},
  employees: {view: 'hr.view', manage: 'hr.manage'},
};

export function listExportableKinds(membership: Schemas['Membership']): SpreadsheetKind[] {
  return (Object.keys(kindPermissions) as SpreadsheetKind[]).filter(kind =>
    hasPermission(membership, ...Object.values(kindPermissions[kind])),
  );
}
