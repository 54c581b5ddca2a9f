import {buildLedger, NOW} from '~tests/support/factories';

import {
  dismissBackupReminder,
  isBackupReminderDue,
  recordExport,
  recordUnexportedChange,
} from './backupReminder';

const toTimestamp = date => `${date}T09:00:00.000Z`;

test.each([
  ['no change since an old export', {lastExportAt: toTimestamp('2026-01-01')}, false],
  [
    'a change, exported 13 days ago',
    {firstUnexportedChangeAt: toTimestamp('2027-01-14'), lastExportAt: toTimestamp('2027-01-02')},
    false,
  ],
  [
    'a change, exported 14 days ago',
    {firstUnexportedChangeAt: toTimestamp('2027-01-14'), lastExportAt: toTimestamp('2027-01-01')},
    true,
  ],
  [
    'never exported, first change 13 days ago',
    {firstUnexportedChangeAt: toTimestamp('2027-01-02')},
    false,
  ],
  [
    'never exported, first change 14 days ago',
    {firstUnexportedChangeAt: toTimestamp('2027-01-01')},
    true,
  ],
  [
    'dismissed 13 days ago',
    {
      firstUnexportedChangeAt: toTimestamp('2026-01-01'),
      reminderDismissedAt: toTimestamp('2027-01-02'),
    },
    false,
  ],
  [
    'dismissed 14 days ago',
    {
      firstUnexportedChangeAt: toTimestamp('2026-01-01'),
      reminderDismissedAt: toTimestamp('2027-01-01'),
    },
    true,
  ],
  [
    'a change, exported with the clock a year ahead',
    {firstUnexportedChangeAt: toTimestamp('2027-01-14'), lastExportAt: toTimestamp('2028-01-01')},
    true,
  ],
  [
    'a first change with the clock a year ahead',
    {firstUnexportedChangeAt: toTimestamp('2028-01-01')},
    true,
  ],
  [
    'dismissed with the clock a year ahead',
    {
      firstUnexportedChangeAt: toTimestamp('2026-01-01'),
      reminderDismissedAt: toTimestamp('2028-01-01'),
    },
    true,
  ],
  [
    'a change, exported one time zone day ahead',
    {firstUnexportedChangeAt: toTimestamp('2027-01-15'), lastExportAt: toTimestamp('2027-01-16')},
    false,
  ],
])('%s', (_title, settings, expected) => {
  expect(isBackupReminderDue(buildLedger({settings}).settings, '2027-01-15')).toBe(expected);
});

test('only the first change after an export is recorded', () => {
  const ledger = recordUnexportedChange(buildLedger(), {now: NOW});

  expect(recordUnexportedChange(ledger, {now: '2027-02-01T09:00:00.000Z'})).toMatchObject({
    settings: {firstUnexportedChangeAt: NOW},
  });
});

test('an export is recorded, and leaves no unexported change', () => {
  const ledger = buildLedger({settings: {firstUnexportedChangeAt: NOW}});

  expect(recordExport(ledger, undefined, {now: NOW})).toMatchObject({
    settings: {lastExportAt: NOW, firstUnexportedChangeAt: null},
  });
});

test('a dismissal is recorded', () => {
  expect(dismissBackupReminder(buildLedger(), undefined, {now: NOW})).toMatchObject({
    settings: {reminderDismissedAt: NOW},
  });
});
