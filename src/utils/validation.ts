import Big from 'big.js';
import * as yup from 'yup';

import {DECIMAL_PATTERN} from './decimals';
import {isValidTaxId} from './fiscal';

// Each message is an error code, which the field translates like a code from the server.
yup.setLocale({
  mixed: {required: 'required', notNull: 'required', defined: 'required', oneOf: 'required'},
  string: {email: 'invalid_email', min: 'too_short', max: 'too_long', matches: 'invalid'},
  array: {min: 'too_few_items', max: 'too_many_items'},
});

/** Schemas import yup from here, so that the error codes above are set first. */
export {yup};

type TextSchema = yup.StringSchema<string>;

const MAX_WHOLE_PART = Big('1e12');

/** A text field's value: "" when empty. Add .required() to any of these schemas to demand one. */
export function buildTextSchema(maxLength = 200): TextSchema {
  return yup.string().trim().max(maxLength).defined();
}

interface DecimalRules {
  /** 2 for money, 6 for quantities, 4 for percentages. */
  maxPlaceCount: number;
  sign: 'positive' | 'nonNegative' | 'nonZero' | 'any';
}

/** The value of a DecimalField. */
export function buildDecimalSchema(rules: DecimalRules): TextSchema {
  return yup
    .string()
    .defined()
    .test((value, context) => {
      const message = value ? findDecimalError(value, rules) : undefined;
      return message ? context.createError({message}) : true;
    });
}

export function buildMoneySchema(sign: DecimalRules['sign'] = 'positive'): TextSchema {
  return buildDecimalSchema({maxPlaceCount: 2, sign});
}

export function buildQuantitySchema(sign: DecimalRules['sign'] = 'positive'): TextSchema {
  return buildDecimalSchema({maxPlaceCount: 6, sign});
}

/** A whole number typed as text. */
export function buildIntegerSchema(minimum: number, maximum: number): TextSchema {
  return buildTextSchema()
    .matches(/^\d*$/, 'invalid_number')
    .test('minimum', 'too_small', value => !value || !(Number(value) < minimum))
    .test('maximum', 'too_large', value => !(Number(value) > maximum));
}

export function buildTaxIdSchema(): TextSchema {
  return buildTextSchema().test('taxId', 'invalid_tax_id', value => !value || isValidTaxId(value));
}

/** One value of an API enum. */
export function buildChoiceSchema<Value extends string>(): yup.StringSchema<Value> {
  return yup.string<Value>().required() as yup.StringSchema<Value>;
}

export function findDecimalError(
  value: string,
  {maxPlaceCount, sign}: DecimalRules,
): string | undefined {
  if (!DECIMAL_PATTERN.test(value)) {
    return value === 'ambiguous_number' ? value : 'invalid_number';
  }
  const number = Big(value);
  if (!number.round(maxPlaceCount).eq(number)) {
    return 'too_many_decimals';
  }
  if (number.abs().gte(MAX_WHOLE_PART)) {
    return 'too_large';
  }
  if (sign === 'positive' && number.lte(0)) {
    return 'not_positive';
  }
  if (sign === 'nonNegative' && number.lt(0)) {
    return 'negative';
  }
  return sign === 'nonZero' && number.eq(0) ? 'zero' : undefined;
}
