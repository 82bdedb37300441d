import Big from 'big.js';

import type {PayableInvoice, PaymentOrder} from '../../api/payables';
import type {Currency, Schemas} from '../../api/types';
import {roundMoney, sumDecimals, toDecimal} from '../../utils/decimals';
import {
  buildChoiceSchema,
  buildDecimalSchema,
  buildMoneySchema,
  buildTextSchema,
  yup,
} from '../../utils/validation';
import type {RegisterChoice} from '../treasury/pickers';

export type SupplierChoice = Pick<Schemas['Party'], 'id' | 'company_id' | 'name' | 'balances'>;

type WithholdingMode = 'percent' | 'amount';

export function needsExchangeRate(
  currency: Currency,
  register: RegisterChoice | undefined,
): boolean {
  return currency === 'USD' && register?.currency === 'ARS';
}

export function acceptsTaxExchangeRate(register: RegisterChoice | undefined): boolean {
  return register?.currency === 'USD';
}

function requireInMode(mode: WithholdingMode, field: yup.StringSchema<string>) {
  return buildTextSchema().when('mode', {is: mode, then: () => field.required()});
}

const lineSchema = yup.object({
  invoice: yup.mixed<PayableInvoice>().required(),
  amount: buildMoneySchema()
    .required()
    .test('openAmount', 'above_open_amount', (amount, {parent}) =>
      toDecimal(amount).lte(parent.invoice.open_amount),
    ),
});

const percentSchema = buildDecimalSchema({maxPlaceCount: 4, sign: 'positive'}).test(
  'maximum',
  'too_large',
  rate => toDecimal(rate).lte(100),
);

const exchangeRateSchema = buildDecimalSchema({maxPlaceCount: 16, sign: 'positive'});

const withholdingSchema = yup.object({
  kind: buildChoiceSchema<Schemas['WithholdingKind']>(),
  mode: buildChoiceSchema<WithholdingMode>(),
  base: requireInMode('percent', buildMoneySchema()),
  rate: requireInMode('percent', percentSchema),
  amount: requireInMode('amount', buildMoneySchema()),
});

export const paymentOrderSchema = yup.object({
  supplier: yup.mixed<SupplierChoice>().required(),
  currency: buildChoiceSchema<Currency>(),
  lines: yup.array(lineSchema).max(500).defined(),
  on_account: buildMoneySchema('nonNegative'),
  credit_applied: buildMoneySchema('nonNegative'),
  register: yup.mixed<RegisterChoice>().required(),
  exchange_rate: buildTextSchema().when(['currency', 'register'], {
    is: needsExchangeRate,
    then: () => exchangeRateSchema.required(),
  }),
  withholdings: yup.array(withholdingSchema).max(50).defined(),
  tax_exchange_rate: buildTextSchema().when('register', {
    is: acceptsTaxExchangeRate,
    then: () => exchangeRateSchema,
  }),
  income_tax_overrides: yup.object({
    regime_code: buildTextSchema(),
    base: buildMoneySchema('nonNegative'),
    amount: buildMoneySchema('nonNegative'),
  }),
  note: buildTextSchema(2000),
});

export type PaymentOrderValues = yup.InferType<typeof paymentOrderSchema>;
type WithholdingValues = yup.InferType<typeof withholdingSchema>;

export function buildNewOrderValues(
  supplier?: SupplierChoice,
  invoice?: PayableInvoice,
): Partial<PaymentOrderValues> {
  return {
    supplier: invoice ? getSupplier(invoice) : supplier,
    currency: invoice?.currency ?? 'ARS',
    lines: invoice ? [{invoice, amount: invoice.open_amount}] : [],
    on_account: '',
    credit_applied: '',
    exchange_rate: '',
    withholdings: [],
    tax_exchange_rate: '',
    income_tax_overrides: {regime_code: '', base: '', amount: ''},
    note: '',
  };
}

