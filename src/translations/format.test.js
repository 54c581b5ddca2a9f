import {ar} from './ar';
import {formatBackupError, formatCompactAmount, formatMonthRange, formatShortDate} from './format';

test.each([
  [0, 'لا مشاريع'],
  [1, 'مشروع واحد'],
  [2, 'مشروعان'],
  [3, '3 مشاريع'],
  [11, '11 مشروعًا'],
  [100, '100 مشروع'],
  [102, '102 مشروع'],
  [103, '103 مشاريع'],
])('%i projects reads "%s"', (count, expectedText) => {
  expect(ar.counts.projects(count)).toBe(expectedText);
});

test('a short date shows the year only when it is not the current one', () => {
  expect(formatShortDate('2027-01-08', '2027-01-10')).toBe('8 يناير');
  expect(formatShortDate('2026-11-02', '2027-01-10')).toBe('2 نوفمبر 2026');
});

test('a range across years names both years', () => {
  expect(formatMonthRange({from: '2026-12', to: '2027-01'})).toBe('ديسمبر 2026 – يناير 2027');
});

test('an axis amount is abbreviated', () => {
  expect([900_00, 1_500_00, 2_400_000_00].map(formatCompactAmount)).toEqual([
    '900',
    '1.5 ألف',
    '2.4 مليون',
  ]);
});

test('a backup error names the record, the field and the cause', () => {
  expect(formatBackupError({errorCode: 'invalid_date', path: 'expenses.0.date'})).toBe(
    'المصروف رقم 1، حقل «التاريخ»: التاريخ غير موجود في التقويم.',
  );
});
