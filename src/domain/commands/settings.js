import {ar} from '~translations/ar';

import {
  applySettingsDefaults,
  createEmptyCollections,
  pickDeviceSettings,
  SCHEMA_VERSION,
} from '../ledger';
import {findHighestCounters} from '../receiptSeries';

export const updateSettings = (ledger, fields) => ({
  ...ledger,
  settings: {...ledger.settings, ...fields},
});

export const createLedger = ({officeName, currency}, {now, createId}) =>
  applySettingsDefaults({
    settings: {officeName, currency, schemaVersion: SCHEMA_VERSION},
    ...createEmptyCollections(),
    expenseCategories: ar.categories.defaultNames.map(name => ({
      id: createId(),
      name,
      createdAt: now,
    })),
  });

/** Takes the backup's records, but keeps this phone's PIN and never lowers a receipt counter. */
export const replaceWithBackup = (ledger, {backup}) =>
  updateSettings(applySettingsDefaults(backup), {
    ...pickDeviceSettings(ledger.settings),
    firstUnexportedChangeAt: null,
    ...findHighestCounters(backup, ledger.settings),
  });
