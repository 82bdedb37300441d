import type {OrderSummary} from '../../api/orders';
import {isRegisterVisible, type Register} from '../../api/treasury';
import type {Schemas} from '../../api/types';
import {parseJurisdiction} from '../../utils/fiscal';
import {buildChoiceSchema, buildMoneySchema, buildTextSchema, yup} from '../../utils/validation';
import type {CustomerChoice} from '../customers/customerPicker';
import {computeAmountDue} from '../orders/amounts';

type PaymentMethod = Schemas['PaymentMethod'];

const registerKinds: Record<PaymentMethod, Register['kind']> = {
  cash: 'cash',
  transfer: 'bank',
  card: 'bank',
  check: 'checks',
};

export const paymentMethods = Object.keys(registerKinds) as PaymentMethod[];

const checkFieldSchema = buildTextSchema().when('method', {
  is: 'check',
  then: schema => schema.required(),
});

export const paymentSchema = yup.object({
  customer: yup.mixed<CustomerChoice>().required(),
  order: yup.mixed<OrderSummary>().nullable().defined(),
  method: buildChoiceSchema<PaymentMethod>(),
  register: yup.mixed<Register>().required(),
  amount: buildMoneySchema().required(),
  /** The cash that the customer hands over. It only gives the change. */
  tendered: yup.string().defined(),
  bank: checkFieldSchema,
  checkNumber: checkFieldSchema,
  checkDueDate: checkFieldSchema,
  withholdings: yup
    .array(
      yup.object({
        kind: buildChoiceSchema<Schemas['WithholdingKind']>(),
        amount: buildMoneySchema().required(),
        jurisdiction: buildTextSchema(),
        certificateNumber: buildTextSchema(),
      }),
    )
    .required(),
  date: buildTextSchema().required(),
  note: buildTextSchema(2000),
});

export type PaymentValues = yup.InferType<typeof paymentSchema>;

export interface PaymentTarget {
  customer?: CustomerChoice;
  order?: OrderSummary;
}

/** Reports whether a payment by method belongs in register, so that a transfer or a check is never counted as cash. */
export function acceptsMethod(register: Register, method: PaymentMethod): boolean {
  return (
    isDefaultRegister(register, method) ||
    (isRegisterVisible(register) && register.kind === registerKinds[method])
  );
}

/** Returns the company's default for method, the user's own register, or the only candidate. */
export function suggestRegister(
  candidates: Register[],
  method: PaymentMethod,
  userId: string,
): Register | undefined {
  return (
    candidates.find(register => isDefaultRegister(register, method)) ??
    candidates.find(register => register.user_id === userId) ??
    (candidates.length === 1 ? candidates[0] : undefined)
  );
}

function isDefaultRegister(register: Register, method: PaymentMethod): boolean {
  return register.default_methods.some(defaultMethod => defaultMethod === method);
}

export function buildPaymentValues(
  {customer, order}: PaymentTarget,
  today: string,
): Partial<PaymentValues> {
  return {
    customer: order
      ? {id: order.customer_id, company_id: order.company_id, name: order.customer_name}
      : customer,
    order: order ?? null,
    method: 'cash',
    amount: order ? computeAmountDue(order).toFixed() : '',
    tendered: '',
    bank: '',
    checkNumber: '',
    checkDueDate: '',
    withholdings: [],
    date: today,
    note: '',
  };
}

export function buildPaymentBody(values: PaymentValues): Schemas['PaymentCreation'] {
  const {method, amount, withholdings, date, note} = values;
  return {
    customer_id: values.customer.id,
    order_id: values.order?.id,
    register_id: values.register.id,
    check:
      method === 'check'
        ? {bank: values.bank, number: values.checkNumber, due_date: values.checkDueDate}
        : undefined,
    method,
    amount,
    withholdings: withholdings.map(line => ({
      kind: line.kind,
      amount: line.amount,
      jurisdiction: parseJurisdiction(line),
      certificate_number: line.certificateNumber || undefined,
    })),
    date,
    note,
  };
}
