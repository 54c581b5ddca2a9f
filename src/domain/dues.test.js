import {selectAccount, selectDueCharges, selectSettledCharges} from '~redux/selectors/accounts';
import {
  buildAdjustment,
  buildExpense,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
  buildState,
} from '~tests/support/factories';

import {calculateEarnedAmount} from './dues';
import {getInstalmentState} from './schedule';

const YESTERDAY = '2027-01-09';
const TODAY = '2027-01-10';
const TOMORROW = '2027-01-11';

/** A contract of 300, with one instalment of 100 for each of `dueDates`. */
const buildScheduledState = (dueDates, {project, ...collections} = {}) =>
  buildState(
    buildLedger({
      projects: [buildProject({contractValue: 300, ...project})],
      instalments: dueDates.map((dueDate, index) =>
        buildInstalment({id: `instalment-${index}`, amount: 100, dueDate}),
      ),
      ...collections,
    }),
    TODAY,
  );

const buildPendingCheque = amount =>
  buildPayment({id: 'cheque', amount, method: 'cheque', chequeStatus: 'pending'});

const listStates = state =>
  Object.fromEntries(
    selectSettledCharges(state, 'project-1').map(charge => [
      charge.record.id.at(-1),
      getInstalmentState(charge),
    ]),
  );

const listDueAmounts = state =>
  selectDueCharges(state, 'client-1').map(({type, openAmount}) => [type, openAmount]);

test.each([
  [101, 50, 51],
  [101, 49, 49],
])('a contract of %i at %i percent has earned %i', (contractValue, progress, expectedAmount) => {
  expect(calculateEarnedAmount({contractValue, progress}, [])).toBe(expectedAmount);
});

test('the earned amount takes additions and discounts, but no cancellation', () => {
  const adjustments = [
    buildAdjustment({type: 'addition', amount: 300}),
    buildAdjustment({type: 'discount', amount: 100}),
    buildAdjustment({type: 'cancellation', amount: 500}),
  ];

  expect(calculateEarnedAmount({contractValue: 1000, progress: 50}, adjustments)).toBe(600);
});

test('an instalment is due on its date, and overdue from the next day', () => {
  const state = buildScheduledState([YESTERDAY, TODAY, TOMORROW]);

  expect(selectAccount(state, 'project-1').totals).toMatchObject({due: 200, overdue: 100});
});

test('an unpaid instalment is late, due, upcoming or awaiting delivery by its date', () => {
  const state = buildScheduledState([YESTERDAY, TODAY, TOMORROW, null], {
    project: {contractValue: 400},
  });

  expect(listStates(state)).toEqual({0: 'late', 1: 'due', 2: 'upcoming', 3: 'awaiting_delivery'});
});

test('payments settle the oldest date first, and undated instalments last', () => {
  const state = buildScheduledState([null, TOMORROW, YESTERDAY], {
    payments: [buildPayment({amount: 150})],
  });

  expect(listStates(state)).toEqual({0: 'awaiting_delivery', 1: 'part_paid', 2: 'paid'});
});

test('a pending cheque covers what the payments leave', () => {
  const state = buildScheduledState([YESTERDAY, YESTERDAY, YESTERDAY], {
    payments: [buildPendingCheque(100), buildPayment({amount: 100})],
  });

  expect(listStates(state)).toEqual({0: 'paid', 1: 'covered_by_cheque', 2: 'late'});
});

test('a cancellation comes off the last instalment', () => {
  const adjustments = [buildAdjustment({type: 'cancellation', amount: 100})];
  const state = buildScheduledState([YESTERDAY, TOMORROW, null], {adjustments});

  expect(listStates(state)).toEqual({0: 'late', 1: 'upcoming', 2: 'cancelled'});
});

test('a discount comes off an instalment, not off a later fee', () => {
  const state = buildScheduledState([YESTERDAY], {
    project: {contractValue: 100},
    adjustments: [buildAdjustment({type: 'discount', amount: 20})],
    expenses: [buildExpense({amount: 10, date: TODAY, isRecharged: true})],
  });

  expect(listDueAmounts(state)).toEqual([
    ['instalment', 80],
    ['recharged_expense', 10],
  ]);
});

test('completing a project matures its undated instalments and its unscheduled part', () => {
  const state = buildScheduledState([null, TOMORROW], {
    project: {status: 'completed', contractValue: 350},
  });

  expect(listDueAmounts(state)).toEqual([
    ['instalment', 100],
    ['unscheduled', 150],
  ]);
});

test('a refund above what was paid is owed from its date', () => {
  const payments = [buildPayment({type: 'refund', amount: 30, date: YESTERDAY})];
  const state = buildScheduledState([TOMORROW], {payments});

  expect(selectDueCharges(state, 'client-1')).toMatchObject([
    {type: 'excess_refund', openAmount: 30, date: YESTERDAY, isPastDue: true},
  ]);
});

test("completing a project keeps a future instalment's date", () => {
  const state = buildScheduledState([null, TOMORROW], {
    project: {status: 'completed', contractValue: 200},
  });

  expect(listStates(state)).toEqual({0: 'due', 1: 'upcoming'});
});

test('a pending cheque that covers a discounted contract leaves nothing due', () => {
  const state = buildScheduledState([YESTERDAY, YESTERDAY, YESTERDAY], {
    adjustments: [buildAdjustment({type: 'discount', amount: 100})],
    payments: [buildPendingCheque(200)],
  });

  expect(selectAccount(state, 'project-1').totals).toMatchObject({due: 0, overdue: 0});
});

test('a pending cheque for a part of a future instalment makes it part paid', () => {
  const state = buildScheduledState([TOMORROW], {payments: [buildPendingCheque(40)]});

  expect(listStates(state)).toEqual({0: 'part_paid'});
});

test('a later pending cheque lowers an excess refund, and does not move its date', () => {
  const refund = buildPayment({type: 'refund', amount: 30, date: '2027-01-01'});
  const state = buildScheduledState([TOMORROW], {payments: [refund, buildPendingCheque(10)]});

  expect(selectDueCharges(state, 'client-1')).toMatchObject([{openAmount: 20, date: refund.date}]);
});

test('a paid instalment is not among the due charges', () => {
  const state = buildScheduledState([YESTERDAY, TODAY], {payments: [buildPayment({amount: 100})]});

  expect(listDueAmounts(state)).toEqual([['instalment', 100]]);
});

describe('with two projects of one client', () => {
  const buildPaidState = (amount, progress) =>
    buildState(
      buildLedger({
        projects: [
          buildProject({contractValue: 200, progress: 100}),
          buildProject({id: 'project-2', contractValue: 500, progress}),
        ],
        payments: [buildPayment({projectId: 'project-2', amount})],
      }),
    );

  test("an over-collection on one settles the other's dues", () => {
    expect(listDueAmounts(buildPaidState(650, 100))).toEqual([['earned_work', 50]]);
  });

  test("an advance within one contract does not settle the other's dues", () => {
    expect(listDueAmounts(buildPaidState(500, 0))).toEqual([['earned_work', 200]]);
  });
});
