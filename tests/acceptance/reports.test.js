import {buildCategory, buildExpense, buildLedger, buildPayment} from '~tests/support/factories';
import {readQuarter} from '~tests/support/fixtures';
import {
  getByName,
  getFigure,
  getLabel,
  listLabels,
  queryAllByName,
  queryText,
} from '~tests/support/queries';
import {renderApp} from '~tests/support/renderApp';
import {advanceTime, press, tapElement, type} from '~tests/support/user';

const {ledger: quarterLedger, expected} = readQuarter();

const formatMoney = amount => `${(amount / 100).toLocaleString('en')} ر.س`;

const openReports = async ledger => {
  const platform = await renderApp({ledger});
  await press('التقارير');
  return platform;
};

const openQuarter = async () => {
  const platform = await openReports(quarterLedger);
  await press('الربع الماضي');
  return platform;
};

const openBreakdown = async index => {
  await tapElement(queryAllByName('عرض الكل')[index]);
  await advanceTime();
};

describe('the worked quarter', () => {
  test('shows the expected figures', async () => {
    await openQuarter();

    expect({
      collected: getFigure('المحصّل'),
      projectExpenses: getFigure('مصروفات المشاريع').replace('-', ''),
      officeExpenses: getFigure('مصروفات المكتب').replace('-', ''),
      outputVat: getFigure('المخرجات'),
      inputVat: getFigure('المدخلات'),
      net: getFigure('صافي الربع الرابع 2026'),
    }).toEqual(
      Object.fromEntries(
        Object.entries(expected.report).map(([field, amount]) => [field, formatMoney(amount)]),
      ),
    );
  });

  test.each([
    ['المحصّل', 'المحصّل في الفترة', '106,950'],
    ['مصروفات المشاريع', 'إجمالي مصروفين', '18,000'],
    ['مصروفات المكتب', 'إجمالي 4 مصروفات', '71,250'],
    ['صافي الضريبة', 'صافي الضريبة في الربع الرابع 2026', '10,200'],
    ['المخرجات', 'ضريبة المخرجات في الربع الرابع 2026', '13,950'],
    ['المدخلات', 'ضريبة المدخلات في الربع الرابع 2026', '3,750'],
    ['فيلا الديار', 'الصافي في الربع الرابع 2026', '7,500'],
    ['رواتب', 'إجمالي 3 مصروفات', '54,000'],
  ])('"%s" opens entries whose total is the figure', async (name, totalLabel, total) => {
    await openQuarter();
    expect(getLabel(name)).toContain(total);

    await press(name);

    expect(getFigure(totalLabel)).toBe(`${total} ر.س`);
  });

  test('lists every project by net', async () => {
    await openQuarter();

    await openBreakdown(0);

    expect(listLabels(/ر\.س/)).toEqual([
      'مبنى المرحلة الابتدائية، مدارس الرواد، 56,000 ر.س',
      'استراحة العمارية، نورة العتيبي، 8,000 ر.س',
      'فيلا الديار، شركة الديار، 7,500 ر.س',
      'إشراف عمارة الملقا، سلطان القحطاني، 5,000 ر.س',
    ]);
  });

  test('totals every category', async () => {
    await openQuarter();

    await openBreakdown(1);

    expect(getFigure('المصروفات في الربع الرابع 2026')).toBe('89,250 ر.س');
  });

  test('is the period before the next quarter', async () => {
    await openReports(quarterLedger);
    await press('فترة أخرى', 'هذا الربع', 'تطبيق');

    await press('الربع الرابع 2026: 7,500 ر.س');

    expect(getFigure('صافي الربع الرابع 2026')).toBe('7,500 ر.س');
  });

  test('is shared as a PDF', async () => {
    const {shareSheet} = await openQuarter();

    await press('تصدير', 'ملف PDF');

    expect(shareSheet.sharedItems).toMatchObject([
      {name: 'report-2026-10-to-2026-12.pdf', text: expect.stringContaining('106,950')},
    ]);
  });

  test('is shared as a CSV of its own months', async () => {
    const {shareSheet} = await openQuarter();

    await press('تصدير', 'ملف CSV');

    const [{text}] = shareSheet.sharedItems;
    expect(text).toContain('2026-12-20');
    expect(text).not.toContain('2027-02-15');
  });
});

