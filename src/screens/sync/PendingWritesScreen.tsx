import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionBar, Button, EmptyState, Screen, ScrollBody} from '../../components';
import {useIsOnline} from '../../hooks/useSession';
import {useQueuedWrites} from '../../hooks/useSyncQueue';
import {useWorkspace} from '../../store/contexts';
import {QueuedWriteCard} from './QueuedWriteCard';

export function PendingWritesScreen(): ReactElement {
  const {t} = useTranslation();
  const {syncQueue} = useWorkspace();
  const isOnline = useIsOnline();
  const writes = useQueuedWrites();

  return (
    <Screen title={t('sync.title')}>
      <ScrollBody>
        {writes.map(write => (
          <QueuedWriteCard key={write.id} write={write} />
        ))}
        {writes.length === 0 && (
          <EmptyState
            icon="cloud-check-outline"
            title={t('sync.emptyTitle')}
            hint={t('sync.emptyHint')}
          />
        )}
      </ScrollBody>
      <ActionBar>
        {writes.some(write => !write.rejection) && (
          <Button
            icon="cloud-upload-outline"
            label={t('sync.sendNow')}
            isDisabled={!isOnline}
            onPress={() => syncQueue.replayWrites()}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
