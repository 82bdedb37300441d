import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useTransferList} from '../../api/treasury';
import {
  ActionBar,
  Badge,
  Button,
  CompanyFilter,
  FilterBand,
  LedgerRow,
  PagedList,
  Screen,
} from '../../components';
import {useCompanyTag, useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';

export function TransferListScreen({navigation}: ScreenProps<'TransferList'>): ReactElement {
  const {t} = useTranslation();
  const getCompanyTag = useCompanyTag();
  const canTransfer = useHasPermission('cash.transfer');
  const transfers = useTransferList();

  return (
    <Screen title={t('treasury.transfers')}>
      <FilterBand>
        <CompanyFilter />
      </FilterBand>
      <PagedList
        query={transfers}
        empty={{
          icon: 'swap-horizontal',
          title: t('treasury.noTransfersTitle'),
          hint: t('treasury.noTransfersHint'),
        }}
        renderItem={transfer => (
          <LedgerRow
            title={t('treasury.transferRoute', {
              source: transfer.from_register_name,
              destination: transfer.to_register_name,
            })}
            amount={formatMoney(transfer.amount_from, transfer.from_currency)}
            amountDetail={
              transfer.to_currency === transfer.from_currency
                ? undefined
                : formatMoney(transfer.amount_to, transfer.to_currency)
            }
            details={[
              formatDate(transfer.date),
              t('treasury.number', {number: transfer.number}),
              getCompanyTag(transfer.company_id),
            ]}
            badge={
              transfer.status === 'void' && (
                <Badge tone="neutral" label={t('treasury.voidedTransfer')} />
              )
            }
            onPress={() => navigation.navigate('Transfer', {id: transfer.id})}
          />
        )}
      />
      <ActionBar>
        {canTransfer && (
          <Button
            icon="plus"
            label={t('treasury.createTransfer')}
            onPress={() => navigation.navigate('TransferForm')}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
