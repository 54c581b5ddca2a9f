import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import {readTextFile, writeBinaryFile, writeTextFile} from './fileContent';

const dataDirectory = `${DocumentDirectoryPath}/ledger`;
const exportDirectory = `${CachesDirectoryPath}/exports`;

// Runs before every operation: mkdir is idempotent, and the OS may purge the cache at any time.
const ensureDirectoryFor = path =>
  path.startsWith(exportDirectory)
    ? mkdir(exportDirectory)
    : mkdir(dataDirectory, {NSURLIsExcludedFromBackupKey: true});

export const fileSystem = {
  dataDirectory,
  exportDirectory,

  readFile: async path => {
    await ensureDirectoryFor(path);
    return readTextFile(path);
  },

  writeFile: async (path, text) => {
    await ensureDirectoryFor(path);
    await writeTextFile(path, text);
  },

  writeBytes: async (path, bytes) => {
    await ensureDirectoryFor(path);
    await writeBinaryFile(path, bytes);
  },

  /** If `destination` exists, iOS rejects and Android replaces it. */
  moveFile: async (source, destination) => {
    await ensureDirectoryFor(destination);
    await moveFile(source, destination);
  },

  /** Rejects if `path` does not exist. */
  deleteFile: async path => {
    await ensureDirectoryFor(path);
    await unlink(path);
  },

  listFiles: async directory => {
    await ensureDirectoryFor(directory);
    return readdir(directory);
  },
};
