import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ListQuery} from '../../api/queries';
import type {Currency, Entity, Schemas} from '../../api/types';
import {
  DetailRow,
  FilterBand,
  FilterRow,
  LedgerRow,
  PagedList,
  type Period,
  PeriodFilter,
  SelectFilter,
  TotalBar,
} from '../../components';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {currencies, formatMoney} from '../../utils/decimals';
import {formatBalances} from './balances';

export type StatementFilters = Period & {currency?: Currency};

const sourceEntities: Partial<Record<Schemas['AccountSource'], Entity>> = {
  invoice: 'invoice',
  credit_note: 'invoice',
  debit_note: 'invoice',
  payment_order: 'payment_order',
  order: 'order',
  payment: 'payment',
};

interface StatementProps {
  party: Schemas['Party'] | undefined;
  entries: ListQuery<Schemas['AccountEntry']>;
  filters: StatementFilters;
  onFiltersChange(filters: StatementFilters): void;
}

/** The body of a supplier's or a customer's account statement. */
export function Statement({
  party,
  entries,
  filters,
  onFiltersChange,
}: StatementProps): ReactElement {
  const {t} = useTranslation();
  const balances = party?.balances;

  return (
    <>
      <FilterBand>
        <FilterRow icon="account-outline" label={t('common.name')} value={party?.name ?? ''} />
      </FilterBand>
      <FilterBand>
        <PeriodFilter
          value={filters}
          onChange={period => onFiltersChange({...period, currency: filters.currency})}
        />
        <SelectFilter<Currency | undefined>
          icon="cash"
          label={t('common.currency')}
          options={[
            {value: undefined, label: t('parties.allCurrencies')},
            ...currencies.map(value => ({value, label: t(`common.currencies.${value}`)})),
          ]}
          value={filters.currency}
          onChange={currency => onFiltersChange({...filters, currency})}
        />
      </FilterBand>
      <PagedList
        query={entries}
        isFiltered={Object.values(filters).some(Boolean)}
        empty={{
          icon: 'book-open-outline',
          title: t('parties.emptyStatementTitle'),
          hint: t('parties.emptyStatementHint'),
        }}
        renderItem={entry => <EntryRow entry={entry} />}
      />
      {balances && (
        <TotalBar label={t('common.balance')} value={formatBalances(balances).join('\n')}>
          {currencies.map(currency => (
            <DetailRow
              key={currency}
              label={t(`common.currencies.${currency}`)}
              value={formatMoney(balances[currency], currency)}
            />
          ))}
        </TotalBar>
      )}
    </>
  );
}

function EntryRow({entry}: {entry: Schemas['AccountEntry']}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const source = t(`parties.sources.${entry.source_type}`);

  return (
    <LedgerRow
      title={`${entry.is_reversal ? t('parties.reversalOf', {source}) : source} ${entry.reference}`.trim()}
      amount={formatMoney(entry.amount, entry.currency)}
      amountColor={entry.amount.startsWith('-') ? 'success' : 'text'}
      amountDetail={t('parties.runningBalance', {
        amount: formatMoney(entry.running_balance, entry.currency),
      })}
      details={[
        formatDate(entry.date),
        entry.due_date &&
          entry.due_date !== entry.date &&
          t('parties.dueOn', {date: formatDate(entry.due_date)}),
        entry.withholding_kind &&
          t('parties.withholding', {kind: t(`common.withholdingKinds.${entry.withholding_kind}`)}),
        entry.note,
      ]}
      onPress={getRecordLink(sourceEntities[entry.source_type], entry.source_id)}
    />
  );
}
