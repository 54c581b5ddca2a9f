import {buildLedger} from '~tests/support/factories';

import {isBackupReminderDue} from './backupReminder';

const at = date => `${date}T09:00:00.000Z`;

test.each([
  ['no change since an old export', {lastExportAt: at('2026-01-01')}, false],
  [
    'a change, exported 13 days ago',
    {firstUnexportedChangeAt: at('2027-01-14'), lastExportAt: at('2027-01-02')},
    false,
  ],
  [
    'a change, exported 14 days ago',
    {firstUnexportedChangeAt: at('2027-01-14'), lastExportAt: at('2027-01-01')},
    true,
  ],
  ['never exported, first change 13 days ago', {firstUnexportedChangeAt: at('2027-01-02')}, false],
  ['never exported, first change 14 days ago', {firstUnexportedChangeAt: at('2027-01-01')}, true],
  [
    'dismissed 13 days ago',
    {firstUnexportedChangeAt: at('2026-01-01'), reminderDismissedAt: at('2027-01-02')},
    false,
  ],
  [
    'dismissed 14 days ago',
    {firstUnexportedChangeAt: at('2026-01-01'), reminderDismissedAt: at('2027-01-01')},
    true,
  ],
  [
    'a change, exported with the clock a year ahead',
    {firstUnexportedChangeAt: at('2027-01-14'), lastExportAt: at('2028-01-01')},
    true,
  ],
  ['a first change with the clock a year ahead', {firstUnexportedChangeAt: at('2028-01-01')}, true],
  [
    'dismissed with the clock a year ahead',
    {firstUnexportedChangeAt: at('2026-01-01'), reminderDismissedAt: at('2028-01-01')},
    true,
  ],
  [
    'a change, exported one time zone day ahead',
    {firstUnexportedChangeAt: at('2027-01-15'), lastExportAt: at('2027-01-16')},
    false,
  ],
])('%s', (_title, settings, expected) => {
  expect(isBackupReminderDue(buildLedger({settings}).settings, '2027-01-15')).toBe(expected);
});
