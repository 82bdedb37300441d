import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components';
import {useToday} from '../../hooks/useSession';
import {formatDate, shiftDate} from '../../utils/dates';

/** The server creates a document's first deadline notice this many days before it expires. */
const WARNING_DAY_COUNT = 15;

export function ExpiryBadge({expiresOn}: {expiresOn: string | undefined}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();

  if (!expiresOn) {
    return <Badge tone="neutral" label={t('employees.documents.noExpiry')} />;
  }
  if (expiresOn === today) {
    return <Badge tone="danger" label={t('employees.documents.expiresToday')} />;
  }
  const date = formatDate(expiresOn);
  if (expiresOn < today) {
    return <Badge tone="danger" label={t('employees.documents.expired', {date})} />;
  }
  const isDueSoon = expiresOn <= shiftDate(today, WARNING_DAY_COUNT);
  return (
    <Badge
      tone={isDueSoon ? 'warning' : 'success'}
      label={t('employees.documents.expires', {date})}
    />
  );
}
