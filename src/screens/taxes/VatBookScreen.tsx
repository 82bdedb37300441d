import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useMonthEndQuery, useVatBook} from '../../api/taxes';
import type {Schemas} from '../../api/types';
import {Badge, LedgerRow, PagedList, Screen, TotalBar} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {BookAmountRows} from './BookAmountRows';
import {MonthBand} from './MonthBand';
import {MonthFilesButton} from './MonthEndActions';

export function VatBookScreen({route}: ScreenProps<'VatBook'>): ReactElement {
  const {t} = useTranslation();
  const month = route.params;
  const entries = useVatBook(month);
  const purchases = useMonthEndQuery(month).data?.purchases;

  return (
    <Screen title={t('taxes.vatBook')} actions={<MonthFilesButton month={month} />}>
      <MonthBand month={month} />
      <PagedList
        query={entries}
        empty={{
          icon: 'book-open-outline',
          title: t('taxes.emptyBookTitle'),
          hint: t('taxes.emptyBookHint'),
        }}
        renderItem={entry => <EntryRow entry={entry} />}
      />
      {purchases && (
        <TotalBar label={t('taxes.vatCredit')} value={formatMoney(purchases.vat, 'ARS')}>
          <BookAmountRows amounts={purchases} />
        </TotalBar>
      )}
    </Screen>
  );
}

function EntryRow({entry}: {entry: Schemas['VATBookEntry']}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();

  return (
    <LedgerRow
      title={entry.supplier_name}
      amount={formatMoney(entry.amounts.total, 'ARS')}
      amountDetail={t('taxes.vatAmount', {amount: formatMoney(entry.amounts.vat, 'ARS')})}
      details={[
        formatDate(entry.date),
        entry.kind !== 'invoice' && t(`invoices.kinds.${entry.kind}`),
        entry.reference,
      ]}
      badge={entry.lacks_exchange_rate && <Badge tone="danger" label={t('taxes.noExchangeRate')} />}
      onPress={getRecordLink('invoice', entry.id)}
    />
  );
}
