import {Linking} from 'react-native';

import {
  buildClient,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
} from '~tests/support/factories';
import {readQuarter} from '~tests/support/fixtures';
import {getByName, getFigure, getLabel, listLabels, queryText} from '~tests/support/queries';
import {renderApp} from '~tests/support/renderApp';
import {advanceTime, press, type} from '~tests/support/user';

const openCollections = async (ledger, ...tabNames) => {
  const platform = await renderApp({ledger});
  await press('المستحق الآن', ...tabNames);
  return platform;
};

const openQuarter = (...tabNames) => {
  const {ledger, expected} = readQuarter();
  jest.setSystemTime(new Date(`${expected.today}T09:00:00Z`));
  return openCollections(ledger, ...tabNames);
};

const buildCheque = overrides =>
  buildPayment({method: 'cheque', chequeStatus: 'pending', amount: 5_000_00, ...overrides});

const buildMonthlyInstalments = dates =>
  dates.map((dueDate, index) =>
    buildInstalment({id: dueDate, name: `الشهر ${index + 1}`, amount: 5_000_00, dueDate}),
  );

describe('due', () => {
  test('shows the total and its overdue part', async () => {
    await openQuarter();

    expect(getFigure('المستحق الآن')).toBe('70,900 ر.س');
    expect(queryText('منه 52,500 ر.س متأخر')).toBeOnTheScreen();
  });

  test('lists the clients, the longest overdue first', async () => {
    await openQuarter();

    expect(listLabels(/آخر دفعة/)).toEqual([
      'شركة الديار، 41,000 ر.س، متأخر 57 يومًا، آخر دفعة 5 أكتوبر 2026',
      'سلطان القحطاني، 11,500 ر.س، متأخر 41 يومًا، آخر دفعة 6 أكتوبر 2026',
      'مدارس الرواد، 18,400 ر.س، مستحق، آخر دفعة 20 ديسمبر 2026',
    ]);
  });

  test("marks a client overdue whose overdue amount is today's refund", async () => {
    const refund = buildPayment({type: 'refund', amount: 500_00, date: '2027-01-10'});

    await openCollections(buildLedger({payments: [refund]}));

    expect(queryText('منه 500 ر.س متأخر')).toBeOnTheScreen();
    expect(getLabel('مكتب الريان')).toContain('500 ر.س، متأخر،');
  });

  test('names what each amount is for', async () => {
    await openQuarter();

    expect(listLabels(/^إشراف عمارة الملقا/)).toEqual([
      'إشراف عمارة الملقا، الشهر 3، 5,750 ر.س',
      'إشراف عمارة الملقا، الشهر 4، 5,750 ر.س',
    ]);
  });

  test("shows a client's credit as a deduction from their uncollected work", async () => {
    await openQuarter();

    expect(getLabel('مظلات الساحة')).toBe('مظلات الساحة، أعمال منجزة لم تُحصَّل، 18,400 ر.س');
    expect(queryText(/^بعد خصم 4,600 ر.س/)).toBeOnTheScreen();
  });

  test('sums the rest of a long list in one line, which expands', async () => {
    const dates = ['2026-09-01', '2026-10-01', '2026-11-01', '2026-12-01', '2027-01-01'];
    await openCollections(buildLedger({instalments: buildMonthlyInstalments(dates)}));

    await press('3 بنود أخرى، 15,000 ر.س');

    expect(listLabels(/، الشهر \d/)).toHaveLength(5);
  });

  test('has no call button for a client without a phone number', async () => {
    await openQuarter();

    expect(listLabels(/^اتصال/)).toEqual([]);
  });

  test('dials an international number without its national prefix', async () => {
    Linking.openURL.mockResolvedValueOnce();
    await openCollections(
      buildLedger({
        clients: [buildClient({phone: '+966 (0)50 123 4567'})],
        projects: [buildProject({progress: 50})],
      }),
    );

    await press('اتصال');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+966501234567');
  });

  test('drops a client once their payment is added', async () => {
    await openCollections(buildLedger({projects: [buildProject({progress: 50})]}));

    await press('دفعة');
    await type('المبلغ', '50000');
    await press('حفظ الدفعة');

    expect(queryText('لا مستحقات اليوم')).toBeOnTheScreen();
  });

  test("opens a client's payment request", async () => {
    await openQuarter();

    await press('مطالبة، سلطان القحطاني');

    expect(queryText(/فاتورة ضريبية/)).toBeOnTheScreen();
    expect(queryText('11,500 ر.س')).toBeOnTheScreen();
  });

  test("opens a client's page", async () => {
    await openQuarter();

    await press('سلطان القحطاني');

    expect(getFigure('المتبقي لدى العميل')).toBe('63,250 ر.س');
  });

  test('gains an instalment at midnight of its date', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 50));
    await openCollections(buildLedger({instalments: buildMonthlyInstalments(['2027-01-11'])}));
    expect(listLabels(/^(المستحق|القادم) \(/)).toEqual(['المستحق (0)', 'القادم (1)']);

    await advanceTime(11_000);

    expect(listLabels(/^(المستحق|القادم) \(/)).toEqual(['المستحق (1)', 'القادم (0)']);
  });
});

