import {serializeBackup} from '~domain/backup';
import {shareDocument} from '~tests/support/documents';
import {
  buildClient,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
} from '~tests/support/factories';
import {addPayment, openProject} from '~tests/support/flows';
import {queryAllByName, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp, restartApp} from '~tests/support/renderApp';
import {chooseOption, pickFile, press, type} from '~tests/support/user';

const MARKUP = '<b>&"';
const ESCAPED_MARKUP = '&lt;b&gt;&amp;&quot;';

const issueNewReceipt = async () => {
  await addPayment({amount: '1500.50'});
  await press('سند قبض');
};

describe('a receipt', () => {
  const issuedLedger = buildLedger({
    settings: {lastReceiptNumber: 7},
    payments: [buildPayment({receiptNumber: 7})],
  });

  test('opens from the toast with its number and the amount in words', async () => {
    await renderApp();

    await issueNewReceipt();

    expect(queryText('رقم 0001')).toBeOnTheScreen();
    expect(queryText('فقط ألف وخمسمائة ريال سعودي وخمسون هللة لا غير')).toBeOnTheScreen();
  });

  test('is shared as a PDF with every required line', async () => {
    const platform = await renderApp({
      ledger: buildLedger({
        settings: {officePhone: '0110', officeAddress: 'طريق العليا', registrationNumber: '1010'},
        payments: [buildPayment({method: 'cheque', chequeNumber: '5521', note: 'عربون'})],
      }),
    });
    await openProject();
    await press('شيك رقم 5521', 'إصدار سند قبض');

    const {name, mimeType, text} = await shareDocument(platform);

    expect([name, mimeType]).toEqual(['receipt-0001.pdf', 'application/pdf']);
    const expectedTexts = [
      'مكتب الأفق',
      'طريق العليا',
      '0110',
      '1010',
      'رقم 0001',
      '5 يناير 2027',
      'مكتب الريان',
      '30,000',
      'ثلاثون ألف',
      'شيك',
      '5521',
      'فيلا الياسمين',
      'عربون',
      'توقيع المستلم',
      'وليس فاتورة ضريبية',
    ];
    expect(expectedTexts.filter(expected => !text.includes(expected))).toEqual([]);
  });

  test('keeps its number when opened again', async () => {
    const platform = await renderApp({ledger: issuedLedger});
    await openProject();

    await press('نقدًا', 'عرض سند القبض رقم 0007');

    expect(queryText('رقم 0007')).toBeOnTheScreen();
    expect((await readSavedLedger(platform)).settings.lastReceiptNumber).toBe(7);
  });

  test('is withheld while its payment has unsaved changes', async () => {
    await renderApp({ledger: issuedLedger});
    await openProject();
    await press('نقدًا');

    await type('المبلغ', '5');

    expect(queryAllByName('عرض سند القبض رقم 0007')).toEqual([]);
  });

  test('is not shown when its number cannot be saved', async () => {
    const platform = await renderApp();
    await addPayment({amount: '1'});
    platform.fileSystem.isFull = true;

    await press('سند قبض');

    expect(queryText('رقم 0001')).toBeNull();
    expect(queryText('تعذّر الحفظ')).toBeOnTheScreen();
  });

  test('is mentioned before its payment is edited', async () => {
    await renderApp({ledger: issuedLedger});
    await openProject();
    await press('نقدًا');
    await type('المبلغ', '5');

    await press('حفظ الدفعة');

    expect(queryText('صدر لهذه الدفعة سند رقم 0007')).toBeOnTheScreen();
  });

  test('keeps its number when the edit is confirmed', async () => {
    const platform = await renderApp({ledger: issuedLedger});
    await openProject();
    await press('نقدًا');
    await type('المبلغ', '5');

    await press('حفظ الدفعة');
    await press('حفظ التعديل');

    expect((await readSavedLedger(platform)).payments).toMatchObject([
      {amount: 500, receiptNumber: 7},
    ]);
  });

  test('is mentioned before its payment is deleted', async () => {
    await renderApp({ledger: issuedLedger});
    await openProject();

    await press('نقدًا', 'حذف الدفعة');

    expect(queryText(/^صدر لها سند قبض رقم 0007/)).toBeOnTheScreen();
  });

  test('is mentioned before its project moves to another client', async () => {
    const clients = [buildClient(), buildClient({id: 'client-2', name: 'نورة'})];
    await renderApp({ledger: {...issuedLedger, clients}});
    await openProject();
    await press('تعديل المشروع');
    await chooseOption('العميل', 'نورة');

    await press('حفظ المشروع');

    expect(queryText('نقل المشروع إلى عميل آخر؟')).toBeOnTheScreen();
  });

  test('does not block a confirmed move of its project', async () => {
    const clients = [buildClient(), buildClient({id: 'client-2', name: 'نورة'})];
    const platform = await renderApp({ledger: {...issuedLedger, clients}});
    await openProject();
    await press('تعديل المشروع');
    await chooseOption('العميل', 'نورة');

    await press('حفظ المشروع');
    await press('نقل المشروع');

    expect((await readSavedLedger(platform)).projects[0].clientId).toBe('client-2');
  });

  test('number is not reused after a delete', async () => {
    await renderApp({ledger: issuedLedger});
    await openProject();
    await press('نقدًا', 'حذف الدفعة', 'حذف الدفعة');

    await issueNewReceipt();

    expect(queryText('رقم 0008')).toBeOnTheScreen();
  });

  test('number is not reused after importing an older backup', async () => {
    const platform = await renderApp({ledger: issuedLedger});
    await press('الإعدادات');
    await pickFile(platform, 'استيراد نسخة احتياطية', serializeBackup(buildLedger()));
    await press('استبدال البيانات', 'الرئيسية');

    await issueNewReceipt();

    expect(queryText('رقم 0008')).toBeOnTheScreen();
  });

  test('number is not reused after a recovery loses the save that issued it', async () => {
    const platform = await renderApp();
    await issueNewReceipt();
    platform.fileSystem.files.set('/data/ledger.json', '');
    await restartApp(platform);
    await press('حسنًا');

    await issueNewReceipt();

    expect(queryText('رقم 0002')).toBeOnTheScreen();
  });

  test('that cannot be rendered shows an error', async () => {
    const platform = await renderApp();
    await issueNewReceipt();
    platform.pdfRenderer.renderPdf = () => Promise.reject(new Error('Conversion failed'));

    await press('مشاركة الملف');

    expect(queryText(/^تعذّر تجهيز الملف/)).toBeOnTheScreen();
  });
});

