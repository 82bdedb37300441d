import i18next from 'i18next';

import type {Permission} from '../../api/types';
import type {IconName} from '../../components';
import {permissions as catalog, type PermissionModule} from '../../constants/strings/permissions';

export interface PermissionGroup {
  module: PermissionModule;
  icon: IconName;
  permissions: Permission[];
}

const moduleIcons: Record<PermissionModule, IconName> = {
  invoices: 'file-document-check-outline',
  suppliers: 'factory',
  payment_orders: 'cash-check',
  cash: 'cash-register',
  expenses: 'receipt-text-outline',
  customers: 'account-group-outline',
  orders: 'cart-outline',
  deliveries: 'truck-outline',
  payments: 'hand-coin-outline',
  products: 'package-variant-closed',
  production: 'pot-mix-outline',
  receipts: 'dolly',
  hr: 'badge-account-outline',
  reports: 'chart-bar',
  taxes: 'bank-outline',
  users: 'account-multiple-outline',
  roles: 'shield-key-outline',
  companies: 'domain',
  channels: 'inbox-arrow-down-outline',
  audit: 'history',
};

/** Every permission, by module. The catalog's type requires a label for each. */
export const permissionGroups: PermissionGroup[] = (
  Object.keys(moduleIcons) as PermissionModule[]
).map(module => ({
  module,
  icon: moduleIcons[module],
  permissions: Object.keys(catalog.es.labels[module]).map(
    action => `${module}.${action}` as Permission,
  ),
}));

const MAX_SUMMARY_MODULE_COUNT = 5;

/** Returns the groups that have any of granted, each with only those. */
export function groupPermissions(granted: Permission[]): PermissionGroup[] {
  return permissionGroups
    .map(group => ({
      ...group,
      permissions: group.permissions.filter(permission => granted.includes(permission)),
    }))
    .filter(group => group.permissions.length > 0);
}

/** Names the modules in which a role has any permission. */
export function summarizePermissions(granted: Permission[]): string {
  const names = groupPermissions(granted).map(({module}) =>
    i18next.t(`permissions.modules.${module}`),
  );
  const modules = names.slice(0, MAX_SUMMARY_MODULE_COUNT).join(', ');
  const otherCount = names.length - MAX_SUMMARY_MODULE_COUNT;
  if (otherCount > 0) {
    return i18next.t('admin.roles.moreModules', {modules, otherCount});
  }
  return modules || i18next.t('admin.roles.noPermissions');
}
