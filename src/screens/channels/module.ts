import type {Channel, ChannelKind} from '../../api/channels';
import type {AppModule} from '../../navigation/types';
import {ChannelFormScreen} from './ChannelFormScreen';
import {ChannelListScreen} from './ChannelListScreen';
import {ChannelScreen} from './ChannelScreen';
import {ChatLinkScreen} from './ChatLinkScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    ChannelList: undefined;
    Channel: {id: string};
    ChannelForm: {kind: ChannelKind; channel?: Channel};
    ChatLink: undefined;
  }
}

export const channelsModule: AppModule = {
  screens: {
    ChannelList: ChannelListScreen,
    Channel: ChannelScreen,
    ChannelForm: ChannelFormScreen,
    ChatLink: ChatLinkScreen,
  },
  settingsEntries: [
    {screen: 'ChatLink', icon: 'chat-outline', titleKey: 'chatLinks.title', isVisible: () => true},
  ],
  recordScreens: {channel: {screen: 'Channel', permissions: ['channels.manage']}},
};
