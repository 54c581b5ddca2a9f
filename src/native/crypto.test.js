import '../../tests/native/mocks/install';

import {crypto} from './crypto';

test('hashSha256 returns the hexadecimal digest of the FIPS 180 test vector', () => {
  expect(crypto.hashSha256('abc')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('createRandomHex returns two hexadecimal digits per byte', () => {
  expect(crypto.createRandomHex(16)).toMatch(/^[0-9a-f]{32}$/);
});

test('createUuid returns a version 4 UUID', () => {
  expect(crypto.createUuid()).toMatch(
    /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/,
  );
});
