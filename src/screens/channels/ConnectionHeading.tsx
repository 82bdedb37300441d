import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ChannelKind} from '../../api/channels';
import {Badge, SectionTitle} from '../../components';
import type {Tone} from '../../constants/theme';
import {channelIcons} from './channelIcons';

interface ConnectionHeadingProps {
  kind: ChannelKind;
  statusLabel: string;
  tone: Tone;
}

/** The first line of a connection card: the service and its status. */
export function ConnectionHeading({kind, statusLabel, tone}: ConnectionHeadingProps): ReactElement {
  const {t} = useTranslation();
  return (
    <SectionTitle
      icon={channelIcons[kind]}
      title={t(`invoices.channels.${kind}`)}
      action={<Badge tone={tone} label={statusLabel} />}
    />
  );
}
