import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  type Reconciliation,
  type ReconciliationItem,
  useReconciliationItems,
  useReconciliationQuery,
} from '../../api/taxes';
import type {Schemas} from '../../api/types';
import {
  AppText,
  FilterBand,
  FilterRow,
  LedgerRow,
  Notice,
  PagedList,
  QueryView,
  Screen,
  StatusTabs,
} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatDecimal, formatMoney} from '../../utils/decimals';
import {formatTaxId} from '../../utils/fiscal';

type Status = ReconciliationItem['status'];
type Voucher = Schemas['ReconciliationVoucher'];

const statuses: Status[] = ['missing_here', 'different', 'missing_there', 'unsupported', 'matched'];

const fieldFormatters: Record<Schemas['ReconciliationDifference'], (voucher: Voucher) => string> = {
  voucher_code: voucher => String(voucher.voucher_code),
  date: voucher => formatDate(voucher.date),
  total: voucher => formatVoucherAmount(voucher.total, voucher),
  vat: voucher => formatVoucherAmount(voucher.vat ?? '0', voucher),
};

export function formatDateRange({date_from, date_to}: Reconciliation): string {
  return `${formatDate(date_from)} – ${formatDate(date_to)}`;
}

export function ReconciliationScreen({route}: ScreenProps<'Reconciliation'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const [status, setStatus] = useState<Status>('missing_here');
  const query = useReconciliationQuery(id);
  const items = useReconciliationItems(id, status);
  const counts = query.data?.counts ?? {};
  const tabs = statuses
    .filter(value => value !== 'unsupported' || counts[value])
    .map(value => ({
      value,
      label: t(`reconciliation.statuses.${value}.tab`),
      count: counts[value],
    }));

  return (
    <Screen title={t('reconciliation.title')} record={{entity: 'reconciliation', id}}>
      <QueryView query={query}>
        {reconciliation => (
          <>
            <FilterBand>
              <FilterRow
                icon="calendar"
                label={t('common.period')}
                value={formatDateRange(reconciliation)}
              />
            </FilterBand>
            <StatusTabs tabs={tabs} value={status} onChange={setStatus} />
            <PagedList
              query={items}
              header={
                counts[status] ? (
                  <Notice tone="info" message={t(`reconciliation.statuses.${status}.hint`)} />
                ) : null
              }
              empty={{icon: 'check-circle-outline', title: t('reconciliation.noItems')}}
              renderItem={item => <ItemRow item={item} companyId={reconciliation.company_id} />}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ItemRow({item, companyId}: {item: ReconciliationItem; companyId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getRecordLink = useRecordLink();
  const fields = useHasPermission('invoices.approve') ? item.prefill : undefined;
  const openReview = fields && (() => navigation.navigate('ManualInvoice', {companyId, fields}));
  const voucher = item.reported ?? item.recorded;

  return (
    voucher && (
      <LedgerRow
        title={voucher.supplier_name || formatTaxId(voucher.supplier_tax_id)}
        amount={fieldFormatters.total(voucher)}
        amountDetail={voucher.vat && t('taxes.vatAmount', {amount: fieldFormatters.vat(voucher)})}
        details={[
          formatDate(voucher.date),
          voucher.kind
            ? t(`invoices.kinds.${voucher.kind}`)
            : t('reconciliation.code', {code: voucher.voucher_code}),
          voucher.reference,
          voucher.supplier_name && formatTaxId(voucher.supplier_tax_id),
        ]}
        badge={item.differences.length > 0 && <Differences item={item} />}
        onPress={item.invoice_id ? getRecordLink('invoice', item.invoice_id) : openReview}
      />
    )
  );
}

function Differences({item: {differences, reported, recorded}}: {item: ReconciliationItem}) {
  const {t} = useTranslation();

  return (
    reported &&
    recorded && (
      <View>
        {differences.map(field => (
          <AppText key={field} color="danger">
            {t('reconciliation.difference', {
              field: t(`reconciliation.fields.${field}`),
              reported: fieldFormatters[field](reported),
              recorded: fieldFormatters[field](recorded),
            })}
          </AppText>
        ))}
      </View>
    )
  );
}

function formatVoucherAmount(amount: string, {currency}: Voucher): string {
  return currency === 'ARS' || currency === 'USD'
    ? formatMoney(amount, currency)
    : `${currency} ${formatDecimal(amount, 2)}`;
}
