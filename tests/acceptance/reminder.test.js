import {
  buildExpense,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
} from '~tests/support/factories';
import {openClient} from '~tests/support/flows';
import {normalizeText, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {doubleTap, leaveAppFor, press} from '~tests/support/user';

const DAY_MS = 24 * 3_600_000;

const openOwingClient = async settings => {
  const ledger = buildLedger({
    settings,
    projects: [
      buildProject(),
      buildProject({id: 'project-2', name: 'مسجد', progress: 10}),
      buildProject({id: 'project-3', name: 'مدرسة'}),
    ],
    instalments: [buildInstalment({dueDate: '2026-11-15'})],
    payments: [buildPayment({amount: 5_000_00})],
    expenses: [buildExpense({isRecharged: true, description: 'رسوم الرخصة'})],
  });
  const platform = await renderApp({ledger});
  await openClient();
  return platform;
};

const readSharedLines = ({shareSheet}) =>
  shareSheet.sharedItems[0].text.split('\n').map(normalizeText);

const readReminderDate = async platform =>
  (await readSavedLedger(platform)).clients[0].lastReminderDate;

test('names the total, and each item with its date', async () => {
  const platform = await openOwingClient();

  await press('إرسال تذكير');

  expect(readSharedLines(platform).filter(line => line.includes('ر.س'))).toEqual([
    'نودّ تذكيركم بلطف بأن المستحق حتى اليوم هو 27,000 ر.س، وتفصيله:',
    '• فيلا الياسمين، دفعة مقدمة (الباقي)، 15 نوفمبر 2026: 15,000 ر.س',
    '• فيلا الياسمين، رسوم الرخصة، 6 يناير 2027: 2,000 ر.س',
    '• مسجد، أعمال منجزة لم تُحصَّل: 10,000 ر.س',
  ]);
});

test('gives the bank details', async () => {
  const platform = await openOwingClient({
    bankName: 'مصرف الراجحي',
    iban: 'SA0380000000608010167519',
  });

  await press('إرسال تذكير');

  expect(readSharedLines(platform)).toEqual(
    expect.arrayContaining(['البنك: مصرف الراجحي', 'SA03 8000 0000 6080 1016 7519']),
  );
});

test('mentions no bank when the office has none', async () => {
  const platform = await openOwingClient();

  await press('إرسال تذكير');

  expect(readSharedLines(platform).join()).not.toMatch(/البنك|الآيبان/);
});

test('is remembered on the following days', async () => {
  await openOwingClient();

  await press('إرسال تذكير');
  await leaveAppFor(6 * DAY_MS);

  expect(queryText('آخر تذكير قبل 6 أيام')).toBeOnTheScreen();
});

test.each([
  ['shared', '2027-01-10'],
  ['cancelled', undefined],
])('a share whose outcome is %s stores the date %s', async (outcome, expectedDate) => {
  const platform = await openOwingClient();
  platform.shareSheet.shareText.mockResolvedValueOnce({outcome});

  await press('إرسال تذكير');

  expect(await readReminderDate(platform)).toBe(expectedDate);
});

test('a failed share stores no date', async () => {
  const platform = await openOwingClient();
  platform.shareSheet.shareText.mockRejectedValueOnce(new Error('No activity for the intent'));

  await press('إرسال تذكير');

  expect(await readReminderDate(platform)).toBeUndefined();
});

test.each([
  ['أرسلته', '2027-01-10'],
  ['لم أرسله', undefined],
])('after an unknown outcome, the answer %s stores the date %s', async (answer, expectedDate) => {
  const platform = await openOwingClient();
  platform.shareSheet.shareText.mockResolvedValueOnce({outcome: 'unknown'});

  await press('إرسال تذكير', answer);

  expect(await readReminderDate(platform)).toBe(expectedDate);
});

test('a double tap shares it once', async () => {
  const platform = await openOwingClient();

  await doubleTap('إرسال تذكير');

  expect(platform.shareSheet.sharedItems).toHaveLength(1);
});
