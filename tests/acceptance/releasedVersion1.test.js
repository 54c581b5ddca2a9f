import {formatAmount} from '~domain/money';
import {readBackupFixture, readFixture} from '~tests/support/fixtures';
import {addClient} from '~tests/support/flows';
import {DASHBOARD_LABEL, getFigure, listLabels, queryText} from '~tests/support/queries';
import {launchApp, readSavedLedger, restartApp} from '~tests/support/renderApp';
import {createTestPlatform} from '~tests/support/testPlatform';
import {enterPin, pickFile, press} from '~tests/support/user';

const LEDGER_TEXT = readFixture('releasedV1/ledger');
const EXPECTED = JSON.parse(readFixture('releasedV1/expected'));

const createUpgradedPlatform = async (liveText = LEDGER_TEXT) => {
  const platform = createTestPlatform();
  platform.fileSystem.files
    .set('/data/ledger.json', liveText)
    .set('/data/ledger.previous.json', readFixture('releasedV1/ledger.previous'));
  for (const [key, value] of Object.entries(EXPECTED.flags)) {
    await platform.flagStorage.setItem(key, value);
  }
  return platform;
};

const launchUpgradedApp = async liveText => launchApp(await createUpgradedPlatform(liveText));

test('the released files open with their PIN and show the same balance', async () => {
  await launchUpgradedApp();

  await enterPin(EXPECTED.pin);

  expect(getFigure(DASHBOARD_LABEL)).toBe(`${formatAmount(EXPECTED.office.remaining)} ر.س`);
});

test('opening the released files changes none of them', async () => {
  const platform = await launchUpgradedApp();

  await enterPin(EXPECTED.pin);

  expect([...platform.fileSystem.files.values()]).toEqual([
    LEDGER_TEXT,
    readFixture('releasedV1/ledger.previous'),
  ]);
});

test('the first save keeps every record, the PIN and the receipt numbers', async () => {
  const platform = await launchUpgradedApp();
  const {settings, clients, ...collections} = JSON.parse(LEDGER_TEXT);
  await enterPin(EXPECTED.pin);

  await addClient('سلمى');

  const savedLedger = await readSavedLedger(platform);
  expect(savedLedger).toMatchObject({...collections, clients: [...clients, {name: 'سلمى'}]});
  expect(savedLedger.settings).toMatchObject({...settings, schemaVersion: 2});
});

test('the pre-migration file is listed among the earlier copies', async () => {
  const platform = await launchUpgradedApp();
  await enterPin(EXPECTED.pin);
  await addClient('سلمى');
  await restartApp(platform);
  await enterPin(EXPECTED.pin);

  await press('الإعدادات', 'النسخ السابقة');

  expect(listLabels(/قبل تحديث التطبيق/)).toEqual([
    expect.stringContaining(formatAmount(EXPECTED.office.paid)),
  ]);
});

test('a damaged released file recovers from the released previous file', async () => {
  await launchUpgradedApp('');

  await enterPin(EXPECTED.pin);

  expect(queryText(/عاد الدفتر إلى ما كان عليه في \d+ يناير 2027/)).toBeOnTheScreen();
});

describe('over released files that cannot be read', () => {
  /** Every read of a file that holds one of `texts` rejects, until `repairFiles` is called. */
  const launchUnreadableApp = async (
    texts = [LEDGER_TEXT, readFixture('releasedV1/ledger.previous')],
  ) => {
    const platform = await createUpgradedPlatform();
    const {fileSystem} = platform;
    const {readFile} = fileSystem;
    const readSpy = jest.spyOn(fileSystem, 'readFile').mockImplementation(async path => {
      if (texts.includes(fileSystem.files.get(path))) {
        throw new Error(`Injected read error at "${path}"`);
      }
      return readFile(path);
    });
    await launchApp(platform);
    return {platform, repairFiles: () => readSpy.mockRestore()};
  };

  const restoreBackup = async platform => {
    await pickFile(platform, 'استعادة نسخة احتياطية', readBackupFixture('accept/minified'));
    await press('بدون رمز', 'استعادة وبدء');
  };

  test('a backup is restored', async () => {
    const {platform} = await launchUnreadableApp();

    await restoreBackup(platform);
    await restartApp(platform);

    expect(getFigure(DASHBOARD_LABEL)).toBe('363,500 ر.س');
  });

  test('a restore keeps the files', async () => {
    const {platform} = await launchUnreadableApp();

    await restoreBackup(platform);
    await restartApp(platform);

    expect([...platform.fileSystem.files.values()]).toContain(LEDGER_TEXT);
  });

  test('a restore does not offer the files as copies without their PIN', async () => {
    const {platform, repairFiles} = await launchUnreadableApp();
    await restoreBackup(platform);
    repairFiles();

    await press('الإعدادات', 'النسخ السابقة');

    expect(queryText('لا نسخ سابقة بعد')).toBeOnTheScreen();
  });

  test('a restore whose last move fails leaves the ledger behind its own PIN', async () => {
    const {platform, repairFiles} = await launchUnreadableApp();
    const {moveFile} = platform.fileSystem;
    platform.fileSystem.moveFile = (source, destination) =>
      destination === '/data/ledger.json'
        ? Promise.reject(new Error('Injected fault in moveFile'))
        : moveFile(source, destination);
    await restoreBackup(platform);

    repairFiles();

    const {settings, payments} = JSON.parse(LEDGER_TEXT);
    expect(await readSavedLedger(platform)).toMatchObject({
      payments,
      settings: {pinHash: settings.pinHash},
    });
  });

  test('the previous file opens behind its PIN when only the live one is unreadable', async () => {
    await launchUnreadableApp([LEDGER_TEXT]);

    await press('فتح آخر نسخة سليمة', 'افتح النسخة');

    expect(queryText('أدخل رمز الدخول')).toBeOnTheScreen();
  });
});
