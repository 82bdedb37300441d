import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type Invoice, useInvoiceQuery} from '../../api/invoices';
import {useApiMutation} from '../../api/mutations';
import {
  ActionBar,
  Button,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  useDialogs,
} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney, toDecimal} from '../../utils/decimals';
import {formatVoucherNumber} from '../../utils/fiscal';
import {PaymentOrderLinks} from '../payables/PaymentOrderLinks';
import {InvoiceReceipts} from '../receipts/InvoiceReceipts';
import {InvoiceDetails} from './InvoiceDetails';

export function InvoiceScreen({navigation, route}: ScreenProps<'Invoice'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {id} = route.params;
  const query = useInvoiceQuery(id);
  const canVoid = useHasPermission('invoices.void');
  const voidInvoice = useApiMutation('post', '/invoices/{id}/void');
  const title = t(`invoices.kinds.${query.data?.kind ?? 'invoice'}`);
  const fileKey = query.data?.file_key;

  async function confirmVoid(invoice: Invoice) {
    const reason = await dialogs.askReason({
      title: t('invoices.voidTitle', {number: formatVoucherNumber(invoice)}),
      message: t(
        invoice.kind === 'credit_note' ? 'invoices.debitEffect' : 'invoices.creditEffect',
        {
          amount: formatMoney(invoice.total, invoice.currency),
          supplier: invoice.supplier_name,
        },
      ),
      confirmLabel: t('common.void'),
    });
    if (reason) {
      await voidInvoice({path: {id}, body: {reason, version: invoice.version}});
      dialogs.showToast(t('invoices.voided'));
    }
  }

  return (
    <Screen title={title} record={{entity: 'invoice', id}}>
      <QueryView query={query}>
        {invoice => (
          <>
            <ScrollBody>
              {invoice.void_reason && (
                <Notice
                  tone="danger"
                  message={t('invoices.voidedBecause', {reason: invoice.void_reason})}
                />
              )}
              <InvoiceDetails invoice={invoice} />
              <PaymentOrderLinks
                listFilters={{supplier_id: invoice.supplier_id, invoice_id: id}}
                prefill={
                  toDecimal(invoice.open_amount).gt(0) && {
                    invoice: {...invoice, reference: formatVoucherNumber(invoice)},
                  }
                }
              />
              <InvoiceReceipts invoice={invoice} />
            </ScrollBody>
            <ActionBar>
              {canVoid && invoice.status === 'approved' && (
                <Button
                  variant="dangerOutline"
                  label={t('common.void')}
                  onPress={() => confirmVoid(invoice)}
                />
              )}
              {fileKey && (
                <Button
                  label={t('invoices.viewDocument')}
                  onPress={() => navigation.navigate('FileViewer', {fileKey, title})}
                />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
