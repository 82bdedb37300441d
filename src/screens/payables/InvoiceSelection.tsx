import type {ReactElement} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type PayableInvoice, useOpenInvoiceList, useSupplierCreditQuery} from '../../api/payables';
import {
  type AppForm,
  Button,
  Card,
  CheckRow,
  CurrencyField,
  MoneyField,
  Notice,
  QueryView,
  SectionTitle,
} from '../../components';
import {formatDate} from '../../utils/dates';
import {formatMoney, toDecimal} from '../../utils/decimals';
import type {PaymentOrderValues} from './paymentOrderSchema';

interface InvoiceSelectionProps {
  form: AppForm<PaymentOrderValues>;
  supplierId: string;
}

/** What the order pays: open invoices and credit notes, credit, and an amount on account. */
export function InvoiceSelection({form, supplierId}: InvoiceSelectionProps): ReactElement {
  const {t} = useTranslation();
  const query = useOpenInvoiceList({supplier_id: supplierId});

  return (
    <>
      <SectionTitle icon="file-document-multiple-outline" title={t('payables.invoices')} />
      <QueryView query={query}>
        {invoices => <InvoiceCards form={form} openInvoices={invoices} />}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('payables.showMoreInvoices')}
          onPress={query.fetchNextPage}
        />
      )}
      <AccountFields form={form} supplierId={supplierId} />
    </>
  );
}

function InvoiceCards({
  form,
  openInvoices,
}: {
  form: AppForm<PaymentOrderValues>;
  openInvoices: PayableInvoice[];
}) {
  const {t} = useTranslation();
  const {control} = form;
  const {fields: lines, append, remove} = useFieldArray({control, name: 'lines'});
  const selectedCurrency = lines[0]?.invoice.currency;
  // A draft can hold an invoice that is on a later page, or that another order has paid since.
  const unlistedInvoices = lines
    .map(({invoice}) => invoice)
    .filter(invoice => !openInvoices.some(({id}) => id === invoice.id));
  const invoices = [...unlistedInvoices, ...openInvoices].filter(
    ({currency}) => !selectedCurrency || currency === selectedCurrency,
  );

  function selectInvoice(invoice: PayableInvoice) {
    form.setValue('currency', invoice.currency);
    append({invoice, amount: invoice.open_amount}, {shouldFocus: false});
  }

  if (invoices.length === 0) {
    return <Notice tone="info" message={t('payables.noOpenInvoices')} />;
  }
  return invoices.map(invoice => {
    const index = lines.findIndex(line => line.invoice.id === invoice.id);
    const isCreditNote = invoice.kind === 'credit_note';
    const details = {
      amount: formatMoney(invoice.open_amount, invoice.currency),
      date: formatDate(invoice.due_date),
    };
    return (
      <Card key={invoice.id}>
        <CheckRow
          title={`${t(`invoices.kinds.${invoice.kind}`)} ${invoice.reference}`}
          subtitle={t(isCreditNote ? 'payables.availableCredit' : 'payables.openInvoice', details)}
          isChecked={index >= 0}
          onChange={isChecked => (isChecked ? selectInvoice(invoice) : remove(index))}
        />
        {index >= 0 && (
          <MoneyField
            key={`${lines[index].id}-${index}`}
            control={control}
            name={`lines.${index}.amount`}
            label={t(isCreditNote ? 'payables.amountToApply' : 'payables.amountToPay')}
            currency={invoice.currency}
          />
        )}
      </Card>
    );
  });
}

function AccountFields({form: {control}, supplierId}: InvoiceSelectionProps) {
  const {t} = useTranslation();
  const [currency, lines, creditApplied] = useWatch({
    control,
    name: ['currency', 'lines', 'credit_applied'],
  });
  const credit = toDecimal(useSupplierCreditQuery(supplierId).data?.[currency]);

  return (
    <>
      {(credit.gt(0) || creditApplied !== '') && (
        <MoneyField
          control={control}
          name="credit_applied"
          label={t('payables.creditApplied')}
          hint={t('payables.availableCredit', {amount: formatMoney(credit, currency)})}
          isHighlighted={creditApplied === ''}
          currency={currency}
        />
      )}
      <MoneyField
        control={control}
        name="on_account"
        label={t('payables.onAccount')}
        hint={t('payables.onAccountHint')}
        currency={currency}
      />
      {lines.length === 0 && <CurrencyField control={control} name="currency" />}
    </>
  );
}