describe('periods', () => {
  test('any months can be chosen', async () => {
    await openQuarter();

    await press('فترة أخرى', 'أكتوبر 2026', 'نوفمبر 2026', 'تطبيق');

    expect(getFigure('صافي أكتوبر – نوفمبر 2026')).toBe('-20,000 ر.س');
  });

  test('all months run from the first entry to today', async () => {
    await openReports(quarterLedger);

    await press('فترة أخرى', 'كل الأشهر', 'تطبيق');

    expect(getFigure('صافي أكتوبر 2026 – يناير 2027')).toBe('7,500 ر.س');
  });

  test('a year has a bar for each month', async () => {
    await openReports(quarterLedger);

    await press('فترة أخرى', 'السنة الماضية', 'تطبيق');

    expect(listLabels(/^\S+ 2026: المحصّل/)).toHaveLength(12);
  });

  test('a longer period steps back through its bars, 12 months at a time', async () => {
    const payments = [buildPayment(), buildPayment({id: 'old', date: '2025-12-01'})];
    await openReports(buildLedger({payments}));
    await press('فترة أخرى', 'كل الأشهر', 'تطبيق');

    await press('الأشهر السابقة');

    const labels = listLabels(/^\S+ \d+: المحصّل/);
    expect(labels).toHaveLength(12);
    expect(labels[0]).toBe('ديسمبر 2025: المحصّل 30,000 ر.س، المصروفات 0 ر.س');
  });

  test('an empty period offers another one', async () => {
    await openReports(quarterLedger);

    await press('اختر فترة أخرى', 'الشهر الماضي', 'تطبيق');

    expect(getFigure('صافي ديسمبر 2026')).toBe('27,500 ر.س');
  });
});

test('a loss is named as one', async () => {
  await openReports(buildLedger({expenses: [buildExpense()]}));

  expect(getFigure('الصافي (خسارة)')).toBe('-2,000 ر.س');
});

test('the report follows an edit of one of its entries', async () => {
  const expenseCategories = [buildCategory()];
  await openReports(buildLedger({expenseCategories, expenses: [buildExpense()]}));
  await press('مصروفات المشاريع', 'طباعة');

  await type('المبلغ', '900');
  await press('حفظ المصروف', 'رجوع');

  expect(getFigure('صافي يناير 2027')).toBe('-900 ر.س');
});

describe('VAT', () => {
  test('is invisible while it is off and none is recorded', async () => {
    await openReports(buildLedger({payments: [buildPayment()]}));

    expect(getByName('المحصّل')).toBeOnTheScreen();
    expect(queryText(/ضريبة/)).toBeNull();
  });

  test('stays in a period that recorded it after it is turned off', async () => {
    await openReports(buildLedger({payments: [buildPayment({vatAmount: 3_000_00})]}));

    expect(getFigure('المخرجات')).toBe('3,000 ر.س');
  });

  test('is refundable, with no minus sign, when the input exceeds the output', async () => {
    const expenses = [buildExpense({vatAmount: 260_00})];
    await openReports(buildLedger({settings: {vatRate: 1500}, expenses}));

    expect(getFigure('فرق يُستردّ')).toBe('260 ر.س');
  });

  test('that is refundable opens its entries with no minus sign', async () => {
    const expenses = [buildExpense({vatAmount: 260_00})];
    await openReports(buildLedger({settings: {vatRate: 1500}, expenses}));

    await press('فرق يُستردّ');

    expect(getFigure('ضريبة تُستردّ في يناير 2027')).toBe('260 ر.س');
  });
});
