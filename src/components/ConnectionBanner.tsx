import {useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../hooks/useSession';
import {useQueuedWrites} from '../hooks/useSyncQueue';
import {useAppNavigation} from '../navigation/types';
import {Notice} from './Notice';

/** Says that the phone is offline and, when showsQueue is set, that writes are pending or rejected. */
export function ConnectionBanner({showsQueue}: {showsQueue: boolean}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isQueueScreen = useRoute().name === 'PendingWrites';
  const allWrites = useQueuedWrites();

  const writes = showsQueue && !isQueueScreen ? allWrites : [];
  const rejectedCount = writes.filter(write => write.rejection).length;
  const action = {label: t('sync.review'), onPress: () => navigation.navigate('PendingWrites')};

  if (rejectedCount > 0) {
    return (
      <Notice
        tone="danger"
        message={t('sync.rejectedCount', {count: rejectedCount})}
        action={action}
      />
    );
  }
  if (writes.length > 0) {
    const message = t(isOnline ? 'sync.pendingCount' : 'sync.offlinePendingCount', {
      count: writes.length,
    });
    return <Notice tone="warning" icon="cloud-upload-outline" message={message} action={action} />;
  }
  return isOnline ? null : (
    <Notice tone="warning" icon="cloud-off-outline" message={t('sync.offline')} />
  );
}
