import fc from 'fast-check';

import {issueReceipt} from '~domain/commands/receipts';
import {
  deleteRecord,
  saveAdjustment,
  saveClient,
  saveExpense,
  saveInstalment,
  savePayment,
  saveProject,
} from '~domain/commands/records';
import {ADJUSTMENT_TYPES, PROJECT_STATUSES} from '~domain/ledger';
import {MAX_AMOUNT} from '~domain/money';

import {buildProject} from './factories';

// A step is `(ledger, newId) => [command, input]`. It chooses among the ledger's own records, so
// that it is never refused, and it is falsy when the ledger has nothing to choose from.

const pickRecord = (records, seed) => records[seed % records.length];

// Small amounts often settle each other exactly.
const amount = fc.oneof(
  {weight: 4, arbitrary: fc.integer({min: 1, max: 9}).map(count => count * 10_000_00)},
  {weight: 1, arbitrary: fc.integer({min: 1, max: MAX_AMOUNT})},
);
const date = fc.constantFrom('2020-02-29', '2026-12-31', '2027-01-09', '2027-01-10', '2027-06-15');
const vatAmount = fc.constantFrom(0, 1);

/** Adds a record under an existing parent, or edits one every third time. */
const createSaveStep = (command, collection, [parentCollection, parentField], fields) =>
  fc.tuple(fc.nat(), fc.nat(), fields).map(([seed, parentSeed, values]) => (ledger, newId) => {
    const parent = pickRecord(ledger[parentCollection], parentSeed);
    const candidates = ledger[collection].filter(record => record.type === values.type);
    const id = (seed % 3 === 0 && pickRecord(candidates, seed / 3)?.id) || newId;
    return parent && [command, {id, [parentField]: parent.id, ...values}];
  });

const createRecordStep = (listRecords, createCall) =>
  fc.nat().map(seed => ledger => {
    const record = pickRecord(listRecords(ledger), seed);
    return record && createCall(record.id);
  });

const createDeleteStep = (collection, listRecords = ledger => ledger[collection]) =>
  createRecordStep(listRecords, id => [deleteRecord, {collection, id}]);

const createFields = (arbitraries, constants) =>
  fc.record(arbitraries).map(values => ({...constants, ...values}));

const IN_PROJECT = ['projects', 'projectId'];
const EXPENSE_FIELDS = {categoryId: 'printing', description: '', isRecharged: false};

const createPaymentStep = (arbitraries, constants) =>
  createSaveStep(
    savePayment,
    'payments',
    IN_PROJECT,
    createFields({amount, vatAmount, date, ...arbitraries}, constants),
  );

const createExpenseStep = constants =>
  createSaveStep(
    saveExpense,
    'expenses',
    IN_PROJECT,
    createFields({amount, vatAmount, date}, EXPENSE_FIELDS).map(values => ({
      ...values,
      ...constants,
    })),
  );

const {name, startDate, location} = buildProject();

export const commandStepArbitrary = fc.oneof(
  fc.constant((_ledger, id) => [saveClient, {id, name: 'عميل'}]),
  createSaveStep(
    saveProject,
    'projects',
    ['clients', 'clientId'],
    createFields(
      {contractValue: amount, progress: fc.nat(100), status: fc.constantFrom(...PROJECT_STATUSES)},
      {name, startDate, location},
    ),
  ),
  createSaveStep(
    saveInstalment,
    'instalments',
    IN_PROJECT,
    createFields({amount, dueDate: fc.option(date, {freq: 3})}, {name: 'مرحلة'}),
  ),
  createSaveStep(
    saveAdjustment,
    'adjustments',
    IN_PROJECT,
    createFields({amount, date, type: fc.constantFrom(...ADJUSTMENT_TYPES)}),
  ),
  createPaymentStep({}, {method: 'cash', chequeStatus: null}),
  createPaymentStep(
    {chequeStatus: fc.constantFrom('cleared', 'pending', 'bounced')},
    {method: 'cheque'},
  ),
  createPaymentStep({}, {type: 'refund', method: 'cash'}),
  createPaymentStep({}, {type: 'opening'}),
  createExpenseStep({}),
  createExpenseStep({isRecharged: true, vatAmount: 0}),
  createExpenseStep({projectId: null}),
  createRecordStep(
    ledger => ledger.payments.filter(payment => payment.type !== 'opening'),
    id => [issueReceipt, {id, deviceCounters: {}}],
  ),
  fc.oneof(
    ...['instalments', 'adjustments', 'payments', 'expenses'].map(collection =>
      createDeleteStep(collection),
    ),
    createDeleteStep('projects', ledger => ledger.projects.slice(1)),
    createDeleteStep('clients', ({clients, projects}) =>
      clients.filter(client => projects.every(project => project.clientId !== client.id)),
    ),
  ),
);
