// A power cut can empty a file that was just written, but it keeps the file's name. Whatever a
// recovery must know is therefore stored in names, so a save also reads no file.

/**
 * @typedef {object} Revision Describes one save.
 * @property {number} sequence Orders the saves, whatever the clock does.
 * @property {number} schemaVersion
 * @property {number} importCount How many imports preceded the save.
 * @property {number} wallMs The time of the save, or 0 when it is unknown.
 * @property {number} uptimeMs
 */

export const LIVE_FILE = 'ledger.json';
export const TEMPORARY_FILE = 'ledger.tmp.json';
const VERSION_1_PREVIOUS_FILE = 'ledger.previous.json';
const QUARANTINE_PREFIX = 'ledger.quarantine-';

const COPY_PATTERN = /^ledger\.copy-([\d_]+)\.json$/;
const HEAD_PATTERN = /^ledger\.head-([\d_]+)\.(.*)\.(.*)$/;

/** Version 1 recorded nothing about its saves. */
const VERSION_1_REVISION = {sequence: 0, schemaVersion: 1, importCount: 0, wallMs: 0, uptimeMs: 0};

const formatRevision = ({sequence, schemaVersion, importCount, wallMs, uptimeMs}) =>
  [sequence, schemaVersion, importCount, wallMs, uptimeMs].join('_');

const parseRevision = text => {
  const [sequence, schemaVersion, importCount, wallMs, uptimeMs] = text.split('_').map(Number);
  return {sequence, schemaVersion, importCount, wallMs, uptimeMs};
};

export const formatCopyName = revision => `ledger.copy-${formatRevision(revision)}.json`;

export const formatHeadName = (revision, {pinSalt, pinHash}) =>
  `ledger.head-${formatRevision(revision)}.${pinSalt ?? ''}.${pinHash ?? ''}`;

export const formatQuarantineName = index => `${QUARANTINE_PREFIX}${index}.json`;

export const isQuarantineFile = fileName => fileName.startsWith(QUARANTINE_PREFIX);

const parseCopyName = fileName => {
  if (fileName === VERSION_1_PREVIOUS_FILE) {
    return {...VERSION_1_REVISION, fileName};
  }
  const match = COPY_PATTERN.exec(fileName);
  return match && {...parseRevision(match[1]), fileName};
};

const parseHeadName = fileName => {
  const match = HEAD_PATTERN.exec(fileName);
  return (
    match && {
      ...parseRevision(match[1]),
      fileName,
      pinSettings: {pinSalt: match[2] || null, pinHash: match[3] || null},
    }
  );
};

const parseNewestFirst = (fileNames, parseName) =>
  fileNames
    .map(parseName)
    .filter(Boolean)
    .sort((first, second) => second.sequence - first.sequence);

/**
 * Parses a directory listing. `copies` are the earlier ledger files. A head file's name holds the
 * revision of the latest save and the current PIN; only an interrupted move leaves a second one.
 */
export const parseDirectory = fileNames => {
  const copies = parseNewestFirst(fileNames, parseCopyName);
  const heads = parseNewestFirst(fileNames, parseHeadName);
  return {
    fileNames,
    hasLiveFile: fileNames.includes(LIVE_FILE),
    copies,
    heads,
    liveRevision: heads[0] ?? {...VERSION_1_REVISION, sequence: (copies[0]?.sequence ?? 0) + 1},
  };
};
