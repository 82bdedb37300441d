import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCompanyList, useUserQuery} from '../../api/administration';
import type {Schemas} from '../../api/types';
import {
  ActionBar,
  AppText,
  Button,
  DetailRow,
  QueryView,
  Screen,
  ScrollBody,
} from '../../components';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {formatDateTime} from '../../utils/dates';
import {formatRoleName} from '../../utils/roles';
import {UserStatusBadge} from './UserStatusBadge';
import {useUserActions} from './useUserActions';

export function UserScreen({route}: ScreenProps<'User'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useUserQuery(id);

  return (
    <Screen title={t('admin.users.user')} record={{entity: 'user', id}}>
      <QueryView query={query}>{user => <UserDetails user={user} />}</QueryView>
    </Screen>
  );
}

function UserDetails({user}: {user: Schemas['User']}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {issueCode, toggleActive} = useUserActions(user);
  const companies = useCompanyList().data?.filter(({id}) => user.company_ids.includes(id));
  const codeKind = user.invitation_pending ? 'invitation' : 'reset';

  return (
    <>
      <ScrollBody>
        <AppText variant="headline">{user.full_name}</AppText>
        <UserStatusBadge user={user} />
        <View>
          <DetailRow label={t('admin.users.email')} value={user.email} />
          <DetailRow
            label={t('admin.roles.role')}
            value={formatRoleName(user.role_name, user.role_key)}
            onPress={() => navigation.push('Role', {id: user.role_id})}
          />
          <DetailRow
            label={t('admin.companies.title')}
            value={companies?.map(company => company.legal_name).join('\n')}
          />
          <DetailRow
            label={t('admin.users.invitationExpiry')}
            value={user.invitation_expires_at && formatDateTime(user.invitation_expires_at)}
          />
        </View>
        {user.active && (
          <Button
            variant="outline"
            icon="key-outline"
            label={t(`admin.codes.${codeKind}.issue`)}
            onPress={() => issueCode(codeKind)}
          />
        )}
      </ScrollBody>
      <ActionBar>
        <Button
          variant={user.active ? 'dangerOutline' : 'outline'}
          label={t(user.active ? 'admin.users.deactivate' : 'admin.users.reactivate')}
          onPress={toggleActive}
        />
        <Button label={t('common.edit')} onPress={() => navigation.navigate('UserForm', {user})} />
      </ActionBar>
    </>
  );
}
