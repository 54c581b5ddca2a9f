import {shareDocument, sharePages} from '~tests/support/documents';
import {
  buildAdjustment,
  buildClient,
  buildExpense,
  buildLedger,
  buildPayment,
  buildProject,
} from '~tests/support/factories';
import {openClient, openProject} from '~tests/support/flows';
import {getFigure, queryText} from '~tests/support/queries';
import {renderApp} from '~tests/support/renderApp';
import {press} from '~tests/support/user';

const openStatement = async ledger => {
  const platform = await renderApp({ledger});
  await openClient();
  await press('كشف حساب');
  return platform;
};

describe('with two projects', () => {
  const ledger = buildLedger({
    projects: [
      buildProject(),
      buildProject({id: 'project-2', name: 'مسجد', contractValue: 5_000_00}),
    ],
    payments: [buildPayment()],
    expenses: [buildExpense({amount: 4_321_00, description: 'مصروف داخلي'})],
  });

  test("a client's statement closes at the remaining balance", async () => {
    await openStatement(ledger);

    expect(getFigure('المتبقي على العميل')).toBe('75,000 ر.س');
  });

  test("a project's statement leaves the other project out", async () => {
    await renderApp({ledger});
    await openProject();

    await press('المزيد', 'كشف حساب');

    expect(getFigure('المتبقي على العميل')).toBe('70,000 ر.س');
  });

  test('a period opens with the earlier balance', async () => {
    await openStatement(ledger);

    await press('كل الأشهر', 'هذه السنة', 'تطبيق');

    expect(getFigure('الرصيد الافتتاحي')).toBe('105,000 ر.س');
  });

  test("a past period's balance is not called what the client owes", async () => {
    await openStatement(ledger);

    await press('كل الأشهر', 'السنة الماضية', 'تطبيق');

    expect(getFigure('الرصيد في نهاية الفترة')).toBe('105,000 ر.س');
    expect(queryText('المتبقي على العميل')).toBeNull();
  });

  test('the PDF holds no expense of the office', async () => {
    const [page] = await sharePages(await openStatement(ledger));

    expect(page).toContain('75,000');
    expect(page).not.toMatch(/4,321|مصروف|طباعة/);
  });
});

test("a project's amount due is after the client's credit in another project", async () => {
  await renderApp({
    ledger: buildLedger({
      projects: [
        buildProject({progress: 100}),
        buildProject({id: 'project-2', name: 'مسجد', contractValue: 5_000_00}),
      ],
      payments: [buildPayment({projectId: 'project-2'})],
    }),
  });
  await openProject();

  await press('المزيد', 'كشف حساب');

  expect(getFigure('منه مستحق الآن')).toBe('75,000 ر.س');
});

