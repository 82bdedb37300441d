import {isValidTaxId} from './fiscal';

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
