import {createLargeLedger} from '~dev/data/largeLedger';
import {serializeBackup} from '~domain/backup';
import {
  buildClient,
  buildExpense,
  buildLedger,
  buildPayment,
  buildProject,
} from '~tests/support/factories';
import {addPayment, openClient, openProject} from '~tests/support/flows';
import {getFigure, queryAllByName, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp, restartApp} from '~tests/support/renderApp';
import {choose, pickFile, press, type} from '~tests/support/user';

const MARKUP = '<b>&"';
const ESCAPED_MARKUP = '&lt;b&gt;&amp;&quot;';

const issueNewReceipt = async () => {
  await addPayment({amount: '1500.50'});
  await press('سند قبض');
};

const shareDocument = async platform => {
  await press('مشاركة الملف');
  return platform.shareSheet.sharedItems.at(-1);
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
    const platform = await renderApp({ledger: issuedLedger});
    await openProject();
    await press('نقدًا');
    await type('المبلغ', '5');

    await press('حفظ الدفعة');

    expect(queryText('صدر لهذه الدفعة سند رقم 0007')).toBeOnTheScreen();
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
    const platform = await renderApp({ledger: {...issuedLedger, clients}});
    await openProject();
    await press('تعديل المشروع');
    await choose('العميل', 'نورة');

    await press('حفظ المشروع');

    expect(queryText('صدرت سندات قبض لهذا المشروع')).toBeOnTheScreen();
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

describe('a statement', () => {
  const ledger = buildLedger({
    projects: [
      buildProject(),
      buildProject({id: 'project-2', name: 'مسجد', contractValue: 5_000_00}),
    ],
    payments: [buildPayment()],
    expenses: [buildExpense({amount: 4_321_00, description: 'مصروف داخلي'})],
  });

  test('of a client closes at the remaining balance', async () => {
    await renderApp({ledger});
    await openClient();
    const remaining = getFigure('المتبقي لدى العميل');

    await press('كشف حساب');

    expect([getFigure('الرصيد الختامي'), remaining]).toEqual(['75,000 ر.س', '75,000 ر.س']);
  });

  test('of a project leaves the other projects out', async () => {
    await renderApp({ledger});
    await openProject();

    await press('كشف حساب');

    expect(getFigure('الرصيد الختامي')).toBe('70,000 ر.س');
  });

  test('for a period opens with the earlier balance', async () => {
    await renderApp({ledger});
    await openClient();

    await press('كشف حساب', 'كل الأشهر', 'هذه السنة', 'تطبيق');

    expect(getFigure('الرصيد الافتتاحي')).toBe('105,000 ر.س');
  });

  test('for a past period does not call its balance what the client owes', async () => {
    await renderApp({ledger});
    await openClient();

    await press('كشف حساب', 'كل الأشهر', 'السنة الماضية', 'تطبيق');

    expect(getFigure('الرصيد في نهاية الفترة')).toBe('105,000 ر.س');
    expect(queryText('المتبقي على العميل')).toBeNull();
  });

  test('holds no expense', async () => {
    const platform = await renderApp({ledger});
    await openClient();
    await press('كشف حساب');

    const {text} = await shareDocument(platform);

    expect(text).toContain('75,000');
    expect(text).not.toMatch(/4,321|مصروف|طباعة/);
  });

  test('repeats the table header on each page', async () => {
    const largeLedger = createLargeLedger({today: '2027-01-10', entryCount: 60});
    const payments = Array.from({length: 36}, (_, index) => ({
      ...largeLedger.payments[0],
      id: `${index}`,
    }));
    const platform = await renderApp({ledger: {...largeLedger, payments}});
    await openClient(largeLedger.clients[0].name);
    await press('كشف حساب');

    const {text} = await shareDocument(platform);

    expect(text).toContain('صفحة 3 من 3');
    expect(text.match(/<thead>/g)).toHaveLength(3);
  });
});

test.each([
  ['receipt', ['شيك رقم <b>&"', 'إصدار سند قبض'], 8],
  ['statement', ['كشف حساب'], 9],
])('every text that the user typed is escaped in a %s', async (_name, controls, expectedCount) => {
  const platform = await renderApp({
    ledger: buildLedger({
      settings: {
        officeName: MARKUP,
        officePhone: MARKUP,
        officeAddress: MARKUP,
        registrationNumber: MARKUP,
      },
      clients: [buildClient({name: MARKUP})],
      projects: [buildProject({name: MARKUP})],
      payments: [buildPayment({method: 'cheque', chequeNumber: MARKUP, note: MARKUP})],
    }),
  });
  await openProject(MARKUP);
  await press(...controls);

  const {text} = await shareDocument(platform);

  expect(text).not.toContain(MARKUP);
  expect(text.split(ESCAPED_MARKUP).length - 1).toBe(expectedCount);
});
