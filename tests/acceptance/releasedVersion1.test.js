import {formatAmount} from '~domain/money';
import {readFixture} from '~tests/support/fixtures';
import {addClient} from '~tests/support/flows';
import {getFigure, listLabels, queryText} from '~tests/support/queries';
import {launchApp, readSavedLedger, restartApp} from '~tests/support/renderApp';
import {createTestPlatform} from '~tests/support/testPlatform';
import {enterPin, press} from '~tests/support/user';

const LEDGER_TEXT = readFixture('releasedV1/ledger');
const EXPECTED = JSON.parse(readFixture('releasedV1/expected'));

const launchUpgradedApp = async (liveText = LEDGER_TEXT) => {
  const platform = createTestPlatform();
  platform.fileSystem.files
    .set('/data/ledger.json', liveText)
    .set('/data/ledger.previous.json', readFixture('releasedV1/ledger.previous'));
  for (const [key, value] of Object.entries(EXPECTED.flags)) {
    await platform.flagStorage.setItem(key, value);
  }
  return launchApp(platform);
};

test('the released files open with their PIN and show the same balance', async () => {
  await launchUpgradedApp();

  await enterPin(EXPECTED.pin);

  expect(getFigure('إجمالي المتبقي لدى العملاء')).toBe(
    `${formatAmount(EXPECTED.office.remaining)} ر.س`,
  );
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