export function buildDraftValues(order: PaymentOrder): PaymentOrderValues {
  const omitZero = (amount: string) => (Big(amount).eq(0) ? '' : amount);
  return {
    supplier: getSupplier(order),
    currency: order.currency,
    lines: order.lines,
    on_account: omitZero(order.on_account),
    credit_applied: omitZero(order.credit_applied),
    register: {
      id: order.register_id,
      company_id: order.company_id,
      name: order.register_name,
      currency: order.register_currency,
    },
    exchange_rate: order.exchange_rate ?? '',
    withholdings: order.withholdings
      .filter(({is_calculated}) => !is_calculated)
      .map(({kind, base = '', rate = '', amount}) => ({
        kind,
        mode: rate ? 'percent' : 'amount',
        base,
        rate,
        amount,
      })),
    tax_exchange_rate: order.tax_exchange_rate ?? '',
    income_tax_overrides: {
      regime_code: String(order.income_tax_overrides?.regime_code ?? ''),
      base: order.income_tax_overrides?.base ?? '',
      amount: order.income_tax_overrides?.amount ?? '',
    },
    note: order.note,
  };
}

export function buildOrderFields(
  values: PaymentOrderValues,
): Schemas['PaymentOrderFields'] & {register_id: string} {
  const {lines, currency, register, income_tax_overrides: overrides} = values;
  return {
    register_id: register.id,
    currency,
    invoice_ids: lines.map(({invoice}) => invoice.id),
    // Every amount is stated, so that the draft is what the user saw even if an open amount has changed.
    partial_amounts: lines.map(({invoice, amount}) => ({invoice_id: invoice.id, amount})),
    on_account: values.on_account || '0',
    credit_applied: values.credit_applied || '0',
    exchange_rate: needsExchangeRate(currency, register) ? values.exchange_rate : undefined,
    withholdings: values.withholdings.map(({kind, mode, base, rate, amount}) =>
      mode === 'percent' ? {kind, base, rate} : {kind, amount},
    ),
    tax_exchange_rate: (acceptsTaxExchangeRate(register) && values.tax_exchange_rate) || undefined,
    income_tax_overrides: {
      regime_code: Number(overrides.regime_code) || undefined,
      base: overrides.base || undefined,
      amount: overrides.amount || undefined,
    },
    note: values.note,
  };
}

/** Returns the line's amount, negated for a credit note. */
export function getSignedAmount({invoice, amount}: Schemas['PaymentOrderLine']): Big {
  return toDecimal(amount).times(invoice.kind === 'credit_note' ? -1 : 1);
}

export function computeWithholding({mode, base, rate, amount}: WithholdingValues): Big {
  return mode === 'percent'
    ? roundMoney(toDecimal(base).times(toDecimal(rate)).div(100))
    : toDecimal(amount);
}

/** Returns the amounts that the server will compute, in the register's currency. */
export function computeOrderTotals(
  values: PaymentOrderValues,
  incomeTaxAmount: string,
): Record<'gross' | 'withheld' | 'net', Big> {
  const total = sumDecimals([...values.lines.map(getSignedAmount), values.on_account]).minus(
    toDecimal(values.credit_applied),
  );
  const gross = convertToRegisterCurrency(total, values);
  const withheld = sumDecimals([...values.withholdings.map(computeWithholding), incomeTaxAmount]);
  return {gross, withheld, net: gross.minus(withheld)};
}

/** Proposes a withholding's base: the part of each line that is net of taxes, and what is paid on account. */
export function computeDefaultBase(values: PaymentOrderValues): string {
  const nets = values.lines.map(line =>
    getSignedAmount(line).times(line.invoice.net).div(line.invoice.total),
  );
  const total = sumDecimals([...nets, values.on_account]).minus(toDecimal(values.credit_applied));
  const base = convertToRegisterCurrency(total, values);
  return base.gt(0) ? base.toFixed(2) : '';
}

function convertToRegisterCurrency(
  amount: Big,
  {currency, register, exchange_rate}: PaymentOrderValues,
): Big {
  return roundMoney(
    needsExchangeRate(currency, register) ? amount.times(toDecimal(exchange_rate)) : amount,
  );
}

function getSupplier({
  supplier_id,
  company_id,
  supplier_name,
}: PayableInvoice | PaymentOrder): SupplierChoice {
  return {id: supplier_id, company_id, name: supplier_name};
}
