import {createLedger, updateSettings} from '~domain/commands/settings';
import {SCHEMA_VERSION} from '~domain/ledger';
import {createFlags} from '~services/flags';
import {formatCopyName} from '~services/ledgerFileNames';
import {createLedgerRepository} from '~services/ledgerRepository';
import {createPinHasher} from '~services/pinHasher';

import {createExtremeLedger} from './data/extremeLedger';
import {createLargeLedger} from './data/largeLedger';
import {createQuarterLedger} from './data/quarterLedger';
import {createSampleLedger} from './data/sampleLedger';
import {OFFICE_SETTINGS} from './data/sampleOffice';
import {portableCrypto} from './standIns/portableCrypto';
import {TEST_PIN} from './testPin.mjs';

const saveLedger = ({fileSystem}, ledger) => createLedgerRepository(fileSystem).saveLedger(ledger);

const saveSample = (storage, today, settings) =>
  saveLedger(storage, updateSettings(createSampleLedger(today), settings));

const saveLarge = (storage, today, entryCount, settings) =>
  saveLedger(storage, updateSettings(createLargeLedger({today, entryCount}), settings));

const PIN_SETTINGS = createPinHasher(portableCrypto).createPinSettings(TEST_PIN);

const truncateLiveFile = ({fileSystem: {files, dataDirectory}}) => {
  const path = `${dataDirectory}/ledger.json`;
  files.set(path, files.get(path).slice(0, 500));
};

const COPY_INTERVAL_MS = 81_420_000;

/** Adds five copies about a day apart, each with fewer entries, and the oldest before an import. */
const saveHistory = (storage, today) => {
  const ledger = createSampleLedger(today);
  const {files, dataDirectory} = storage.fileSystem;
  for (let index = 1; index <= 5; index++) {
    const fileName = formatCopyName({
      sequence: 6 - index,
      schemaVersion: SCHEMA_VERSION,
      importCount: index === 5 ? 1 : 0,
      wallMs: Date.now() - index * COPY_INTERVAL_MS,
      uptimeMs: 0,
    });
    const payments = ledger.payments.slice(0, -index);
    const expenses = ledger.expenses.slice(0, -index);
    files.set(`${dataDirectory}/${fileName}`, JSON.stringify({...ledger, payments, expenses}));
  }
  return saveLedger(storage, ledger);
};

/** Each function fills empty storage. The names and descriptions are in scenarioLinks.mjs. */
export const SCENARIOS = {
  sample: saveSample,

  locked: (storage, today) => saveSample(storage, today, PIN_SETTINGS),

  quarter: storage => saveLedger(storage, createQuarterLedger()),

  empty: storage =>
    saveLedger(
      storage,
      createLedger(
        {officeName: OFFICE_SETTINGS.officeName, currency: 'SAR'},
        {now: new Date().toISOString(), createId: portableCrypto.createUuid},
      ),
    ),

  large: (storage, today) => saveLarge(storage, today, 5000),

  'large-locked': (storage, today) => saveLarge(storage, today, 5000, PIN_SETTINGS),

  huge: (storage, today) => saveLarge(storage, today, 50_000),

  'huge-locked': (storage, today) => saveLarge(storage, today, 50_000, PIN_SETTINGS),

  extreme: (storage, today) => saveLedger(storage, createExtremeLedger(today)),

  'backup-due': (storage, today) =>
    saveSample(storage, today, {lastExportAt: new Date(0).toISOString()}),

  'storage-full': async (storage, today) => {
    await saveSample(storage, today);
    storage.fileSystem.isFull = true;
  },

  history: saveHistory,

  corrupt: async (storage, today) => {
    await saveSample(storage, today);
    await saveSample(storage, today);
    truncateLiveFile(storage);
  },

  unreadable: async (storage, today) => {
    await saveSample(storage, today, PIN_SETTINGS);
    truncateLiveFile(storage);
  },

  newer: (storage, today) => saveSample(storage, today, {schemaVersion: SCHEMA_VERSION + 1}),

  lost: ({flagStorage}) => createFlags(flagStorage).markSetupDone(),

  crash: async (storage, today) => {
    await saveSample(storage, today);
    await saveLedger(storage, {...createSampleLedger(today), payments: [null]});
  },
};
