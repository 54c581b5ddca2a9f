import {buildAdjustment, buildExpense, buildPayment, buildProject} from '~tests/support/factories';

import {buildStatement} from './statement';

const TODAY = '2027-01-10';

const buildAccount = (project, records) => ({
  project: buildProject({contractValue: 1000, startDate: '2026-01-10', ...project}),
  adjustments: [],
  payments: [],
  expenses: [],
  ...records,
});

const ACCOUNTS = [
  buildAccount(
    {},
    {
      payments: [
        buildPayment({id: 'late', amount: 300, date: '2026-04-01'}),
        buildPayment({id: 'same-day', amount: 200, date: '2026-01-10'}),
      ],
    },
  ),
  buildAccount({id: 'project-2', contractValue: 500, startDate: '2026-02-01'}),
];

const buildCheque = chequeStatus => buildPayment({amount: 70, method: 'cheque', chequeStatus});

test('lines run oldest first with a running balance, a contract before its payment', () => {
  expect(
    buildStatement(ACCOUNTS).lines.map(({debit, credit, balance}) => [debit, credit, balance]),
  ).toEqual([
    [1000, 0, 1000],
    [0, 200, 800],
    [500, 0, 1300],
    [0, 300, 1000],
  ]);
});

test('a period carries earlier lines in the opening balance and leaves later ones out', () => {
  expect(buildStatement(ACCOUNTS, {from: '2026-02', to: '2026-03'})).toMatchObject({
    openingBalance: 800,
    totalDebit: 500,
    totalCredit: 0,
    closingBalance: 1300,
  });
});

test.each([
  ['addition', 70, 0, {adjustments: [buildAdjustment({amount: 70})]}],
  ['discount', 0, 70, {adjustments: [buildAdjustment({type: 'discount', amount: 70})]}],
  ['cancellation', 0, 70, {adjustments: [buildAdjustment({type: 'cancellation', amount: 70})]}],
  ['recharged_expense', 70, 0, {expenses: [buildExpense({amount: 70, isRecharged: true})]}],
  ['refund', 70, 0, {payments: [buildPayment({type: 'refund', amount: 70})]}],
  ['opening', 0, 70, {payments: [buildPayment({type: 'opening', amount: 70})]}],
  ['payment', 0, 70, {payments: [buildCheque('cleared')]}],
  ['bounced_cheque', 0, 0, {payments: [buildCheque('bounced')]}],
])('a line of type %s has debit %i and credit %i', (type, debit, credit, records) => {
  expect(buildStatement([buildAccount({}, records)]).lines[1]).toMatchObject({
    type,
    amount: 70,
    debit,
    credit,
  });
});

test('a pending cheque is listed apart from the lines', () => {
  expect(buildStatement([buildAccount({}, {payments: [buildCheque('pending')]})])).toMatchObject({
    lines: [{type: 'contract'}],
    pendingCheques: [{amount: 70}],
  });
});

test('an expense that is not recharged never appears', () => {
  expect(buildStatement([buildAccount({}, {expenses: [buildExpense()]})]).lines).toMatchObject([
    {type: 'contract'},
  ]);
});

test('lines of records that share an id have distinct ids', () => {
  const account = buildAccount({}, {payments: [buildPayment({id: 'project-1'})]});

  expect(new Set(buildStatement([account]).lines.map(line => line.id)).size).toBe(2);
});

test.each([
  ['a payment dated today', {date: TODAY}, false],
  ['a payment dated tomorrow', {date: '2027-01-11'}, true],
  ['a bounced cheque dated tomorrow', {...buildCheque('bounced'), date: '2027-01-11'}, false],
])('isFuture of %s', (_title, fields, expectedResult) => {
  const account = buildAccount({}, {payments: [buildPayment(fields)]});

  expect(buildStatement([account], undefined, TODAY).lines[1].isFuture).toBe(expectedResult);
});

test('futureLineCount counts the future lines before and in the period, and none after it', () => {
  const payments = ['2027-01-20', '2027-02-20', '2027-03-20'].map(date => buildPayment({date}));
  const february = {from: '2027-02', to: '2027-02'};

  expect(buildStatement([buildAccount({}, {payments})], february, TODAY).futureLineCount).toBe(2);
});
