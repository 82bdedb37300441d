import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type ChannelKind, useChannelList} from '../../api/channels';
import {
  ActionBar,
  Button,
  CompanyFilter,
  FilterBand,
  PagedList,
  Screen,
  useDialogs,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {ChannelCard} from './ChannelCard';
import {channelIcons} from './channelIcons';

export function ChannelListScreen({navigation}: ScreenProps<'ChannelList'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const channels = useChannelList();

  async function chooseKind() {
    const option = await dialogs.chooseOption({
      title: t('channels.connectChannel'),
      options: (Object.keys(channelIcons) as ChannelKind[]).map(kind => ({
        value: kind,
        icon: channelIcons[kind],
        label: t(`invoices.channels.${kind}`),
        description: t(`channels.descriptions.${kind}`),
      })),
    });
    if (option) {
      navigation.navigate('ChannelForm', {kind: option.value});
    }
  }

  return (
    <Screen title={t('channels.title')}>
      <FilterBand>
        <CompanyFilter />
      </FilterBand>
      <PagedList
        query={channels}
        layout="cards"
        empty={{
          icon: 'inbox-arrow-down-outline',
          title: t('channels.emptyTitle'),
          hint: t('channels.emptyHint'),
        }}
        renderItem={channel => (
          <ChannelCard
            channel={channel}
            onPress={() => navigation.navigate('Channel', {id: channel.id})}
          />
        )}
      />
      <ActionBar>
        <Button icon="plus" label={t('channels.connectChannel')} onPress={chooseKind} />
      </ActionBar>
    </Screen>
  );
}
