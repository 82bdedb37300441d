import {formatCompactDecimal, formatMoney, parseDecimal} from './decimals';
import {setDeviceLocale} from './locale';

beforeEach(() => setDeviceLocale({languageTag: 'es-AR', decimalSeparator: ','}));

test.each([
  ['1.234,50', '1234.5'],
  ['1234.5', '1234.5'],
  ['1,234.50', '1234.5'],
  ['$ 1.234.567', '1234567'],
  ['1.234', '1234'],
  [',5', '0.5'],
  ['-0,50', '-0.5'],
  ['12,', '12'],
  ['1.23.4', 'invalid_number'],
  ['1e3', 'invalid_number'],
])('parses the amount %s as %s', (text, expected) => {
  expect(parseDecimal(text, 2)).toBe(expected);
});

test('reports a quantity that could be a thousand or three decimals', () => {
  expect(parseDecimal('1.234', 6)).toBe('ambiguous_number');
});

test('reads the device separator as the decimal one', () => {
  expect(parseDecimal('1,234', 6)).toBe('1.234');
});

test('formats twelve digits without losing cents', () => {
  expect(formatMoney('-999999999999.99', 'USD')).toBe('-US$\u00a0999.999.999.999,99');
});

test('formats with the separators of an English device', () => {
  setDeviceLocale({languageTag: 'en-US', decimalSeparator: '.'});

  expect(formatMoney('1234.5', 'ARS')).toBe('$\u00a01,234.50');
});

test.each([
  ['0.00', '0'],
  ['830400.00', '830\u00a0k'],
  ['999999.00', '1\u00a0M'],
  ['-1254000.00', '-1,25\u00a0M'],
])('formatCompactDecimal writes %s as %s', (value, expected) => {
  expect(formatCompactDecimal(value)).toBe(expected);
});
