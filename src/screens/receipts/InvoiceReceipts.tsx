import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Invoice} from '../../api/invoices';
import {useReceiptList} from '../../api/receipts';
import {Button, Card, DetailRow} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';

/** The part of an invoice's screen that lists its receipts and starts a new one. */
export function InvoiceReceipts({invoice}: {invoice: Invoice}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canView = useHasPermission('receipts.view', 'receipts.create');
  const canCreate = useHasPermission('receipts.create');

  if (!canView || invoice.kind !== 'invoice') {
    return null;
  }
  return (
    <>
      <LinkedReceipts invoice={invoice} />
      {canCreate && invoice.status === 'approved' && (
        <Button
          variant="outline"
          icon="dolly"
          label={t('receipts.createFromInvoice')}
          onPress={() => navigation.navigate('ReceiptForm', {invoice})}
        />
      )}
    </>
  );
}

function LinkedReceipts({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const {data = []} = useReceiptList({company_id: invoice.company_id, invoice_id: invoice.id});
  const receipts = data.filter(receipt => receipt.status === 'posted');

  return receipts.length === 0 ? null : (
    <Card>
      {receipts.map(({id, number, date}) => (
        <DetailRow
          key={id}
          label={t('receipts.receiptNumber', {number})}
          value={formatDate(date)}
          onPress={getRecordLink('receipt', id)}
        />
      ))}
    </Card>
  );
}
