import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {Badge} from '../../components';

const statusTones = {
  active: 'success',
  invited: 'warning',
  expired: 'danger',
  inactive: 'neutral',
} as const;

export function getUserStatus(user: Schemas['User']): keyof typeof statusTones {
  if (!user.active) {
    return 'inactive';
  }
  if (!user.invitation_expires_at) {
    return 'active';
  }
  return new Date(user.invitation_expires_at) > new Date() ? 'invited' : 'expired';
}

export function UserStatusBadge({user}: {user: Schemas['User']}): ReactElement {
  const {t} = useTranslation();
  const status = getUserStatus(user);
  return <Badge tone={statusTones[status]} label={t(`admin.users.statuses.${status}`)} />;
}
