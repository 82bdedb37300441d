import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {QueuedWrite} from '../../cache/queuedWrite';
import {useAppNavigation} from '../../navigation/types';
import {formatDateTime} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {Badge} from '../Badge';
import {LedgerRow, type LedgerRowProps} from './LedgerRow';

/** Returns a function that gives the row content of a queued write, with its "pending sync" badge. */
export function useQueuedWriteRow(): (write: QueuedWrite) => LedgerRowProps {
  const {t} = useTranslation();
  return ({summary, createdAt, rejection}) => ({
    title: summary?.title ?? t('sync.unconfirmedWrite'),
    amount: summary?.amount && formatMoney(summary.amount, summary.currency ?? 'ARS'),
    details: [formatDateTime(createdAt), summary?.detail],
    badge: rejection ? (
      <Badge tone="danger" label={t('sync.rejected')} />
    ) : (
      <Badge tone="warning" label={t('sync.pending')} />
    ),
  });
}

/** The writes that a list shows above the server's rows, newest first. */
export function QueuedWriteRows({writes}: {writes: QueuedWrite[]}): ReactElement {
  const navigation = useAppNavigation();
  const describeWrite = useQueuedWriteRow();
  return (
    <>
      {[...writes].reverse().map(write => (
        <LedgerRow
          key={write.id}
          {...describeWrite(write)}
          onPress={() => navigation.navigate('PendingWrites')}
        />
      ))}
    </>
  );
}
