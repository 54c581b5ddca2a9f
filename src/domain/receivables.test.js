import {selectClientAccount} from '~redux/selectors/accounts';
import {
  buildExpense,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
  buildState,
} from '~tests/support/factories';

import {
  countDaysLate,
  findLastPaymentDate,
  groupByExpectedMonth,
  listUpcomingCharges,
} from './receivables';

const TODAY = '2027-01-10';
const PENDING_CHEQUE = {method: 'cheque', chequeStatus: 'pending'};

describe('countDaysLate', () => {
  test('counts from the oldest past-due charge', () => {
    const charges = ['2026-12-31', '2027-01-05'].map(date => ({date, isPastDue: true}));

    expect(countDaysLate(charges, TODAY)).toBe(10);
  });

  test('is 0 without a past-due charge', () => {
    expect(countDaysLate([{date: null, isPastDue: false}], TODAY)).toBe(0);
  });
});

describe('findLastPaymentDate', () => {
  const findDate = (...fieldsList) =>
    findLastPaymentDate(
      fieldsList.map(fields => ({payments: [buildPayment(fields)]})),
      TODAY,
    );

  test('gives the latest date in all accounts, which may be today', () => {
    expect(findDate({date: '2027-01-02'}, {date: TODAY}, {date: '2027-01-05'})).toBe(TODAY);
  });

  test.each([
    ['a future payment', {date: '2027-01-11'}],
    ['a refund', {type: 'refund'}],
    ['an opening balance', {type: 'opening'}],
    ['a pending cheque', PENDING_CHEQUE],
  ])('is null with only %s', (_title, fields) => {
    expect(findDate(fields)).toBeNull();
  });
});

describe('listUpcomingCharges', () => {
  /** The first project has one instalment of 100 for each of `dueDates`; the second is worth 0. */
  const listOpenAmounts = (dueDates, collections) => {
    const ledger = buildLedger({
      projects: [
        buildProject({contractValue: dueDates.length * 100}),
        buildProject({id: 'project-2', contractValue: 0}),
      ],
      instalments: dueDates.map(dueDate => buildInstalment({id: dueDate, amount: 100, dueDate})),
      ...collections,
    });
    const clientAccount = selectClientAccount(buildState(ledger, TODAY), 'client-1');
    return listUpcomingCharges(clientAccount, TODAY).map(charge => [
      charge.date,
      charge.openAmount,
    ]);
  };

  test('lists only the instalments dated after today, oldest first', () => {
    expect(listOpenAmounts(['2027-03-01', TODAY, null, '2027-01-11'])).toEqual([
      ['2027-01-11', 100],
      ['2027-03-01', 100],
    ]);
  });

  test('lists a future fee of a project without a schedule', () => {
    const expenses = [buildExpense({amount: 40, date: '2027-02-01', isRecharged: true})];

    expect(listOpenAmounts([], {expenses})).toEqual([['2027-02-01', 40]]);
  });

  test('leaves out what a payment and a pending cheque cover', () => {
    const payments = [buildPayment({amount: 70}), buildPayment({amount: 60, ...PENDING_CHEQUE})];

    expect(listOpenAmounts(['2027-02-01', '2027-03-01'], {payments})).toEqual([['2027-03-01', 70]]);
  });

  test.each([
    [60, 100],
    [130, 70],
  ])('a credit of %i settles the 100 due first, and leaves %i', (amount, expectedAmount) => {
    const payments = [buildPayment({projectId: 'project-2', amount})];

    expect(listOpenAmounts([TODAY, '2027-02-01'], {payments})).toEqual([
      ['2027-02-01', expectedAmount],
    ]);
  });
});

test('groupByExpectedMonth expects an item of an earlier month in the current one', () => {
  const february = {date: '2027-02-01', amount: 400};
  const december = {date: '2026-12-20', amount: 10};
  const january = {date: '2027-01-25', amount: 20};

  expect(groupByExpectedMonth([february, december, january], TODAY)).toEqual([
    {month: '2027-01', items: [december, january], total: 30},
    {month: '2027-02', items: [february], total: 400},
  ]);
});
