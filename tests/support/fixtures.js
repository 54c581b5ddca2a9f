import {readFileSync} from 'node:fs';
import path from 'node:path';

export const readBackupFixture = name =>
  readFileSync(path.join(__dirname, '../fixtures/backups', `${name}.json`), 'utf8');
