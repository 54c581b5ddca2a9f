import {buildLedger} from '~tests/support/factories';

import {applySettingsDefaults, hasLedgerShape, isNewerVersion, pickDeviceSettings} from './ledger';

const LEDGER = buildLedger();

test.each([[null], [undefined]])('a setting stored as %s takes its default', value => {
  expect(applySettingsDefaults({settings: {lastReceiptNumber: value}}).settings).toMatchObject({
    lastReceiptNumber: 0,
  });
});

test('the device settings of a new ledger have no PIN, lockout or export', () => {
  expect(pickDeviceSettings(LEDGER.settings)).toEqual({
    pinHash: null,
    pinSalt: null,
    failedAttempts: 0,
    lockedUntil: null,
    lastExportAt: null,
    firstUnexportedChangeAt: null,
    reminderDismissedAt: null,
  });
});

test('null is not a newer version', () => {
  expect(isNewerVersion(null)).toBe(false);
});

test.each([
  ['a current ledger', LEDGER, true],
  ['null', null, false],
  ['a document without settings', {}, false],
  ['another version', buildLedger({settings: {schemaVersion: 3}}), false],
  ['a ledger without payments', {...LEDGER, payments: null}, false],
])('hasLedgerShape of %s', (_title, document, expectedResult) => {
  expect(hasLedgerShape(document)).toBe(expectedResult);
});
