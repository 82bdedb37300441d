import type {Schemas} from '../../api/types';
import {currencies, formatMoney, toDecimal} from '../../utils/decimals';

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
