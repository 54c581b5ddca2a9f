import {buildPayment, buildProject} from '~tests/support/factories';

import {calculateTotalsBeforePayment} from './paymentLimits';

const TOTALS = {paid: 300, remaining: 700, pendingCheques: 200};
const ACCOUNT = {project: buildProject(), totals: TOTALS};

test.each([
  ['a payment', {}, {paid: 250, remaining: 750}],
  ['a refund', {type: 'refund'}, {paid: 350, remaining: 650}],
  ['a pending cheque', {method: 'cheque', chequeStatus: 'pending'}, {pendingCheques: 150}],
  ["another project's payment", {projectId: 'project-2'}, {}],
])('the totals before %s of 50', (_title, fields, expectedChanges) => {
  expect(calculateTotalsBeforePayment(ACCOUNT, buildPayment({amount: 50, ...fields}))).toEqual({
    ...TOTALS,
    ...expectedChanges,
  });
});

test('the totals before a new payment are the current ones', () => {
  expect(calculateTotalsBeforePayment(ACCOUNT, undefined)).toEqual(TOTALS);
});
