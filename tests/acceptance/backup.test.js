import {serializeBackup} from '~domain/backup';
import {buildLedger, buildPayment} from '~tests/support/factories';
import {readFixture} from '~tests/support/fixtures';
import {getByName, getLabel, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {pickFile, press} from '~tests/support/user';

const IMPORT = 'استيراد نسخة احتياطية';
const EXPORT = 'تصدير نسخة احتياطية';
const SAVE = 'حفظ نسخة احتياطية في ملف';

const OLD_PAYMENT = buildPayment({id: 'old', createdAt: '2026-11-03T09:00:00.000Z'});
const NEW_PAYMENT = buildPayment({id: 'new', createdAt: '2027-01-09T09:00:00.000Z'});
const LEDGER = buildLedger({payments: [OLD_PAYMENT, NEW_PAYMENT]});

const openSettings = async (ledger = LEDGER) => {
  const platform = await renderApp({ledger});
  await press('الإعدادات');
  return platform;
};

describe('saving to a file', () => {
  test('delivers the backup', async () => {
    const platform = await openSettings();

    await press(SAVE);

    expect(JSON.parse(platform.shareSheet.savedItems[0].text).payments).toEqual(LEDGER.payments);
  });

  test('counts as an export without a question', async () => {
    await openSettings();

    await press(SAVE);

    expect(getLabel(EXPORT)).toBe(`${EXPORT}، اليوم`);
  });

  test('does not count when it is cancelled', async () => {
    const platform = await openSettings();
    platform.shareSheet.saveFile.mockResolvedValue({outcome: 'cancelled'});

    await press(SAVE);

    expect(getLabel(EXPORT)).toBe(`${EXPORT}، لم تُصدَّر بعد`);
  });

  test('shows an error when it fails', async () => {
    const platform = await openSettings();
    platform.shareSheet.saveFile.mockRejectedValue(new Error('No data was copied'));

    await press(SAVE);

    expect(queryText(/^تعذّر حفظ الملف/)).toBeOnTheScreen();
  });
});

test('an export made with the clock ahead is not shown as recent', async () => {
  await openSettings(buildLedger({settings: {lastExportAt: '2028-01-01T09:00:00.000Z'}}));

  expect(getLabel(EXPORT)).toBe(`${EXPORT}، تاريخها غير معروف`);
});

describe('the preview of an older backup', () => {
  beforeEach(async () => {
    const text = serializeBackup(buildLedger({payments: [OLD_PAYMENT]}));
    await pickFile(await openSettings(), IMPORT, text);
  });

  test('shows its latest change', () => {
    expect(getLabel('آخر تعديل')).toMatch(/في الملف 3 نوفمبر 2026.*الآن 9 يناير 2027/s);
  });

  test('shows its totals', () => {
    expect(getLabel('المحصّل')).toBe('المحصّل، في الملف 30,000، على الجهاز الآن 60,000');
  });

  test('warns that it is older', () => {
    expect(queryText(/^الملف أقدم من بيانات الجهاز/)).toBeOnTheScreen();
  });

  test('has no row for a collection that neither ledger uses', () => {
    expect(queryText('تعديلات العقود')).not.toBeOnTheScreen();
  });
});

test('a backup from the released version imports', async () => {
  const text = readFixture('releasedV1/backup');
  const platform = await openSettings();
  await pickFile(platform, IMPORT, text);

  await press('استبدال البيانات');

  expect((await readSavedLedger(platform)).payments).toEqual(JSON.parse(text).payments);
});

test('a file pick that never settles leaves the app usable', async () => {
  const platform = await openSettings();
  platform.filePicker.pickTextFile.mockReturnValue(new Promise(() => {}));

  await press(IMPORT);

  expect(getByName(EXPORT)).toBeOnTheScreen();
});

test('a file that cannot be read shows a recovery instruction', async () => {
  const platform = await openSettings();
  platform.filePicker.pickTextFile.mockRejectedValue(new Error('ENOENT'));

  await press(IMPORT);

  expect(queryText(/^تعذّرت قراءة الملف/)).toBeOnTheScreen();
});
