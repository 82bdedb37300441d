import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {
  type StoredNotification,
  useMarkAsRead,
  useNotificationList,
  useUnreadNotifications,
} from '../../api/notifications';
import {ActionBar, Badge, Button, LedgerRow, PagedList, Screen} from '../../components';
import {useCompanyName, useMembership} from '../../hooks/useSession';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDateTime} from '../../utils/dates';
import {describeNotification} from './describeNotification';

export function NotificationListScreen(): ReactElement {
  const {t} = useTranslation();
  const notifications = useNotificationList();
  const hasUnread = Boolean(useUnreadNotifications()?.length);
  const markAllAsRead = useApiMutation('post', '/notifications/read-all');

  return (
    <Screen title={t('notifications.title')}>
      <PagedList
        query={notifications}
        empty={{
          icon: 'bell-outline',
          title: t('notifications.emptyTitle'),
          hint: t('notifications.emptyHint'),
        }}
        renderItem={notification => <NotificationRow notification={notification} />}
      />
      <ActionBar>
        {hasUnread && (
          <Button
            variant="outline"
            icon="check-all"
            label={t('notifications.markAllAsRead')}
            onPress={() => markAllAsRead({})}
          />
        )}
      </ActionBar>
    </Screen>
  );
}

function NotificationRow({notification}: {notification: StoredNotification}) {
  const {t} = useTranslation();
  const markAsRead = useMarkAsRead();
  const getCompanyName = useCompanyName();
  const hasSeveralCompanies = useMembership().companies.length > 1;
  const openRecord = useRecordLink()(notification.entity, notification.entity_id);
  const {title, body} = describeNotification(notification);

  function openNotification() {
    markAsRead(notification.id);
    openRecord?.();
  }

  return (
    <LedgerRow
      title={title}
      details={[
        body,
        formatDateTime(notification.created_at),
        hasSeveralCompanies && notification.company_id && getCompanyName(notification.company_id),
      ]}
      badge={!notification.is_read && <Badge tone="warning" label={t('notifications.unread')} />}
      onPress={openNotification}
    />
  );
}
