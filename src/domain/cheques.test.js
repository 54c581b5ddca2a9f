import {getInitialReceivedDate, hasReceivedDate, resolveChequeStatus} from './cheques';

const YESTERDAY = '2027-01-09';
const TODAY = '2027-01-10';
const TOMORROW = '2027-01-11';

const buildCheque = (date, overrides) => ({method: 'cheque', date, ...overrides});

test.each([
  ['a new payment', undefined, 'pending'],
  ['a cash payment', {method: 'cash'}, 'pending'],
  ['a post-dated cheque without a status', buildCheque(TOMORROW), 'cleared'],
  ['a bounced cheque', buildCheque(TODAY, {chequeStatus: 'bounced'}), 'bounced'],
])('the unchosen status of a future cheque, when editing %s', (_title, payment, expectedStatus) => {
  const values = {chequeStatus: null, date: TOMORROW};

  expect(resolveChequeStatus(values, TODAY, payment)).toBe(expectedStatus);
});

test.each([
  [null, TODAY, 'cleared'],
  [null, TOMORROW, 'pending'],
  ['cleared', TOMORROW, 'cleared'],
])('the status %s of a cheque dated %s resolves to %s', (chequeStatus, date, expectedStatus) => {
  expect(resolveChequeStatus({chequeStatus, date}, TODAY)).toBe(expectedStatus);
});

test.each([
  ['a new cheque dated today', TODAY, undefined, false],
  ['a new post-dated cheque', TOMORROW, undefined, true],
  ['a saved post-dated cheque that keeps its date', TOMORROW, buildCheque(TOMORROW), false],
  ['a saved cheque that becomes post-dated', TOMORROW, buildCheque(TODAY), true],
  ['cash that becomes a post-dated cheque', TOMORROW, {method: 'cash', date: TOMORROW}, true],
])('hasReceivedDate for %s', (_title, date, editedPayment, expectedResult) => {
  expect(hasReceivedDate(buildCheque(date), editedPayment, TODAY)).toBe(expectedResult);
});

test.each([
  ['a new payment', undefined, TODAY],
  ['a past payment', buildCheque(YESTERDAY), YESTERDAY],
  ['a future payment', buildCheque(TOMORROW), TODAY],
  ['a cheque that has one', buildCheque(TOMORROW, {receivedDate: YESTERDAY}), YESTERDAY],
])('getInitialReceivedDate of %s', (_title, payment, expectedDate) => {
  expect(getInitialReceivedDate(payment, TODAY)).toBe(expectedDate);
});
