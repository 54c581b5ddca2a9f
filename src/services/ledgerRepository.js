import {hasLedgerShape, isNewerVersion} from '~domain/ledger';

import {createTaskQueue} from './taskQueue';

const LIVE_FILE = 'ledger.json';
const PREVIOUS_FILE = 'ledger.previous.json';
const TEMPORARY_FILE = 'ledger.tmp.json';
const QUARANTINE_PREFIX = 'ledger.quarantine-';

/** The files that can hold the ledger, newest first. */
const LEDGER_FILES = [LIVE_FILE, PREVIOUS_FILE];

const isQuarantineFile = fileName => fileName.startsWith(QUARANTINE_PREFIX);

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** Stores the ledger by the protocol in docs/data-format.md. Operations run one at a time. */
export const createLedgerRepository = fileSystem => {
  const enqueue = createTaskQueue();
  // After a read error or a newer version, the files may hold data that a save would destroy.
  let isReadOnly = false;
  // After a failed final move, the live file may be partial and must not become the previous one.
  let isLiveFilePartial = false;

  const getPath = fileName => `${fileSystem.dataDirectory}/${fileName}`;
  const listFiles = () => fileSystem.listFiles(fileSystem.dataDirectory);
  const moveFile = (source, destination) =>
    fileSystem.moveFile(getPath(source), getPath(destination));
  const deleteFile = fileName => fileSystem.deleteFile(getPath(fileName));

  const quarantineFiles = async (quarantinedNames, fileNames) => {
    let suffix = 0;
    for (const fileName of quarantinedNames) {
      do {
        suffix += 1;
      } while (fileNames.includes(`${QUARANTINE_PREFIX}${suffix}.json`));
      await moveFile(fileName, `${QUARANTINE_PREFIX}${suffix}.json`);
    }
  };

  const readNewestLedger = async () => {
    const fileNames = await listFiles();
    const corruptNames = [];
    for (const fileName of LEDGER_FILES.filter(name => fileNames.includes(name))) {
      const document = parseJson(await fileSystem.readFile(getPath(fileName)));
      if (isNewerVersion(document)) {
        return {status: 'unsupported_version', ledger: null};
      }
      if (hasLedgerShape(document)) {
        await quarantineFiles(corruptNames, fileNames);
        return {status: fileName === LIVE_FILE ? 'loaded' : 'recovered', ledger: document};
      }
      corruptNames.push(fileName);
    }
    await quarantineFiles(corruptNames, fileNames);
    const hadLedger = corruptNames.length > 0 || fileNames.some(isQuarantineFile);
    return {status: hadLedger ? 'unreadable' : 'missing', ledger: null};
  };

  const loadLedger = async () => {
    try {
      const result = await readNewestLedger();
      isReadOnly = result.status === 'unsupported_version';
      isLiveFilePartial = false;
      return result;
    } catch {
      isReadOnly = true;
      return {status: 'unreadable', ledger: null};
    }
  };

  const rotateLiveFile = async fileNames => {
    if (isLiveFilePartial) {
      await deleteFile(LIVE_FILE);
      return;
    }
    if (fileNames.includes(PREVIOUS_FILE)) {
      await deleteFile(PREVIOUS_FILE);
    }
    await moveFile(LIVE_FILE, PREVIOUS_FILE);
  };

  const writeTemporaryFile = ledger =>
    fileSystem.writeFile(getPath(TEMPORARY_FILE), JSON.stringify(ledger));

  const promoteTemporaryFile = async () => {
    isLiveFilePartial = true;
    await moveFile(TEMPORARY_FILE, LIVE_FILE);
    isLiveFilePartial = false;
  };

  const saveLedger = async ledger => {
    if (isReadOnly) {
      throw new Error('saveLedger is refused: the last loadLedger could not read the stored files');
    }
    await writeTemporaryFile(ledger);
    const fileNames = await listFiles();
    if (fileNames.includes(LIVE_FILE)) {
      await rotateLiveFile(fileNames);
    }
    await promoteTemporaryFile();
  };

  // The previous file goes first, so an interruption never leaves it as the newest ledger.
  const listOldestFirst = fileNames =>
    [PREVIOUS_FILE, LIVE_FILE].filter(name => fileNames.includes(name));

  const replaceUnreadableLedger = async ledger => {
    await writeTemporaryFile(ledger);
    const fileNames = await listFiles();
    await quarantineFiles(listOldestFirst(fileNames), fileNames);
    await promoteTemporaryFile();
    isReadOnly = false;
  };

  const eraseLedger = async () => {
    const fileNames = await listFiles();
    const spareNames = fileNames.filter(name => name === TEMPORARY_FILE || isQuarantineFile(name));
    const ledgerNames = listOldestFirst(fileNames);
    // The file with the acknowledged ledger goes last. After a failed save, that is the previous one.
    const orderedNames = isLiveFilePartial ? ledgerNames.reverse() : ledgerNames;
    for (const fileName of [...spareNames, ...orderedNames]) {
      await deleteFile(fileName);
    }
    isReadOnly = false;
  };

  return {
    loadLedger: () => enqueue(loadLedger),
    saveLedger: ledger => enqueue(() => saveLedger(ledger)),
    /** Saves after an `unreadable` load, moving the old files aside instead of rotating them. */
    replaceUnreadableLedger: ledger => enqueue(() => replaceUnreadableLedger(ledger)),
    eraseLedger: () => enqueue(eraseLedger),
  };
};
