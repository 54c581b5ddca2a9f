import {TEST_PIN} from '~dev/testPin.mjs';
import {buildExpense, buildLedger, buildPayment} from '~tests/support/factories';
import {readBackupFixture} from '~tests/support/fixtures';
import {getByName, getFigure, getLabel, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp, renderUnlockedApp, restartApp} from '~tests/support/renderApp';
import {advanceTime, enterPin, leaveAppFor, pickFile, press, type} from '~tests/support/user';

import packageJson from '../../package.json';

const IMPORT = 'استيراد نسخة احتياطية';
const EXPORT = 'تصدير نسخة احتياطية';
const LEDGER = buildLedger({payments: [buildPayment()], expenses: [buildExpense()]});

const openSettings = async (renderWith = renderApp) => {
  const platform = await renderWith({ledger: LEDGER});
  await press('الإعدادات');
  return platform;
};

test('shows the version', async () => {
  await openSettings();

  expect(queryText(`مدماك، الإصدار ${packageJson.version}`)).toBeOnTheScreen();
});

test('warns that a PIN cannot be recovered', async () => {
  await openSettings();

  expect(queryText(/^لا يمكن استرجاع الرمز/)).toBeOnTheScreen();
});

test('the office details are saved', async () => {
  const platform = await openSettings();
  await press('بيانات المكتب');
  await type('اسم المكتب', ' مكتب العمران ');
  await type('رقم السجل أو الترخيص', '١٠١٠');

  await press('حفظ');

  expect((await readSavedLedger(platform)).settings).toMatchObject({
    officeName: 'مكتب العمران',
    registrationNumber: '1010',
    officePhone: null,
  });
});

test('the bank details are saved as people type them', async () => {
  const platform = await openSettings();
  await press('بيانات المكتب');
  await type('اسم البنك', 'مصرف الراجحي');
  await type('رقم الآيبان', 'sa٠٣ 8000 0000 6080 1016 7519');

  await press('حفظ');

  expect((await readSavedLedger(platform)).settings).toMatchObject({
    bankName: 'مصرف الراجحي',
    iban: 'SA0380000000608010167519',
  });
});

test('an IBAN with a wrong digit is refused', async () => {
  await openSettings();
  await press('بيانات المكتب');
  await type('رقم الآيبان', 'SA03 8000 0000 6080 1016 7518');

  await press('حفظ');

  expect(queryText(/^في الآيبان خانة خاطئة/)).toBeOnTheScreen();
});

test('changing the currency warns first that only the label changes', async () => {
  await openSettings();

  await press('العملة', 'دينار كويتي');

  expect(queryText(/تبقى المبالغ كما هي/)).toBeOnTheScreen();
});

test('a changed currency labels the same amounts', async () => {
  await openSettings();

  await press('العملة', 'دينار كويتي');
  await press('تغيير العملة', 'الرئيسية');

  expect(getFigure('إجمالي المحصّل')).toBe('30,000 د.ك');
});

