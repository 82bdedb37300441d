import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Channel} from '../../api/channels';
import {AppText, Card} from '../../components';
import {useCompanyTag} from '../../hooks/useSession';
import {formatDateTime} from '../../utils/dates';
import {translateErrorCode} from '../../utils/i18n';
import {ConnectionHeading} from './ConnectionHeading';

const statusTones = {
  active: 'success',
  paused: 'neutral',
  failing: 'danger',
  awaiting_authorization: 'warning',
} as const;

export function ChannelCard({
  channel,
  onPress,
}: {
  channel: Channel;
  onPress?(): void;
}): ReactElement {
  const {t} = useTranslation();
  const companyTag = useCompanyTag()(channel.company_id);
  const {status, last_message_at: lastMessageAt, last_error: lastError} = channel;

  return (
    <Card onPress={onPress}>
      <ConnectionHeading
        kind={channel.kind}
        tone={statusTones[status]}
        statusLabel={t(`channels.statuses.${status}`)}
      />
      {channel.account !== '' && <AppText variant="strong">{channel.account}</AppText>}
      <AppText variant="caption" color="textMuted">
        {companyTag && `${companyTag}\n`}
        {lastMessageAt
          ? t('channels.lastMessage', {
              time: formatDateTime(lastMessageAt),
              sender: channel.last_sender,
            })
          : t('channels.noMessages')}
      </AppText>
      {status === 'failing' && lastError && (
        <AppText variant="caption" color="danger">
          {translateErrorCode(lastError.code)}
        </AppText>
      )}
    </Card>
  );
}
