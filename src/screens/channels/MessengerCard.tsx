import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useApiMutation} from '../../api/mutations';
import type {Schemas} from '../../api/types';
import {AppText, Button, Card, LedgerLines, Notice, useDialogs} from '../../components';
import {formatDateTime} from '../../utils/dates';
import {ConnectionHeading} from './ConnectionHeading';

interface MessengerCardProps {
  messenger: Schemas['Messenger'];
  /** The code that the user has asked for and the bot has not received yet. */
  linkCode?: Schemas['ChatLinkCode'];
  onLinkCodeChange(linkCode: Schemas['ChatLinkCode'] | undefined): void;
}

export function MessengerCard({
  messenger,
  linkCode,
  onLinkCodeChange,
}: MessengerCardProps): ReactElement {
  const {t} = useTranslation();
  const createLinkCode = useApiMutation('post', '/chat-links/codes', {hasSecret: true});
  const {kind, link, is_paused: isPaused} = messenger;
  const service = t(`invoices.channels.${kind}`);

  return (
    <Card>
      <ConnectionHeading
        kind={kind}
        tone={link ? 'success' : 'neutral'}
        statusLabel={t(link ? 'chatLinks.linked' : 'chatLinks.notLinked')}
      />
      {isPaused && <Notice tone="warning" message={t('chatLinks.errors.messenger_unavailable')} />}
      {link && (
        <LinkedChat link={link} service={service} onUnlink={() => onLinkCodeChange(undefined)} />
      )}
      {!link && linkCode && <LinkInstructions linkCode={linkCode} service={service} />}
      {!link && !isPaused && (
        <Button
          variant={linkCode ? 'text' : 'primary'}
          label={linkCode ? t('chatLinks.requestAnotherCode') : t('chatLinks.link', {service})}
          onPress={async () => onLinkCodeChange(await createLinkCode({body: {kind}}))}
        />
      )}
    </Card>
  );
}

function LinkInstructions({
  linkCode,
  service,
}: {
  linkCode: Schemas['ChatLinkCode'];
  service: string;
}) {
  const {t} = useTranslation();
  return (
    <>
      <AppText>{t(`chatLinks.instructions.${linkCode.kind}`)}</AppText>
      <Button
        variant="success"
        icon="open-in-new"
        label={t('chatLinks.open', {service})}
        onPress={() => Linking.openURL(linkCode.url)}
      />
      <AppText selectable>{t('chatLinks.codeInstructions', {account: linkCode.account})}</AppText>
      <AppText variant="headline" color="primary" align="center" selectable>
        {linkCode.code}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {t('chatLinks.codeHint', {time: formatDateTime(linkCode.expires_at)})}
      </AppText>
    </>
  );
}

function LinkedChat({
  link,
  service,
  onUnlink,
}: {
  link: Schemas['ChatLink'];
  service: string;
  onUnlink(): void;
}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const deleteLink = useApiMutation('delete', '/chat-links/{id}');

  async function unlinkChat() {
    const isConfirmed = await dialogs.confirm({
      title: t('chatLinks.unlinkService', {service}),
      message: t('chatLinks.unlinkMessage'),
      confirmLabel: t('chatLinks.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteLink({path: {id: link.id}});
      onUnlink();
    }
  }

  return (
    <>
      <LedgerLines
        title={link.chat_name}
        details={[t('chatLinks.linkedAt', {time: formatDateTime(link.linked_at)})]}
      />
      <Button
        variant="dangerOutline"
        label={t('chatLinks.unlinkService', {service})}
        onPress={unlinkChat}
      />
    </>
  );
}
