// react-native-quick-crypto implements Node's crypto API, and adds two conversions that work on
// ArrayBuffer (HybridUtils.cpp).
import {createHash, randomBytes, randomUUID} from 'node:crypto';

export const library = {
  createHash,
  randomBytes,
  randomUUID,

  stringToBuffer: (text, encoding = 'utf-8') => {
    if (typeof text !== 'string') {
      throw new Error(`Utils.stringToBuffer(...): Value is ${text}, expected a String`);
    }
    return Uint8Array.from(Buffer.from(text, encoding)).buffer;
  },

  bufferToString: (buffer, encoding = 'hex', start = 0, end = buffer.byteLength) =>
    Buffer.from(buffer).toString(encoding, start, end),
};
