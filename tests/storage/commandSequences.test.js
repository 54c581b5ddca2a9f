import fc from 'fast-check';

import {createLargeLedger} from '~dev/data/largeLedger';
import {parseBackup, serializeBackup} from '~domain/backup';
import {sumField} from '~domain/collections';
import {deleteRecord, savePayment} from '~domain/commands/records';
import {omitDeviceSettings} from '~domain/ledger';
import {selectDueCharges} from '~redux/selectors/accounts';
import {selectClientDetail} from '~redux/selectors/clients';
import {selectStatementDocument} from '~redux/selectors/documents';
import {selectDashboard, selectTotalsByProjectId} from '~redux/selectors/totals';
import {createStore} from '~redux/store';
import {commitCommand} from '~redux/thunks/commit';
import {openLedger} from '~redux/thunks/session';
import {commitUndo} from '~redux/thunks/undo';
import {undoOffered} from '~redux/undoSlice';
import {createLedgerRepository} from '~services/ledgerRepository';
import {commandStepArbitrary} from '~tests/support/commandSteps';
import {buildLedger, buildPayment, buildState, NOW} from '~tests/support/factories';
import {
  calculateNaiveClientTotals,
  calculateNaiveMonthTotals,
  calculateNaiveOfficeTotals,
  calculateNaiveProjectTotals,
} from '~tests/support/naiveTotals';
import {assertProperty} from '~tests/support/properties';
import {createTestPlatform} from '~tests/support/testPlatform';

const TODAY = '2027-01-10';
const SEQUENCE_COUNT = 40;
const UNDO_STEP = 'undo';

// The store schedules an animation frame, which must not fire after the environment is torn down.
beforeEach(() => {
  jest.useFakeTimers({now: new Date(NOW)});
});

const openStore = async (ledger, platform = createTestPlatform()) => {
  await createLedgerRepository(platform.fileSystem).saveLedger(ledger);
  const store = createStore(platform);
  await store.dispatch(openLedger());
  return store;
};

const stepsArbitrary = fc.array(
  fc.oneof(
    {weight: 15, arbitrary: commandStepArbitrary},
    {weight: 1, arbitrary: fc.constant(UNDO_STEP)},
  ),
  {minLength: 20, maxLength: 40},
);

/** Undo reverts the latest delete, however many steps ago that was. */
const runStep = async (store, step, newId) => {
  const {ledger, undoHistory} = store.getState();
  if (step === UNDO_STEP) {
    return undoHistory.length > 0 ? store.dispatch(commitUndo(undoHistory.at(-1))) : {};
  }
  const [command, input] = step(ledger, newId) ?? [];
  const result = command ? await store.dispatch(commitCommand(command, input)) : {};
  if (command === deleteRecord) {
    store.dispatch(undoOffered(result));
  }
  return result;
};

/** Calls `expectInvariant(state, platform)` after every step of every generated sequence. */
const assertInvariant = expectInvariant =>
  assertProperty(
    [stepsArbitrary],
    async steps => {
      const platform = createTestPlatform();
      const store = await openStore(buildLedger(), platform);
      for (const [index, step] of steps.entries()) {
        expect((await runStep(store, step, `record-${index}`)).errorCode).toBeUndefined();
        await expectInvariant(buildState(store.getState().ledger, TODAY), platform);
      }
    },
    SEQUENCE_COUNT,
  );

const expectNaiveTotals = state => {
  const {ledger} = state;
  const {totals, monthlyTotals} = selectDashboard(state);
  expect(totals).toMatchObject(calculateNaiveOfficeTotals(ledger, TODAY));
  expect(monthlyTotals).toMatchObject(
    monthlyTotals.map(({month}) => calculateNaiveMonthTotals(ledger, month)),
  );
  ledger.projects.forEach(project =>
    expect(selectTotalsByProjectId(state).get(project.id)).toMatchObject(
      calculateNaiveProjectTotals(ledger, project, TODAY),
    ),
  );
  ledger.clients.forEach(client =>
    expect(selectClientDetail(state, client.id).totals).toMatchObject(
      calculateNaiveClientTotals(ledger, client, TODAY),
    ),
  );
};

describe('after every step of a command sequence', () => {
  test('every total equals a naive recomputation', () => assertInvariant(expectNaiveTotals));

  test("each project's statement closes at its remaining balance", () =>
    assertInvariant(state =>
      state.ledger.projects.forEach(({id: projectId, clientId}) =>
        expect(selectStatementDocument(state, {clientId, projectId}).statement.closingBalance).toBe(
          selectTotalsByProjectId(state).get(projectId).remaining,
        ),
      ),
    ));

  test("each client's statement closes at their remaining balance", () =>
    assertInvariant(state =>
      state.ledger.clients.forEach(({id: clientId}) =>
        expect(selectStatementDocument(state, {clientId}).statement.closingBalance).toBe(
          selectClientDetail(state, clientId).totals.remaining,
        ),
      ),
    ));

  test("each client's due charges add up to their due", () =>
    assertInvariant(state =>
      state.ledger.clients.forEach(({id}) =>
        expect(sumField(selectDueCharges(state, id), 'openAmount')).toBe(
          selectClientDetail(state, id).totals.due,
        ),
      ),
    ));

  test('a backup round-trips', () =>
    assertInvariant(({ledger}) =>
      expect(parseBackup(serializeBackup(ledger)).ledger).toEqual({
        ...ledger,
        settings: omitDeviceSettings(ledger.settings),
      }),
    ));

  test('the file equals the store', () =>
    assertInvariant(async ({ledger}, {fileSystem}) =>
      expect((await createLedgerRepository(fileSystem).loadLedger()).ledger).toEqual(ledger),
    ));
});

test('the totals of 5,000 entries equal a naive recomputation', () => {
  expectNaiveTotals(buildState(createLargeLedger({today: TODAY, entryCount: 5000}), TODAY));
});

test('concurrent writes apply once each, in order', async () => {
  const store = await openStore(buildLedger());
  const paymentIds = ['first', 'second', 'third'];

  await Promise.all(
    paymentIds.map(id => store.dispatch(commitCommand(savePayment, buildPayment({id})))),
  );

  expect(store.getState().ledger.payments.map(payment => payment.id)).toEqual(paymentIds);
});

test('a write that takes a total past 2^53 is refused', async () => {
  const payments = [buildPayment({id: 'large', amount: Number.MAX_SAFE_INTEGER})];
  const store = await openStore(buildLedger({payments}));

  expect(await store.dispatch(commitCommand(savePayment, buildPayment({amount: 1})))).toEqual({
    errorCode: 'total_too_large',
  });
});
