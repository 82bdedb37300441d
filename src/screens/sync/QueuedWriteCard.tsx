import {StackActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {QueuedWrite} from '../../cache/queuedWrite';
import {
  Button,
  Card,
  FieldRow,
  LedgerLines,
  Notice,
  useDialogs,
  useQueuedWriteRow,
} from '../../components';
import {useAppNavigation, useModules} from '../../navigation/types';
import {useWorkspace} from '../../store/contexts';
import {translateErrorCode} from '../../utils/i18n';

/** A write that the server answers with 500 this many times can be discarded: a committed one would be replayed. */
const DISCARDABLE_ERROR_COUNT = 5;

/** A pending write has no actions, because it may already be posted. */
export function QueuedWriteCard({write}: {write: QueuedWrite}): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const {syncQueue} = useWorkspace();
  const describeWrite = useQueuedWriteRow();
  const formScreen = useModules()
    .map(({rejectedWriteScreens}) => rejectedWriteScreens?.[write.kind])
    .find(Boolean);
  const {rejection, serverErrorCount = 0} = write;

  async function discardWrite() {
    const isConfirmed = await dialogs.confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await syncQueue.store.deleteWrite(write);
    }
  }

  return (
    <Card>
      <LedgerLines {...describeWrite(write)} />
      {(rejection || serverErrorCount >= DISCARDABLE_ERROR_COUNT) && (
        <>
          <Notice
            tone="danger"
            message={translateErrorCode(rejection?.code ?? 'internal_error', rejection?.details)}
          />
          <FieldRow>
            <Button variant="dangerOutline" label={t('common.discard')} onPress={discardWrite} />
            {rejection && formScreen && (
              <Button
                label={t('common.edit')}
                onPress={() =>
                  navigation.dispatch(StackActions.push(formScreen, {rejectedWriteId: write.id}))
                }
              />
            )}
          </FieldRow>
        </>
      )}
    </Card>
  );
}
