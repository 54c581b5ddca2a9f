import {buildPayment, buildProject} from '~tests/support/factories';

import {buildStatement} from './statement';

const PROJECTS = [
  buildProject({contractValue: 1000, startDate: '2026-01-10'}),
  buildProject({id: 'project-2', contractValue: 500, startDate: '2026-03-01'}),
];
const PAYMENTS = [
  buildPayment({id: 'late', amount: 300, date: '2026-04-01'}),
  buildPayment({id: 'same-day', amount: 200, date: '2026-01-10'}),
  buildPayment({id: 'other-client', projectId: 'project-3'}),
];

test('lines run oldest first with a running balance, a contract before its payment', () => {
  const {lines} = buildStatement(PROJECTS, PAYMENTS);

  expect(lines.map(({debit, credit, balance}) => [debit, credit, balance])).toEqual([
    [1000, 0, 1000],
    [0, 200, 800],
    [500, 0, 1300],
    [0, 300, 1000],
  ]);
});

test('a period carries earlier lines in the opening balance and leaves later ones out', () => {
  expect(buildStatement(PROJECTS, PAYMENTS, {from: '2026-02', to: '2026-03'})).toMatchObject({
    openingBalance: 800,
    totalDebit: 500,
    totalCredit: 0,
    closingBalance: 1300,
  });
});