describe('categories', () => {
  const openCategories = async () => {
    const platform = await openSettings();
    await press('تصنيفات المصروفات');
    return platform;
  };
  const readNames = async platform =>
    (await readSavedLedger(platform)).expenseCategories.map(({name}) => name);

  test('show their usage', async () => {
    await openCategories();

    expect(queryText('مصروف واحد')).toBeOnTheScreen();
    expect(queryText('غير مستخدم')).toBeOnTheScreen();
  });

  test('can be renamed to another spelling of their own name', async () => {
    const platform = await openCategories();

    await press('تعديل التصنيف، طباعة');
    await type('اسم التصنيف', 'طباعه');
    await press('حفظ التصنيف');

    expect(await readNames(platform)).toEqual(['طباعه', 'نقل']);
  });

  test('reject another spelling of an existing name', async () => {
    await openCategories();

    await press('تصنيف جديد');
    await type('اسم التصنيف', ' طباعه ');
    await press('حفظ التصنيف');

    expect(queryText('يوجد تصنيف بهذا الاسم')).toBeOnTheScreen();
  });

  test('are deleted when unused', async () => {
    const platform = await openCategories();

    await press('حذف التصنيف، نقل', 'حذف التصنيف');

    expect(await readNames(platform)).toEqual(['طباعة']);
  });

  test('are not deleted while in use', async () => {
    await openCategories();

    await press('حذف التصنيف، طباعة');

    expect(queryText('لا يمكن حذف «طباعة»')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shares a dated file without the PIN', async () => {
    const platform = await openSettings(renderUnlockedApp);

    await press(EXPORT);

    const [{name, text}] = platform.shareSheet.sharedItems;
    expect(name).toBe('midmak-backup-2027-01-10.json');
    expect(JSON.parse(text).payments).toEqual(LEDGER.payments);
    expect(text).not.toContain('pin');
  });

  test('shows how long ago it last ran', async () => {
    await openSettings();
    await press(EXPORT);

    await leaveAppFor(12 * 24 * 3_600_000);

    expect(getLabel(EXPORT)).toBe(`${EXPORT}، قبل 12 يومًا`);
  });

  test('is not recorded when the user cancels the share sheet', async () => {
    const platform = await openSettings();
    platform.shareSheet.shareFile.mockResolvedValue({outcome: 'cancelled'});

    await press(EXPORT);

    expect(getLabel(EXPORT)).toBe(`${EXPORT}، لم تُصدَّر بعد`);
  });

  test.each([
    ['نعم، حفظتها', 'اليوم'],
    ['لم أحفظها', 'لم تُصدَّر بعد'],
  ])('with an unknown outcome follows the answer %s', async (answer, expectedValue) => {
    const platform = await openSettings();
    platform.shareSheet.shareFile.mockResolvedValue({outcome: 'unknown'});

    await press(EXPORT, answer);

    expect(getLabel(EXPORT)).toBe(`${EXPORT}، ${expectedValue}`);
  });

  test('leaves the app usable when the share sheet never resolves', async () => {
    const platform = await openSettings();
    platform.shareSheet.shareFile.mockReturnValue(new Promise(() => {}));

    await press(EXPORT);

    expect(getByName(IMPORT)).toBeOnTheScreen();
  });

  test('shows progress while the file is written', async () => {
    const platform = await openSettings();
    platform.fileSystem.writeFile = () => new Promise(() => {});

    await press(EXPORT);

    expect(queryText('جارٍ تجهيز الملف…')).toBeOnTheScreen();
  });
});

describe('import', () => {
  const previewBackup = platform =>
    pickFile(platform, IMPORT, readBackupFixture('accept/bom-crlf'));

  test('compares the file with the current data before replacing', async () => {
    const platform = await openSettings();

    await previewBackup(platform);

    expect(getLabel('المكتب')).toBe(
      'المكتب، في الملف مكتب الأفق للاستشارات الهندسية، على الجهاز الآن مكتب الأفق',
    );
    expect(getLabel('المصروفات')).toBe('المصروفات، في الملف 5، على الجهاز الآن 1');
  });

  test('changes nothing when cancelled', async () => {
    const platform = await openSettings();
    await previewBackup(platform);

    await press('إلغاء');

    expect(await readSavedLedger(platform)).toEqual(LEDGER);
  });

  test('replaces the records and keeps the PIN', async () => {
    const platform = await openSettings(renderUnlockedApp);
    await previewBackup(platform);

    await press('استبدال البيانات');
    await restartApp(platform);
    await enterPin(TEST_PIN);

    expect(getFigure('إجمالي العقود')).toBe('387,000 ر.س');
  });

  test('can be retried after a failed save', async () => {
    const platform = await openSettings();
    await previewBackup(platform);
    platform.fileSystem.isFull = true;
    await press('استبدال البيانات');
    platform.fileSystem.isFull = false;

    await press('استبدال البيانات');

    expect((await readSavedLedger(platform)).expenses).toHaveLength(5);
  });

  test.each([
    ['another-app', 'هذا الملف من تطبيق آخر'],
    ['duplicate-id', 'المصروف رقم 2، حقل «المعرّف»: مكرر'],
    ['empty', 'الملف فارغ'],
    ['fractional-amount', 'الدفعة رقم 1، حقل «المبلغ»: في المبلغ كسر'],
    ['impossible-date', 'المصروف رقم 1، حقل «التاريخ»: التاريخ غير موجود'],
    ['newer-version', 'النسخة من إصدار أحدث'],
    ['payment-without-project', 'الدفعة رقم 2، حقل «المشروع»: يشير إلى سجل غير موجود'],
    ['truncated', 'الملف ناقص أو تالف'],
  ])('rejects %s with its own reason and changes nothing', async (name, expectedReason) => {
    const platform = await openSettings();

    await pickFile(platform, IMPORT, readBackupFixture(`reject/${name}`));

    expect(queryText(new RegExp(`^${expectedReason}`))).toBeOnTheScreen();
    expect(await readSavedLedger(platform)).toEqual(LEDGER);
  });

  test('refuses a file over 50 MB', async () => {
    const platform = await openSettings();
    platform.filePicker.pickTextFile.mockResolvedValue({isTooLarge: true});

    await press(IMPORT);

    expect(platform.filePicker.pickTextFile).toHaveBeenCalledWith(50 * 1024 * 1024);
    expect(queryText(/50 ميغابايت/)).toBeOnTheScreen();
  });

  test('returns to Settings when the picker is cancelled', async () => {
    const platform = await openSettings();
    platform.filePicker.pickTextFile.mockResolvedValue(null);

    await press(IMPORT);
    await advanceTime();

    expect(getByName(IMPORT)).toBeOnTheScreen();
  });
});

describe('erase', () => {
  const eraseWith = async (label, text) => {
    await press('مسح جميع البيانات');
    await type(label, text);
    await press('مسح نهائي');
  };

  test('without a PIN takes the confirmation word, in any spelling', async () => {
    const platform = await openSettings();

    await eraseWith('للتأكيد اكتب: امسح', ' إمسح ');

    expect(platform.fileSystem.files.size).toBe(0);
  });

  test('with another word keeps everything', async () => {
    const platform = await openSettings();

    await eraseWith('للتأكيد اكتب: امسح', 'نعم');

    expect(await readSavedLedger(platform)).toEqual(LEDGER);
  });

  test('with a wrong PIN keeps the records', async () => {
    const platform = await openSettings(renderUnlockedApp);

    await eraseWith('أدخل رمز الدخول', '0000');

    expect((await readSavedLedger(platform)).payments).toEqual(LEDGER.payments);
  });

  test('that fails reports that the data is kept', async () => {
    const platform = await openSettings();
    platform.fileSystem.deleteFile = () => Promise.reject(new Error('Permission denied'));

    await eraseWith('للتأكيد اكتب: امسح', 'امسح');

    expect(queryText(/^لم يكتمل المسح/)).toBeOnTheScreen();
  });
});
