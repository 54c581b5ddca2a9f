import fc from 'fast-check';

import {assertProperty} from '~tests/support/properties';

import {sumField} from './collections';
import {MAX_AMOUNT} from './money';
import {
  findScheduleError,
  listDesignStageRows,
  listMonthlyRows,
  resolveRowAmounts,
} from './schedule';

const TODAY = '2027-01-10';
const contractArbitrary = fc.integer({min: 0, max: MAX_AMOUNT});
const buildRow = overrides => ({name: 'دفعة', amount: 100, dueDate: null, ...overrides});

test('the design stages are 20, 25, 25 and 30 percent, with only the advance dated', () => {
  expect(resolveRowAmounts(listDesignStageRows('2026-10-01'), 138_000_00)).toMatchObject([
    {amount: 27_600_00, dueDate: '2026-10-01'},
    {amount: 34_500_00, dueDate: null},
    {amount: 34_500_00, dueDate: null},
    {amount: 41_400_00, dueDate: null},
  ]);
});

test('the design stages add up to any contract exactly', () =>
  assertProperty([contractArbitrary], contractValue =>
    expect(sumField(resolveRowAmounts(listDesignStageRows(TODAY), contractValue), 'amount')).toBe(
      contractValue,
    ),
  ));

test('the last percentage row takes the remainder, and a fixed amount stays', () => {
  const rows = [buildRow({percent: 50_00}), buildRow({percent: 50_00}), buildRow({amount: 7})];

  expect(resolveRowAmounts(rows, 101).map(row => row.amount)).toEqual([51, 50, 7]);
});

test('months counted from 31 January give 28 February, then 31 March', () => {
  expect(listMonthlyRows({amount: 500, monthCount: 3, firstDate: '2027-01-31'}, 0)).toEqual([
    {name: 'دفعة يناير 2027', amount: 500, dueDate: '2027-01-31'},
    {name: 'دفعة فبراير 2027', amount: 500, dueDate: '2027-02-28'},
    {name: 'دفعة مارس 2027', amount: 500, dueDate: '2027-03-31'},
  ]);
});

test('without an amount, the months share the contract and the last takes the remainder', () => {
  const rows = listMonthlyRows({amount: null, monthCount: 3, firstDate: TODAY}, 101);

  expect(rows.map(row => row.amount)).toEqual([33, 33, 35]);
});

test.each([
  ['schedule_empty', []],
  ['schedule_too_long', Array(121).fill(buildRow())],
  ['schedule_zero_row', [buildRow(), buildRow({amount: 0})]],
  ['due_date_too_late', [buildRow(), buildRow({dueDate: '2037-01-11'})]],
  ['schedule_above_contract', [buildRow({amount: 12_001})]],
])('findScheduleError reports %s', (expectedCode, rows) => {
  expect(findScheduleError(rows, 12_000, TODAY)).toBe(expectedCode);
});

test('findScheduleError accepts 120 rows that equal the contract and end in 10 years', () => {
  const rows = Array(120).fill(buildRow({dueDate: '2037-01-10'}));

  expect(findScheduleError(rows, 12_000, TODAY)).toBeUndefined();
});
