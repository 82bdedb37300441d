import type {Currency, Schemas} from '../../api/types';
import {currencies, formatMoney, sumDecimals, toDecimal} from '../../utils/decimals';

/** Writes each non-zero balance, or zero pesos. Currencies are never added together. */
export function formatBalances(balances: Schemas['Balances'] | undefined): string[] {
  if (!balances) {
    return [];
  }
  const usedCurrencies = currencies.filter(currency => !toDecimal(balances[currency]).eq(0));
  return usedCurrencies.length > 0
    ? usedCurrencies.map(currency => formatMoney(balances[currency], currency))
    : [formatMoney('0', 'ARS')];
}

/** Writes the sum of rows, one line per currency. */
export function formatSums<Row extends {currency: Currency}>(
  rows: Row[],
  getAmount: (row: Row) => string,
): string {
  const sumCurrency = (currency: Currency) =>
    sumDecimals(rows.filter(row => row.currency === currency).map(getAmount)).toFixed(2);
  return formatBalances({ARS: sumCurrency('ARS'), USD: sumCurrency('USD')}).join('\n');
}
