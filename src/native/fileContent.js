// The file library's `utf8` mode converts in JavaScript, which is slow on Hermes. These functions
// exchange base64 with it and convert natively.
import {readFile, stat, writeFile} from '@dr.pogodin/react-native-fs';
import {bufferToString, stringToBuffer} from 'react-native-quick-crypto';

/** Reads a path or a content:// URI into a Uint8Array. */
export const readBinaryFile = async path =>
  new Uint8Array(stringToBuffer(await readFile(path, 'base64'), 'base64'));

/** Hermes does not throw on invalid UTF-8. */
export const readTextFile = async path =>
  bufferToString((await readBinaryFile(path)).buffer, 'utf8');

/** Replaces the file at `path` with a Uint8Array, and rejects unless the two sizes are equal. */
export const writeBinaryFile = async (path, {buffer, byteOffset, byteLength}) => {
  const base64 = bufferToString(buffer, 'base64', byteOffset, byteOffset + byteLength);
  await writeFile(path, base64, 'base64');

  const {size} = await stat(path);
  if (size !== byteLength) {
    throw new Error(`Incomplete write to "${path}": ${size} of ${byteLength} bytes on disk`);
  }
};

export const writeTextFile = (path, text) =>
  writeBinaryFile(path, new Uint8Array(stringToBuffer(text, 'utf8')));
