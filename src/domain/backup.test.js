import fc from 'fast-check';

import {formatBackupError} from '~formatting/backup';
import {
  buildAdjustment,
  buildCategory,
  buildClient,
  buildExpense,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
} from '~tests/support/factories';
import {readBackupFixture} from '~tests/support/fixtures';
import {assertProperty} from '~tests/support/properties';

import {parseBackup, serializeBackup} from './backup';
import {MAX_BACKUP_BYTES} from './backupLimits';
import {omitDeviceSettings} from './ledger';
import {MAX_RECEIPT_NUMBER} from './receiptSeries';

const FULL_LEDGER = buildLedger({
  settings: {
    pinHash: 'hash',
    pinSalt: 'salt',
    failedAttempts: 2,
    officePhone: '011 000 0000',
    officeAddress: 'الرياض',
    registrationNumber: '1010',
    lastReceiptNumber: 9,
  },
  clients: [buildClient({phone: '+966 50 000 0000', notes: 'سطر\nآخر'})],
  projects: [buildProject({notes: '<b>&"'})],
  instalments: [buildInstalment()],
  adjustments: [buildAdjustment()],
  payments: [
    buildPayment({method: 'cheque', chequeNumber: '0055', note: 'عربون', receiptNumber: 7}),
  ],
  expenses: [buildExpense({description: 'مخططات 🏠'})],
});

const expectLedgerOrArabicReason = text => {
  const result = parseBackup(text);
  expect(result.ledger ? 'مقبول' : formatBackupError(result)).toMatch(/^[^A-Za-z]+$/);
};

test.each(['minified', 'bom-crlf', 'no-records'])('accepts %s with every value unchanged', name => {
  const text = readBackupFixture(`accept/${name}`);
  const {settings, ...collections} = JSON.parse(text.trim());

  expect(parseBackup(text).ledger).toEqual({
    ...collections,
    settings: {...settings, schemaVersion: 2},
    instalments: [],
    adjustments: [],
  });
});

test.each([
  ['another-app', 'not_a_backup', ''],
  ['duplicate-id', 'duplicate_id', 'expenses.1.id'],
  ['empty', 'empty_file', ''],
  ['fractional-amount', 'fractional_amount', 'payments.0.amount'],
  ['impossible-date', 'invalid_date', 'expenses.0.date'],
  ['newer-version', 'newer_version', ''],
  ['payment-without-project', 'unknown_reference', 'payments.1.projectId'],
  ['truncated', 'damaged_file', ''],
])('rejects %s as %s', (name, errorCode, path) => {
  expect(parseBackup(readBackupFixture(`reject/${name}`))).toEqual({errorCode, path});
});

test.each([
  ['too_long:80', 'clients.0.name', {clients: [buildClient({name: 'ن'.repeat(81)})]}],
  ['missing_field', 'projects.0.status', {projects: [buildProject({status: undefined})]}],
  ['unknown_reference', 'projects.0.clientId', {clients: []}],
  ['unknown_reference', 'expenses.0.categoryId', {expenses: [buildExpense({categoryId: 'x'})]}],
  ['zero_amount', 'payments.0.amount', {payments: [buildPayment({amount: 0})]}],
  ['negative_amount', 'projects.0.contractValue', {projects: [buildProject({contractValue: -1})]}],
  ['amount_too_large', 'payments.0.amount', {payments: [buildPayment({amount: 1e11})]}],
  ['vat_above_amount', 'payments.0.vatAmount', {payments: [buildPayment({vatAmount: 30_000_01})]}],
  ['invalid_currency', 'settings.currency', {settings: {currency: 'SARS'}}],
  ['invalid_value', 'payments.0.amount', {payments: [buildPayment({amount: '100'})]}],
  ['invalid_timestamp', 'payments.0.createdAt', {payments: [buildPayment({createdAt: 'x'})]}],
  [
    'duplicate_category',
    'expenseCategories.1.name',
    {expenseCategories: [buildCategory(), buildCategory({id: 'x', name: 'طباعه'})]},
  ],
  [
    'duplicate_receipt_number',
    'payments.1.receiptNumber',
    {payments: ['a', 'b'].map(id => buildPayment({id, receiptNumber: 1}))},
  ],
  ['invalid_date_format', 'payments.0.date', {payments: [buildPayment({date: '01/02/2026'})]}],
  ['wrong_encoding', '', {clients: [buildClient({name: '\ufffd\ufffd 1'})]}],
])('rejects %s at "%s"', (errorCode, path, overrides) => {
  expect(parseBackup(JSON.stringify(buildLedger(overrides)))).toEqual({errorCode, path});
});

