import type Big from 'big.js';

import type {Currency, Schemas} from '../../api/types';
import {sumDecimals, toDecimal} from '../../utils/decimals';
import {parseJurisdiction} from '../../utils/fiscal';
import {
  buildChoiceSchema,
  buildDecimalSchema,
  buildIntegerSchema,
  buildMoneySchema,
  buildTaxIdSchema,
  buildTextSchema,
  yup,
} from '../../utils/validation';

const TOTAL_TOLERANCE = '0.01';

const partSchema = buildMoneySchema('nonNegative');

export const invoiceSchema = yup.object({
  company_id: buildTextSchema().required(),
  supplier_tax_id: buildTaxIdSchema().required(),
  supplier_name: buildTextSchema(),
  kind: buildChoiceSchema<Schemas['InvoiceKind']>(),
  type: buildChoiceSchema<Schemas['InvoiceType']>(),
  voucher_code: buildIntegerSchema(1, 999),
  point_of_sale: buildIntegerSchema(1, 99_999).required(),
  number: buildIntegerSchema(1, 99_999_999).required(),
  date: buildTextSchema().required(),
  due_date: buildTextSchema(),
  vat_period: buildTextSchema(),
  currency: buildChoiceSchema<Currency>(),
  exchange_rate: buildDecimalSchema({maxPlaceCount: 16, sign: 'positive'}).when('currency', {
    is: 'USD',
    then: schema => schema.required(),
  }),
  net: partSchema.required(),
  untaxed: partSchema,
  exempt: partSchema,
  vat_lines: yup
    .array(yup.object({rate: buildTextSchema().required(), amount: partSchema}))
    .defined(),
  withholdings: yup
    .array(
      yup.object({
        kind: buildChoiceSchema<Schemas['WithholdingKind']>(),
        amount: partSchema.required(),
        jurisdiction: buildTextSchema(),
      }),
    )
    .defined(),
  rounding: buildMoneySchema('any').test('limit', 'rounding_too_large', value =>
    toDecimal(value).abs().lte(1),
  ),
  total: buildMoneySchema().required(),
  cae: buildTextSchema().matches(/^(\d{14})?$/, 'invalid_cae'),
  cae_due: buildTextSchema(),
});

export type InvoiceValues = yup.InferType<typeof invoiceSchema>;

export function sumParts(values: InvoiceValues): Big {
  const lineAmounts = [...values.vat_lines, ...values.withholdings].map(line => line.amount);
  return sumDecimals([values.net, values.untaxed, values.exempt, values.rounding, ...lineAmounts]);
}

export function isBalanced(values: InvoiceValues): boolean {
  return sumParts(values).minus(toDecimal(values.total)).abs().lte(TOTAL_TOLERANCE);
}

export function buildFormValues(
  companyId: string,
  fields: Schemas['InvoiceFields'],
): InvoiceValues {
  const convertToText = (value?: string | number) => String(value ?? '');
  return {
    company_id: companyId,
    supplier_tax_id: convertToText(fields.supplier_tax_id),
    supplier_name: convertToText(fields.supplier_name),
    kind: fields.kind ?? 'invoice',
    type: fields.type ?? 'A',
    voucher_code: convertToText(fields.voucher_code),
    point_of_sale: convertToText(fields.point_of_sale),
    number: convertToText(fields.number),
    date: convertToText(fields.date),
    due_date: convertToText(fields.due_date),
    vat_period: '',
    currency: fields.currency ?? 'ARS',
    exchange_rate: convertToText(fields.exchange_rate),
    net: convertToText(fields.net),
    untaxed: convertToText(fields.untaxed),
    exempt: convertToText(fields.exempt),
    vat_lines: fields.vat_lines?.map(({rate, amount}) => ({rate, amount})) ?? [
      {rate: '21', amount: ''},
    ],
    withholdings: (fields.withholdings ?? []).map(line => ({
      ...line,
      jurisdiction: convertToText(line.jurisdiction),
    })),
    rounding: '',
    total: convertToText(fields.total),
    cae: convertToText(fields.cae),
    cae_due: convertToText(fields.cae_due),
  };
}

export function buildInvoiceEntry(values: InvoiceValues): Schemas['InvoiceEntry'] {
  return {
    ...values,
    voucher_code: Number(values.voucher_code) || undefined,
    point_of_sale: Number(values.point_of_sale),
    number: Number(values.number),
    due_date: values.due_date || undefined,
    vat_period: values.vat_period || undefined,
    exchange_rate: values.currency === 'USD' ? values.exchange_rate : undefined,
    untaxed: values.untaxed || undefined,
    exempt: values.exempt || undefined,
    vat_lines: values.vat_lines.filter(line => line.amount !== ''),
    withholdings: values.withholdings.map(({kind, amount, jurisdiction}) => ({
      kind,
      amount,
      jurisdiction: parseJurisdiction({kind, jurisdiction}),
    })),
    rounding: values.rounding || undefined,
    cae: values.cae || undefined,
    cae_due: values.cae_due || undefined,
  };
}
