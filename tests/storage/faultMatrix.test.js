import {createMemoryFileSystem} from '~dev/standIns/memoryFileSystem';
import {updateSettings} from '~domain/commands/settings';
import {createStore} from '~redux/store';
import {importBackup} from '~redux/thunks/backup';
import {commitCommand} from '~redux/thunks/commit';
import {acknowledgeRecovery, eraseAllData, openLedger} from '~redux/thunks/session';
import {completeSetup} from '~redux/thunks/setup';
import {createLedgerRepository} from '~services/ledgerRepository';
import {buildLedger, NOW} from '~tests/support/factories';
import {createFaultyFileSystem, FAULTS} from '~tests/support/faultyFileSystem';
import {readFixture} from '~tests/support/fixtures';
import {createTestPlatform} from '~tests/support/testPlatform';

// A ledger's version is its office name. An outcome is that name, or the start screen's status.

const LIVE_PATH = '/data/ledger.json';
const PIN_SETTINGS = {pinSalt: 'a1', pinHash: 'a2'};

const buildVersion = (officeName, settings) => buildLedger({settings: {officeName, ...settings}});
const renameOffice = officeName => commitCommand(updateSettings, {officeName});

/** Saves each version in turn. Those named "older" have no PIN. */
const createFiles = async officeNames => {
  const fileSystem = createMemoryFileSystem();
  const repository = createLedgerRepository(fileSystem);
  for (const officeName of officeNames) {
    jest.advanceTimersByTime(120_000);
    await repository.saveLedger(buildVersion(officeName, officeName !== 'older' && PIN_SETTINGS));
  }
  return fileSystem.files;
};

const createHealthyFiles = () => createFiles(['older', 'older', 'older', 'acknowledged']);

const createCorruptLiveFiles = async () =>
  (await createFiles(['older', 'acknowledged', 'lost'])).set(LIVE_PATH, '{"settings":');

const createVersion1Files = async () =>
  new Map([
    [
      LIVE_PATH,
      readFixture('releasedV1/ledger').replace(/(?<="officeName":")[^"]+/, 'acknowledged'),
    ],
    ['/data/ledger.previous.json', readFixture('releasedV1/ledger.previous')],
  ]);

beforeEach(() => {
  jest.useFakeTimers({now: new Date(NOW)});
});

const startProcess = entries => {
  const fileSystem = createFaultyFileSystem(createMemoryFileSystem({files: new Map(entries)}));
  return {fileSystem, store: createStore(createTestPlatform(fileSystem))};
};

const openProcess = async entries => {
  const appProcess = startProcess(entries);
  await appProcess.store.dispatch(openLedger());
  return appProcess;
};

const getOutcome = ({store}) => {
  const {ledger, session} = store.getState();
  if (!ledger) {
    return session.status;
  }
  return `${ledger.settings.officeName}${ledger.settings.pinHash ? '' : ' without its PIN'}`;
};

