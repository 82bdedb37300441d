import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Invoice, useInvoiceList} from '../../api/invoices';
import {
  Badge,
  CompanyFilter,
  FilterBand,
  LedgerRow,
  PagedList,
  Screen,
  SearchBox,
} from '../../components';
import {useCompanyTag, useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatMoney, toDecimal} from '../../utils/decimals';
import {formatVoucherNumber} from '../../utils/fiscal';

export function InvoiceListScreen({navigation, route}: ScreenProps<'InvoiceList'>): ReactElement {
  const {t} = useTranslation();
  const getCompanyTag = useCompanyTag();
  const canApprove = useHasPermission('invoices.approve');
  const [search, setSearch] = useState('');
  const invoices = useInvoiceList({search, supplier_id: route.params?.supplierId});

  return (
    <Screen title={t('invoices.registeredTitle')}>
      <FilterBand>{!route.params && <CompanyFilter />}</FilterBand>
      <SearchBox placeholder={t('invoices.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={invoices}
        isFiltered={search !== ''}
        empty={{
          icon: 'book-open-outline',
          title: t('invoices.noRegisteredTitle'),
          hint: t('invoices.noRegisteredHint'),
          action: canApprove && {
            label: t('invoices.enterManually'),
            onPress: () => navigation.navigate('ManualInvoice'),
          },
        }}
        renderItem={invoice => (
          <LedgerRow
            title={invoice.supplier_name}
            amount={formatMoney(invoice.total, invoice.currency)}
            details={[
              formatDate(invoice.date),
              `${t(`invoices.kinds.${invoice.kind}`)} ${formatVoucherNumber(invoice)}`,
              getCompanyTag(invoice.company_id),
            ]}
            badge={invoice.open_amount !== invoice.total && <SettlementBadge invoice={invoice} />}
            onPress={() => navigation.navigate('Invoice', {id: invoice.id})}
          />
        )}
      />
    </Screen>
  );
}

/** Says why less than the invoice's total is open. */
function SettlementBadge({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const amount = formatMoney(invoice.open_amount, invoice.currency);

  if (invoice.status === 'void') {
    return <Badge tone="neutral" label={t('invoices.statuses.void')} />;
  }
  return toDecimal(invoice.open_amount).eq(0) ? (
    <Badge tone="success" label={t('parties.settled')} />
  ) : (
    <Badge tone="warning" label={t('parties.openAmountOf', {amount})} />
  );
}
