export const SCHEMA_VERSION = 1;
export const DEFAULT_CURRENCY = 'SAR';
export const PROJECT_STATUSES = ['active', 'paused', 'completed'];
export const PAYMENT_METHODS = ['cash', 'bank_transfer', 'cheque'];
export const COLLECTIONS = ['clients', 'projects', 'payments', 'expenseCategories', 'expenses'];

export const REFERENCES = [
  {collection: 'projects', field: 'clientId', target: 'clients'},
  {collection: 'payments', field: 'projectId', target: 'projects'},
  {collection: 'expenses', field: 'projectId', target: 'projects'},
  {collection: 'expenses', field: 'categoryId', target: 'expenseCategories'},
];

/** Settings that describe this phone. A backup omits them and an import keeps them. */
const DEVICE_SETTINGS_DEFAULTS = {
  pinHash: null,
  pinSalt: null,
  failedAttempts: 0,
  lockedUntil: null,
  lastExportAt: null,
  firstUnexportedChangeAt: null,
  reminderDismissedAt: null,
};

const OFFICE_SETTINGS_DEFAULTS = {
  officePhone: null,
  officeAddress: null,
  registrationNumber: null,
  lastReceiptNumber: 0,
};

const filterSettings = (settings, predicate) =>
  Object.fromEntries(Object.entries(settings).filter(([field]) => predicate(field)));

export const pickDeviceSettings = settings =>
  filterSettings(settings, field => field in DEVICE_SETTINGS_DEFAULTS);

export const omitDeviceSettings = settings =>
  filterSettings(settings, field => !(field in DEVICE_SETTINGS_DEFAULTS));

export const applySettingsDefaults = ledger => ({
  ...ledger,
  settings: {...OFFICE_SETTINGS_DEFAULTS, ...DEVICE_SETTINGS_DEFAULTS, ...ledger.settings},
});

export const isNewerVersion = document => document?.settings?.schemaVersion > SCHEMA_VERSION;

/** Checks the version and the collections only, in constant time. */
export const hasLedgerShape = document =>
  document?.settings?.schemaVersion === SCHEMA_VERSION &&
  COLLECTIONS.every(collection => Array.isArray(document[collection]));
