import Big from 'big.js';

import type {Currency} from '../../api/types';
import {roundMoney, toDecimal} from '../../utils/decimals';

const RATE_PLACE_COUNT = 16;

/** The amounts of a transfer between currencies. A quote is pesos per dollar, in either direction. */
interface Exchange {
  sourceCurrency: Currency;
  amountFrom: string;
  amountTo: string;
  quote: string;
}

/** Returns "" while the amount or the quote is not a positive number. */
export function computeAmountTo({
  sourceCurrency,
  amountFrom,
  quote,
}: Omit<Exchange, 'amountTo'>): string {
  const amount = toDecimal(amountFrom);
  if (amount.lte(0) || toDecimal(quote).lte(0)) {
    return '';
  }
  return roundMoney(sourceCurrency === 'USD' ? amount.times(quote) : amount.div(quote)).toFixed(2);
}

/** Returns "" while either amount is not a positive number. */
export function computeQuote({
  sourceCurrency,
  amountFrom,
  amountTo,
}: Omit<Exchange, 'quote'>): string {
  const [pesos, dollars] = (
    sourceCurrency === 'ARS' ? [amountFrom, amountTo] : [amountTo, amountFrom]
  ).map(toDecimal);
  return pesos.gt(0) && dollars.gt(0) ? roundMoney(pesos.div(dollars)).toFixed(2) : '';
}

/** Returns the API's multiplier: the quote's when it gives exactly amountTo, and else the ratio of the amounts. */
export function computeRate({sourceCurrency, amountFrom, amountTo, quote}: Exchange): string {
  const quotedRate = (sourceCurrency === 'USD' ? Big(quote) : Big(1).div(quote)).round(
    RATE_PLACE_COUNT,
  );
  const isExact = roundMoney(quotedRate.times(amountFrom)).eq(amountTo);
  return (isExact ? quotedRate : Big(amountTo).div(amountFrom).round(RATE_PLACE_COUNT)).toFixed();
}
