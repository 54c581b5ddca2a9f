import {buildLedger, buildPayment, NOW} from '~tests/support/factories';
import {ar} from '~translations/ar';

import {createLedger, replaceWithBackup} from './settings';

test('a new ledger holds its office and the default categories only', () => {
  const settings = {officeName: 'مكتب النخيل', currency: 'EGP'};
  const expenseCategories = ar.categories.defaultNames.map(name => ({
    id: 'created',
    name,
    createdAt: NOW,
  }));

  expect(createLedger(settings, {now: NOW, createId: () => 'created'})).toEqual(
    buildLedger({settings, clients: [], projects: [], expenseCategories}),
  );
});

describe('replaceWithBackup', () => {
  const LOCK_SETTINGS = {pinHash: 'hash', pinSalt: 'salt', failedAttempts: 2};
  const ledger = buildLedger({
    settings: {...LOCK_SETTINGS, firstUnexportedChangeAt: NOW, lastReceiptNumber: 10},
  });
  const backup = buildLedger({
    settings: {officeName: 'مكتب النخيل', lastReceiptNumber: 7, lastRefundNumber: 4},
    payments: [buildPayment()],
  });
  const restoreBackup = () => replaceWithBackup(ledger, {backup});

  test("takes the backup's office and records", () => {
    expect(restoreBackup()).toMatchObject({
      settings: {officeName: 'مكتب النخيل'},
      payments: backup.payments,
    });
  });

  test("keeps the device's PIN and failed attempts", () => {
    expect(restoreBackup().settings).toMatchObject(LOCK_SETTINGS);
  });

  test('keeps the higher counter of each series', () => {
    expect(restoreBackup().settings).toMatchObject({lastReceiptNumber: 10, lastRefundNumber: 4});
  });

  test('leaves no unexported change', () => {
    expect(restoreBackup().settings.firstUnexportedChangeAt).toBeNull();
  });
});
