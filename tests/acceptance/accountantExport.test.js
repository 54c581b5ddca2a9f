import {buildExpense, buildLedger, buildPayment} from '~tests/support/factories';
import {queryText} from '~tests/support/queries';
import {renderApp} from '~tests/support/renderApp';
import {press} from '~tests/support/user';
import {readWorkbook} from '~tests/support/workbooks';

const ledger = buildLedger({
  payments: [buildPayment()],
  expenses: [buildExpense({date: '2026-05-01'})],
});

const exportFromSettings = async (period, format) => {
  const platform = await renderApp({ledger});
  await press('الإعدادات', 'تصدير للمحاسب', period, 'تصدير الجدول', format);
  return platform.shareSheet.sharedItems;
};

test('the chosen months are shared as CSV', async () => {
  const [{name, mimeType, text}] = await exportFromSettings('هذا الشهر', 'ملف CSV');

  expect([name, mimeType]).toEqual(['midmak-entries-2027-01-to-2027-01.csv', 'text/csv']);
  expect(text.split('\r\n')).toHaveLength(2);
});

test('the chosen months are shared as a workbook', async () => {
  const [{name, bytes}] = await exportFromSettings('هذا الشهر', 'ملف إكسل');

  expect(name).toBe('midmak-accounts-2027-01-to-2027-01.xlsx');
  expect(await readWorkbook(bytes)).toMatchObject({
    الحركات: [{الوارد: 30_000}],
    'أرصدة العملاء': [{العميل: 'مكتب الريان', المتبقي: 70_000}],
  });
});

test('months with no entries give a message instead of an empty CSV', async () => {
  const sharedItems = await exportFromSettings('الشهر الماضي', 'ملف CSV');

  expect(queryText('لا شيء للتصدير')).toBeOnTheScreen();
  expect(sharedItems).toEqual([]);
});

test('months with no entries still give a workbook with the balances', async () => {
  const [{bytes}] = await exportFromSettings('الشهر الماضي', 'ملف إكسل');

  expect(await readWorkbook(bytes)).toMatchObject({
    الحركات: [],
    'أرصدة المشاريع': [{المتبقي: 70_000}],
  });
});
