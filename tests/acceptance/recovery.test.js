import {TEST_PIN} from '~dev/testPin.mjs';
import {formatTimestamp} from '~formatting/timestamps';
import {createLedgerRepository} from '~services/ledgerRepository';
import {NOW} from '~tests/support/factories';
import {readBackupFixture} from '~tests/support/fixtures';
import {
  DASHBOARD_LABEL,
  getFigure,
  listLabels,
  normalizeText,
  queryAllByName,
  queryText,
} from '~tests/support/queries';
import {
  createSeededPlatform,
  launchApp,
  readSavedLedger,
  restartApp,
} from '~tests/support/renderApp';
import {enterPin, pickFile, press, pressHardwareBack, type} from '~tests/support/user';

const LIVE_PATH = '/data/ledger.json';
const NOTICE_TITLE = 'استُعيدت آخر نسخة سليمة';
const OPEN_COPY_LABEL = 'فتح آخر نسخة سليمة';

const queryCopyTime = () => queryText(new RegExp(normalizeText(formatTimestamp(NOW))));

/** A copy saved at NOW behind the PIN, and a live file saved an hour later with `collections`. */
const createPlatformWithCopy = async collections => {
  const platform = await createSeededPlatform({hasPin: true});
  const ledger = await readSavedLedger(platform);
  jest.advanceTimersByTime(3_600_000);
  await createLedgerRepository(platform.fileSystem).saveLedger({...ledger, ...collections});
  return platform;
};

describe('the recovery notice', () => {
  const launchRecoveredApp = async () => {
    const platform = await createPlatformWithCopy();
    platform.fileSystem.files.set(LIVE_PATH, '');
    return launchApp(platform);
  };

  test('names the time of the copy that was opened', async () => {
    await launchRecoveredApp();

    await enterPin(TEST_PIN);

    expect(queryCopyTime()).toBeOnTheScreen();
  });

  test('is not dismissed by the back button, and has no scrim to tap', async () => {
    await launchRecoveredApp();
    await enterPin(TEST_PIN);

    await pressHardwareBack();

    expect(listLabels()).toEqual(['حسنًا']);
  });

  test('still names that time after a wrong PIN and a restart', async () => {
    const platform = await launchRecoveredApp();
    await enterPin('0000');

    await restartApp(platform);
    await enterPin(TEST_PIN);

    expect(queryCopyTime()).toBeOnTheScreen();
  });

  test('is not shown after it is confirmed and the app restarts', async () => {
    const platform = await launchRecoveredApp();
    await enterPin(TEST_PIN);

    await press('حسنًا');
    await restartApp(platform);
    await enterPin(TEST_PIN);

    expect(queryText(NOTICE_TITLE)).toBeNull();
  });
});

describe('with every file damaged', () => {
  const launchDamagedApp = async options => {
    const platform = await createSeededPlatform(options);
    platform.fileSystem.files.set(LIVE_PATH, '{"settings"');
    return launchApp(platform);
  };

  test('no copy is offered', async () => {
    await launchDamagedApp();

    expect(queryAllByName(OPEN_COPY_LABEL)).toEqual([]);
  });

  test('a new ledger can be started', async () => {
    const platform = await launchDamagedApp();

    await press('بدء دفتر جديد', 'ابدأ من جديد');
    await type('اسم المكتب', 'مكتب الأفق');
    await press('بدون رمز', 'ابدأ');
    await restartApp(platform);

    expect(getFigure(DASHBOARD_LABEL)).toBe('0 ر.س');
  });

  test('starting a new ledger keeps the damaged file', async () => {
    const platform = await launchDamagedApp();

    await press('بدء دفتر جديد', 'ابدأ من جديد');
    await type('اسم المكتب', 'مكتب الأفق');
    await press('بدون رمز', 'ابدأ');
    await restartApp(platform);

    expect([...platform.fileSystem.files.values()]).toContain('{"settings"');
  });

  test('a restored backup opens behind the PIN that the phone had', async () => {
    const platform = await launchDamagedApp({hasPin: true});
    await pickFile(platform, 'استعادة نسخة احتياطية', readBackupFixture('accept/minified'));

    await press('استعادة وبدء');
    await enterPin(TEST_PIN);

    expect(getFigure(DASHBOARD_LABEL)).toBe('363,500 ر.س');
  });
});

describe('after a ledger that crashes every time', () => {
  const launchCrashedApp = async () => {
    const platform = await launchApp(await createPlatformWithCopy({payments: [null]}));
    await enterPin(TEST_PIN);
    expect(console.error.mock.calls.splice(0)).not.toEqual([]);
    await press('الخطأ يتكرر');
    return platform;
  };

  test('the intact copy is offered by its time', async () => {
    await launchCrashedApp();

    await press(OPEN_COPY_LABEL);

    expect(queryCopyTime()).toBeOnTheScreen();
  });

  test('the intact copy opens behind the PIN', async () => {
    await launchCrashedApp();

    await press(OPEN_COPY_LABEL, 'افتح النسخة');
    await enterPin(TEST_PIN);

    expect(getFigure(DASHBOARD_LABEL)).toBe('100,000 ر.س');
  });

  test('a new ledger keeps the PIN, which guards the earlier copies', async () => {
    await launchCrashedApp();
    await press('بدء دفتر جديد', 'ابدأ من جديد');
    await type('اسم المكتب', 'مكتب الأفق');

    await press('ابدأ');

    expect(queryText('أدخل رمز الدخول')).toBeOnTheScreen();
  });
});
