import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRoleQuery} from '../../api/administration';
import {useApiMutation} from '../../api/mutations';
import type {Schemas} from '../../api/types';
import {
  ActionBar,
  AppText,
  Badge,
  Button,
  Card,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  SectionTitle,
  useDialogs,
} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {formatRoleName} from '../../utils/roles';
import {groupPermissions} from './permissions';

export function RoleScreen({route}: ScreenProps<'Role'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useRoleQuery(id);
  const canManage = useHasPermission('roles.manage');

  return (
    <Screen title={t('admin.roles.role')} record={{entity: 'role', id}}>
      <QueryView query={query}>
        {role => (
          <>
            <RoleDetails role={role} />
            {canManage && <RoleActions role={role} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RoleDetails({role}: {role: Schemas['Role']}) {
  const {t} = useTranslation();
  return (
    <ScrollBody>
      <AppText variant="headline">{formatRoleName(role.name, role.key)}</AppText>
      <Badge label={t('admin.roles.userCount', {userCount: role.user_count})} />
      {role.permissions.length === 0 && (
        <Notice tone="neutral" message={t('admin.roles.noPermissions')} />
      )}
      {groupPermissions(role.permissions).map(({module, icon, permissions}) => (
        <Card key={module}>
          <SectionTitle icon={icon} title={t(`permissions.modules.${module}`)} />
          {permissions.map(permission => (
            <AppText key={permission}>{t(`permissions.labels.${permission}`)}</AppText>
          ))}
        </Card>
      ))}
    </ScrollBody>
  );
}

function RoleActions({role}: {role: Schemas['Role']}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const sendDeletion = useApiMutation('delete', '/roles/{id}');

  async function deleteRole() {
    if (role.user_count > 0) {
      dialogs.showToast(t('admin.errors.role_in_use'), 'warning');
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: t('admin.roles.deleteTitle', {name: formatRoleName(role.name, role.key)}),
      message: t('admin.roles.deleteEffect'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendDeletion({path: {id: role.id}});
      dialogs.showToast(t('admin.roles.deleted'));
      navigation.goBack();
    }
  }

  return (
    <ActionBar>
      <Button variant="dangerOutline" label={t('common.delete')} onPress={deleteRole} />
      <Button
        variant="outline"
        label={t('admin.roles.duplicate')}
        onPress={() => navigation.navigate('RoleForm', {role, isCopy: true})}
      />
      <Button label={t('common.edit')} onPress={() => navigation.navigate('RoleForm', {role})} />
    </ActionBar>
  );
}
