// The storage that the file, picker, share and PDF mocks have in common.
import {Platform} from 'react-native';

export const DIRECTORIES = Platform.select({
  ios: {
    documents: '/container/Documents',
    caches: '/container/Library/Caches',
    temporary: '/container/tmp',
    bundle: '/bundle/Midmak.app',
  },
  android: {
    documents: '/data/com.midmak.app/files',
    caches: '/data/com.midmak.app/cache',
    temporary: '/data/com.midmak.app/cache',
  },
});

const createDiskState = () => ({
  /** Path to Buffer, inside the app's sandbox. */
  files: new Map(),
  /** Path or content:// URI to Buffer, for the documents that the picker has granted access to. */
  grantedDocuments: new Map(),
  directories: new Set([DIRECTORIES.documents, DIRECTORIES.caches, DIRECTORIES.temporary]),
  backupExclusions: new Set(),
  readByteCount: 0,
  /** Writes and directory creation reject. */
  isFull: false,
  /** Writes resolve but store all bytes except the last. */
  truncatesWrites: false,
  /** Files exist but cannot be read. */
  isUnreadable: false,
});

export const disk = createDiskState();

export const resetDisk = () => Object.assign(disk, createDiskState());

export const purgeCaches = () => {
  const isCached = path => path.startsWith(`${DIRECTORIES.caches}/`);
  [...disk.files.keys()].filter(isCached).forEach(path => disk.files.delete(path));
  [...disk.directories].filter(isCached).forEach(path => disk.directories.delete(path));
};
