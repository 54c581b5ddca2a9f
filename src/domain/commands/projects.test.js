import fc from 'fast-check';

import {selectAccount} from '~redux/selectors/accounts';
import {
  buildAdjustment,
  buildLedger,
  buildPayment,
  buildProject,
  buildState,
  NOW,
} from '~tests/support/factories';
import {assertProperty} from '~tests/support/properties';

import {ADJUSTMENT_TYPES} from '../ledger';
import {deleteContractChange, saveContractChange, saveProjectWithOpeningBalance} from './projects';
import {RuleError} from './records';

const CONTEXT = {now: NOW, createId: () => 'created'};

const ids = fc.constantFrom('a', 'b', 'c');
const amounts = fc.integer({min: 1, max: 150_000_00});
const writes = fc.oneof(
  fc
    .record({id: ids, type: fc.constantFrom(...ADJUSTMENT_TYPES), amount: amounts})
    .map(fields => [saveContractChange, buildAdjustment(fields)]),
  ids.map(id => [deleteContractChange, {id}]),
  amounts.map(contractValue => [
    saveProjectWithOpeningBalance,
    buildProject({contractValue, openingAmount: 0}),
  ]),
);

const applyWrite = (ledger, [command, input]) => {
  try {
    return command(ledger, input, CONTEXT);
  } catch (error) {
    if (error instanceof RuleError) {
      return ledger;
    }
    throw error;
  }
};

test('no sequence of writes takes a contract below zero', () =>
  assertProperty([fc.array(writes, {maxLength: 12})], sequence => {
    const state = buildState(sequence.reduce(applyWrite, buildLedger()));

    expect(selectAccount(state, 'project-1').totals.contractValue).toBeGreaterThanOrEqual(0);
  }));

test('a contract that is already below zero can be raised', () => {
  const ledger = buildLedger({
    adjustments: [buildAdjustment({id: 'discount', type: 'discount', amount: 500_000_00})],
  });

  expect(saveContractChange(ledger, buildAdjustment(), CONTEXT).adjustments).toHaveLength(2);
});

test.each([
  ['2026-06-01', '2026-03-01'],
  ['2026-08-15', '2026-08-15'],
])('an opening balance dated %s is dated %s after the start date moves', (date, expectedDate) => {
  const ledger = buildLedger({payments: [buildPayment({type: 'opening', method: null, date})]});
  const fields = buildProject({startDate: '2026-03-01', openingAmount: 1_00});

  expect(saveProjectWithOpeningBalance(ledger, fields, CONTEXT).payments[0].date).toBe(
    expectedDate,
  );
});
