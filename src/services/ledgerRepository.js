import {readClock} from './clock';
import {
  formatCopyName,
  formatHeadName,
  formatQuarantineName,
  isQuarantineFile,
  LIVE_FILE,
  parseDirectory,
  TEMPORARY_FILE,
} from './ledgerFileNames';
import {describeCopies, listLedgerFiles, readNewestLedger, readPinSettings} from './ledgerReader';
import {listExpiredCopies} from './ledgerRetention';
import {logError} from './logError';
import {createTaskQueue} from './taskQueue';

const HEAD_FILE_TEXT = `The name of this file describes the latest save of ${LIVE_FILE}.`;

/** Stores the ledger by the protocol in docs/data-format.md. Operations run one at a time. */
export const createLedgerRepository = fileSystem => {
  const enqueueOperation = createTaskQueue();
  // After a read error or a newer version, the files may hold data that the app has not loaded.
  let isReadOnly = false;
  // After a failed final move, the live file may be partial and must not become a copy.
  let isLiveFilePartial = false;
  let recoveredSaveTime = null;

  const getPath = fileName => `${fileSystem.dataDirectory}/${fileName}`;
  const readDirectory = async () =>
    parseDirectory(await fileSystem.listFiles(fileSystem.dataDirectory));
  const readFile = fileName => fileSystem.readFile(getPath(fileName));
  const writeFile = (fileName, text) => fileSystem.writeFile(getPath(fileName), text);
  const moveFile = (source, destination) =>
    fileSystem.moveFile(getPath(source), getPath(destination));
  const deleteFiles = async fileNames => {
    for (const fileName of fileNames) {
      await fileSystem.deleteFile(getPath(fileName));
    }
  };

  const quarantineFiles = async (sourceNames, {fileNames}) => {
    let index = 0;
    for (const fileName of sourceNames) {
      do {
        index += 1;
      } while (fileNames.includes(formatQuarantineName(index)));
      await moveFile(fileName, formatQuarantineName(index));
    }
  };

  const loadLedger = async () => {
    try {
      const directory = await readDirectory();
      const {status, ledger, corruptNames} = await readNewestLedger(directory, readFile);
      await quarantineFiles(corruptNames, directory);
      isReadOnly = status === 'unsupported_version';
      isLiveFilePartial = false;
      const [newestCopy] = describeCopies(directory).filter(({id}) => !corruptNames.includes(id));
      recoveredSaveTime = newestCopy?.savedAt ?? null;
      const hadLedger = corruptNames.length > 0 || directory.fileNames.some(isQuarantineFile);
      return {status: status ?? (hadLedger ? 'unreadable' : 'missing'), ledger};
    } catch (error) {
      logError('loadLedger', error);
      isReadOnly = true;
      return {status: 'unreadable', ledger: null};
    }
  };

  const rotateLiveFile = async ({fileNames, liveRevision}) => {
    if (isLiveFilePartial) {
      await deleteFiles([LIVE_FILE]);
      return;
    }
    const copyName = formatCopyName(liveRevision);
    // An interrupted move leaves a partial file under that name.
    await deleteFiles(fileNames.filter(fileName => fileName === copyName));
    await moveFile(LIVE_FILE, copyName);
  };

  // The save is complete by now, and the next one deletes what this one could not.
  const deleteExpiredFiles = async () => {
    try {
      const {liveRevision, copies, heads} = await readDirectory();
      const expiredFiles = [...heads.slice(1), ...listExpiredCopies(liveRevision, copies)];
      await deleteFiles(expiredFiles.map(file => file.fileName));
    } catch (error) {
      logError('deleteExpiredFiles', error);
    }
  };

  /** Frees the live file's name for `text`. Resolves the directory as it was before. */
  const stageLiveFile = async text => {
    await writeFile(TEMPORARY_FILE, text);
    const directory = await readDirectory();
    if (directory.hasLiveFile) {
      await rotateLiveFile(directory);
    }
    return directory;
  };

  const advanceHead = ({liveRevision, heads}, settings, {isImport}) => {
    const revision = {
      sequence: liveRevision.sequence + 1,
      schemaVersion: settings.schemaVersion,
      importCount: liveRevision.importCount + (isImport ? 1 : 0),
      ...readClock(),
    };
    const headName = formatHeadName(revision, settings);
    return heads[0] ? moveFile(heads[0].fileName, headName) : writeFile(headName, HEAD_FILE_TEXT);
  };

  const commitLiveFile = async () => {
    isLiveFilePartial = true;
    await moveFile(TEMPORARY_FILE, LIVE_FILE);
    isLiveFilePartial = false;
    isReadOnly = false;
  };

  /** A save that is reported as failed must not change the PIN that the next start asks for. */
  const revertHeadPin = async ({heads: [previousHead]}) => {
    const [head] = (await readDirectory()).heads;
    if (!previousHead) {
      await deleteFiles([head.fileName]);
    } else if (head.pinSettings.pinHash !== previousHead.pinSettings.pinHash) {
      await moveFile(head.fileName, formatHeadName(head, previousHead.pinSettings));
    }
  };

  const writeLedger = async (ledger, {text = JSON.stringify(ledger), isImport}) => {
    const directory = await stageLiveFile(text);
    await advanceHead(directory, ledger.settings, {isImport});
    try {
      await commitLiveFile();
    } catch (error) {
      await revertHeadPin(directory).catch(revertError => logError('revertHeadPin', revertError));
      throw error;
    }
    await deleteExpiredFiles();
  };

  const saveLedger = async (ledger, text) => {
    if (isReadOnly) {
      throw new Error('saveLedger is refused: the last loadLedger could not read the stored files');
    }
    await writeLedger(ledger, {text, isImport: false});
  };

  // The head comes last here, so that a failure leaves the old files to open with their own PIN.
  const quarantineAndReplace = async ledger => {
    await stageLiveFile(JSON.stringify(ledger));
    await commitLiveFile();
    const directory = await readDirectory();
    await quarantineFiles(
      directory.copies.map(copy => copy.fileName),
      directory,
    );
    await advanceHead(directory, ledger.settings, {isImport: true});
  };

  // The acknowledged ledger outlives every other file, and the PIN outlives the ledger, so that an
  // interrupted erase opens no older ledger and none without its lock.
  const eraseLedger = async () => {
    const directory = await readDirectory();
    const acknowledgedName = listLedgerFiles(directory).find(
      fileName => fileName !== LIVE_FILE || !isLiveFilePartial,
    );
    const lastNames = [acknowledgedName, directory.heads[0]?.fileName].filter(Boolean);
    await deleteFiles(directory.fileNames.filter(fileName => !lastNames.includes(fileName)));
    await deleteFiles(lastNames);
    isReadOnly = false;
  };

  return {
    loadLedger: () => enqueueOperation(loadLedger),
    /** After a `recovered` load: when that ledger was saved, or null if it is unknown. */
    getRecoveredSaveTime: () => recoveredSaveTime,
    /** `text` is the ledger's JSON, from a caller that has serialized it already. */
    saveLedger: (ledger, {text} = {}) => enqueueOperation(() => saveLedger(ledger, text)),
    /** Saves a ledger that replaces the stored one, readable or not, and keeps that as a copy. */
    replaceLedger: (ledger, {text} = {}) =>
      enqueueOperation(() => writeLedger(ledger, {text, isImport: true})),
    /** Replaces files whose PIN is unknown. As copies, they would open without that PIN. */
    quarantineAndReplace: ledger => enqueueOperation(() => quarantineAndReplace(ledger)),
    eraseLedger: () => enqueueOperation(eraseLedger),
    listCopies: () => enqueueOperation(async () => describeCopies(await readDirectory())),
    /** Resolves the text of a copy, which still holds the PIN of its time. */
    readCopy: copyId => enqueueOperation(() => readFile(copyId)),
    readPinSettings: () =>
      enqueueOperation(async () => readPinSettings(await readDirectory(), readFile)),
  };
};
