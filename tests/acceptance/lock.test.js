import {createHash} from 'node:crypto';

import {screen} from '@testing-library/react-native';

import {TEST_PIN} from '~dev/testPin.mjs';
import {readBackupFixture} from '~tests/support/fixtures';
import {completeSetup, openProject} from '~tests/support/flows';
import {getByName, getInput, listLabels, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp, renderUnlockedApp, restartApp} from '~tests/support/renderApp';
import {advanceTime, changeAppState, enterPin, leaveAppFor, press, type} from '~tests/support/user';

const FIVE_MINUTES_MS = 5 * 60_000;
const ONE_YEAR_MS = 365 * 24 * 3_600_000;
const BLOCKED_MESSAGE = /^محاولات خاطئة كثيرة/;

const isLocked = () => queryText('أدخل رمز الدخول') !== null && queryText('5') !== null;

const enterWrongPins = async count => {
  for (let attempt = 0; attempt < count; attempt++) {
    await enterPin('0000');
  }
};

test('the PIN is stored only as a salted SHA-256 hash', async () => {
  const platform = await renderApp({ledger: null});

  await completeSetup('975310');

  const {pinHash, pinSalt} = (await readSavedLedger(platform)).settings;
  expect(pinSalt).toMatch(/^[0-9a-f]{32}$/);
  expect(pinHash).toBe(createHash('sha256').update(`${pinSalt}975310`).digest('hex'));
});

test('a PIN set in Arabic-Indic digits unlocks from the keypad', async () => {
  const platform = await renderApp({ledger: null});
  await completeSetup('١٢٣٤');
  await restartApp(platform);

  await enterPin('1234');

  expect(isLocked()).toBe(false);
});

test('a cold start mounts no ledger content before the PIN', async () => {
  await renderApp({hasPin: true});

  expect(isLocked()).toBe(true);
  expect(screen.queryByText(/100,000/, {includeHiddenElements: true})).toBeNull();
});

test('a wrong PIN shows its message', async () => {
  await renderApp({hasPin: true});

  await enterWrongPins(1);

  expect(queryText('رمز غير صحيح')).toBeOnTheScreen();
});

test('leaving the app clears the typed digits', async () => {
  await renderApp({hasPin: true});
  await press('1', '2');

  await leaveAppFor(1000);

  expect(getByName('عدد الأرقام المدخلة: 0')).toBeOnTheScreen();
});

