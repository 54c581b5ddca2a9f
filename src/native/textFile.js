// The file library's `utf8` mode converts in JavaScript, which is slow on Hermes. These functions
// exchange base64 with it and convert natively.
import {readFile, stat, writeFile} from '@dr.pogodin/react-native-fs';
import {bufferToString, stringToBuffer} from 'react-native-quick-crypto';

/** Reads a path or a content:// URI. Hermes does not throw on invalid UTF-8. */
export const readTextFile = async path => {
  const base64 = await readFile(path, 'base64');
  return bufferToString(stringToBuffer(base64, 'base64'), 'utf8');
};

/** Replaces the file at `path`, and rejects unless its size equals the encoded size of `text`. */
export const writeTextFile = async (path, text) => {
  const bytes = stringToBuffer(text, 'utf8');
  await writeFile(path, bufferToString(bytes, 'base64'), 'base64');

  const {size} = await stat(path);
  if (size !== bytes.byteLength) {
    throw new Error(`Incomplete write to "${path}": ${size} of ${bytes.byteLength} bytes on disk`);
  }
};
