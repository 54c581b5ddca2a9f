import {buildLedger} from '~tests/support/factories';
import {readQuarter} from '~tests/support/fixtures';
import {getFigure, getLabel, listLabels, queryText} from '~tests/support/queries';
import {renderApp} from '~tests/support/renderApp';
import {advanceTime, press, type} from '~tests/support/user';

const TOTAL_LABEL = 'إجمالي المحصّل';

const openPaymentHistory = async (ledger = readQuarter().ledger) => {
  await renderApp({ledger});
  await press(TOTAL_LABEL);
};

test('totals what was paid, with opening balances', async () => {
  await openPaymentHistory();

  expect(getFigure(TOTAL_LABEL)).toBe('267,950 ر.س');
});

test.each([
  ['a pending cheque', 'فبراير 2027', '0 ر.س'],
  ['a refund', 'ديسمبر 2026', '59,800 ر.س'],
  ['a bounced cheque', 'نوفمبر 2026', '0 ر.س'],
])('subtotals a month with %s', async (_description, month, expectedTotal) => {
  await openPaymentHistory();

  expect(getFigure(month)).toBe(expectedTotal);
});

test('lists an opening balance under no month', async () => {
  await openPaymentHistory();

  await press('كل المشاريع', 'مبنى المرحلة الابتدائية');

  expect(getFigure('المدفوع سابقًا')).toBe('161,000 ر.س');
  expect(queryText('مارس 2026')).toBeNull();
});

test('leaves an opening balance out of the period of its date', async () => {
  await openPaymentHistory();

  await press('كل الأشهر', 'السنة الماضية', 'تطبيق');

  expect(getFigure('المحصّل في الفترة')).toBe('106,950 ر.س');
});

test('filters by method', async () => {
  await openPaymentHistory();

  await press('كل الطرق', 'نقدًا');

  expect(getFigure(TOTAL_LABEL)).toBe('5,750 ر.س');
});

test('finds a cheque by its number', async () => {
  await openPaymentHistory();

  await type('ابحث بالعميل أو رقم الشيك أو المبلغ', '٥٥٢١');
  await advanceTime();

  expect(listLabels(/ر\.س/)).toEqual([expect.stringMatching(/005521.*مرتجع/)]);
});

test("adds a payment to the filter's project", async () => {
  await openPaymentHistory();
  await press('كل المشاريع', 'مظلات الساحة', 'إضافة دفعة');

  await type('المبلغ', '1,150');
  await press('حفظ الدفعة');

  expect(getLabel('مظلات الساحة')).toContain('1,150');
});

test('offers the first payment when there is none', async () => {
  await openPaymentHistory(buildLedger());

  expect(queryText('سجّل أول دفعة')).toBeOnTheScreen();
});
