import {ar} from '~translations/ar';

import {applySettingsDefaults, pickDeviceSettings, SCHEMA_VERSION} from '../ledger';

export const updateSettings = (ledger, fields) => ({
  ...ledger,
  settings: {...ledger.settings, ...fields},
});

export const createLedger = ({officeName, currency}, {now, createId}) =>
  applySettingsDefaults({
    settings: {officeName, currency, schemaVersion: SCHEMA_VERSION},
    clients: [],
    projects: [],
    payments: [],
    expenseCategories: ar.categories.defaultNames.map(name => ({
      id: createId(),
      name,
      createdAt: now,
    })),
    expenses: [],
  });

/** Takes the backup's records, but keeps this phone's PIN and never lowers the receipt counter. */
export const replaceWithBackup = (ledger, {backup}) =>
  updateSettings(applySettingsDefaults(backup), {
    ...pickDeviceSettings(ledger.settings),
    firstUnexportedChangeAt: null,
    lastReceiptNumber: backup.payments.reduce(
      (lastNumber, payment) => Math.max(lastNumber, payment.receiptNumber ?? 0),
      Math.max(ledger.settings.lastReceiptNumber, backup.settings.lastReceiptNumber ?? 0),
    ),
  });
