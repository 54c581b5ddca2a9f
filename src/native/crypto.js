import {createHash, randomBytes, randomUUID} from 'react-native-quick-crypto';

export const crypto = {
  hashSha256: text => createHash('sha256').update(text).digest('hex'),
  createRandomHex: byteCount => randomBytes(byteCount).toString('hex'),
  createUuid: () => randomUUID(),
};