describe('with every line type', () => {
  const buildEntry = (day, amount, fields) => ({
    id: `entry-${day}`,
    date: `2027-01-0${day}`,
    amount,
    ...fields,
  });
  const cheque = {method: 'cheque', chequeNumber: '77'};
  const ledger = buildLedger({
    settings: {bankName: 'بنك الرياض', iban: 'SA0380000000608010167519'},
    projects: [buildProject({progress: 50})],
    adjustments: [
      buildAdjustment(buildEntry(3, 4_000_00, {type: 'addition', note: 'ملحق'})),
      buildAdjustment(buildEntry(4, 2_000_00, {type: 'discount', note: null})),
      buildAdjustment(buildEntry(5, 1_000_00, {type: 'cancellation', note: null})),
    ],
    expenses: [buildExpense(buildEntry(6, 600_00, {isRecharged: true, description: 'رخصة'}))],
    payments: [
      buildPayment(buildEntry(1, 10_000_00, {type: 'opening', method: null})),
      buildPayment(buildEntry(2, 20_000_00, {note: 'دفعة مقدمة', receiptNumber: 3})),
      buildPayment(buildEntry(7, 7_000_00, {...cheque, chequeStatus: 'bounced'})),
      buildPayment(buildEntry(8, 800_00, {type: 'refund', receiptNumber: 1})),
      buildPayment(buildEntry(9, 9_000_00, {...cheque, chequeStatus: 'pending'})),
    ],
  });

  test.each([
    'قيمة العقد 100,000 100,000',
    'المدفوع سابقًا 10,000 90,000',
    'سند 0003 دفعة مقدمة نقدًا 20,000 70,000',
    'أعمال إضافية: ملحق 4,000 74,000',
    'خصم 2,000 72,000',
    'إلغاء المتبقي 1,000 71,000',
    'رخصة دُفعت نيابة عنكم 600 71,600',
    'شيك مرتجع بمبلغ 7,000 شيك رقم 77 71,600',
    'سند صرف 0001 ردّ مبلغ نقدًا 800 72,400',
  ])('the PDF has the row "%s"', async expectedRow => {
    const pages = await sharePages(await openStatement(ledger));

    expect(pages.join(' ')).toContain(expectedRow);
  });

  test('pending cheques, the amount due and the bank details follow the table', async () => {
    const pages = await sharePages(await openStatement(ledger));

    expect(pages.join(' ')).toMatch(
      /الرصيد الختامي.*شيكات تحت التحصيل.*9,000.*المستحق الآن.*13,400.*بنك الرياض SA03 8000/,
    );
  });

  test("the screen has a payment's note and receipt number", async () => {
    await openStatement(ledger);

    expect(queryText('دفعة مقدمة')).toBeOnTheScreen();
    expect(queryText('2 يناير 2027، نقدًا، سند 0003')).toBeOnTheScreen();
  });
});

describe('with a future-dated payment', () => {
  const ledger = buildLedger({payments: [buildPayment({date: '2027-02-01'})]});
  const notice = 'يشمل الرصيد حركة واحدة بتاريخ لاحق لتاريخ الكشف.';

  test('the screen marks and mentions it', async () => {
    await openStatement(ledger);

    expect(queryText('بتاريخ لاحق')).toBeOnTheScreen();
    expect(queryText(notice)).toBeOnTheScreen();
  });

  test('the PDF marks and mentions it', async () => {
    const [page] = await sharePages(await openStatement(ledger));

    expect(page).toContain('دفعة، نقدًا بتاريخ لاحق');
    expect(page).toContain(notice);
  });
});

describe('with a credit balance', () => {
  const ledger = buildLedger({payments: [buildPayment({amount: 105_000_00})]});

  test('the screen labels it and shows no sign', async () => {
    await openStatement(ledger);

    expect(getFigure('رصيد لصالح العميل')).toBe('5,000 ر.س');
  });

  test('the PDF labels it and shows no sign', async () => {
    const [page] = await sharePages(await openStatement(ledger));

    expect(page).toContain('105,000 5,000 لصالح العميل');
    expect(page).not.toMatch(/[-−]5,000/);
  });
});

test("a later page starts with the client's name, the header and the last balance", async () => {
  const payments = Array.from({length: 30}, (_, index) =>
    buildPayment({id: `payment-${index}`, amount: 1_000_00}),
  );

  const [first, second] = await sharePages(await openStatement(buildLedger({payments})));

  const [, lastBalance] = first.match(/([\d,]+) صفحة 1 من 2$/);
  expect(second).toMatch(
    new RegExp(`^كشف حساب، مكتب الريان.*البيان.*رصيد منقول من الصفحة السابقة ${lastBalance} `),
  );
});

test("two clients' statements of one day have distinct ASCII file names", async () => {
  const clients = [buildClient(), buildClient({id: 'client-2', name: 'Noura'})];
  const projects = [buildProject(), buildProject({id: 'project-2', clientId: 'client-2'})];
  const platform = await openStatement(buildLedger({clients, projects}));
  const first = await shareDocument(platform);
  await press('رجوع', 'رجوع', 'Noura', 'كشف حساب');

  const second = await shareDocument(platform);

  expect(second.name).toMatch(/^statement-2027-01-10-[0-9a-f]{6}\.pdf$/);
  expect(second.name).not.toBe(first.name);
});

test('the PDF names a fallback for its embedded font', async () => {
  const {text} = await shareDocument(await openStatement(buildLedger()));

  expect(text).toMatch(/Document,\s+system-ui,\s+sans-serif/);
});
