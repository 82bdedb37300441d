import {formatDate, getBusinessDate} from './dates';

test('22:30 on 31 March in Buenos Aires is still 31 March', () => {
  const instant = new Date('2026-04-01T01:30:00Z');

  expect(getBusinessDate(instant, 'America/Argentina/Buenos_Aires')).toBe('2026-03-31');
});

test('a business date keeps its day on a phone west of UTC', () => {
  expect(formatDate('2026-03-01')).toBe('01/03/2026');
});
