import fc from 'fast-check';

import {createLargeLedger} from '~dev/data/largeLedger';
import {parseBackup, serializeBackup} from '~domain/backup';
import {deleteCategory, saveCategory} from '~domain/commands/categories';
import {deleteClient, saveClient} from '~domain/commands/clients';
import {deleteExpense, deletePayment, saveExpense, savePayment} from '~domain/commands/entries';
import {deleteProject, saveProject} from '~domain/commands/projects';
import {restoreRecords} from '~domain/commands/undo';
import {selectClientSummary} from '~redux/selectors/clients';
import {selectStatementDocument} from '~redux/selectors/documents';
import {selectExpenseHistory} from '~redux/selectors/expenses';
import {selectProjectDetail} from '~redux/selectors/projects';
import {selectDashboard} from '~redux/selectors/totals';
import {createStore} from '~redux/store';
import {commitChange} from '~redux/thunks/commit';
import {commitDelete, commitReceipt, commitSave} from '~redux/thunks/records';
import {openLedger} from '~redux/thunks/session';
import {createLedgerRepository} from '~services/ledgerRepository';
import {buildLedger, buildPayment, buildProject} from '~tests/support/factories';
import {assertProperty} from '~tests/support/properties';
import {createTestPlatform} from '~tests/support/testPlatform';

const openStore = async (ledger, platform = createTestPlatform()) => {
  await createLedgerRepository(platform.fileSystem).saveLedger(ledger);
  const store = createStore(platform);
  await store.dispatch(openLedger());
  return store;
};

// Few distinct ids, so that steps often edit, delete and refer to the same records.
const createIdArbitrary = prefix => fc.constantFrom(1, 2, 3).map(number => `${prefix}-${number}`);
const ids = {
  client: createIdArbitrary('client'),
  project: createIdArbitrary('project'),
  payment: createIdArbitrary('payment'),
  expense: createIdArbitrary('expense'),
  category: fc.constantFrom('printing', 'transport', 'survey'),
};
const amount = fc.integer({min: 1, max: 99_999_999_999});
const date = fc.constantFrom('2020-02-29', '2026-12-31', '2027-01-01', '2027-06-15');

const createSaveStep = (command, fields, constants) =>
  fc.record(fields).map(values => commitSave(command, {...constants, ...values}));
const createDeleteStep = (command, id) => id.map(value => commitDelete(command, value));

const UNDO = 'undo';
const stepsArbitrary = fc.array(
  fc.oneof(
    createSaveStep(saveClient, {id: ids.client}, {name: 'عميل'}),
    createSaveStep(saveCategory, {id: ids.category, name: fc.constantFrom('طباعه', 'مسح')}),
    createSaveStep(
      saveProject,
      {id: ids.project, clientId: ids.client, contractValue: amount, progress: fc.nat(100)},
      buildProject(),
    ),
    createSaveStep(
      savePayment,
      {id: ids.payment, projectId: ids.project, amount, date},
      {method: 'cash'},
    ),
    createSaveStep(
      saveExpense,
      {id: ids.expense, projectId: ids.project, categoryId: ids.category, amount, date},
      {description: ''},
    ),
    createDeleteStep(deleteClient, ids.client),
    createDeleteStep(deleteCategory, ids.category),
    createDeleteStep(deleteProject, ids.project),
    createDeleteStep(deletePayment, ids.payment),
    createDeleteStep(deleteExpense, ids.expense),
    ids.payment.map(commitReceipt),
    fc.constant(UNDO),
  ),
  {minLength: 10, maxLength: 40},
);

const runSteps = async (steps, platform) => {
  const store = await openStore(buildLedger(), platform);
  let removedRecords = [];
  for (const step of steps) {
    const result = await store.dispatch(
      step === UNDO ? commitChange(restoreRecords, {removedRecords}) : step,
    );
    expect(['save_failed', 'unexpected_error']).not.toContain(result.errorCode);
    removedRecords = result.removedRecords ?? removedRecords;
  }
  return store.getState();
};

const sumAmounts = entries => entries.reduce((total, entry) => total + entry.amount, 0);

const calculateNaiveTotals = ({payments, expenses}, projects) => {
  const belongs = entry => projects.some(project => project.id === entry.projectId);
  const contractValue = projects.reduce((total, project) => total + project.contractValue, 0);
  const paid = sumAmounts(payments.filter(belongs));
  return {
    contractValue,
    paid,
    remaining: contractValue - paid,
    expenses: sumAmounts(expenses.filter(belongs)),
  };
};

const expectNaiveTotals = state => {
  const {ledger} = state;
  const {totals, monthlyTotals} = selectDashboard(state);
  expect(totals).toMatchObject(calculateNaiveTotals(ledger, ledger.projects));
  expect(selectExpenseHistory(state, {}).total).toBe(sumAmounts(ledger.expenses));
  monthlyTotals.forEach(({month, collected, expenses}) => {
    const sumMonth = entries => sumAmounts(entries.filter(entry => entry.date.startsWith(month)));
    expect([collected, expenses]).toEqual([sumMonth(ledger.payments), sumMonth(ledger.expenses)]);
  });
  ledger.projects.forEach(project =>
    expect(selectProjectDetail(state, project.id).totals).toMatchObject(
      calculateNaiveTotals(ledger, [project]),
    ),
  );
  ledger.clients.forEach(({id: clientId}) => {
    const expected = calculateNaiveTotals(
      ledger,
      ledger.projects.filter(project => project.clientId === clientId),
    );
    expect(selectClientSummary(state, clientId)).toMatchObject(expected);
    expect(selectStatementDocument(state, {clientId}).statement.closingBalance).toBe(
      expected.remaining,
    );
  });
};

test('any command sequence keeps every total equal to a naive recomputation', () =>
  assertProperty([stepsArbitrary], async steps => expectNaiveTotals(await runSteps(steps)), 80));

test('any command sequence leaves a ledger whose backup passes every import check', () =>
  assertProperty(
    [stepsArbitrary],
    async steps => {
      const {ledger} = await runSteps(steps);
      expect(parseBackup(serializeBackup(ledger)).errorCode).toBeUndefined();
    },
    80,
  ));

test('after any command sequence the file equals the store', () =>
  assertProperty(
    [stepsArbitrary],
    async steps => {
      const platform = createTestPlatform();
      const {ledger} = await runSteps(steps, platform);
      expect((await createLedgerRepository(platform.fileSystem).loadLedger()).ledger).toEqual(
        ledger,
      );
    },
    80,
  ));

test('the totals of 5,000 entries equal a naive recomputation', async () => {
  const store = await openStore(createLargeLedger({today: '2027-01-10', entryCount: 5000}));

  expectNaiveTotals(store.getState());
});

test('concurrent writes apply once each, in order', async () => {
  const store = await openStore(buildLedger());
  const paymentIds = ['first', 'second', 'third'];

  await Promise.all(
    paymentIds.map(id => store.dispatch(commitSave(savePayment, buildPayment({id})))),
  );

  expect(store.getState().ledger.payments.map(payment => payment.id)).toEqual(paymentIds);
});

test('undoing a project delete restores the same records at the same indexes', async () => {
  const ledger = createLargeLedger({today: '2027-01-10', entryCount: 120});
  const store = await openStore(ledger);

  const {removedRecords} = await store.dispatch(commitDelete(deleteProject, ledger.projects[1].id));
  await store.dispatch(commitChange(restoreRecords, {removedRecords}));

  expect(store.getState().ledger).toMatchObject(ledger);
});
