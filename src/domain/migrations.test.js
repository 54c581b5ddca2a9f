import {buildLedger} from '~tests/support/factories';
import {readFixture} from '~tests/support/fixtures';

import {migrateLedger} from './migrations';

test('version 1 gains two empty collections and nothing else', () => {
  const document = JSON.parse(readFixture('releasedV1/ledger'));

  expect(migrateLedger(document)).toEqual({
    ...document,
    settings: {...document.settings, schemaVersion: 2},
    instalments: [],
    adjustments: [],
  });
});

test.each([
  [buildLedger()],
  [null],
  [[]],
  [{settings: {schemaVersion: '1'}}],
  [{settings: {schemaVersion: 3}}],
])('value %# is not version 1 and is returned as it is', document => {
  expect(migrateLedger(document)).toBe(document);
});
