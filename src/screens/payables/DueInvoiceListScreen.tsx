import {differenceInCalendarDays, parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type PayableInvoice,
  useOpenInvoiceList,
  useOpenInvoiceTotalsQuery,
} from '../../api/payables';
import {
  Badge,
  CompanyFilter,
  DetailRow,
  FilterBand,
  LedgerRow,
  PagedList,
  Screen,
  SearchBox,
  StatusTabs,
  TotalBar,
} from '../../components';
import {useCompanyTag, useHasPermission, useToday} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate, shiftDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {formatBalances} from '../parties/balances';

const tabValues = ['all', 'overdue', 'upcoming'] as const;

export function DueInvoiceListScreen(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const [tab, setTab] = useState<(typeof tabValues)[number]>('all');
  const [search, setSearch] = useState('');
  const periods = {all: {}, overdue: {date_to: shiftDate(today, -1)}, upcoming: {date_from: today}};
  const invoices = useOpenInvoiceList({search, debts_only: true, ...periods[tab]});
  const totals = useOpenInvoiceTotalsQuery().data;
  const [mainTotal, otherTotal] =
    tab === 'upcoming' ? (['upcoming', 'overdue'] as const) : (['overdue', 'upcoming'] as const);

  return (
    <Screen title={t('payables.dueTitle')}>
      <FilterBand>
        <CompanyFilter />
      </FilterBand>
      <StatusTabs
        tabs={tabValues.map(value => ({value, label: t(`payables.dueTabs.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
      <SearchBox placeholder={t('payables.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={invoices}
        isFiltered={search !== ''}
        empty={{
          icon: 'calendar-check-outline',
          title: t('payables.nothingDueTitle'),
          hint: t('payables.nothingDueHint'),
        }}
        renderItem={invoice => <DueInvoiceRow invoice={invoice} today={today} />}
      />
      {totals && (
        <TotalBar
          label={t(`payables.dueTotals.${mainTotal}`)}
          value={formatBalances(totals[mainTotal]).join('\n')}>
          {([otherTotal, 'credit_notes'] as const).map(name => (
            <DetailRow
              key={name}
              label={t(`payables.dueTotals.${name}`)}
              value={formatBalances(totals[name]).join('\n')}
            />
          ))}
        </TotalBar>
      )}
    </Screen>
  );
}

export function DueInvoiceRow({
  invoice,
  today,
}: {
  invoice: PayableInvoice;
  today: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getRecordLink = useRecordLink();
  const getCompanyTag = useCompanyTag();
  const canPrepare = useHasPermission('payment_orders.prepare');
  const overdueDayCount = differenceInCalendarDays(parseISO(today), parseISO(invoice.due_date));
  const date = formatDate(invoice.due_date);

  return (
    <LedgerRow
      title={invoice.supplier_name}
      amount={formatMoney(invoice.open_amount, invoice.currency)}
      amountDetail={
        invoice.open_amount === invoice.total
          ? undefined
          : t('payables.ofTotal', {total: formatMoney(invoice.total, invoice.currency)})
      }
      details={[
        `${t(`invoices.kinds.${invoice.kind}`)} ${invoice.reference}`,
        getCompanyTag(invoice.company_id),
      ]}
      badge={
        overdueDayCount > 0 ? (
          <Badge tone="danger" label={t('payables.overdue', {date, count: overdueDayCount})} />
        ) : (
          <Badge
            tone={overdueDayCount === 0 ? 'warning' : 'info'}
            label={t('parties.dueOn', {date})}
          />
        )
      }
      onPress={
        canPrepare
          ? () => navigation.navigate('PaymentOrderForm', {invoice})
          : getRecordLink('invoice', invoice.id)
      }
    />
  );
}
