// Follows ReactNativeFs.mm and ReactNativeFsModule.kt in @dr.pogodin/react-native-fs.
import {readFileSync} from 'node:fs';
import {join, posix} from 'node:path';

import {Platform} from 'react-native';

import {DIRECTORIES, disk} from './disk';
import {createNativeError} from './nativeError';

const ASSETS_DIRECTORY = join(__dirname, '../../../assets');
const isIos = Platform.OS === 'ios';

// The library reports most failures with this code, a full disk included.
const createFileError = path => createNativeError('ENOENT', `ENOENT: open '${path}'`);

// The library removes the scheme and does not decode percent-encoding.
const normalizePath = path => path.replace(/^file:\/\//, '');

const getBytes = path => {
  if (isIos && posix.dirname(path) === DIRECTORIES.bundle) {
    return readFileSync(join(ASSETS_DIRECTORY, 'fonts', posix.basename(path)));
  }
  const bytes = disk.files.get(path) ?? disk.grantedDocuments.get(path);
  if (bytes === undefined) {
    throw createFileError(path);
  }
  return bytes;
};

const readBytes = (bytes, encoding = 'utf8') => {
  disk.readByteCount += bytes.length;
  return bytes.toString(encoding);
};

const readDir = async directory => {
  const path = directory.replace(/\/$/, '');
  if (!disk.directories.has(path)) {
    throw createFileError(path);
  }
  return [...disk.files.keys(), ...disk.directories]
    .filter(childPath => posix.dirname(childPath) === path)
    .map(childPath => ({name: posix.basename(childPath), path: childPath}));
};

export const library = {
  CachesDirectoryPath: DIRECTORIES.caches,
  DocumentDirectoryPath: DIRECTORIES.documents,
  MainBundlePath: DIRECTORIES.bundle,
  TemporaryDirectoryPath: isIos ? `${DIRECTORIES.temporary}/` : DIRECTORIES.temporary,

  mkdir: async (path, options = {}) => {
    if (disk.isFull && !disk.directories.has(path)) {
      throw createFileError(path);
    }
    disk.directories.add(path);
    if (options.NSURLIsExcludedFromBackupKey) {
      disk.backupExclusions.add(path);
    }
  },

  readDir,

  readdir: async directory => (await readDir(directory)).map(({name}) => name),

  stat: async path => ({size: getBytes(path).length}),

  read: async (path, length, position, encoding) =>
    readBytes(getBytes(normalizePath(path)).subarray(position, position + length), encoding),

  readFile: async (path, encoding) => {
    const bytes = getBytes(normalizePath(path));
    if (disk.isUnreadable && isIos) {
      // contentsAtPath returns nil, and the library resolves it.
      return undefined;
    }
    if (disk.isUnreadable) {
      throw createFileError(path);
    }
    return readBytes(bytes, encoding);
  },

  readFileAssets: async (path, encoding) => {
    if (isIos) {
      throw createNativeError('RNFS:NOT_IMPLEMENTED', 'readFileAssets()');
    }
    return readBytes(readFileSync(join(ASSETS_DIRECTORY, path)), encoding);
  },

  writeFile: async (path, content, encoding = 'utf8') => {
    if (disk.isFull || !disk.directories.has(posix.dirname(path))) {
      throw createFileError(path);
    }
    const bytes = Buffer.from(content, encoding);
    disk.files.set(path, disk.truncatesWrites ? bytes.subarray(0, -1) : bytes);
  },

  moveFile: async (source, destination) => {
    const bytes = getBytes(source);
    const isBlocked = isIos && disk.files.has(destination);
    if (isBlocked || !disk.directories.has(posix.dirname(destination))) {
      throw createFileError(destination);
    }
    disk.files.delete(source);
    disk.files.set(destination, bytes);
  },

  unlink: async path => {
    if (!disk.files.delete(path)) {
      throw createFileError(path);
    }
  },
};
