import {formatMonthRange, formatShortDate} from './dates';

test('a short date omits the current year', () => {
  expect(formatShortDate('2027-01-08', '2027-01-10')).toBe('8 يناير');
});

test('a short date shows any other year', () => {
  expect(formatShortDate('2026-11-02', '2027-01-10')).toBe('2 نوفمبر 2026');
});

test('a range across years names both years', () => {
  expect(formatMonthRange({from: '2026-12', to: '2027-01'})).toBe('ديسمبر 2026 – يناير 2027');
});