test.each(['2026-06-01T12:00:00+03:00', '2026-06-01 09:00:00Z', '2026-06-01T14:30:00.000+0530'])(
  'reads the timestamp %s as its UTC instant',
  createdAt => {
    const {ledger} = parseBackup(
      JSON.stringify(buildLedger({clients: [buildClient({createdAt})]})),
    );

    expect(ledger.clients[0].createdAt).toBe('2026-06-01T09:00:00.000Z');
  },
);

test('rejects text over the size limit', () => {
  expect(parseBackup('{'.repeat(MAX_BACKUP_BYTES + 1)).errorCode).toBe('file_too_large');
});

test.each([[{}], [{valueOf: 1, toString: 1}], [[3]], ['3'], [null], [1.5], [0]])(
  'rejects the schemaVersion %j by name',
  schemaVersion => {
    const ledger = {...FULL_LEDGER, settings: {...FULL_LEDGER.settings, schemaVersion}};

    expect(parseBackup(JSON.stringify(ledger))).toEqual({
      errorCode: 'invalid_value',
      path: 'settings.schemaVersion',
    });
  },
);

test('accepts a date more than a year ahead', () => {
  const ledger = buildLedger({payments: [buildPayment({date: '2040-01-01'})]});

  expect(parseBackup(serializeBackup(ledger)).ledger.payments).toEqual(ledger.payments);
});

test('a backup holds no PIN or lockout field', () => {
  expect(serializeBackup(FULL_LEDGER)).not.toMatch(/pinHash|pinSalt|failedAttempts|lockedUntil/);
});

test('a PIN in a file is ignored', () => {
  expect(parseBackup(JSON.stringify(FULL_LEDGER)).ledger.settings).not.toHaveProperty('pinHash');
});

test('every other field survives export and import', () => {
  expect(parseBackup(serializeBackup(FULL_LEDGER)).ledger).toEqual({
    ...FULL_LEDGER,
    settings: omitDeviceSettings(FULL_LEDGER.settings),
  });
});

test('a file with any run of characters replaced gives a ledger or an Arabic reason', () => {
  const text = serializeBackup(FULL_LEDGER);
  return assertProperty(
    [fc.nat(text.length), fc.nat(8), fc.string({maxLength: 3})],
    (start, length, insertion) =>
      expectLedgerOrArabicReason(text.slice(0, start) + insertion + text.slice(start + length)),
    500,
  );
});

test('a file with any value replaced gives a ledger or an Arabic reason', () =>
  assertProperty(
    [fc.nat(110), fc.oneof(fc.jsonValue({maxDepth: 1}), fc.constant(undefined))],
    (targetIndex, replacement) => {
      let index = 0;
      const replaceValue = (_key, value) => (index++ === targetIndex ? replacement : value);
      expectLedgerOrArabicReason(JSON.stringify(FULL_LEDGER, replaceValue) ?? '');
    },
    1000,
  ));

test('a counter at its maximum is reset, and the other one is kept', () => {
  const ledger = buildLedger({
    settings: {lastReceiptNumber: MAX_RECEIPT_NUMBER, lastRefundNumber: 4},
  });

  expect(parseBackup(serializeBackup(ledger)).ledger.settings).toMatchObject({
    lastReceiptNumber: 0,
    lastRefundNumber: 4,
  });
});

test('rejects text that is not JSON', () => {
  expect(parseBackup('date,amount').errorCode).toBe('not_json');
});

test('text of exactly the size limit is not too large', () => {
  expect(parseBackup(' '.repeat(MAX_BACKUP_BYTES)).errorCode).toBe('empty_file');
});

test('a ledger whose total is not exact gives no backup', () => {
  const payments = [buildPayment({amount: Number.MAX_SAFE_INTEGER}), buildPayment({id: 'second'})];

  expect(() => serializeBackup(buildLedger({payments}))).toThrow(
    expect.objectContaining({errorCode: 'backup_too_large'}),
  );
});
