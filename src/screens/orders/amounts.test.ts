import {computeLineAmount} from './amounts';

test('rounds a line once, after its discount and VAT', () => {
  const line = {qty: '1', unit_price: '10.05', vat_rate: '21'};

  expect(computeLineAmount(line, {includes_vat: false, discount_percent: '10'}).toFixed()).toBe(
    '10.94',
  );
});
