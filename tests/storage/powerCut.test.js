import fc from 'fast-check';

import {createMemoryFileSystem} from '~dev/standIns/memoryFileSystem';
import {createLedgerRepository} from '~services/ledgerRepository';
import {buildLedger, NOW} from '~tests/support/factories';
import {assertProperty} from '~tests/support/properties';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const YEAR_MS = 365 * DAY_MS;

/** A phone with real time, the two clocks that the app reads, and files that are flushed late. */
const createPhone = () => {
  const memory = createMemoryFileSystem();
  const writeTimesMs = new Map();
  const phone = {
    realMs: 0,
    uptimeMs: 0,
    fileSystem: {
      ...memory,
      writeFile: async (path, text) => {
        await memory.writeFile(path, text);
        writeTimesMs.set(path, phone.realMs);
      },
      moveFile: async (source, destination) => {
        await memory.moveFile(source, destination);
        writeTimesMs.set(destination, writeTimesMs.get(source));
      },
    },
    advanceTime: (durationMs, {isAsleep = false} = {}) => {
      phone.realMs += durationMs;
      phone.uptimeMs += isAsleep ? 0 : durationMs;
      jest.setSystemTime(Date.now() + durationMs);
    },
    cutPower: () => {
      [...memory.files.keys()]
        .filter(path => phone.realMs - writeTimesMs.get(path) <= MINUTE_MS)
        .forEach(path => memory.files.set(path, ''));
      phone.uptimeMs = 0;
    },
  };
  jest.useFakeTimers({now: new Date(NOW)});
  jest.spyOn(performance, 'now').mockImplementation(() => phone.uptimeMs);
  return phone;
};

/** Saves numbered ledgers. `restartAndVerify` expects the PIN and every save older than 5 minutes. */
const createApp = phone => {
  let repository = createLedgerRepository(phone.fileSystem);
  let saves = [];
  let pinHash = null;

  const restartAndVerify = async () => {
    repository = createLedgerRepository(phone.fileSystem);
    const {ledger} = await repository.loadLedger();
    const expectedCount = saves.filter(timeMs => phone.realMs - timeMs > 5 * MINUTE_MS).length;
    expect(ledger.settings.lastReceiptNumber).toBeGreaterThanOrEqual(expectedCount);
    expect(ledger.settings.pinHash).toBe(pinHash);
    saves = saves.slice(0, ledger.settings.lastReceiptNumber);
  };

  const saveLedger = (method = 'saveLedger') => {
    saves.push(phone.realMs);
    const settings = {lastReceiptNumber: saves.length, pinHash, pinSalt: pinHash};
    return repository[method](buildLedger({settings}));
  };

  return {
    restartAndVerify,
    saveLedger,
    changePin: nextPinHash => {
      pinHash = nextPinHash;
      return saveLedger();
    },
    saveRepeatedly: async (count, intervalMs, clockJumpMs = 0) => {
      for (let index = 0; index < count; index++) {
        phone.advanceTime(intervalMs);
        jest.setSystemTime(Date.now() + clockJumpMs);
        await saveLedger();
      }
    },
    cutPowerAndVerify: () => {
      phone.cutPower();
      return restartAndVerify();
    },
  };
};

const launchApp = async () => {
  const phone = createPhone();
  const app = createApp(phone);
  await app.saveLedger();
  phone.advanceTime(DAY_MS);
  return {phone, app};
};

test.each([
  ['two quick saves', 2, 1000, 0],
  ['200 saves in 20 seconds', 200, 100, 0],
  ['a save every 2 seconds for 20 minutes', 600, 2000, 0],
  ['saves with the clock set a day forward before each', 100, 5000, DAY_MS],
  ['saves with the clock set a day back before each', 100, 5000, -DAY_MS],
  ['saves with the clock stopped', 100, 5000, -5000],
])('a power cut after %s keeps every save older than 5 minutes', async (_title, ...pattern) => {
  const {phone, app} = await launchApp();
  await app.saveRepeatedly(1, 0);
  phone.advanceTime(6 * MINUTE_MS);

  await app.saveRepeatedly(...pattern);

  await expect(app.cutPowerAndVerify()).resolves.toBeUndefined();
});

test('a power cut just after a PIN is set opens behind that PIN', async () => {
  const {phone, app} = await launchApp();
  await app.changePin('a1');

  phone.cutPower();

  const {status, ledger} = await createLedgerRepository(phone.fileSystem).loadLedger();
  expect([status, ledger.settings.pinHash]).toEqual(['recovered', 'a1']);
});

test('any sequence of events keeps every save older than 5 minutes, and the PIN', async () => {
  const durationMs = fc.constantFrom(1000, 20_000, 59_000, 61_000, 299_000, 301_000, DAY_MS);
  const createEvent = (arbitraries, runEvent) =>
    fc.tuple(...arbitraries).map(values => context => runEvent(context, ...values));
  const event = fc.oneof(
    createEvent([fc.nat(15), fc.nat(30_000)], ({app}, count, intervalMs) =>
      app.saveRepeatedly(count, intervalMs),
    ),
    createEvent([durationMs, fc.boolean()], ({phone}, elapsedMs, isAsleep) =>
      phone.advanceTime(elapsedMs, {isAsleep}),
    ),
    createEvent([fc.integer({min: -YEAR_MS, max: YEAR_MS})], (_context, jumpMs) =>
      jest.setSystemTime(Date.now() + jumpMs),
    ),
    createEvent([fc.constantFrom(null, 'a1', 'b2')], ({app}, hash) => app.changePin(hash)),
    createEvent([], ({app}) => app.saveLedger('replaceLedger')),
    createEvent([], ({app}) => app.restartAndVerify()),
    createEvent([], ({app}) => app.cutPowerAndVerify()),
  );

  await assertProperty([fc.array(event, {minLength: 15, maxLength: 40})], async events => {
    const context = await launchApp();
    for (const runEvent of events) {
      await runEvent(context);
    }
    await context.app.cutPowerAndVerify();
  });
});
