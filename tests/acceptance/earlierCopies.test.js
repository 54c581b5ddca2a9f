import {formatTimestamp} from '~formatting/timestamps';
import {createLedgerRepository} from '~services/ledgerRepository';
import {buildLedger, buildPayment, NOW} from '~tests/support/factories';
import {readBackupFixture} from '~tests/support/fixtures';
import {
  DASHBOARD_LABEL,
  getFigure,
  getLabel,
  listLabels,
  normalizeText,
  queryText,
} from '~tests/support/queries';
import {
  createSeededPlatform,
  launchApp,
  readSavedLedger,
  renderApp,
  restartApp,
} from '~tests/support/renderApp';
import {enterPin, pickFile, press, type} from '~tests/support/user';

const HOUR_MS = 3_600_000;

const getCopyTitle = () => normalizeText(formatTimestamp(NOW));

/** A copy with a payment of 30,000, and an hour later a ledger with none and with `settings`. */
const renderAppWithCopy = async settings => {
  const platform = await createSeededPlatform({ledger: buildLedger({payments: [buildPayment()]})});
  jest.advanceTimersByTime(HOUR_MS);
  await createLedgerRepository(platform.fileSystem).saveLedger(buildLedger({settings}));
  return launchApp(platform);
};

const openCopies = () => press('الإعدادات', 'النسخ السابقة');

const restoreCopy = async () => {
  await openCopies();
  await press(getCopyTitle(), 'استعادة النسخة');
};

const findCopyPath = ({fileSystem}) => [...fileSystem.files.keys()].find(path => /copy/.test(path));

test('a new ledger has no copies yet', async () => {
  await renderApp();

  await openCopies();

  expect(queryText('لا نسخ سابقة بعد')).toBeOnTheScreen();
});

test('a copy shows its time and totals', async () => {
  await renderAppWithCopy();

  await openCopies();

  expect(getLabel(getCopyTitle())).toMatch(/30,000 ر\.س.* 0 ر\.س$/);
});

test('a damaged copy is not listed', async () => {
  const platform = await renderAppWithCopy();
  platform.fileSystem.files.set(findCopyPath(platform), '');

  await openCopies();

  expect(queryText('لا نسخ سابقة بعد')).toBeOnTheScreen();
});

test('a copy is listed while an older one is still being read', async () => {
  const platform = await renderAppWithCopy();
  const oldestPath = findCopyPath(platform);
  await createLedgerRepository(platform.fileSystem).saveLedger(buildLedger());
  const {readFile} = platform.fileSystem;
  platform.fileSystem.readFile = path =>
    path === oldestPath ? new Promise(() => {}) : readFile(path);

  await openCopies();

  expect(listLabels(/ر\.س$/)).toHaveLength(1);
});

test('a restored copy is the ledger after a restart', async () => {
  const platform = await renderAppWithCopy();

  await restoreCopy();
  await restartApp(platform);

  expect(getFigure(DASHBOARD_LABEL)).toBe('70,000 ر.س');
});

test('a restore keeps the ledger that it replaced as a copy', async () => {
  await renderAppWithCopy();

  await restoreCopy();
  await press('النسخ السابقة');

  expect(listLabels(/قبل الاستبدال/)).toEqual([expect.stringMatching(/ 0 ر\.س.* 0 ر\.س$/)]);
});

test('a restore keeps a PIN that was set after the copy', async () => {
  const platform = await renderAppWithCopy();
  await press('الإعدادات', 'رمز الدخول');
  await type('الرمز (4 إلى 6 أرقام)', '4321');
  await type('تأكيد الرمز', '4321');
  await press('تفعيل الرمز');

  await restoreCopy();
  await restartApp(platform);
  await enterPin('4321');

  expect(getFigure(DASHBOARD_LABEL)).toBe('70,000 ر.س');
});

test('a restore lowers neither the receipt nor the refund counter', async () => {
  const counters = {lastReceiptNumber: 12, lastRefundNumber: 3};
  const platform = await renderAppWithCopy(counters);

  await restoreCopy();

  expect(await readSavedLedger(platform)).toMatchObject({settings: counters, payments: [{}]});
});

test('a restored copy is no backup, so the reminder comes 14 days later', async () => {
  const platform = await renderAppWithCopy();
  await restoreCopy();

  jest.setSystemTime(Date.now() + 14 * 24 * HOUR_MS);
  await restartApp(platform);

  expect(queryText('حان وقت نسخة احتياطية')).toBeOnTheScreen();
});

test('a failed restore keeps the ledger and the preview', async () => {
  const platform = await renderAppWithCopy();
  platform.fileSystem.isFull = true;

  await restoreCopy();

  expect(queryText('استعادة النسخة')).toBeOnTheScreen();
  expect((await readSavedLedger(platform)).payments).toEqual([]);
});

test('the ledger from before an import is marked in the list', async () => {
  const platform = await renderApp();
  await press('الإعدادات');
  await pickFile(platform, 'استيراد نسخة احتياطية', readBackupFixture('accept/minified'));
  await press('استبدال البيانات');

  await press('النسخ السابقة');

  expect(getLabel(getCopyTitle())).toContain('قبل الاستبدال');
});