/** Runs `thunk` once per fault per file operation, each time in a process from `createProcess`. */
const runUnderEveryFault = async (createProcess, thunk) => {
  const runs = [];
  for (const fault of FAULTS) {
    for (let index = 0; ; index++) {
      const appProcess = await createProcess();
      appProcess.fileSystem.scheduleFault(fault, index);
      const result = await appProcess.store.dispatch(thunk);
      if (!appProcess.fileSystem.hasFaulted) {
        break;
      }
      appProcess.fileSystem.cancelFault();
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
  ['a healthy ledger', createHealthyFiles],
  ['a recovered ledger', createCorruptLiveFiles],
  ['the files of version 1', createVersion1Files],
])('with %s', (_title, createInitialFiles) => {
  const createProcess = async () => openProcess(await createInitialFiles());

  describe.each([
    ['a save', renameOffice('in flight')],
    ['an import', importBackup(buildVersion('in flight'))],
  ])('a fault in %s', (_operation, thunk) => {
    test('restarts with the acknowledged ledger or the one in flight', async () => {
      const runs = await runUnderEveryFault(createProcess, thunk);

      expect(await listRestartOutcomes(runs)).toEqual(['acknowledged', 'in flight']);
    });

    test('changes the store only when it reports success', async () => {
      const runs = await runUnderEveryFault(createProcess, thunk);

      expect(new Set(runs.map(run => `${run.result.errorCode} ${getOutcome(run)}`))).toEqual(
        new Set(['save_failed acknowledged', 'undefined in flight']),
      );
    });

    test('restarts with the ledger in flight when it reported success', async () => {
      const runs = await runUnderEveryFault(createProcess, thunk);

      const successfulRuns = runs.filter(run => !run.result.errorCode);
      expect(await listRestartOutcomes(successfulRuns)).toEqual(['in flight']);
    });

    test('then a power cut restarts with the acknowledged ledger', async () => {
      const runs = await runUnderEveryFault(createProcess, thunk);
      const flushedTexts = new Set((await createInitialFiles()).values());

      for (const {files} of runs.map(run => run.fileSystem)) {
        files.forEach((text, path) => files.set(path, flushedTexts.has(text) ? text : ''));
      }

      expect(await listRestartOutcomes(runs)).toEqual(['acknowledged']);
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
    const firstRuns = await runUnderEveryFault(createProcess, renameOffice('in flight'));
    const outcomes = new Set();
    for (const {fault, index} of firstRuns.filter(run => !run.fault.isKill)) {
      const failFirstSave = async () => {
        const appProcess = await createProcess();
        appProcess.fileSystem.scheduleFault(fault, index);
        await appProcess.store.dispatch(renameOffice('in flight'));
        return appProcess;
      };
      for (const run of await runUnderEveryFault(failFirstSave, renameOffice('in flight'))) {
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
  const files = await createCorruptLiveFiles();

  const runs = await runUnderEveryFault(() => startProcess(files), openLedger());

  expect(await listRestartOutcomes(runs)).toEqual(['acknowledged']);
});

test('a fault while opening never shows Setup or an older ledger', async () => {
  const files = await createHealthyFiles();

  const runs = await runUnderEveryFault(() => startProcess(files), openLedger());

  expect([...new Set(runs.map(getOutcome))].sort()).toEqual(['acknowledged', 'unreadable']);
});

test('a fault while rewriting a recovered ledger keeps it', async () => {
  const files = await createCorruptLiveFiles();

  const runs = await runUnderEveryFault(() => openProcess(files), acknowledgeRecovery());

  expect(await listRestartOutcomes(runs)).toEqual(['acknowledged']);
});

test('a fault in the first save after a migration, then a retry, keeps the version 1 file', async () => {
  const files = await createVersion1Files();
  const runs = await runUnderEveryFault(() => openProcess(files), renameOffice('in flight'));

  for (const run of runs) {
    const {store, fileSystem} = run.fault.isKill ? await openProcess(run.fileSystem.files) : run;
    for (let index = 0; index < 12; index++) {
      jest.advanceTimersByTime(86_400_000);
      await store.dispatch(renameOffice(`save ${index}`));
    }
    expect([...fileSystem.files.values()]).toContain(files.get(LIVE_PATH));
  }
});

describe('a fault while restoring a backup at start', () => {
  const restoreBackup = completeSetup({backup: buildVersion('in flight')});

  test('over corrupt files never shows Setup', async () => {
    const files = (await createFiles(['lost'])).set(LIVE_PATH, '{');

    const runs = await runUnderEveryFault(() => openProcess(files), restoreBackup);

    expect(await listRestartOutcomes(runs)).toEqual(['in flight', 'unreadable']);
  });

  test.each([
    ['a healthy ledger', createHealthyFiles],
    ['the files of version 1', createVersion1Files],
  ])('after one read error keeps %s', async (_title, createInitialFiles) => {
    const openWithReadError = async () => {
      const appProcess = startProcess(await createInitialFiles());
      appProcess.fileSystem.scheduleFault({effect: 'none', isKill: false}, 1);
      await appProcess.store.dispatch(openLedger());
      expect(getOutcome(appProcess)).toBe('unreadable');
      return appProcess;
    };

    const runs = await runUnderEveryFault(openWithReadError, restoreBackup);

    expect(await listRestartOutcomes(runs)).toEqual(['acknowledged', 'in flight']);
  });
});
