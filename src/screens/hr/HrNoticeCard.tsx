import {differenceInCalendarDays, parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {HrNotice} from '../../api/hr';
import {AppText, Badge, Card, LedgerLines} from '../../components';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {ExpiryBadge} from './ExpiryBadge';

/** With onPress it is a row of a list, which shortens the notice's text. */
export function HrNoticeCard({
  notice,
  onPress,
}: {
  notice: HrNotice;
  onPress?(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {date, end_date: endDate = date} = notice;
  const dayCount = differenceInCalendarDays(parseISO(endDate), parseISO(date)) + 1;
  const dates =
    dayCount > 1
      ? t('hrNotices.dateRange', {start: formatDate(date), end: formatDate(endDate), dayCount})
      : formatDate(date);

  return (
    <Card onPress={onPress}>
      <LedgerLines
        title={notice.employee_name}
        amount={notice.amount && formatMoney(notice.amount, notice.currency)}
        details={[dates, notice.company_name]}
        badge={
          <>
            <Badge label={t(`hrNotices.kinds.${notice.kind}`)} />
            <StatusBadge notice={notice} />
          </>
        }
      />
      {notice.text !== '' && <AppText numberOfLines={onPress && 2}>{notice.text}</AppText>}
    </Card>
  );
}

function StatusBadge({notice}: {notice: HrNotice}) {
  const {t} = useTranslation();
  if (notice.status !== 'active') {
    return <Badge tone="neutral" label={t(`hrNotices.statuses.${notice.status}`)} />;
  }
  if (notice.kind === 'deadline') {
    return <ExpiryBadge expiresOn={notice.expires_on ?? notice.date} />;
  }
  return notice.paid_on ? <Badge tone="success" label={t('hrNotices.statuses.paid')} /> : null;
}
