import Big from 'big.js';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {type Receipt, useReceiptQuery} from '../../api/receipts';
import {
  ActionBar,
  AppText,
  Card,
  DetailRow,
  LedgerLines,
  QueryView,
  Screen,
  ScrollBody,
  SectionTitle,
  TotalBar,
} from '../../components';
import {useCompanyTag, useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatDecimal, formatMoney, formatQuantity, toDecimal} from '../../utils/decimals';
import {useStockWarnings} from '../catalog/useStockWarnings';
import {VoidButton, VoidNotice} from '../treasury/VoidControls';

export function ReceiptScreen({route}: ScreenProps<'Receipt'>): ReactElement {
  const {t} = useTranslation();
  const {showOutcome} = useStockWarnings();
  const {id} = route.params;
  const query = useReceiptQuery(id);
  const canVoid = useHasPermission('receipts.void');
  const voidReceipt = useApiMutation('post', '/receipts/{id}/void');

  async function submitVoid(reason: string, version: number) {
    const {warnings} = await voidReceipt({path: {id}, body: {reason, version}});
    showOutcome(t('receipts.voided'), warnings);
  }

  return (
    <Screen title={t('receipts.receipt')} record={{entity: 'receipt', id}}>
      <QueryView query={query}>
        {receipt => (
          <>
            <ReceiptDetails receipt={receipt} />
            {toDecimal(receipt.total_cost).gt(0) && (
              <TotalBar
                label={t('receipts.totalCost')}
                value={formatMoney(receipt.total_cost, receipt.currency)}
              />
            )}
            <ActionBar>
              {canVoid && receipt.status === 'posted' && (
                <VoidButton
                  title={t('receipts.receiptNumber', {number: receipt.number})}
                  effect={t('receipts.voidEffect')}
                  onVoid={reason => submitVoid(reason, receipt.version)}
                />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ReceiptDetails({receipt}: {receipt: Receipt}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const getCompanyTag = useCompanyTag();

  return (
    <ScrollBody>
      <VoidNotice reason={receipt.void_reason} />
      <Card>
        <AppText variant="headline">
          {t('receipts.receiptNumber', {number: receipt.number})}
        </AppText>
        <DetailRow
          label={t('suppliers.supplier')}
          value={receipt.supplier_name}
          onPress={getRecordLink('supplier', receipt.supplier_id)}
        />
        <DetailRow
          label={t('invoices.kinds.invoice')}
          value={receipt.invoice_number}
          onPress={getRecordLink('invoice', receipt.invoice_id)}
        />
        <DetailRow label={t('common.date')} value={formatDate(receipt.date)} />
        <DetailRow label={t('common.company')} value={getCompanyTag(receipt.company_id)} />
        <DetailRow label={t('common.note')} value={receipt.note} />
      </Card>
      <SectionTitle
        icon="package-variant-closed"
        title={t('receipts.lines', {count: receipt.lines.length})}
      />
      {receipt.lines.map((line, index) => (
        <Card key={index} onPress={getRecordLink('product', line.product_id)}>
          <LedgerLines
            title={line.product_name}
            amount={formatQuantity(Big(line.qty).times(line.factor).round(6), line.base_unit)}
            details={[`${formatDecimal(line.qty)} × ${line.presentation_name}`]}
            amountDetail={
              line.unit_cost &&
              t('receipts.costEach', {amount: formatMoney(line.unit_cost, receipt.currency)})
            }
          />
        </Card>
      ))}
    </ScrollBody>
  );
}
