import fc from 'fast-check';

import {
  buildAdjustment,
  buildClient,
  buildExpense,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
  NOW,
} from '~tests/support/factories';
import {assertProperty} from '~tests/support/properties';

import {deleteRecord, saveClient, savePayment, saveProject} from './records';
import {undoChange} from './undo';

const CONTEXT = {now: NOW};
const LEDGER = buildLedger({
  projects: [buildProject(), buildProject({id: 'project-2'})],
  instalments: [buildInstalment()],
  adjustments: [buildAdjustment()],
  payments: [1, 2, 3, 4].map(number =>
    buildPayment({id: `payment-${number}`, projectId: `project-${(number % 2) + 1}`}),
  ),
  expenses: [buildExpense()],
});

/** Runs each `[command, input]` in turn, and lists their changes. */
const listChanges = (initialLedger, calls) => {
  let ledger = initialLedger;
  return calls.map(([command, input]) => {
    const previousLedger = ledger;
    ledger = command(previousLedger, input, CONTEXT);
    return {previousLedger, ledger};
  });
};

const createDeleteCall = (collection, id) => [deleteRecord, {collection, id}];

const undoFirstChange = (calls, ledger = LEDGER) => {
  const changes = listChanges(ledger, calls);
  return undoChange(changes.at(-1).ledger, {change: changes[0], changes});
};

test('undoing deletes in any order restores every record in its old order', () => {
  const paymentCalls = LEDGER.payments.map(({id}) => createDeleteCall('payments', id));
  const parentCalls = [
    createDeleteCall('projects', 'project-1'),
    createDeleteCall('expenseCategories', 'printing'),
    createDeleteCall('projects', 'project-2'),
    createDeleteCall('clients', 'client-1'),
  ];
  const undoOrder = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], {minLength: 8});

  return assertProperty([fc.shuffledSubarray(paymentCalls), undoOrder], (calls, indexes) => {
    const changes = listChanges(LEDGER, [...calls, ...parentCalls]);
    const restoredLedger = indexes
      .filter(index => index < changes.length)
      .reduce(
        (ledger, index) => undoChange(ledger, {change: changes[index], changes}),
        changes.at(-1).ledger,
      );
    expect(restoredLedger).toEqual(LEDGER);
  });
});

test("a project's undo restores its client as the client was last saved", () => {
  const ledger = undoFirstChange(
    [
      createDeleteCall('projects', 'project-1'),
      [saveClient, {id: 'client-1', name: 'نورة'}],
      createDeleteCall('clients', 'client-1'),
    ],
    buildLedger(),
  );

  expect(ledger).toMatchObject({clients: [{name: 'نورة'}], projects: [buildProject()]});
});

test('undo leaves an unrelated later delete in effect', () => {
  const ledger = undoFirstChange(
    [
      createDeleteCall('projects', 'project-1'),
      createDeleteCall('clients', 'client-1'),
      createDeleteCall('clients', 'client-2'),
    ],
    buildLedger({clients: [buildClient(), buildClient({id: 'client-2'})]}),
  );

  expect(ledger.clients).toEqual([buildClient()]);
});

test('undoing an edit keeps a later edit of another field', () => {
  const {payments} = undoFirstChange([
    [savePayment, {id: 'payment-1', method: 'cheque', chequeStatus: 'bounced'}],
    [savePayment, {id: 'payment-1', receiptNumber: 7}],
  ]);

  expect(payments[0]).toStrictEqual({...LEDGER.payments[0], receiptNumber: 7});
});

test('undoing an edit does not bring back a record deleted since', () => {
  const {payments} = undoFirstChange([
    [savePayment, {id: 'payment-1', amount: 5}],
    createDeleteCall('payments', 'payment-1'),
  ]);

  expect(payments).toEqual(LEDGER.payments.slice(1));
});

test('undoing an addition removes only its record', () => {
  const {projects} = undoFirstChange([
    [saveProject, buildProject({id: 'project-3'})],
    [saveProject, buildProject({id: 'project-4'})],
  ]);

  expect(projects.map(({id}) => id)).toEqual(['project-1', 'project-2', 'project-4']);
});

test('undoing an addition is refused once another record refers to it', () => {
  const calls = [
    [saveProject, buildProject({id: 'project-3'})],
    [savePayment, buildPayment({id: 'later', projectId: 'project-3'})],
  ];

  expect(() => undoFirstChange(calls)).toThrow(
    expect.objectContaining({errorCode: 'restore_conflict'}),
  );
});

test('an undo that would leave VAT above its amount is refused', () => {
  const calls = [
    [savePayment, {id: 'payment-1', amount: 460_000_00}],
    [savePayment, {id: 'payment-1', vatAmount: 60_000_00}],
  ];

  expect(() => undoFirstChange(calls)).toThrow(
    expect.objectContaining({errorCode: 'restore_conflict'}),
  );
});

test('undoing an edit keeps a later edit of a field that the record already had', () => {
  const {payments} = undoFirstChange([
    [savePayment, {id: 'payment-1', note: 'عربون'}],
    [savePayment, {id: 'payment-1', amount: 5}],
  ]);

  expect(payments[0]).toEqual({...LEDGER.payments[0], amount: 5});
});

test("undoing a project's deletion restores a contract that was below zero", () => {
  const adjustments = [buildAdjustment({type: 'discount', amount: 500_000_00})];
  const ledger = buildLedger({adjustments});

  expect(undoFirstChange([createDeleteCall('projects', 'project-1')], ledger)).toEqual(ledger);
});
