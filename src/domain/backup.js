import * as v from 'valibot';

import {
  exceedsSizeLimit,
  exceedsStructureLimit,
  MAX_BACKUP_BYTES,
  stringifyBackup,
} from './backupLimits';
import {updateSettings} from './commands/settings';
import {findInexactTotal, findIntegrityIssue} from './integrity';
import {COLLECTIONS, isNewerVersion} from './ledger';
import {migrateLedger} from './migrations';
import {MAX_RECEIPT_NUMBER, RECEIPT_COUNTERS} from './receiptSeries';
import {RuleError} from './ruleError';
import {officeSettingsSchema, RECORD_SCHEMAS} from './schemas/records';

const backupSchema = v.object(
  {
    settings: officeSettingsSchema,
    ...Object.fromEntries(
      COLLECTIONS.map(name => [name, v.array(RECORD_SCHEMAS[name], 'invalid_value')]),
    ),
  },
  'missing_field',
);

const rejectFile = errorCode => ({errorCode, path: ''});

// A counter at its maximum would block every receipt, so the payments' numbers replace it.
const resetExhaustedCounters = ledger => {
  const counters = RECEIPT_COUNTERS.filter(name => ledger.settings[name] === MAX_RECEIPT_NUMBER);
  return updateSettings(ledger, Object.fromEntries(counters.map(name => [name, 0])));
};

const validateBackup = document => {
  if (isNewerVersion(document)) {
    return rejectFile('newer_version');
  }
  if (document?.settings?.schemaVersion === undefined) {
    return rejectFile('not_a_backup');
  }
  const {success, output, issues} = v.safeParse(backupSchema, migrateLedger(document), {
    abortEarly: true,
  });
  if (!success) {
    return {errorCode: issues[0].message, path: v.getDotPath(issues[0])};
  }
  return findIntegrityIssue(output) ?? {ledger: resetExhaustedCounters(output)};
};

/** Returns `{ledger}`, or `{errorCode, path}` with a path such as "payments.3.amount". */
export const parseBackup = text => {
  if (text.length > MAX_BACKUP_BYTES) {
    return rejectFile('file_too_large');
  }
  const json = text.trim(); // Also removes a byte order mark.
  if (json === '') {
    return rejectFile('empty_file');
  }
  if (exceedsStructureLimit(json)) {
    return rejectFile('too_many_values');
  }
  let document;
  try {
    document = JSON.parse(json);
  } catch {
    return rejectFile(json.startsWith('{') ? 'damaged_file' : 'not_json');
  }
  // U+FFFD stands for bytes that were not UTF-8, so the file's names are already lost.
  return json.includes('\ufffd') ? rejectFile('wrong_encoding') : validateBackup(document);
};

/** Throws instead of returning a backup that exceeds the limits of `parseBackup`. */
export const serializeBackup = ledger => {
  const json = stringifyBackup(ledger);
  if (exceedsSizeLimit(json) || findInexactTotal(ledger)) {
    throw new RuleError('backup_too_large', 'The ledger exceeds the size or total of a backup');
  }
  return json;
};
