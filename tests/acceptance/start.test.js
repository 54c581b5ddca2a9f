import {TEST_PIN} from '~dev/testPin.mjs';
import {SCHEMA_VERSION} from '~domain/ledger';
import {buildLedger} from '~tests/support/factories';
import {readBackupFixture} from '~tests/support/fixtures';
import {addClient, completeSetup} from '~tests/support/flows';
import {
  DASHBOARD_LABEL,
  getByName,
  getFigure,
  getInput,
  getLabel,
  queryText,
} from '~tests/support/queries';
import {
  createSeededPlatform,
  launchApp,
  readSavedLedger,
  renderApp,
  restartApp,
} from '~tests/support/renderApp';
import {advanceTime, blurInput, enterPin, pickFile, press, type} from '~tests/support/user';

const LIVE_PATH = '/data/ledger.json';

describe('Setup', () => {
  test('without a PIN, the app reopens with no lock', async () => {
    const platform = await renderApp({ledger: null});
    await type('اسم المكتب', 'مكتب الأفق');

    await press('بدون رمز', 'ابدأ');
    await restartApp(platform);

    expect(queryText(DASHBOARD_LABEL)).toBeOnTheScreen();
  });

  test('mismatched PINs show an error and save nothing', async () => {
    const platform = await renderApp({ledger: null});
    await type('اسم المكتب', 'مكتب الأفق');
    await type('الرمز (4 إلى 6 أرقام)', '1234');
    await type('تأكيد الرمز', '1235');

    await press('ابدأ');

    expect(queryText('الرمزان غير متطابقين')).toBeOnTheScreen();
    expect(platform.fileSystem.files.size).toBe(0);
  });

  test.each([
    ['the PIN after a blur', 'الرمز (4 إلى 6 أرقام)', '1235', () => blurInput('تأكيد الرمز')],
    ['the PIN after a submit', 'الرمز (4 إلى 6 أرقام)', '1235', () => press('ابدأ')],
    ['the confirmation after a submit', 'تأكيد الرمز', '1234', () => press('ابدأ')],
  ])('correcting %s clears the mismatch error', async (_title, label, pin, validateForm) => {
    await renderApp({ledger: null});
    await type('اسم المكتب', 'مكتب الأفق');
    await type('الرمز (4 إلى 6 أرقام)', '1234');
    await type('تأكيد الرمز', '1235');
    await validateForm();
    expect(queryText('الرمزان غير متطابقين')).toBeOnTheScreen();

    await type(label, pin);
    await advanceTime();

    expect(queryText('الرمزان غير متطابقين')).toBeNull();
  });

  test('an office name of only tatweel is refused', async () => {
    const platform = await renderApp({ledger: null});
    await type('اسم المكتب', 'ـــ');

    await press('بدون رمز', 'ابدأ');

    expect(platform.fileSystem.files.size).toBe(0);
  });

  test('the chosen currency labels the amounts', async () => {
    await renderApp({ledger: null});
    await press('العملة');
    await type('بحث', 'كويتي');
    await press('دينار كويتي');

    await completeSetup(TEST_PIN);

    expect(getFigure(DASHBOARD_LABEL)).toBe('0 د.ك');
  });

  test('a new ledger starts with the usual categories', async () => {
    const platform = await renderApp({ledger: null});

    await completeSetup(TEST_PIN);

    const names = (await readSavedLedger(platform)).expenseCategories.map(({name}) => name);
    expect(names).toEqual(expect.arrayContaining(['طباعة', 'نقل']));
  });

  test('a failed save shows the banner and keeps the form', async () => {
    const platform = await renderApp({ledger: null});
    platform.fileSystem.isFull = true;

    await completeSetup(TEST_PIN);

    expect(queryText('تعذّر الحفظ')).toBeOnTheScreen();
    expect(getInput('اسم المكتب')).toHaveDisplayValue('مكتب الأفق');
  });

  test('a restored backup opens behind the PIN chosen on this phone', async () => {
    const platform = await renderApp({ledger: null});
    await pickFile(platform, 'لديّ نسخة احتياطية', readBackupFixture('accept/minified'));
    expect(getLabel('المصروفات')).toBe('المصروفات، في الملف 5');
    await type('الرمز (4 إلى 6 أرقام)', '4321');
    await type('تأكيد الرمز', '4321');

    await press('استعادة وبدء');
    await restartApp(platform);
    await enterPin('4321');

    expect(getFigure(DASHBOARD_LABEL)).toBe('363,500 ر.س');
  });

  test('a missing ledger file opens Setup with a notice to restore a backup', async () => {
    const platform = await renderApp();
    platform.fileSystem.files.clear();

    await restartApp(platform);

    expect(queryText(/^لم نجد بياناتك السابقة/)).toBeOnTheScreen();
  });
});

