import {serializeBackup} from '~domain/backup';
import {buildLedger, buildPayment} from '~tests/support/factories';
import {getInput, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {pickFile, press, type} from '~tests/support/user';

const IMPORT = 'استيراد نسخة احتياطية';
const NUMBERING = 'ترقيم السندات';
const NEXT_RECEIPT = 'رقم سند القبض التالي';
const NEXT_REFUND = 'رقم سند الصرف التالي';

const buildNumberedLedger = settings =>
  buildLedger({
    settings: {lastReceiptNumber: 7, ...settings},
    payments: [buildPayment({receiptNumber: 5})],
  });

const openSettings = async (ledger = buildNumberedLedger()) => {
  const platform = await renderApp({ledger});
  await press('الإعدادات');
  return platform;
};

const previewBackup = (platform, settings) =>
  pickFile(platform, IMPORT, serializeBackup(buildNumberedLedger(settings)));

const readCounters = async platform => {
  const {lastReceiptNumber, lastRefundNumber} = (await readSavedLedger(platform)).settings;
  return [lastReceiptNumber, lastRefundNumber];
};

// The flags are ahead of the ledger after a recovery from an earlier file.
const setDeviceCounters = async ({flagStorage}) => {
  await flagStorage.setItem('lastReceiptNumber', '20');
  await flagStorage.setItem('lastRefundNumber', '3');
};

test("a backup carries the phone's highest numbers", async () => {
  const platform = await openSettings();
  await setDeviceCounters(platform);

  await press('تصدير نسخة احتياطية');

  expect(JSON.parse(platform.shareSheet.sharedItems[0].text).settings).toMatchObject({
    lastReceiptNumber: 20,
    lastRefundNumber: 3,
  });
});

describe('a restore', () => {
  test("shows the number after the file's", async () => {
    await previewBackup(await openSettings(), {lastReceiptNumber: 30});

    expect(getInput(NEXT_RECEIPT)).toHaveDisplayValue('31');
  });

  test("shows the number after the phone's when that is higher", async () => {
    const platform = await openSettings();
    await setDeviceCounters(platform);

    await previewBackup(platform);

    expect(getInput(NEXT_RECEIPT)).toHaveDisplayValue('21');
  });

  test('has no refund field until a refund voucher was issued', async () => {
    await previewBackup(await openSettings());

    expect(queryText(NEXT_REFUND)).not.toBeOnTheScreen();
  });

  test('saves raised numbers', async () => {
    const platform = await openSettings();
    await previewBackup(platform, {lastRefundNumber: 2});

    await type(NEXT_RECEIPT, '٤١');
    await type(NEXT_REFUND, '9');
    await press('استبدال البيانات');

    expect(await readCounters(platform)).toEqual([40, 8]);
  });

  test('refuses a number that was issued', async () => {
    await previewBackup(await openSettings());

    await type(NEXT_RECEIPT, '7');
    await press('استبدال البيانات');

    expect(queryText('أقل رقم متاح هو 8')).toBeOnTheScreen();
  });

  test('ignores a counter that would block every receipt', async () => {
    const platform = await openSettings();
    await previewBackup(platform, {lastReceiptNumber: 999_999_999});

    await press('استبدال البيانات');

    expect(await readCounters(platform)).toEqual([7, 0]);
  });
});

describe('Settings', () => {
  const saveNextReceipt = async text => {
    await press(NUMBERING);
    await type(NEXT_RECEIPT, text);
    await press('حفظ');
  };

  test("shows the numbers after the phone's highest", async () => {
    await setDeviceCounters(await openSettings());

    await press(NUMBERING);

    expect(getInput(NEXT_REFUND)).toHaveDisplayValue('4');
  });

  test('raises the next number', async () => {
    const platform = await openSettings();

    await saveNextReceipt('100');

    expect(await readCounters(platform)).toEqual([99, 0]);
  });

  test('corrects a mistyped number after a warning', async () => {
    await openSettings();
    await saveNextReceipt('999999999');

    await saveNextReceipt('8');
    await press('إنقاص الرقم', NUMBERING);

    expect(getInput(NEXT_RECEIPT)).toHaveDisplayValue('8');
  });

  test('keeps the number when the warning is declined', async () => {
    const platform = await openSettings();

    await saveNextReceipt('6');
    await press('إلغاء');

    expect(await readCounters(platform)).toEqual([7, 0]);
  });

  test.each([
    ['5', 'أقل رقم متاح هو 6'],
    ['', 'اكتب رقمًا صحيحًا دون فواصل'],
    ['1.500', 'اكتب رقمًا صحيحًا دون فواصل'],
    ['1000000000', 'رقم السند 9 خانات على الأكثر'],
  ])('refuses the number %j', async (text, expectedError) => {
    await openSettings();

    await saveNextReceipt(text);

    expect(queryText(expectedError)).toBeOnTheScreen();
  });

  test('shows before a change of currency how many receipts it rewrites', async () => {
    const payments = [1, 2, 3, null].map(receiptNumber =>
      buildPayment({id: `payment-${receiptNumber}`, receiptNumber}),
    );
    await openSettings(buildLedger({payments}));

    await press('العملة', 'دينار كويتي');

    expect(queryText(/صدر 3 سندات/)).toBeOnTheScreen();
  });
});
