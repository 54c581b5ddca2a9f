export const SCHEMA_VERSION = 2;
export const DEFAULT_CURRENCY = 'SAR';
export const PROJECT_STATUSES = ['active', 'paused', 'completed'];
export const PAYMENT_METHODS = ['cash', 'bank_transfer', 'cheque'];
export const PAYMENT_TYPES = ['payment', 'refund', 'opening'];
export const CHEQUE_STATUSES = ['cleared', 'pending', 'bounced'];
export const ADJUSTMENT_TYPES = ['addition', 'discount', 'cancellation'];

const PROJECT_REFERENCE = {field: 'projectId', target: 'projects', onDelete: 'cascade'};

/**
 * Each collection's references. Deleting a target either deletes the records that refer to it
 * (`cascade`) or is refused with `errorCode` (`restrict`). An optional reference may be null.
 */
export const REFERENCES_BY_COLLECTION = {
  clients: [],
  projects: [
    {field: 'clientId', target: 'clients', onDelete: 'restrict', errorCode: 'client_has_projects'},
  ],
  instalments: [PROJECT_REFERENCE],
  adjustments: [PROJECT_REFERENCE],
  payments: [PROJECT_REFERENCE],
  expenseCategories: [],
  expenses: [
    {...PROJECT_REFERENCE, isOptional: true},
    {
      field: 'categoryId',
      target: 'expenseCategories',
      onDelete: 'restrict',
      errorCode: 'category_in_use',
    },
  ],
};

export const COLLECTIONS = Object.keys(REFERENCES_BY_COLLECTION);

export const REFERENCES = COLLECTIONS.flatMap(collection =>
  REFERENCES_BY_COLLECTION[collection].map(reference => ({collection, ...reference})),
);

export const createEmptyCollections = () =>
  Object.fromEntries(COLLECTIONS.map(collection => [collection, []]));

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
  lastRefundNumber: 0,
  vatRate: 0,
  vatNumber: null,
  iban: null,
  bankName: null,
};

const filterSettings = (settings, predicate) =>
  Object.fromEntries(Object.entries(settings).filter(([field, value]) => predicate(field, value)));

export const pickDeviceSettings = settings =>
  filterSettings(settings, field => field in DEVICE_SETTINGS_DEFAULTS);

export const omitDeviceSettings = settings =>
  filterSettings(settings, field => !(field in DEVICE_SETTINGS_DEFAULTS));

/** Fills in the optional settings that are absent or null. */
export const applySettingsDefaults = ledger => ({
  ...ledger,
  settings: {
    ...OFFICE_SETTINGS_DEFAULTS,
    ...DEVICE_SETTINGS_DEFAULTS,
    ...filterSettings(ledger.settings, (_field, value) => value !== null && value !== undefined),
  },
});

export const isNewerVersion = document => {
  const schemaVersion = document?.settings?.schemaVersion;
  return Number.isInteger(schemaVersion) && schemaVersion > SCHEMA_VERSION;
};

/** Checks the version and the collections only, in constant time. Migrate `document` first. */
export const hasLedgerShape = document =>
  document?.settings?.schemaVersion === SCHEMA_VERSION &&
  COLLECTIONS.every(collection => Array.isArray(document[collection]));