describe('a corrupt live file', () => {
  const renderRecoveredApp = async () => {
    const platform = await renderApp();
    await addClient('نورة');
    platform.fileSystem.files.set(LIVE_PATH, '{"settings"');
    await restartApp(platform);
    return platform;
  };

  test('opens the newest copy after a notice', async () => {
    await renderRecoveredApp();
    expect(queryText('استُعيدت آخر نسخة سليمة')).toBeOnTheScreen();

    await press('حسنًا');

    expect(getFigure(DASHBOARD_LABEL)).toBe('100,000 ر.س');
  });
});

describe('unreadable data', () => {
  const renderUnreadableApp = async () => {
    const platform = await createSeededPlatform();
    platform.fileSystem.isUnreadable = true;
    return launchApp(platform);
  };

  test('opens on retry once it can be read', async () => {
    const platform = await renderUnreadableApp();
    expect(queryText('تعذّرت قراءة بياناتك')).toBeOnTheScreen();
    platform.fileSystem.isUnreadable = false;

    await press('إعادة المحاولة');

    expect(getFigure(DASHBOARD_LABEL)).toBe('100,000 ر.س');
  });

  test('is kept on the phone when a backup is restored', async () => {
    const platform = await renderUnreadableApp();
    const unreadableText = platform.fileSystem.files.get(LIVE_PATH);

    await pickFile(platform, 'استعادة نسخة احتياطية', readBackupFixture('accept/minified'));
    await press('بدون رمز', 'استعادة وبدء');

    expect(getFigure(DASHBOARD_LABEL)).toBe('363,500 ر.س');
    expect([...platform.fileSystem.files.values()]).toContain(unreadableText);
  });
});

test('data from a newer version is explained and left untouched', async () => {
  const platform = await createSeededPlatform({
    ledger: buildLedger({settings: {schemaVersion: SCHEMA_VERSION + 1}}),
  });
  const expectedFiles = new Map(platform.fileSystem.files);

  await launchApp(platform);

  expect(queryText('بياناتك من إصدار أحدث')).toBeOnTheScreen();
  expect(platform.fileSystem.files).toEqual(expectedFiles);
});

test('a render error shows a screen that can reopen the ledger', async () => {
  const platform = await renderApp({ledger: buildLedger({payments: [null]})});
  expect(console.error.mock.calls.splice(0)).not.toEqual([]);
  expect(getByName('إعادة فتح الدفتر')).toBeOnTheScreen();
  platform.fileSystem.files.set(LIVE_PATH, JSON.stringify(buildLedger()));

  await press('إعادة فتح الدفتر');

  expect(queryText(DASHBOARD_LABEL)).toBeOnTheScreen();
});

test('a ledger that crashes every time can be replaced from a backup', async () => {
  const platform = await renderApp({ledger: buildLedger({payments: [null]})});
  expect(console.error.mock.calls.splice(0)).not.toEqual([]);

  await press('الخطأ يتكرر');
  await pickFile(platform, 'استعادة نسخة احتياطية', readBackupFixture('accept/minified'));
  await press('بدون رمز', 'استعادة وبدء');

  expect(getFigure(DASHBOARD_LABEL)).toBe('363,500 ر.س');
});

test('a cold start deletes the last export', async () => {
  const platform = await renderApp();
  await press('الإعدادات', 'تصدير نسخة احتياطية');

  await restartApp(platform);

  expect(await platform.fileSystem.listFiles(platform.fileSystem.exportDirectory)).toEqual([]);
});
