import {buildExpense, buildLedger, buildPayment} from '~tests/support/factories';

import {createEntryTable, hasEntries} from './entryTable';

test.each([
  ['no records', {}, false],
  ['a payment', {payments: [buildPayment()]}, true],
  ['an expense', {expenses: [buildExpense()]}, true],
])('hasEntries with %s', (_title, collections, expectedResult) => {
  expect(hasEntries(buildLedger(collections))).toBe(expectedResult);
});

test('the worksheet has each column once, the amounts before the details', () => {
  const {columns} = createEntryTable([{outputVat: 15, inputVat: 6}]);

  expect(columns.map(({key}) => key).join(' ')).toBe(
    'date type project client amount moneyIn moneyOut outputVat inputVat method chequeNumber receiptNumber category note',
  );
});

test("a cheque's day of receipt is a date column", () => {
  const {columns} = createEntryTable([{receivedDate: '2027-01-10'}]);

  expect(columns.at(-1)).toMatchObject({key: 'receivedDate', type: 'date'});
});