describe('the receipt of a cheque', () => {
  const openReceipt = async fields => {
    const cheque = {method: 'cheque', date: '2027-03-01', receivedDate: '2027-01-04', ...fields};
    const platform = await renderApp({ledger: buildLedger({payments: [buildPayment(cheque)]})});
    await openProject();
    await press('شيك', 'إصدار سند قبض');
    return platform;
  };

  test('is dated the day it was received, and names the date of the cheque', async () => {
    const {text} = await shareDocument(await openReceipt({chequeStatus: 'pending'}));

    expect(text).toMatch(/4 يناير 2027.*<\/header>.*تاريخ الشيك.*1 مارس 2027/s);
  });

  test('states that it bounced, on screen and in the PDF', async () => {
    const platform = await openReceipt({chequeStatus: 'bounced'});

    expect(queryText(/^ارتجع هذا الشيك/)).toBeOnTheScreen();
    expect((await shareDocument(platform)).text).toContain('ارتجع هذا الشيك');
  });
});

test('a refund has a voucher with its own number, title and file name', async () => {
  const refund = buildPayment({id: 'refund-1', type: 'refund', amount: 500_00});
  const platform = await renderApp({
    ledger: buildLedger({settings: {lastReceiptNumber: 7}, payments: [buildPayment(), refund]}),
  });
  await openProject();
  await press('ردّ مبلغ', 'إصدار سند صرف');

  const {name, text} = await shareDocument(platform);

  expect(name).toBe('voucher-0001.pdf');
  expect(text).toMatch(/سند صرف.*صرفنا إلى/s);
  expect(text).not.toMatch(/سند قبض|استلمنا من/);
});

test.each([
  [1500, true],
  [0, false],
])('with vatRate %i, that a document has the tax number is %s', async (vatRate, isExpected) => {
  const platform = await renderApp({
    ledger: buildLedger({settings: {vatRate, vatNumber: '300123456700003'}}),
  });
  await issueNewReceipt();

  const {text} = await shareDocument(platform);

  expect(text.includes('300123456700003')).toBe(isExpected);
});

test.each([
  ['receipt', ['شيك رقم <b>&"', 'إصدار سند قبض'], 9],
  ['statement', ['المزيد', 'كشف حساب'], 10],
  ['payment request', [MARKUP, 'مطالبة مالية'], 9],
])('every text that the user typed is escaped in a %s', async (_name, controls, expectedCount) => {
  const platform = await renderApp({
    ledger: buildLedger({
      settings: {
        officeName: MARKUP,
        officePhone: MARKUP,
        officeAddress: MARKUP,
        registrationNumber: MARKUP,
        vatRate: 1500,
        vatNumber: MARKUP,
        bankName: MARKUP,
      },
      clients: [buildClient({name: MARKUP})],
      projects: [buildProject({name: `${MARKUP}2`})],
      instalments: [buildInstalment({name: MARKUP, amount: 50_000_00, dueDate: '2027-01-01'})],
      payments: [buildPayment({method: 'cheque', chequeNumber: MARKUP, note: MARKUP})],
    }),
  });
  await openProject(`${MARKUP}2`);
  await press(...controls);

  const {text} = await shareDocument(platform);

  expect(text).not.toContain(MARKUP);
  expect(text.split(ESCAPED_MARKUP).length - 1).toBe(expectedCount);
});
