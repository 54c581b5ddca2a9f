/** Append only: each step takes a document of `fromVersion` to the version after it. */
const MIGRATIONS = [
  {fromVersion: 1, migrateDocument: document => ({...document, instalments: [], adjustments: []})},
];

const applyMigration = (document, {fromVersion, migrateDocument}) => {
  if (document?.settings?.schemaVersion !== fromVersion) {
    return document;
  }
  const migratedDocument = migrateDocument(document);
  return {
    ...migratedDocument,
    settings: {...migratedDocument.settings, schemaVersion: fromVersion + 1},
  };
};

/**
 * Brings parsed JSON of any released version to the current one. It runs before validation, so it
 * returns anything else, a current ledger included, as the same value.
 */
export const migrateLedger = document => MIGRATIONS.reduce(applyMigration, document);
