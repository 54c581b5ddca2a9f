import {omitDeviceSettings} from './ledger';
import {RuleError} from './ruleError';

export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

// Parsed JSON takes up to 20 times its size in memory, so its structure is limited too. No ledger
// within MAX_BACKUP_BYTES reaches these: a record takes over 60 bytes, and over 15 per field.
const MAX_CONTAINER_COUNT = 900_000;
const MAX_SEPARATOR_COUNT = 3_500_000;
// A ledger has under 100 field names, and an engine keeps a structure for each set of names.
const MAX_FIELD_NAME_COUNT = 1000;

const MAX_UTF8_BYTES_PER_UNIT = 3;

const [QUOTE, BACKSLASH, COMMA, COLON, OBJECT_START, ARRAY_START] = [...'"\\,:{['].map(character =>
  character.charCodeAt(0),
);

/** Counts the objects, arrays, commas and distinct field names, without parsing `json`. */
export const exceedsStructureLimit = json => {
  const fieldNames = new Set();
  let containerCount = 0;
  let separatorCount = 0;
  let isInString = false;
  let stringStart = 0;
  for (let index = 0; index < json.length; index += 1) {
    const code = json.charCodeAt(index);
    if (code === QUOTE) {
      isInString = !isInString;
      stringStart = isInString ? index : stringStart;
    } else if (isInString) {
      index += code === BACKSLASH ? 1 : 0;
    } else if (code === COMMA) {
      separatorCount += 1;
    } else if (code === OBJECT_START || code === ARRAY_START) {
      containerCount += 1;
    } else if (code === COLON) {
      fieldNames.add(json.slice(stringStart, index));
      if (fieldNames.size > MAX_FIELD_NAME_COUNT) {
        return true;
      }
    }
  }
  return containerCount > MAX_CONTAINER_COUNT || separatorCount > MAX_SEPARATOR_COUNT;
};

/** Each half of a surrogate pair counts for 2 of the pair's 4 bytes. */
const countUnitBytes = code => {
  if (code < 0x80) {
    return 1;
  }
  const isSurrogate = code >= 0xd800 && code <= 0xdfff;
  return code < 0x800 || isSurrogate ? 2 : MAX_UTF8_BYTES_PER_UNIT;
};

const countUtf8Bytes = text => {
  let byteCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    byteCount += countUnitBytes(text.charCodeAt(index));
  }
  return byteCount;
};

/** Text of up to a third of the limit is accepted without a scan. */
export const exceedsSizeLimit = text =>
  text.length * MAX_UTF8_BYTES_PER_UNIT > MAX_BACKUP_BYTES &&
  countUtf8Bytes(text) > MAX_BACKUP_BYTES;

export const stringifyBackup = ledger =>
  JSON.stringify({...ledger, settings: omitDeviceSettings(ledger.settings)});

const countBackupBytes = ledger => countUtf8Bytes(stringifyBackup(ledger));

/**
 * Returns the text of the ledger file, and refuses a change that grows it past the limit. Version 1
 * had no limit, so a ledger that is above it already can still shrink.
 */
export const serializeLedger = (ledger, previousLedger) => {
  const json = JSON.stringify(ledger);
  if (exceedsSizeLimit(json) && countBackupBytes(ledger) > countBackupBytes(previousLedger)) {
    throw new RuleError('ledger_too_large', `The ledger exceeds ${MAX_BACKUP_BYTES} bytes`);
  }
  return json;
};
