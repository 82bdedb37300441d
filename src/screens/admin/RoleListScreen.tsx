import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useRoleList} from '../../api/administration';
import {ActionBar, Button, LedgerRow, PagedList, Screen, SearchBox} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatRoleName} from '../../utils/roles';
import {summarizePermissions} from './permissions';

export function RoleListScreen({navigation}: ScreenProps<'RoleList'>): ReactElement {
  const {t} = useTranslation();
  const canManage = useHasPermission('roles.manage');
  const [search, setSearch] = useState('');
  const roles = useRoleList(search);

  return (
    <Screen title={t('admin.roles.title')}>
      <SearchBox onSearch={setSearch} />
      <PagedList
        query={roles}
        empty={{icon: 'magnify', title: t('common.noResults'), hint: t('common.noResultsHint')}}
        renderItem={role => (
          <LedgerRow
            title={formatRoleName(role.name, role.key)}
            details={[summarizePermissions(role.permissions)]}
            amountDetail={t('admin.roles.userCount', {userCount: role.user_count})}
            onPress={() => navigation.navigate('Role', {id: role.id})}
          />
        )}
      />
      <ActionBar>
        {canManage && (
          <Button
            icon="plus"
            label={t('admin.roles.create')}
            onPress={() => navigation.navigate('RoleForm')}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
