import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Screen} from '../../components';
import {hasPermission} from '../../hooks/useSession';
import {MenuEntryRows, type MenuRowEntry} from '../../navigation/MenuEntryRows';

export const adminEntries: MenuRowEntry[] = [
  {
    screen: 'UserList',
    icon: 'account-multiple-outline',
    titleKey: 'admin.users.title',
    subtitleKey: 'admin.users.subtitle',
    isVisible: membership => hasPermission(membership, 'users.manage'),
  },
  {
    screen: 'RoleList',
    icon: 'shield-key-outline',
    titleKey: 'admin.roles.title',
    subtitleKey: 'admin.roles.subtitle',
    isVisible: membership => hasPermission(membership, 'roles.manage', 'users.manage'),
  },
  {
    screen: 'CompanyList',
    icon: 'domain',
    titleKey: 'admin.companies.title',
    subtitleKey: 'admin.companies.subtitle',
    isVisible: membership => hasPermission(membership, 'companies.manage'),
  },
  {
    screen: 'ChannelList',
    icon: 'inbox-arrow-down-outline',
    titleKey: 'channels.title',
    subtitleKey: 'channels.subtitle',
    isVisible: membership => hasPermission(membership, 'channels.manage'),
  },
  {
    screen: 'AuditLog',
    icon: 'history',
    titleKey: 'audit.title',
    subtitleKey: 'audit.subtitle',
    isVisible: membership => hasPermission(membership, 'audit.view'),
  },
];

export function AdminScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('admin.title')}>
      <ScrollView>
        <MenuEntryRows entries={adminEntries} />
      </ScrollView>
    </Screen>
  );
}
