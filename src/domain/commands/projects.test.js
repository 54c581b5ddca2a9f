import fc from 'fast-check';

import {selectAccount} from '~redux/selectors/accounts';
import {
  buildAdjustment,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
  buildState,
  NOW,
} from '~tests/support/factories';
import {assertProperty} from '~tests/support/properties';

import {ADJUSTMENT_TYPES} from '../ledger';
import {deleteContractChange, saveContractChange, saveProjectWithOpeningBalance} from './projects';
import {RuleError} from '../ruleError';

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

describe('with a discount on another project', () => {
  const ledger = buildLedger({
    projects: [buildProject({contractValue: 100}), buildProject({id: 'project-2'})],
    adjustments: [buildAdjustment({projectId: 'project-2', type: 'discount', amount: 500})],
  });
  const saveDiscount = amount =>
    saveContractChange(ledger, buildAdjustment({id: 'new', type: 'discount', amount}), CONTEXT);

  test('a discount of the whole contract is saved', () => {
    expect(saveDiscount(100).adjustments).toHaveLength(2);
  });

  test('a discount above the contract is refused', () => {
    expect(() => saveDiscount(101)).toThrow(
      expect.objectContaining({errorCode: 'contract_below_zero'}),
    );
  });
});

test('a contract that is below zero accepts an edit that keeps its value', () => {
  const discount = buildAdjustment({type: 'discount', amount: 500_000_00});
  const ledger = buildLedger({adjustments: [discount]});

  expect(saveContractChange(ledger, {...discount, note: 'تسوية'}, CONTEXT).adjustments).toEqual([
    {...discount, note: 'تسوية'},
  ]);
});

test('an addition is saved with its undated schedule row', () => {
  const instalment = {name: 'ملحق', amount: 70};

  expect(saveContractChange(buildLedger(), buildAdjustment({instalment}), CONTEXT)).toMatchObject({
    adjustments: [buildAdjustment()],
    instalments: [buildInstalment({...instalment, id: 'created', createdAt: NOW})],
  });
});

describe('an opening balance', () => {
  const opening = buildPayment({id: 'opening', type: 'opening', method: null});
  const ledger = buildLedger({payments: [buildPayment(), opening]});

  test('of a new project is added on its start date', () => {
    const fields = buildProject({
      id: 'project-2',
      openingAmount: 115,
      openingVatFields: {vatAmount: 15},
    });

    expect(saveProjectWithOpeningBalance(ledger, fields, CONTEXT).payments).toMatchObject([
      ...ledger.payments,
      {projectId: 'project-2', type: 'opening', amount: 115, vatAmount: 15, date: fields.startDate},
    ]);
  });

  test('of 0 is removed, and the payments stay', () => {
    expect(
      saveProjectWithOpeningBalance(ledger, buildProject({openingAmount: 0}), CONTEXT).payments,
    ).toEqual([buildPayment()]);
  });
});
