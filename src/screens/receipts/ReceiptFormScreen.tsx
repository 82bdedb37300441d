import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {useReceiptInvoices} from '../../api/receipts';
import {useSupplierList} from '../../api/suppliers';
import {
  type AppForm,
  CurrencyField,
  DateField,
  FieldRow,
  FormScreen,
  PickerField,
  TextField,
  TotalBar,
  useAppForm,
  useDialogs,
} from '../../components';
import {useActiveCompanyId, useCompanyTag, useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatMoney, roundMoney, sumDecimals, toDecimal} from '../../utils/decimals';
import {ReceiptLineFields} from './ReceiptLineFields';
import {
  buildReceiptCreation,
  buildReceiptValues,
  receiptSchema,
  type ReceiptValues,
} from './receiptSchema';

export function ReceiptFormScreen({navigation, route}: ScreenProps<'ReceiptForm'>): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useDialogs();
  const createReceipt = useApiMutation('post', '/receipts');
  const form = useAppForm(receiptSchema, buildReceiptValues(route.params?.invoice, useToday()));
  const {control} = form;
  const [supplier, currency, lines] = useWatch({control, name: ['supplier', 'currency', 'lines']});
  const totalCost = sumDecimals(
    lines.map(line => roundMoney(toDecimal(line.qty).times(toDecimal(line.unit_cost)))),
  );

  async function saveReceipt(values: ReceiptValues) {
    const {id} = await createReceipt({body: buildReceiptCreation(values)});
    showToast(t('receipts.saved'));
    navigation.replace('Receipt', {id});
  }

  return (
    <FormScreen
      title={t('receipts.create')}
      form={form}
      onSubmit={saveReceipt}
      submitLabel={t('receipts.submit')}
      summary={
        totalCost.gt(0) && (
          <TotalBar label={t('receipts.totalCost')} value={formatMoney(totalCost, currency)} />
        )
      }>
      <SupplierField form={form} linesCompanyId={lines[0]?.item.product.company_id} />
      {supplier && <InvoiceField form={form} supplierId={supplier.id} />}
      <FieldRow>
        <DateField control={control} name="date" label={t('common.date')} isPostingDate />
        <CurrencyField control={control} name="currency" />
      </FieldRow>
      {supplier && (
        <ReceiptLineFields control={control} companyId={supplier.company_id} currency={currency} />
      )}
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        hint={t('receipts.noteHint')}
        multiline
      />
    </FormScreen>
  );
}

/** Once there are lines, it offers only the suppliers of their company. */
function SupplierField({
  form,
  linesCompanyId,
}: {
  form: AppForm<ReceiptValues>;
  linesCompanyId?: string;
}) {
  const {t} = useTranslation();
  const getCompanyTag = useCompanyTag();
  const activeCompanyId = useActiveCompanyId();
  const useSuppliers = (search: string) =>
    useSupplierList({search, company_id: linesCompanyId ?? activeCompanyId});

  return (
    <PickerField
      control={form.control}
      name="supplier"
      label={t('suppliers.supplier')}
      useItems={useSuppliers}
      describeItem={supplier => ({
        title: supplier.name,
        details: [getCompanyTag(supplier.company_id)],
      })}
      emptyHint={t('receipts.noSuppliers')}
      onChange={() => form.setValue('invoice', null)}
    />
  );
}

function InvoiceField({form, supplierId}: {form: AppForm<ReceiptValues>; supplierId: string}) {
  const {t} = useTranslation();
  const useInvoices = (search: string) => useReceiptInvoices(supplierId, search);

  return (
    <PickerField
      control={form.control}
      name="invoice"
      label={t('receipts.invoice')}
      useItems={useInvoices}
      describeItem={invoice => ({title: invoice.number, details: [formatDate(invoice.date)]})}
      emptyHint={t('receipts.noInvoices')}
      isClearable
      onChange={invoice => invoice && form.setValue('currency', invoice.currency)}
    />
  );
}
