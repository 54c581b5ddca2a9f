import {readFileSync} from 'node:fs';
import path from 'node:path';

import {parseBackup} from '~domain/backup';
import {applySettingsDefaults} from '~domain/ledger';

export const readFixture = name =>
  readFileSync(path.join(__dirname, '../fixtures', `${name}.json`), 'utf8');

export const readBackupFixture = name => readFixture(`backups/${name}`);

/** A worked quarter that uses all of version 2, with its figures on the date `expected.today`. */
export const readQuarter = () => ({
  ledger: applySettingsDefaults(parseBackup(readFixture('quarter')).ledger),
  expected: JSON.parse(readFixture('quarter.expected')),
});
