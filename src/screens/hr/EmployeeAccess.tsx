import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Employee} from '../../api/hr';
import {useApiMutation} from '../../api/mutations';
import {AppText, Badge, Button, LedgerLines, SectionTitle, useDialogs} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {buildMemberPicker} from '../treasury/pickers';
import {useInvitationCodeScreen} from './useInvitationCodeScreen';

/** Shows how far the employee is from receiving pay stubs by chat. */
export function AccessBadge({employee}: {employee: Employee}): ReactElement {
  const {t} = useTranslation();
  if (!employee.user_id) {
    return <Badge tone="neutral" label={t('employees.access.noUser')} />;
  }
  if (employee.invitation_pending) {
    return <Badge tone="warning" label={t('employees.access.invited')} />;
  }
  return employee.has_linked_chat ? (
    <Badge tone="success" label={t('employees.access.chat')} />
  ) : (
    <Badge label={t('employees.access.noChat')} />
  );
}

/** The linked user, with the actions that invite, link and unlink one. */
export function EmployeeAccess({employee}: {employee: Employee}): ReactElement {
  const {t} = useTranslation();
  const canManage = useHasPermission('hr.manage');
  const canReadStubs = useHasPermission('hr.pay_stubs');

  return (
    <>
      <SectionTitle
        icon="cellphone-key"
        title={t('employees.access.title')}
        action={<AccessBadge employee={employee} />}
      />
      {employee.user_id ? (
        <LedgerLines title={employee.user_name ?? ''} details={[employee.user_email]} />
      ) : (
        <AppText color="textMuted">{t('employees.access.noUserHint')}</AppText>
      )}
      {employee.user_id && !employee.has_linked_chat && (
        <AppText color="textMuted">{t('employees.access.noChatHint')}</AppText>
      )}
      {canManage &&
        canReadStubs &&
        (employee.user_id ? (
          <LinkedUserActions employee={employee} />
        ) : (
          <LinkActions employee={employee} />
        ))}
    </>
  );
}

function LinkActions({employee}: {employee: Employee}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const updateEmployee = useApiMutation('patch', '/employees/{id}');
  const title = t('employees.access.linkUser');

  async function linkUser() {
    const member = await dialogs.pickItem({title, ...buildMemberPicker(employee.company_id)});
    if (!member) {
      return;
    }
    const message = t('employees.access.linkEffect', {
      user: member.full_name,
      name: employee.full_name,
    });
    if (await dialogs.confirm({title, message, confirmLabel: t('employees.access.link')})) {
      await updateEmployee({
        path: {id: employee.id},
        body: {user_id: member.id, version: employee.version},
      });
    }
  }

  return (
    <>
      <Button
        variant="outline"
        icon="email-plus-outline"
        label={t('employees.access.invite')}
        onPress={() => navigation.navigate('EmployeeInvitation', {employee})}
      />
      <Button variant="text" label={title} onPress={linkUser} />
    </>
  );
}

function LinkedUserActions({employee}: {employee: Employee}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const showInvitationCode = useInvitationCodeScreen();
  const updateEmployee = useApiMutation('patch', '/employees/{id}');
  const reinviteEmployee = useApiMutation('post', '/employees/{id}/reinvite');
  const {id, version} = employee;

  async function unlinkUser() {
    const isConfirmed = await dialogs.confirm({
      title: employee.full_name,
      message: t('employees.access.unlinkEffect', {user: employee.user_name}),
      confirmLabel: t('employees.access.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateEmployee({path: {id}, body: {user_id: null, version}});
    }
  }

  return (
    <>
      {employee.invitation_pending && (
        <Button
          variant="outline"
          label={t('employees.access.reinvite')}
          onPress={() => reinviteEmployee({path: {id}, body: {version}}).then(showInvitationCode)}
        />
      )}
      <Button variant="text" label={t('employees.access.unlink')} onPress={unlinkUser} />
    </>
  );
}