describe('the lockout', () => {
  test('counts down', async () => {
    await renderApp({hasPin: true});
    await enterWrongPins(5);

    await advanceTime(10_000);

    expect(queryText('محاولات خاطئة كثيرة. حاول بعد 20 ثانية')).toBeOnTheScreen();
  });

  test('counts failures across a restart', async () => {
    const platform = await renderApp({hasPin: true});
    await enterWrongPins(4);
    await restartApp(platform);

    await enterWrongPins(1);

    expect(queryText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  });

  test('persists across a restart', async () => {
    const platform = await renderApp({hasPin: true});
    await enterWrongPins(5);

    await restartApp(platform);

    expect(queryText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  });

  test('ends within 30 seconds when the clock moves back a year', async () => {
    const platform = await renderApp({hasPin: true});
    await enterWrongPins(5);
    jest.setSystemTime(Date.now() - ONE_YEAR_MS);
    await restartApp(platform);
    expect(queryText(BLOCKED_MESSAGE)).toBeOnTheScreen();

    await advanceTime(30_000);
    await enterPin(TEST_PIN);

    expect(isLocked()).toBe(false);
  });

  test('is not ended by a clock set forward', async () => {
    await renderApp({hasPin: true});
    await enterWrongPins(5);

    jest.setSystemTime(Date.now() + ONE_YEAR_MS);
    await advanceTime(2000);

    expect(queryText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  });

  test('is not ended by a clock set forward and a restart', async () => {
    const platform = await renderApp({hasPin: true});
    await enterWrongPins(5);

    jest.setSystemTime(Date.now() + ONE_YEAR_MS);
    await restartApp(platform);

    expect(queryText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  });

  test('does not start again at a restart after its end', async () => {
    const platform = await renderApp({hasPin: true});
    await enterWrongPins(5);
    await advanceTime(30_000);

    await restartApp(platform);

    expect(queryText(BLOCKED_MESSAGE)).toBeNull();
  });

  test('still counts failures when storage is full', async () => {
    const platform = await renderApp({hasPin: true});
    platform.fileSystem.isFull = true;

    await enterWrongPins(5);

    expect(queryText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  });

  test('still lets the right PIN unlock when storage is full', async () => {
    const platform = await renderApp({hasPin: true});
    platform.fileSystem.isFull = true;
    await enterWrongPins(1);

    await enterPin(TEST_PIN);

    expect(isLocked()).toBe(false);
  });

  test('starts counting again after the right PIN', async () => {
    const platform = await renderApp({hasPin: true});
    await enterWrongPins(4);

    await enterPin(TEST_PIN);

    expect((await readSavedLedger(platform)).settings.failedAttempts).toBe(0);
  });

  test('has one counter for PIN removal, erase and the lock screen', async () => {
    const platform = await renderUnlockedApp();
    await press('الإعدادات', 'مسح جميع البيانات');
    for (let attempt = 0; attempt < 3; attempt++) {
      await type('أدخل رمز الدخول', '0000');
      await press('مسح نهائي');
    }
    await press('رجوع', 'رمز الدخول', 'إلغاء الرمز');
    await type('الرمز الحالي', '0000');
    await press('إلغاء القفل');
    await restartApp(platform);

    await enterWrongPins(1);

    expect(queryText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  });
});

describe('returning from the background', () => {
  test.each([
    ['exactly 5 minutes', FIVE_MINUTES_MS, false],
    ['more than 5 minutes', FIVE_MINUTES_MS + 1, true],
    ['a clock set back', -1000, true],
  ])('after %s', async (_title, durationMs, expectedIsLocked) => {
    await renderUnlockedApp();

    await leaveAppFor(durationMs);

    expect(isLocked()).toBe(expectedIsLocked);
  });

  test('locks after hours away with the clock set back to a minute after leaving', async () => {
    await renderUnlockedApp();
    const startMs = Date.now();
    await changeAppState('background');
    await advanceTime(3 * 3_600_000);

    jest.setSystemTime(startMs + 60_000);
    await changeAppState('active');

    expect(isLocked()).toBe(true);
  });

  test('an unlock whose save was pending does not undo the timeout', async () => {
    const {fileSystem} = await renderApp({hasPin: true});
    await enterWrongPins(1);
    const {writeFile} = fileSystem;
    let resumeWrite;
    const writeBlocker = new Promise(resolve => (resumeWrite = resolve));
    fileSystem.writeFile = (...args) => writeBlocker.then(() => writeFile(...args));
    await enterPin(TEST_PIN);
    await leaveAppFor(FIVE_MINUTES_MS + 1);

    resumeWrite();
    await advanceTime();

    expect(isLocked()).toBe(true);
  });

  test('locks when the time of leaving could not be stored', async () => {
    const platform = await renderUnlockedApp();
    platform.flagStorage.setItem = () => Promise.reject(new Error('Flag storage is full'));

    await leaveAppFor(1000);

    expect(isLocked()).toBe(true);
  });

  test('never locks without a PIN', async () => {
    await renderApp();

    await leaveAppFor(ONE_YEAR_MS);

    expect(isLocked()).toBe(false);
  });

  test('a second, short period in the background does not unlock', async () => {
    await renderUnlockedApp();
    await leaveAppFor(FIVE_MINUTES_MS + 1);

    await leaveAppFor(1000);

    expect(isLocked()).toBe(true);
  });

  test('the content is covered while the app is in the background', async () => {
    await renderUnlockedApp();

    await changeAppState('background');

    expect(listLabels()).toEqual([]);
  });
});

describe('while locked', () => {
  const KEYPAD_LABELS = ['عدد الأرقام المدخلة: 0', ...'123456789', 'حذف آخر رقم', '0', 'دخول'];

  test('only the keypad is reachable, even with a dialog open', async () => {
    await renderUnlockedApp();
    await openProject();
    await press('المزيد', 'حذف المشروع');
    const confirmButton = getByName('حذف المشروع');

    await leaveAppFor(FIVE_MINUTES_MS + 1);

    expect(listLabels()).toEqual(KEYPAD_LABELS);
    expect(confirmButton).not.toBeVisible();
    expect(confirmButton).toBeDisabled();
  });

  test('a picked backup is shown only after the unlock', async () => {
    const platform = await renderUnlockedApp();
    let resolveFile;
    platform.filePicker.pickTextFile.mockReturnValue(
      new Promise(resolve => (resolveFile = resolve)),
    );
    await press('الإعدادات', 'استيراد نسخة احتياطية');
    await leaveAppFor(FIVE_MINUTES_MS + 1);

    resolveFile({text: readBackupFixture('accept/minified')});
    await advanceTime();

    expect(listLabels()).toEqual(KEYPAD_LABELS);
    await enterPin(TEST_PIN);
    expect(queryText('مراجعة النسخة الاحتياطية')).toBeOnTheScreen();
  });

  test('a half-filled form is kept', async () => {
    await renderUnlockedApp();
    await press('إضافة دفعة');
    await type('المبلغ', '750');

    await leaveAppFor(FIVE_MINUTES_MS + 1);
    await enterPin(TEST_PIN);

    expect(getInput('المبلغ')).toHaveDisplayValue('750');
  });
});

describe('in Settings', () => {
  const changePin = async currentPin => {
    await press('الإعدادات', 'رمز الدخول');
    await type('الرمز الحالي', currentPin);
    await type('الرمز الجديد', '567890');
    await type('تأكيد الرمز', '567890');
    await press('حفظ الرمز الجديد');
  };

  test('setting a PIN locks the next start', async () => {
    const platform = await renderApp();
    await press('الإعدادات', 'رمز الدخول');
    await type('الرمز (4 إلى 6 أرقام)', '4321');
    await type('تأكيد الرمز', '4321');

    await press('تفعيل الرمز');
    await restartApp(platform);

    expect(isLocked()).toBe(true);
  });

  test('the old PIN, typed in Arabic-Indic digits, changes the PIN', async () => {
    const platform = await renderUnlockedApp();

    await changePin('١٢٣٤');
    await restartApp(platform);
    await enterPin('567890');

    expect(isLocked()).toBe(false);
  });

  test('a wrong old PIN changes nothing', async () => {
    const platform = await renderUnlockedApp();
    const {pinHash} = (await readSavedLedger(platform)).settings;

    await changePin('0000');

    expect(queryText('رمز غير صحيح')).toBeOnTheScreen();
    expect((await readSavedLedger(platform)).settings.pinHash).toBe(pinHash);
  });

  test('recovering an earlier copy keeps a PIN that was just changed', async () => {
    const platform = await renderUnlockedApp();
    await changePin(TEST_PIN);
    platform.fileSystem.files.set('/data/ledger.json', '');

    await restartApp(platform);
    await enterPin('567890');

    expect(isLocked()).toBe(false);
  });

  test('removing the PIN opens the next start unlocked', async () => {
    const platform = await renderUnlockedApp();
    await press('الإعدادات', 'رمز الدخول', 'إلغاء الرمز');
    await type('الرمز الحالي', TEST_PIN);

    await press('إلغاء القفل');
    await restartApp(platform);

    expect(isLocked()).toBe(false);
  });
});
