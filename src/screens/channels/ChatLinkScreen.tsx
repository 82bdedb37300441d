import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useMessengersQuery} from '../../api/channels';
import type {Schemas} from '../../api/types';
import {AppText, EmptyState, QueryView, Screen, ScrollBody} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {MessengerCard} from './MessengerCard';

export function ChatLinkScreen({navigation}: ScreenProps<'ChatLink'>): ReactElement {
  const {t} = useTranslation();
  const canManageChannels = useHasPermission('channels.manage');
  const [linkCode, setLinkCode] = useState<Schemas['ChatLinkCode']>();
  const query = useMessengersQuery(linkCode?.kind);

  return (
    <Screen title={t('chatLinks.title')}>
      <QueryView query={query}>
        {({items}) =>
          items.length === 0 ? (
            <EmptyState
              icon="chat-outline"
              title={t('chatLinks.emptyTitle')}
              hint={t('chatLinks.emptyHint')}
              action={
                canManageChannels && {
                  label: t('channels.connectChannel'),
                  onPress: () => navigation.navigate('ChannelList'),
                }
              }
            />
          ) : (
            <ScrollBody>
              <AppText color="textMuted">{t('chatLinks.introduction')}</AppText>
              {items.map(messenger => (
                <MessengerCard
                  key={messenger.kind}
                  messenger={messenger}
                  linkCode={linkCode?.kind === messenger.kind ? linkCode : undefined}
                  onLinkCodeChange={setLinkCode}
                />
              ))}
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
