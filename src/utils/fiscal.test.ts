import {isValidTaxId, removeTaxIdDashes} from './fiscal';

test.each(['20123456786', '27123456780', '30712345671', '23123456769'])(
  'accepts the tax ID %s',
  taxId => {
    expect(isValidTaxId(taxId)).toBe(true);
  },
);

test.each(['20123456780', '99123456781', '2012345678', '20123456769'])(
  'rejects the tax ID %s',
  taxId => {
    expect(isValidTaxId(taxId)).toBe(false);
  },
);

test.each([
  ['30-71234567-1', '30712345671'],
  ['30-712', '30712'],
  ['01-0450', '01-0450'],
])('removeTaxIdDashes turns %s into %s', (text, expected) => {
  expect(removeTaxIdDashes(text)).toBe(expected);
});
