import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type Channel, useChannelQuery} from '../../api/channels';
import {useApiMutation} from '../../api/mutations';
import {ActionBar, Button, IconButton, QueryView, Screen, useDialogs} from '../../components';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {translateErrorCode} from '../../utils/i18n';
import {ChannelDetails} from './ChannelDetails';

export function ChannelScreen({navigation, route}: ScreenProps<'Channel'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {id} = route.params;
  const query = useChannelQuery(id);
  const deleteChannel = useApiMutation('delete', '/channels/{id}');

  async function removeChannel() {
    const isConfirmed = await dialogs.confirm({
      title: t('channels.remove'),
      message: t('channels.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteChannel({path: {id}});
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('invoices.channel')}
      record={{entity: 'channel', id}}
      actions={
        query.data && (
          <IconButton icon="delete-outline" label={t('channels.remove')} onPress={removeChannel} />
        )
      }>
      <QueryView query={query}>
        {channel => (
          <>
            <ChannelDetails channel={channel} />
            <ChannelActions channel={channel} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ChannelActions({channel}: {channel: Channel}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const testChannel = useApiMutation('post', '/channels/{id}/test');
  const updateChannel = useApiMutation('patch', '/channels/{id}');
  const {id, kind, status, version} = channel;
  const isPaused = status === 'paused';

  async function runTest() {
    const result = await testChannel({path: {id}});
    if (result.status !== 'active' && result.last_error) {
      dialogs.showToast(translateErrorCode(result.last_error.code), 'danger');
    } else {
      dialogs.showToast(t('channels.testPassed'));
    }
  }

  return (
    <ActionBar>
      <Button
        variant="outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ChannelForm', {kind, channel})}
      />
      <Button
        variant={isPaused ? 'success' : 'outline'}
        label={t(isPaused ? 'channels.resume' : 'channels.pause')}
        onPress={() => updateChannel({path: {id}, body: {is_paused: !isPaused, version}})}
      />
      {(status === 'active' || status === 'failing') && (
        <Button label={t('channels.test')} onPress={runTest} />
      )}
    </ActionBar>
  );
}
