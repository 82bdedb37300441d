import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {Schemas} from '../../api/types';
import {useDialogs} from '../../components';
import {type ScreenParams, useAppNavigation} from '../../navigation/types';

type CodeKind = ScreenParams['AccessCode']['kind'];

interface UserActions {
  issueCode(kind: CodeKind): Promise<void>;
  toggleActive(): Promise<void>;
}

/** Each action states its effect and asks for confirmation first. */
export function useUserActions(user: Schemas['User']): UserActions {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const updateUser = useApiMutation('patch', '/users/{id}');
  const reinviteUser = useApiMutation('post', '/users/{id}/reinvite');
  const issueResetCode = useApiMutation('post', '/users/{id}/reset-password');
  const {id, version, full_name: name} = user;

  async function issueCode(kind: CodeKind) {
    const isConfirmed = await dialogs.confirm({
      title: t(`admin.codes.${kind}.issue`),
      message: t(`admin.codes.${kind}.effect`, {name}),
      confirmLabel: t('admin.codes.generate'),
    });
    if (!isConfirmed) {
      return;
    }
    const sendRequest = kind === 'invitation' ? reinviteUser : issueResetCode;
    const response = await sendRequest({path: {id}, body: {version}});
    const code = response.invitation_code ?? response.reset_code;
    if (code) {
      navigation.navigate('AccessCode', {kind, code, user});
    } else {
      // The response to a retry has no code, because the server never stores one in clear.
      dialogs.showToast(t('admin.codes.lost'), 'warning');
    }
  }

  async function toggleActive() {
    const action = user.active ? 'deactivate' : 'reactivate';
    const isConfirmed = await dialogs.confirm({
      title: t(`admin.users.${action}`),
      message: t(`admin.users.${action}Effect`, {name}),
      confirmLabel: t(`admin.users.${action}`),
      isDestructive: user.active,
    });
    if (isConfirmed) {
      await updateUser({path: {id}, body: {active: !user.active, version}});
    }
  }

  return {issueCode, toggleActive};
}
