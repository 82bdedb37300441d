import i18next from 'i18next';

import type {StoredNotification} from '../../api/notifications';
import type {LocalNotification} from '../../services/push';
import {formatDate, formatMonth} from '../../utils/dates';

export function describeNotification(notification: StoredNotification): LocalNotification {
  const {id, kind, label, period, date} = notification;
  const replace = {
    label,
    period: period && formatMonth(period, i18next.language),
    date: date && formatDate(date),
  };
  // The default values cover a kind from a server that is newer than the app.
  return {
    id,
    title: i18next.t(`notifications.kinds.${kind}.title`, {
      defaultValue: i18next.t('common.appName'),
    }),
    body: i18next.t(`notifications.kinds.${kind}.body`, {replace, defaultValue: '{{label}}'}),
  };
}
