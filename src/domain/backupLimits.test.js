import {buildCategory, buildClient, buildLedger} from '~tests/support/factories';

import {parseBackup, serializeBackup} from './backup';
import {exceedsStructureLimit, MAX_BACKUP_BYTES, serializeLedger} from './backupLimits';

const buildClients = (count, notes) =>
  Array.from({length: count}, (_, index) => buildClient({id: `client-${index}`, notes}));

const buildLedgerOfSize = (byteCount, character = 'a') => {
  const buildLedgerWithNotes = notes => buildLedger({clients: [buildClient({notes})]});
  const characterBytes = Buffer.byteLength(character);
  const notesBytes = byteCount - Buffer.byteLength(JSON.stringify(buildLedgerWithNotes('')));
  return buildLedgerWithNotes(
    character.repeat(Math.floor(notesBytes / characterBytes)) +
      'a'.repeat(notesBytes % characterBytes),
  );
};

describe.each(['ن', '€', '﷼', '🏠'])('serializeLedger counts the UTF-8 bytes of %s', character => {
  test('and accepts exactly the limit', () => {
    const json = serializeLedger(buildLedgerOfSize(MAX_BACKUP_BYTES, character), buildLedger());

    expect(Buffer.byteLength(json)).toBe(MAX_BACKUP_BYTES);
  });

  test('and refuses one byte more', () => {
    const ledger = buildLedgerOfSize(MAX_BACKUP_BYTES + 1, character);

    expect(() => serializeLedger(ledger, buildLedger())).toThrow(
      expect.objectContaining({errorCode: 'ledger_too_large'}),
    );
  });
});

describe('a ledger that is above the limit already', () => {
  const buildLargeLedger = () => buildLedgerOfSize(MAX_BACKUP_BYTES + 5000, '€');

  test('can lose a record', () => {
    const previousLedger = buildLargeLedger();

    expect(() => serializeLedger({...previousLedger, projects: []}, previousLedger)).not.toThrow();
  });

  test('can record a failed PIN attempt', () => {
    const previousLedger = buildLargeLedger();
    const settings = {...previousLedger.settings, failedAttempts: 1};

    expect(() => serializeLedger({...previousLedger, settings}, previousLedger)).not.toThrow();
  });

  test('exports no backup that an import would refuse', () => {
    expect(() => serializeBackup(buildLargeLedger())).toThrow(
      expect.objectContaining({errorCode: 'backup_too_large'}),
    );
  });
});

test.each(
  [
    ['empty objects', `[${'{},'.repeat(1_000_000)}{}]`],
    ['nested arrays', '['.repeat(1_000_000)],
    ['distinct field names', `{${Array.from({length: 2000}, (_, index) => `"${index}":0`)}}`],
    ['numbers', `[${'0,'.repeat(4_000_000)}0]`],
  ].map(([name, text]) => ({name, text})),
)('a file of $name is refused before it is parsed', ({text}) => {
  const parse = jest.spyOn(JSON, 'parse');
  const {errorCode} = parseBackup(text);
  const parseCount = parse.mock.calls.length;
  parse.mockRestore();

  expect({errorCode, parseCount}).toEqual({errorCode: 'too_many_values', parseCount: 0});
});

test('brackets after an escaped quote in notes are not structure', () => {
  const clients = buildClients(500, `\\"${'{['.repeat(998)}\\`);
  const text = serializeBackup(buildLedger({clients, projects: []}));

  expect(parseBackup(text).ledger.clients).toHaveLength(500);
});

test.each([
  ['category', buildCategory({id: 'a', name: 'a'})],
  ['client', buildClient({id: 'a', name: 'a', phone: '1', notes: 'a', lastReminderDate: null})],
])('a file filled with the smallest %s is within the structure limit', (_name, record) => {
  const recordText = `${JSON.stringify(record)},`;

  expect(exceedsStructureLimit(recordText.repeat(MAX_BACKUP_BYTES / recordText.length))).toBe(
    false,
  );
});

test('an escaped quote does not end a string', () => {
  expect(exceedsStructureLimit(JSON.stringify(`"${'['.repeat(1_000_000)}`))).toBe(false);
});

test('structure after a string is counted', () => {
  expect(exceedsStructureLimit(`["a",${'['.repeat(1_000_000)}`)).toBe(true);
});

test('distinct values are not counted as field names', () => {
  const records = Array.from({length: 2000}, (_, amount) => ({amount}));

  expect(exceedsStructureLimit(JSON.stringify(records))).toBe(false);
});