describe('upcoming', () => {
  const instalments = buildMonthlyInstalments(['2027-02-01', '2027-02-20', '2027-03-01']);

  test('totals each month', async () => {
    await openCollections(buildLedger({instalments}), 'القادم (3)');

    expect(['فبراير 2027', 'مارس 2027', 'المتوقع تحصيله'].map(getFigure)).toEqual([
      '10,000 ر.س',
      '5,000 ر.س',
      '15,000 ر.س',
    ]);
  });

  test('lists a cheque in place of the part of the schedule that it covers', async () => {
    const payments = [buildCheque({amount: 7_000_00, date: '2027-02-10'})];

    await openCollections(buildLedger({instalments, payments}), 'القادم (3)');

    expect(listLabels(/ر\.س/).map(label => label.replace(/،.*الريان/, ''))).toEqual([
      'شيك، 7,000 ر.س، 10 فبراير',
      'الشهر 2 (الباقي)، 3,000 ر.س، 20 فبراير',
      'الشهر 3، 5,000 ر.س، 1 مارس',
    ]);
  });

  test('expects a cheque from an earlier month in the current one', async () => {
    const payments = [buildCheque({date: '2026-11-10'})];

    await openCollections(buildLedger({payments}), 'القادم (1)');

    expect(getFigure('يناير 2027')).toBe('5,000 ر.س');
  });

  test("opens an instalment on its project's contract tab", async () => {
    await openCollections(buildLedger({instalments}), 'القادم (3)');

    await press('الشهر 1');

    expect(getByName('العقد')).toBeSelected();
  });
});

describe('cheques', () => {
  const ledger = buildLedger({
    payments: [
      buildCheque({id: 'later', chequeNumber: '3', date: '2027-02-14'}),
      buildCheque({id: 'bounced', chequeNumber: '1', date: '2027-01-01', chequeStatus: 'bounced'}),
      buildCheque({id: 'matured', chequeNumber: '2', date: '2027-01-10'}),
    ],
  });
  const openCheques = async () => {
    await renderApp({ledger});
    await press('شيكات تحت التحصيل');
  };
  const listStatuses = () => listLabels(/^شيك رقم/).map(label => label.replace(/،.*،/, ':'));

  test('are listed with the matured first and the bounced last', async () => {
    await openCheques();

    expect(listStatuses()).toEqual([
      'شيك رقم 2: حلّ موعده',
      'شيك رقم 3: بعد 35 يومًا',
      'شيك رقم 1: مرتجع',
    ]);
  });

  test('a cleared cheque counts as collected', async () => {
    await openCheques();

    await press('تم التحصيل', 'رجوع');

    expect(getFigure('إجمالي المحصّل')).toBe('5,000 ر.س');
  });

  test('a bounced cheque moves to the bounced ones', async () => {
    await openCheques();

    await press('ارتجع');

    expect(listStatuses()).toEqual([
      'شيك رقم 3: بعد 35 يومًا',
      'شيك رقم 2: مرتجع',
      'شيك رقم 1: مرتجع',
    ]);
  });
});
