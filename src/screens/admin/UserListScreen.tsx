import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useUserList} from '../../api/administration';
import {
  ActionBar,
  Button,
  CompanyFilter,
  FilterBand,
  LedgerRow,
  PagedList,
  Screen,
  SearchBox,
} from '../../components';
import {useActiveCompanyId, useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatRoleName} from '../../utils/roles';
import {getUserStatus, UserStatusBadge} from './UserStatusBadge';

export function UserListScreen({navigation}: ScreenProps<'UserList'>): ReactElement {
  const {t} = useTranslation();
  const canManage = useHasPermission('users.manage');
  const [search, setSearch] = useState('');
  const users = useUserList({search, company_id: useActiveCompanyId()});

  return (
    <Screen title={t('admin.users.title')}>
      <FilterBand>
        <CompanyFilter />
      </FilterBand>
      <SearchBox placeholder={t('admin.users.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={users}
        isFiltered={search !== ''}
        empty={{
          icon: 'account-multiple-outline',
          title: t('admin.users.emptyTitle'),
          hint: t('admin.users.subtitle'),
        }}
        renderItem={user => (
          <LedgerRow
            title={user.full_name}
            details={[formatRoleName(user.role_name, user.role_key), user.email]}
            badge={getUserStatus(user) !== 'active' && <UserStatusBadge user={user} />}
            onPress={() => navigation.navigate('User', {id: user.id})}
          />
        )}
      />
      <ActionBar>
        {canManage && (
          <Button
            icon="plus"
            label={t('admin.users.create')}
            onPress={() => navigation.navigate('UserForm')}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
