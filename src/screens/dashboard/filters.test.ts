import {listMonths, restrictToMonth} from './filters';

test('listMonths includes the months without an amount', () => {
  const amounts = [
    {month: '2026-02', amount: '1'},
    {month: '2025-12', amount: '1'},
  ];

  expect(listMonths(amounts)).toEqual(['2025-12', '2026-01', '2026-02']);
});

test.each([
  ['2026-01', '2026-01-20', '2026-01-31'],
  ['2026-02', '2026-02-01', '2026-02-28'],
  ['2026-03', '2026-03-01', '2026-03-10'],
])('restrictToMonth keeps the days of %s that are in the period', (month, date_from, date_to) => {
  const filters = {currency: 'USD', date_from: '2026-01-20', date_to: '2026-03-10'} as const;

  expect(restrictToMonth(filters, month)).toEqual({currency: 'USD', date_from, date_to});
});
