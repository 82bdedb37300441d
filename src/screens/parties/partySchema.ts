import type {Currency, Schemas} from '../../api/types';
import {toDecimal} from '../../utils/decimals';
import {
  buildChoiceSchema,
  buildDecimalSchema,
  buildIntegerSchema,
  buildMoneySchema,
  buildTaxIdSchema,
  buildTextSchema,
  yup,
} from '../../utils/validation';

export const partySchema = yup.object({
  company_id: buildTextSchema().required(),
  name: buildTextSchema().required(),
  tax_id: buildTaxIdSchema(),
  address: buildTextSchema(300),
  phone: buildTextSchema(50),
  email: buildTextSchema(254).email(),
  payment_term_days: buildIntegerSchema(0, 365),
  price_list_id: buildTextSchema(),
  discount_percent: buildDecimalSchema({maxPlaceCount: 4, sign: 'nonNegative'}).test(
    'maximum',
    'too_large',
    value => toDecimal(value).lte(100),
  ),
  credit_limit: buildMoneySchema('nonNegative'),
  archived: yup.boolean().defined(),
  opening_balance: yup.object({
    amount: buildMoneySchema('any'),
    currency: buildChoiceSchema<Currency>(),
    date: buildTextSchema().required(),
  }),
});

export type PartyValues = yup.InferType<typeof partySchema>;

export function buildPartyValues(
  party: Schemas['Party'] | undefined,
  companyId: string,
  today: string,
): PartyValues {
  return {
    company_id: party?.company_id ?? companyId,
    name: party?.name ?? '',
    tax_id: party?.tax_id ?? '',
    address: party?.address ?? '',
    phone: party?.phone ?? '',
    email: party?.email ?? '',
    payment_term_days: String(party?.payment_term_days ?? ''),
    price_list_id: party?.price_list_id ?? '',
    discount_percent: party?.discount_percent ?? '',
    credit_limit: party?.credit_limit ?? '',
    archived: party?.archived ?? false,
    opening_balance: {amount: '', currency: 'ARS', date: today},
  };
}

function buildCommonFields({name, address, phone, email, payment_term_days}: PartyValues) {
  return {name, address, phone, email, payment_term_days: Number(payment_term_days)};
}

export function buildPartyCreation(values: PartyValues): Schemas['PartyCreation'] {
  return {
    ...buildCommonFields(values),
    company_id: values.company_id,
    tax_id: values.tax_id || undefined,
    opening_balance: values.opening_balance.amount ? values.opening_balance : undefined,
  };
}

export function buildPartyUpdate(values: PartyValues, version: number): Schemas['PartyUpdate'] {
  return {
    ...buildCommonFields(values),
    tax_id: values.tax_id || null,
    archived: values.archived,
    version,
  };
}
