import {sha256} from '@noble/hashes/sha2';

import {convertBufferToString, convertStringToBuffer} from './codecs.mjs';
import {excludeFromTiming} from './stopwatch.mjs';

const stringToBuffer = excludeFromTiming(convertStringToBuffer);
const bufferToString = excludeFromTiming(convertBufferToString);

const createHash = () => {
  const hash = sha256.create();
  return {
    createHash: () => {},
    update: data => hash.update(typeof data === 'string' ? data : new Uint8Array(data)),
    digest: excludeFromTiming(() => hash.digest().buffer),
  };
};

const fillRandomly = buffer => {
  const bytes = new Uint8Array(buffer);
  bytes.set(bytes.map(() => Math.random() * 256));
  return buffer;
};

const HYBRID_OBJECT_FACTORIES = {
  Utils: () => ({stringToBuffer, bufferToString}),
  Hash: createHash,
  Random: () => ({randomFillSync: fillRandomly}),
};

export const cryptoModules = {
  NitroModules: {
    install: () => {
      globalThis.NitroModulesProxy = {
        createHybridObject: name => HYBRID_OBJECT_FACTORIES[name]?.() ?? {},
        box: value => ({unbox: () => value}),
      };
    },
  },
  QuickBase64: {
    base64ToArrayBuffer: text => stringToBuffer(text, 'base64'),
    base64FromArrayBuffer: buffer => bufferToString(buffer, 'base64'),
  },
};
