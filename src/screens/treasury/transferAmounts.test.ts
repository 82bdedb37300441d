import Big from 'big.js';

import {roundMoney} from '../../utils/decimals';
import {computeAmountTo, computeQuote, computeRate} from './transferAmounts';

test.each([
  ['ARS', '1450000', '1000.00'],
  ['USD', '1000', '1450000.00'],
] as const)('converts %s %s at 1,450 pesos per dollar', (sourceCurrency, amountFrom, expected) => {
  expect(computeAmountTo({sourceCurrency, amountFrom, quote: '1450'})).toBe(expected);
});

test.each([
  ['1000000', '689.01'],
  ['999999999999.99', '689655172.41'],
  ['999999999999.99', '700000000.01'],
])('the rate makes the server turn ARS %s into the typed USD %s', (amountFrom, amountTo) => {
  const amounts = {sourceCurrency: 'ARS', amountFrom, amountTo} as const;

  const rate = computeRate({...amounts, quote: computeQuote(amounts)});

  expect(roundMoney(Big(amountFrom).times(rate)).toFixed(2)).toBe(amountTo);
});
