import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {PayStub} from '../../api/payStubs';
import {ActionBar, Button, useDialogs} from '../../components';
import {useHasPermission, useUser} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {VoidButton} from '../treasury/VoidControls';

export function PayStubActions({stub}: {stub: PayStub}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOwn = stub.employee_user_id === useUser().id;
  const canManage = useHasPermission('hr.pay_stubs');

  if (stub.void_reason || stub.signed_at) {
    return null;
  }
  return (
    <>
      {canManage && <OfficerActions stub={stub} />}
      <ActionBar>
        {isOwn && stub.released_at && (
          <Button
            variant="success"
            icon="draw-pen"
            label={t('payStubs.signature.sign')}
            onPress={() => navigation.navigate('PayStubSignature', {stub})}
          />
        )}
      </ActionBar>
    </>
  );
}

function OfficerActions({stub}: {stub: PayStub}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const sendStub = useApiMutation('post', '/pay-stubs/{id}/send');
  const remindEmployee = useApiMutation('post', '/pay-stubs/{id}/remind');
  const voidStub = useApiMutation('post', '/pay-stubs/{id}/void');
  const deleteStub = useApiMutation('delete', '/pay-stubs/{id}');
  const {id, version, employee_name: name} = stub;
  const title = t('payStubs.payStub');
  const isUnsent = !stub.released_at;
  const isOwnDraft = stub.created_by === useUser().id && isUnsent;
  const isUndelivered = stub.send_status === 'failed' || stub.send_status === 'no_chat';
  const sendLabel = t(isUnsent ? 'payStubs.actions.send' : 'payStubs.actions.resend');

  async function confirmSend() {
    const message = t('payStubs.sendEffect', {name});
    if (await dialogs.confirm({title, message, confirmLabel: sendLabel})) {
      await sendStub({path: {id}, body: {version}});
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title,
      message: t('payStubs.deleteEffect', {name}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteStub({path: {id}});
      navigation.goBack();
    }
  }

  async function sendReminder() {
    await remindEmployee({path: {id}, body: {version}});
    dialogs.showToast(t('payStubs.reminded', {name}), 'success');
  }

  return (
    <ActionBar>
      {isOwnDraft ? (
        <Button variant="dangerOutline" label={t('common.delete')} onPress={confirmDeletion} />
      ) : (
        <VoidButton
          title={title}
          effect={t('payStubs.voidEffect', {name})}
          onVoid={reason => voidStub({path: {id}, body: {reason, version}})}
        />
      )}
      {!isUnsent && stub.employee_user_id && (
        <Button variant="outline" label={t('payStubs.actions.remind')} onPress={sendReminder} />
      )}
      {(isUnsent || isUndelivered) && (
        <Button variant="success" label={sendLabel} onPress={confirmSend} />
      )}
    </ActionBar>
  );
}
