import {updateSettings} from '~domain/commands/settings';
import {hasLedgerShape, isNewerVersion} from '~domain/ledger';
import {migrateLedger} from '~domain/migrations';

import {LIVE_FILE} from './ledgerFileNames';
import {logError} from './logError';

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** An earlier file can hold an earlier PIN, or none. */
const applyCurrentPin = (ledger, head) =>
  head && head.pinSettings.pinHash !== (ledger.settings.pinHash ?? null)
    ? updateSettings(ledger, head.pinSettings)
    : ledger;

/** The names of the files that can hold the ledger, newest first. */
export const listLedgerFiles = ({hasLiveFile, copies}) => [
  ...(hasLiveFile ? [LIVE_FILE] : []),
  ...copies.map(copy => copy.fileName),
];

/**
 * Finds the newest file that holds a ledger, and changes nothing. Resolves `{status, ledger,
 * corruptNames}`, with no status when every file is corrupt. Rejects on a read error.
 */
export const readNewestLedger = async (directory, readFile) => {
  const corruptNames = [];
  for (const fileName of listLedgerFiles(directory)) {
    const document = migrateLedger(parseJson(await readFile(fileName)));
    if (isNewerVersion(document)) {
      return {status: 'unsupported_version', ledger: null, corruptNames: []};
    }
    if (hasLedgerShape(document)) {
      return fileName === LIVE_FILE
        ? {status: 'loaded', ledger: document, corruptNames}
        : {
            status: 'recovered',
            ledger: applyCurrentPin(document, directory.heads[0]),
            corruptNames,
          };
    }
    corruptNames.push(fileName);
  }
  return {ledger: null, corruptNames};
};

/**
 * Resolves the PIN that protects the stored files. Version 1 kept it only inside them, in both, so
 * one intact file is enough. Resolves null when a read error leaves it unknown.
 */
export const readPinSettings = async (directory, readFile) => {
  if (directory.heads.length > 0) {
    return directory.heads[0].pinSettings;
  }
  let hasReadError = false;
  const {ledger} = await readNewestLedger(directory, fileName =>
    readFile(fileName).catch(error => {
      logError('readPinSettings', error);
      hasReadError = true;
      return '';
    }),
  );
  if (!ledger && hasReadError) {
    return null;
  }
  return {pinSalt: ledger?.settings.pinSalt ?? null, pinHash: ledger?.settings.pinHash ?? null};
};

const getSuccessorType = (copy, successor) => {
  if (successor.importCount !== copy.importCount) {
    return 'import';
  }
  return successor.schemaVersion === copy.schemaVersion ? 'save' : 'migration';
};

/** Returns `{id, savedAt, replacedBy}` for each copy, newest first. `savedAt` is null if unknown. */
export const describeCopies = ({liveRevision, copies}) =>
  copies.map((copy, index) => ({
    id: copy.fileName,
    savedAt: copy.wallMs > 0 ? new Date(copy.wallMs).toISOString() : null,
    replacedBy: getSuccessorType(copy, copies[index - 1] ?? liveRevision),
  }));
