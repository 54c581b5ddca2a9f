import {buildClient, buildLedger, buildPayment} from '~tests/support/factories';
import {readQuarter} from '~tests/support/fixtures';

import {sumField} from './collections';
import {calculateLedgerTotals, findLatestChange} from './ledgerSummary';

test('the totals of the worked quarter are those of its office', () => {
  const {ledger, expected} = readQuarter();
  const {contractValue, paid} = expected.office;

  expect(calculateLedgerTotals(ledger)).toEqual({
    contractValue,
    paid,
    expenses: sumField(ledger.expenses, 'amount'),
  });
});

test('the latest change can be the update of an old record', () => {
  const ledger = buildLedger({
    clients: [buildClient({updatedAt: '2030-03-01T09:00:00.000Z'})],
    payments: [buildPayment({createdAt: '2030-02-01T09:00:00.000Z'})],
  });

  expect(findLatestChange(ledger)).toBe('2030-03-01T09:00:00.000Z');
});
