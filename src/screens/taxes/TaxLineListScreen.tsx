import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useMonthEndQuery, useTaxLineList} from '../../api/taxes';
import type {Entity, Schemas} from '../../api/types';
import {Badge, FilterRow, LedgerRow, PagedList, Screen, TotalBar} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {formatTaxId} from '../../utils/fiscal';
import {MonthBand} from './MonthBand';
import {formatTaxName, formatTaxTotal} from './TaxTotals';

const sourceEntities: Record<Schemas['TaxLineSource'], Entity> = {
  perception: 'invoice',
  customer_withholding: 'payment',
  supplier_withholding: 'payment_order',
};

export function TaxLineListScreen({route}: ScreenProps<'TaxLineList'>): ReactElement {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const {month, source, kind, jurisdiction} = route.params;
  const lines = useTaxLineList({...month, source, kind, jurisdiction});
  const total = useMonthEndQuery(month).data?.tax_totals.find(
    row => row.source === source && row.kind === kind && row.jurisdiction === jurisdiction,
  );

  return (
    <Screen title={t(`taxes.sources.${source}`)}>
      <MonthBand month={month}>
        <FilterRow
          icon="percent-outline"
          label={t('payables.tax')}
          value={formatTaxName(t, route.params)}
        />
      </MonthBand>
      <PagedList
        query={lines}
        empty={{icon: 'percent-outline', title: t('taxes.noLines')}}
        renderItem={line => (
          <LedgerRow
            title={line.party_name}
            amount={
              line.peso_amount
                ? formatMoney(line.peso_amount, 'ARS')
                : formatMoney(line.amount, line.currency)
            }
            amountDetail={
              line.peso_amount && line.currency !== 'ARS'
                ? formatMoney(line.amount, line.currency)
                : undefined
            }
            details={[
              formatDate(line.date),
              t(`taxes.references.${source}`, {reference: line.reference}),
              line.party_tax_id && formatTaxId(line.party_tax_id),
              line.certificate_number &&
                t('withholding.certificate', {number: line.certificate_number}),
            ]}
            badge={!line.peso_amount && <Badge tone="danger" label={t('taxes.noExchangeRate')} />}
            onPress={getRecordLink(sourceEntities[source], line.record_id)}
          />
        )}
      />
      {total && <TotalBar label={t('common.total')} value={formatTaxTotal(total)} />}
    </Screen>
  );
}
