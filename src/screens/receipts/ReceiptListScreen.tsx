import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useReceiptList} from '../../api/receipts';
import {
  ActionBar,
  Badge,
  Button,
  CompanyFilter,
  FilterBand,
  LedgerRow,
  PagedList,
  Screen,
  SearchBox,
} from '../../components';
import {useCompanyTag, useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatMoney, toDecimal} from '../../utils/decimals';

export function ReceiptListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();
  const canCreate = useHasPermission('receipts.create');
  const [search, setSearch] = useState('');
  const receipts = useReceiptList({search});

  return (
    <Screen title={t('receipts.title')}>
      <FilterBand>
        <CompanyFilter />
      </FilterBand>
      <SearchBox placeholder={t('receipts.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={receipts}
        isFiltered={search !== ''}
        empty={{icon: 'dolly', title: t('receipts.emptyTitle'), hint: t('receipts.emptyHint')}}
        renderItem={receipt => (
          <LedgerRow
            title={receipt.supplier_name}
            amount={
              toDecimal(receipt.total_cost).gt(0)
                ? formatMoney(receipt.total_cost, receipt.currency)
                : undefined
            }
            details={[
              formatDate(receipt.date),
              t('receipts.receiptNumber', {number: receipt.number}),
              receipt.invoice_number,
              getCompanyTag(receipt.company_id),
            ]}
            badge={
              receipt.status === 'void' && <Badge tone="neutral" label={t('catalog.voided')} />
            }
            onPress={() => navigation.navigate('Receipt', {id: receipt.id})}
          />
        )}
      />
      <ActionBar>
        {canCreate && (
          <Button
            icon="plus"
            label={t('receipts.create')}
            onPress={() => navigation.navigate('ReceiptForm')}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
