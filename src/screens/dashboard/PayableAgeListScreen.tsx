import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useOpenInvoiceList, useOpenInvoiceTotalsQuery} from '../../api/payables';
import {PagedList, Screen, TotalBar} from '../../components';
import {useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney, sumDecimals} from '../../utils/decimals';
import {DueInvoiceRow} from '../payables/DueInvoiceListScreen';

export function PayableAgeListScreen({route}: ScreenProps<'PayableAgeList'>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {currency, bucket} = route.params;
  const duePeriod = {date_from: bucket?.due_from, date_to: bucket?.due_to};
  const invoices = useOpenInvoiceList({...duePeriod, currency, debts_only: true});
  const totals = useOpenInvoiceTotalsQuery(duePeriod).data;

  return (
    <Screen title={t('dashboard.payables.title')}>
      <PagedList
        query={invoices}
        empty={{icon: 'calendar-check-outline', title: t('dashboard.payables.empty')}}
        renderItem={invoice => <DueInvoiceRow invoice={invoice} today={today} />}
      />
      {totals && (
        <TotalBar
          label={t(bucket ? `dashboard.ages.${bucket.age}` : 'common.total')}
          value={formatMoney(
            sumDecimals([totals.overdue[currency], totals.upcoming[currency]]),
            currency,
          )}
        />
      )}
    </Screen>
  );
}
