import {StackActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  isWriteDiscardable,
  isWriteEditable,
  isWriteFailing,
  type QueuedWrite,
} from '../../cache/queuedWrite';
import {
  Button,
  Card,
  LedgerLines,
  Notice,
  useDialogs,
  useQueuedWriteRow,
  WrapRow,
} from '../../components';
import {useAppNavigation, useModules} from '../../navigation/types';
import {useWorkspace} from '../../store/contexts';
import {RejectionNotice} from './RejectionNotice';

/** A write that was sent and not answered has no actions, because it may already be posted. */
export function QueuedWriteCard({write}: {write: QueuedWrite}): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const {syncQueue} = useWorkspace();
  const describeWrite = useQueuedWriteRow();
  const formScreen = useModules()
    .map(({rejectedWriteScreens}) => rejectedWriteScreens?.[write.kind])
    .find(Boolean);

  async function discardWrite() {
    const isConfirmed = await dialogs.confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await syncQueue.discardWrite(write.id);
    }
  }

  return (
    <Card>
      <LedgerLines {...describeWrite(write)} />
      <RejectionNotice write={write} />
      {isWriteFailing(write) && <Notice tone="danger" message={t('sync.keepsFailing')} />}
      {isWriteDiscardable(write) && (
        <WrapRow>
          <Button variant="dangerOutline" label={t('common.discard')} onPress={discardWrite} />
          {isWriteEditable(write) && formScreen && (
            <Button
              label={t('common.edit')}
              onPress={() =>
                navigation.dispatch(StackActions.push(formScreen, {rejectedWriteId: write.id}))
              }
            />
          )}
        </WrapRow>
      )}
    </Card>
  );
}
