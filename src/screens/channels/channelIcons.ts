import type {ChannelKind} from '../../api/channels';
import type {IconName} from '../../components';

export const channelIcons: Record<ChannelKind, IconName> = {
  email: 'email-outline',
  whatsapp: 'whatsapp',
  telegram: 'send-circle-outline',
  marketplace: 'handshake-outline',
};
