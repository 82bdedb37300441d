import {type PropsWithChildren, type ReactElement, type ReactNode, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {IncomingDocument} from '../../api/documents';
import {type ApiError, hasErrorCode} from '../../api/errors';
import type {Schemas} from '../../api/types';
import {
  ActionBar,
  type AppForm,
  Button,
  DateField,
  DigitsField,
  FormBody,
  Notice,
  SectionTitle,
  useDialogs,
  useSubmit,
} from '../../components';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatMoney, toDecimal} from '../../utils/decimals';
import {formatTaxId, formatVoucherNumber} from '../../utils/fiscal';
import {AmountFields} from './AmountFields';
import {buildInvoiceEntry, type InvoiceValues, isBalanced, sumParts} from './invoiceSchema';
import {useFieldReview} from './useFieldReview';
import {VoucherFields} from './VoucherFields';

interface InvoiceFormProps {
  form: AppForm<InvoiceValues>;
  /** The document under review. Manual entry has none. */
  document?: IncomingDocument;
  secondaryButton?: ReactNode;
  onApprove(entry: Schemas['InvoiceEntry']): Promise<void>;
}

/** The fields and the Approve button that review and manual entry share. Its children are notices. */
export function InvoiceForm({
  form,
  document,
  secondaryButton,
  onApprove,
  children,
}: PropsWithChildren<InvoiceFormProps>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const review = useFieldReview(form, document);
  const [duplicateError, setDuplicateError] = useState<ApiError | null>(null);
  const openExisting = useRecordLink()(
    'invoice',
    duplicateError ? duplicateError.existingId : document?.duplicate_of,
  );

  const approveInvoice = useSubmit(form, async values => {
    if (!isBalanced(values)) {
      form.setError('root', {message: t('invoices.errors.total_mismatch')});
      return;
    }
    const entry = buildInvoiceEntry(values);
    const isConfirmed = await dialogs.confirm({
      title: t('invoices.approveTitle', {number: formatVoucherNumber(entry)}),
      message: t(values.kind === 'credit_note' ? 'invoices.creditEffect' : 'invoices.debitEffect', {
        amount: formatMoney(values.total, values.currency),
        supplier: values.supplier_name || formatTaxId(values.supplier_tax_id),
      }),
      confirmLabel: t('invoices.approve'),
    });
    if (isConfirmed) {
      await onApprove(entry).catch(showDuplicateError);
    }
  });

  function showDuplicateError(error: unknown) {
    if (!hasErrorCode(error, 'duplicate_invoice')) {
      throw error;
    }
    setDuplicateError(error);
  }

  return (
    <>
      <FormBody form={form}>
        {children}
        <VoucherFields form={form} review={review} />
        <AmountFields form={form} review={review} />
        <SectionTitle icon="shield-check-outline" title={t('invoices.sections.authorization')} />
        <DigitsField {...review.getFieldProps('cae')} maxDigitCount={14} />
        <DateField {...review.getFieldProps('cae_due')} isClearable />
        <DigitsField
          {...review.getFieldProps('voucher_code')}
          hint={t('invoices.voucherCodeHint')}
          maxDigitCount={3}
        />
      </FormBody>
      {(duplicateError || document?.is_duplicate) && (
        <Notice
          tone="danger"
          icon="content-duplicate"
          message={t('invoices.errors.duplicate_invoice')}
          action={openExisting && {label: t('invoices.viewExisting'), onPress: openExisting}}
        />
      )}
      <BalanceNotice form={form} />
      <ActionBar>
        {secondaryButton}
        <Button variant="success" label={t('invoices.approve')} onPress={approveInvoice} />
      </ActionBar>
    </>
  );
}

/** The running difference between the parts and the total. */
function BalanceNotice({form}: {form: AppForm<InvoiceValues>}) {
  const {t} = useTranslation();
  const values = useWatch({control: form.control}) as InvoiceValues;
  const sum = sumParts(values);
  const total = toDecimal(values.total);

  if (sum.eq(0) && total.eq(0)) {
    return null;
  }
  if (isBalanced(values)) {
    return (
      <Notice
        tone="success"
        message={t('invoices.balanced', {total: formatMoney(total, values.currency)})}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      message={t('invoices.difference', {
        sum: formatMoney(sum, values.currency),
        difference: formatMoney(total.minus(sum), values.currency),
      })}
    />
  );
}
