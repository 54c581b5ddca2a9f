import {formatBackupError} from './backup';

test('a backup error names the record, the field and the cause', () => {
  expect(formatBackupError({errorCode: 'invalid_date', path: 'expenses.0.date'})).toBe(
    'المصروف رقم 1، حقل «التاريخ»: التاريخ غير موجود في التقويم.',
  );
});
