import type {Invoice} from '../../api/invoices';
import type {Currency, Schemas} from '../../api/types';
import {formatVoucherNumber} from '../../utils/fiscal';
import {
  buildChoiceSchema,
  buildMoneySchema,
  buildQuantitySchema,
  buildTextSchema,
  yup,
} from '../../utils/validation';
import type {PickedPresentation} from '../catalog/useProductPicker';

export const receiptSchema = yup.object({
  supplier: yup.mixed<Pick<Schemas['Party'], 'id' | 'company_id' | 'name'>>().required(),
  invoice: yup.mixed<Schemas['ReceiptInvoice']>().nullable(),
  date: buildTextSchema().required(),
  currency: buildChoiceSchema<Currency>(),
  note: buildTextSchema(2000),
  lines: yup
    .array(
      yup.object({
        item: yup.mixed<PickedPresentation>().required(),
        qty: buildQuantitySchema().required(),
        unit_cost: buildMoneySchema('nonNegative'),
      }),
    )
    .required()
    .min(1),
});

export type ReceiptValues = yup.InferType<typeof receiptSchema>;

/** Returns the values of an empty form, with the supplier and currency of invoice when it starts from one. */
export function buildReceiptValues(
  invoice: Invoice | undefined,
  today: string,
): Partial<ReceiptValues> {
  return {
    supplier: invoice && {
      id: invoice.supplier_id,
      company_id: invoice.company_id,
      name: invoice.supplier_name,
    },
    invoice: invoice
      ? {
          id: invoice.id,
          number: formatVoucherNumber(invoice),
          date: invoice.date,
          currency: invoice.currency,
        }
      : null,
    date: today,
    currency: invoice?.currency ?? 'ARS',
    note: '',
    lines: [],
  };
}

export function buildReceiptCreation({
  supplier,
  invoice,
  lines,
  ...values
}: ReceiptValues): Schemas['ReceiptCreation'] {
  return {
    ...values,
    supplier_id: supplier.id,
    invoice_id: invoice?.id,
    lines: lines.map(({item, qty, unit_cost}) => ({
      product_id: item.product.id,
      presentation_id: item.presentation.id,
      qty,
      unit_cost: unit_cost || undefined,
    })),
  };
}
