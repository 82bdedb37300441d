import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';

import type {Channel} from '../../api/channels';
import {useApiMutation} from '../../api/mutations';
import {AppText, Button, Notice, ScrollBody, SectionTitle} from '../../components';
import {formatDateTime} from '../../utils/dates';
import {translateErrorCode} from '../../utils/i18n';
import {ChannelCard} from './ChannelCard';
import {SetupSteps, SetupValue} from './SetupHelp';

export function ChannelDetails({channel}: {channel: Channel}): ReactElement {
  const {t} = useTranslation();
  const {kind, status, last_error: lastError} = channel;

  return (
    <ScrollBody>
      <ChannelCard channel={channel} />
      {status === 'active' && <Notice tone="info" message={t(`channels.usageHints.${kind}`)} />}
      {status === 'paused' && <Notice tone="neutral" message={t('channels.pausedHint')} />}
      {lastError && (
        <View>
          <SectionTitle icon="alert-circle-outline" title={t('channels.lastError')} />
          <AppText>{translateErrorCode(lastError.code)}</AppText>
          <AppText variant="caption" color="textMuted" selectable>
            {t('channels.errorDetail', {
              time: formatDateTime(lastError.at),
              detail: lastError.detail,
            })}
          </AppText>
        </View>
      )}
      {kind === 'whatsapp' && <WebhookSetup channel={channel} />}
      {kind === 'marketplace' && <AuthorizationSetup channel={channel} />}
    </ScrollBody>
  );
}

function WebhookSetup({channel}: {channel: Channel}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle icon="webhook" title={t('channels.webhookTitle')} />
      <SetupSteps steps={t('channelSteps.webhook', {returnObjects: true})} />
      <SetupValue label={t('channels.callbackUrl')} value={channel.callback_url ?? ''} />
      <SetupValue label={t('channels.verifyToken')} value={channel.verify_token ?? ''} />
    </>
  );
}

function AuthorizationSetup({channel}: {channel: Channel}) {
  const {t} = useTranslation();
  const authorizeChannel = useApiMutation('post', '/channels/{id}/authorize', {hasSecret: true});
  const isAwaited = channel.status === 'awaiting_authorization';

  async function openConsentPage() {
    const {url} = await authorizeChannel({path: {id: channel.id}});
    await Linking.openURL(url);
  }

  return (
    <>
      <SectionTitle icon="key-outline" title={t('channels.authorizationTitle')} />
      <AppText>{t('channels.authorizationHint')}</AppText>
      <Button
        icon="open-in-new"
        variant={isAwaited ? 'success' : 'outline'}
        label={t(isAwaited ? 'channels.authorize' : 'channels.authorizeAgain')}
        onPress={openConsentPage}
      />
      <SetupValue label={t('channels.redirectUrl')} value={channel.callback_url ?? ''} />
    </>
  );
}
