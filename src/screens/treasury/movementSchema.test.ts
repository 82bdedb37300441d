import {getBusinessDate} from '../../utils/dates';
import {getMovementInstant, movementSchema} from './movementSchema';

test.each([
  ['0', 'not_positive'],
  ['-5', 'not_positive'],
  ['1000000000000', 'too_large'],
  ['1.005', 'too_many_decimals'],
])('the amount %s gets the field error %s', async (amount, expectedCode) => {
  await expect(movementSchema.validateAt('amount', {amount})).rejects.toThrow(expectedCode);
});

test.each(['America/Argentina/Buenos_Aires', 'Pacific/Honolulu', 'Pacific/Auckland'])(
  'a backdated movement keeps its day in %s',
  timeZone => {
    expect(getBusinessDate(new Date(getMovementInstant('2026-03-01', timeZone)), timeZone)).toBe(
      '2026-03-01',
    );
  },
);

test('a movement saved at 22:30 on its own day carries that instant', () => {
  const now = new Date('2026-04-01T01:30:00Z');

  expect(getMovementInstant('2026-03-31', 'America/Argentina/Buenos_Aires', now)).toBe(
    now.toISOString(),
  );
});
