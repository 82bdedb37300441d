import Big from 'big.js';

import type {Currency} from '../api/types';
import {getDeviceLocale} from './locale';

/** A decimal as the API writes it: "-1234.5". */
export const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

/** What parseDecimal returns for text that it cannot read. Each is also the code of its error. */
type ParseFailure = 'invalid_number' | 'ambiguous_number';

export const currencySymbols: Record<Currency, string> = {ARS: '$', USD: 'US$'};

export const currencies: Currency[] = ['ARS', 'USD'];

const NO_BREAK_SPACE = '\u00a0';

/** Returns the value of a form field, or zero while the field is empty or invalid. */
export function toDecimal(value: string | null | undefined): Big {
  return Big(value && DECIMAL_PATTERN.test(value) ? value : 0);
}

export function sumDecimals(values: (string | Big | null | undefined)[]): Big {
  return values.reduce<Big>(
    (sum, value) => sum.plus(value instanceof Big ? value : toDecimal(value)),
    Big(0),
  );
}

/** Rounds to cents, half away from zero, as the server does. */
export function roundMoney(value: Big): Big {
  return value.round(2, Big.roundHalfUp);
}

/** Writes value with the device's separators. Without placeCount it keeps the places that value has. */
export function formatDecimal(value: string | Big, placeCount?: number): string {
  const {decimalSeparator} = getDeviceLocale();
  const [whole, fraction] = Big(value).toFixed(placeCount).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, decimalSeparator === ',' ? '.' : ',');
  return fraction ? `${grouped}${decimalSeparator}${fraction}` : grouped;
}

/** Writes "$ 1.234,50" or "-US$ 20,00". */
export function formatMoney(value: string | Big, currency: Currency): string {
  const rounded = roundMoney(Big(value));
  const sign = rounded.lt(0) ? '-' : '';
  return `${sign}${currencySymbols[currency]}${NO_BREAK_SPACE}${formatDecimal(rounded.abs(), 2)}`;
}

/** Writes value with three significant digits, as "1,25 M" or "830 k". */
export function formatCompactDecimal(value: string): string {
  const rounded = Big(value).prec(3);
  if (rounded.abs().gte(1e6)) {
    return formatQuantity(rounded.div(1e6), 'M');
  }
  return rounded.abs().gte(1e3) ? formatQuantity(rounded.div(1e3), 'k') : formatDecimal(rounded);
}

export function formatQuantity(value: string | Big, unit: string): string {
  return `${formatDecimal(value)}${NO_BREAK_SPACE}${unit}`;
}

/**
 * Reads a typed number and returns it as the API writes it, "" for no text, or a ParseFailure.
 *
 * Either separator can be the decimal one, because some keypads have no comma. On an es-AR phone
 * "1.234" is therefore a thousand when maxPlaceCount rules out three decimals, and ambiguous otherwise.
 */
export function parseDecimal(text: string, maxPlaceCount: number): string | ParseFailure {
  const compact = text.replace(/[\s$]/g, '');
  if (compact === '') {
    return '';
  }

  const grouped = /^(-?[1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/.exec(compact);
  const plain = /^(-?)(\d*)(?:[.,](\d*))?$/.exec(compact);
  if (grouped && !(plain && grouped[2] === getDeviceLocale().decimalSeparator)) {
    const whole = grouped[1].replace(/[.,]/g, '');
    return plain && maxPlaceCount >= 3
      ? 'ambiguous_number'
      : Big(`${whole}.${grouped[3] || 0}`).toFixed();
  }
  if (plain && /\d/.test(compact)) {
    return Big(`${plain[1]}${plain[2] || 0}.${plain[3] || 0}`).toFixed();
  }
  return 'invalid_number';
}
