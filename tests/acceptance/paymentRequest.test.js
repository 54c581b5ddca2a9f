import {sharePages} from '~tests/support/documents';
import {buildInstalment, buildLedger, buildPayment, buildProject} from '~tests/support/factories';
import {openClient, openProject} from '~tests/support/flows';
import {getFigure, queryAllByName, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {press} from '~tests/support/user';

const ledger = buildLedger({
  settings: {bankName: 'بنك الرياض', iban: 'SA0380000000608010167519'},
  instalments: [
    buildInstalment({id: 'first', name: 'مقدم', amount: 40_000_00, dueDate: '2026-12-01'}),
    buildInstalment({id: 'second', name: 'الفكرة', amount: 25_000_00, dueDate: '2027-01-03'}),
    buildInstalment({id: 'third', name: 'الرخصة', amount: 35_000_00, dueDate: '2027-06-01'}),
  ],
  payments: [buildPayment()],
});

const openRequest = async (changes = {}) => {
  const platform = await renderApp({ledger: {...ledger, ...changes}});
  await openClient();
  await press('مطالبة مالية');
  return platform;
};

test('the screen has the amount due, in figures and in words', async () => {
  await openRequest();

  expect(getFigure('المبلغ المطلوب')).toBe('35,000 ر.س');
  expect(queryText('فقط خمسة وثلاثون ألف ريال سعودي لا غير')).toBeOnTheScreen();
});

test('the PDF lists only what is due, with its dates and total', async () => {
  const [page] = await sharePages(await openRequest());

  expect(page).toContain(
    'المبلغ مقدم (الباقي) فيلا الياسمين 1 ديسمبر 2026 10,000 الفكرة فيلا الياسمين 3 يناير 2027 25,000 الإجمالي 35,000',
  );
});

test('the PDF has the words, the bank details and the disclaimer', async () => {
  const [page] = await sharePages(await openRequest());

  expect(page).toMatch(
    /خمسة وثلاثون ألف.*بنك الرياض SA03 8000 0000 6080 1016 7519.*وليست فاتورة ضريبية/,
  );
});

test("the PDF deducts and mentions the client's credit in another project", async () => {
  const platform = await openRequest({
    projects: [buildProject(), buildProject({id: 'project-2', name: 'مسجد', contractValue: 0})],
    payments: [buildPayment(), buildPayment({id: 'extra', projectId: 'project-2', amount: 500_00})],
  });

  const [page] = await sharePages(platform);

  expect(page).toContain('الإجمالي 34,500 وذلك بعد خصم رصيدكم لدينا، وهو 500 ر.س.');
});

/** The request opens while the payment is deleted, and the undo settles it. */
const openSettledRequest = async () => {
  await renderApp({ledger: {...ledger, payments: [buildPayment({amount: 65_000_00})]}});
  await openProject();
  await press('نقدًا', 'حذف الدفعة', 'حذف الدفعة', 'مكتب الريان', 'مطالبة مالية', 'تراجع');
};

test('with nothing due, there is no file to share', async () => {
  await openSettledRequest();

  expect(queryAllByName('مشاركة الملف')).toEqual([]);
});

test('with nothing due, the statement is offered', async () => {
  await openSettledRequest();

  await press('عرض كشف الحساب');

  expect(getFigure('المتبقي على العميل')).toBe('35,000 ر.س');
});

test.each([
  ['shared', [], '2027-01-10'],
  ['cancelled', [], undefined],
  ['unknown', ['أرسلته'], '2027-01-10'],
  ['unknown', ['لم أرسله'], undefined],
])(
  'the outcome %s and the answers %j store the reminder date %s',
  async (outcome, answers, expectedDate) => {
    const platform = await openRequest();
    platform.shareSheet.shareFile.mockResolvedValueOnce({outcome});

    await press('مشاركة الملف', ...answers);

    expect((await readSavedLedger(platform)).clients[0].lastReminderDate).toBe(expectedDate);
  },
);
