import {createMemoryFileSystem} from '~dev/standIns/memoryFileSystem';
import {updateSettings} from '~domain/commands/settings';
import {createStore} from '~redux/store';
import {commitChange} from '~redux/thunks/commit';
import {importBackup} from '~redux/thunks/files';
import {acknowledgeRecovery, completeSetup, eraseAllData, openLedger} from '~redux/thunks/session';
import {buildLedger} from '~tests/support/factories';
import {createFaultyFileSystem, FAULTS} from '~tests/support/faultyFileSystem';
import {createTestPlatform} from '~tests/support/testPlatform';

// A ledger's version is its office name. An outcome is that name, or the start screen's status.

const buildVersion = officeName => buildLedger({settings: {officeName}});
const serializeVersion = officeName => JSON.stringify(buildVersion(officeName));
const rename = officeName => commitChange(updateSettings, {officeName});

const HEALTHY_FILES = [
  ['/data/ledger.json', serializeVersion('acknowledged')],
  ['/data/ledger.previous.json', serializeVersion('older')],
];
const CORRUPT_LIVE_FILES = [
  ['/data/ledger.json', '{"settings":'],
  ['/data/ledger.previous.json', serializeVersion('acknowledged')],
];

const startProcess = entries => {
  const fileSystem = createFaultyFileSystem(createMemoryFileSystem({files: new Map(entries)}));
  return {fileSystem, store: createStore(createTestPlatform(fileSystem))};
};

const openProcess = async entries => {
  const appProcess = startProcess(entries);
  await appProcess.store.dispatch(openLedger());
  return appProcess;
};

const getOutcome = ({store}) =>
  store.getState().ledger?.settings.officeName ?? store.getState().session.status;

/** Runs `thunk` once per fault per file operation, each time in a process from `createProcess`. */
const runUnderEveryFault = async (createProcess, thunk) => {
  const runs = [];
  for (const fault of FAULTS) {
    for (let index = 0; ; index++) {
      const appProcess = await createProcess();
      appProcess.fileSystem.arm(fault, index);
      const result = await appProcess.store.dispatch(thunk);
      if (!appProcess.fileSystem.hasFaulted) {
        break;
      }
      appProcess.fileSystem.disarm();
      runs.push({...appProcess, result, fault, index});
    }
  }
  return runs;
};

/** The outcomes of a clean restart, directly and after a restart that meets a second fault. */
const listRestartOutcomes = async runs => {
  const outcomes = new Set();
  for (const {fileSystem} of runs) {
    const faultyStarts = await runUnderEveryFault(
      () => startProcess(fileSystem.files),
      openLedger(),
    );
    for (const start of [{fileSystem}, ...faultyStarts]) {
      outcomes.add(getOutcome(await openProcess(start.fileSystem.files)));
    }
  }
  return [...outcomes].sort();
};

describe.each([
  ['a healthy ledger', HEALTHY_FILES],
  ['a recovered ledger', CORRUPT_LIVE_FILES],
])('with %s', (_title, files) => {
  const createProcess = () => openProcess(files);

  describe.each([
    ['a save', rename('in flight')],
    ['an import', importBackup(buildVersion('in flight'))],
  ])('a fault in %s', (_operation, thunk) => {
    test('restarts with the acknowledged ledger or the one in flight', async () => {
      const runs = await runUnderEveryFault(createProcess, thunk);

      expect(await listRestartOutcomes(runs)).toEqual(['acknowledged', 'in flight']);
    });

    test('is reported and leaves the store unchanged', async () => {
      const runs = await runUnderEveryFault(createProcess, thunk);

      expect(new Set(runs.map(run => `${run.result.errorCode} ${getOutcome(run)}`))).toEqual(
        new Set(['save_failed acknowledged']),
      );
    });

    test('is followed by a successful retry', async () => {
      const runs = (await runUnderEveryFault(createProcess, thunk)).filter(
        run => !run.fault.isKill,
      );
      await Promise.all(runs.map(run => run.store.dispatch(thunk)));

      expect(await listRestartOutcomes(runs)).toEqual(['in flight']);
    });
  });

  test('a fault in a save and another in its retry lose no acknowledged ledger', async () => {
    const firstRuns = await runUnderEveryFault(createProcess, rename('in flight'));
    const outcomes = new Set();
    for (const {fault, index} of firstRuns.filter(run => !run.fault.isKill)) {
      const failFirstSave = async () => {
        const appProcess = await createProcess();
        appProcess.fileSystem.arm(fault, index);
        await appProcess.store.dispatch(rename('in flight'));
        return appProcess;
      };
      for (const run of await runUnderEveryFault(failFirstSave, rename('in flight'))) {
        outcomes.add(getOutcome(await openProcess(run.fileSystem.files)));
      }
    }

    expect([...outcomes].sort()).toEqual(['acknowledged', 'in flight']);
  });

  test('a fault in an erase restarts with the whole ledger or with Setup', async () => {
    const runs = await runUnderEveryFault(createProcess, eraseAllData());

    expect(await listRestartOutcomes(runs)).toEqual(['acknowledged', 'missing']);
  });
});

test('a fault during recovery, then another, still restarts with the previous ledger', async () => {
  const runs = await runUnderEveryFault(() => startProcess(CORRUPT_LIVE_FILES), openLedger());

  expect(await listRestartOutcomes(runs)).toEqual(['acknowledged']);
});

test('a fault while opening never shows Setup or an older ledger', async () => {
  const runs = await runUnderEveryFault(() => startProcess(HEALTHY_FILES), openLedger());

  expect([...new Set(runs.map(getOutcome))].sort()).toEqual(['acknowledged', 'unreadable']);
});

test('a fault while rewriting a recovered ledger keeps it', async () => {
  const runs = await runUnderEveryFault(
    () => openProcess(CORRUPT_LIVE_FILES),
    acknowledgeRecovery(),
  );

  expect(await listRestartOutcomes(runs)).toEqual(['acknowledged']);
});

test('a fault while restoring over unreadable data never shows Setup', async () => {
  const restore = completeSetup({backup: buildVersion('in flight')});

  const runs = await runUnderEveryFault(() => openProcess([['/data/ledger.json', '{']]), restore);

  expect(await listRestartOutcomes(runs)).toEqual(['in flight', 'unreadable']);
});
