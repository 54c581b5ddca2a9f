import {sha256} from '@noble/hashes/sha2';
import {bytesToHex, randomBytes} from '@noble/hashes/utils';

export const portableCrypto = {
  hashSha256: text => bytesToHex(sha256(text)),
  createRandomHex: byteCount => bytesToHex(randomBytes(byteCount)),
  createUuid: () => crypto.randomUUID(),
};
