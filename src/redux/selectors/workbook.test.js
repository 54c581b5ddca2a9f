import {serializeWorkbook} from '~services/spreadsheets/xlsxWriter';
import {buildExpense, buildLedger, buildPayment, buildState} from '~tests/support/factories';
import {readQuarter} from '~tests/support/fixtures';
import {listSheetXml, readWorkbook} from '~tests/support/workbooks';

import {selectWorkbookTables} from './workbook';

const {ledger: quarter, expected} = readQuarter();

const exportBytes = (ledger, monthRange) =>
  serializeWorkbook(selectWorkbookTables(buildState(ledger, expected.today), monthRange));

const exportSheets = async (ledger, monthRange) =>
  readWorkbook(await exportBytes(ledger, monthRange));

const toHundredths = amount => Math.round(amount * 100);

const readBalances = row => ({
  contractValue: toHundredths(row['قيمة العقد']),
  paid: toHundredths(row['المدفوع']),
  remaining: toHundredths(row['المتبقي']),
  pendingCheques: toHundredths(row['شيكات تحت التحصيل']),
  due: toHundredths(row['المستحق الآن']),
  overdue: toHundredths(row['المتأخر']),
});

describe('the workbook of the quarter', () => {
  let sheets;
  beforeAll(async () => {
    sheets = await exportSheets(quarter, expected.monthRange);
  });

  const readSummary = () =>
    Object.fromEntries(sheets['الملخص'].map(row => [row['البند'], row['القيمة']]));

  test('has the report in its summary', () => {
    const summary = readSummary();

    expect({
      collected: toHundredths(summary['المحصّل']),
      projectExpenses: toHundredths(summary['مصروفات المشاريع']),
      officeExpenses: toHundredths(summary['مصروفات المكتب']),
      outputVat: toHundredths(summary['ضريبة المخرجات']),
      inputVat: toHundredths(summary['ضريبة المدخلات']),
      net: toHundredths(summary['الصافي']),
    }).toEqual(expected.report);
  });

  test("has the office's balances in its summary", () => {
    expect(readBalances(readSummary())).toEqual(expected.office);
  });

  test('has entry columns whose sums equal the report', () => {
    const {collected, projectExpenses, officeExpenses, outputVat, inputVat} = expected.report;
    const sumColumn = header =>
      sheets['الحركات'].reduce((sum, row) => sum + toHundredths(row[header]), 0);

    expect(['الوارد', 'المنصرف', 'ضريبة المخرجات', 'ضريبة المدخلات'].map(sumColumn)).toEqual([
      collected,
      projectExpenses + officeExpenses,
      outputVat,
      inputVat,
    ]);
  });

  test.each(quarter.projects)('has the balances of the project $id', ({id, name}) => {
    const row = sheets['أرصدة المشاريع'].find(project => project['المشروع'] === name);

    expect({
      ...readBalances(row),
      recharged: toHundredths(row['على حساب العميل']),
      expenses: toHundredths(row['المصروفات']),
      net: toHundredths(row['الصافي']),
    }).toEqual(expected.projects[id]);
  });

  test("has each client's balances", () => {
    expect(sheets['أرصدة العملاء'].map(readBalances)).toEqual(Object.values(expected.clients));
  });
});

test('every sheet is right to left with a frozen header', async () => {
  const sheetXml = listSheetXml(await exportBytes(quarter));

  expect(sheetXml).toEqual(
    Array(4).fill(expect.stringMatching(/rightToLeft="1".*state="frozen"/s)),
  );
});

test.each(['Asia/Riyadh', 'America/Los_Angeles'])(
  'dates and amounts are typed cells in %s',
  async timeZone => {
    setTimeZone(timeZone);

    const sheets = await exportSheets(buildLedger({payments: [buildPayment({amount: 1_250_55})]}));

    expect(sheets['الحركات']).toMatchObject([{التاريخ: new Date('2027-01-05'), الوارد: 1250.55}]);
  },
);

test('a cheque number and a formula-like note are text cells', async () => {
  const payment = buildPayment({method: 'cheque', chequeNumber: '005521', note: '=1+1 <b>&'});

  const sheets = await exportSheets(buildLedger({payments: [payment]}));

  expect(sheets['الحركات']).toMatchObject([{'رقم الشيك': '005521', البيان: '=1+1 <b>&'}]);
});

test('the workbook of an office without VAT does not mention VAT', async () => {
  const sheets = await exportSheets(
    buildLedger({payments: [buildPayment()], expenses: [buildExpense()]}),
  );

  expect(JSON.stringify(sheets)).not.toContain('ضريب');
});
