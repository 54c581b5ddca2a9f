import Papa from 'papaparse';

import {buildExpense, buildLedger, buildPayment} from '~tests/support/factories';
import {readQuarter} from '~tests/support/fixtures';

import {serializeEntriesCsv} from './csvExport';

const readRows = csv => Papa.parse(csv, {header: true}).data;

describe('the file', () => {
  const ledger = buildLedger({
    payments: [
      buildPayment({method: 'cheque', chequeNumber: '5521', receiptNumber: 3, note: 'عربون'}),
    ],
    expenses: [buildExpense({amount: 1_250_50, date: '2026-12-31', description: 'مخططات'})],
  });

  const [header, ...rows] = serializeEntriesCsv(ledger).split('\r\n');

  test('starts with a byte order mark before the Arabic headers', () => {
    expect(header).toBe(
      '\ufeffالتاريخ,النوع,المشروع,العميل,المبلغ,العملة,طريقة الدفع,رقم الشيك,رقم السند,التصنيف,البيان,الوارد,المنصرف,ضريبة المخرجات,ضريبة المدخلات,المستفيد,تاريخ استلام الشيك',
    );
  });

  test('has one row per entry, oldest first', () => {
    expect(rows).toEqual([
      '2026-12-31,مصروف,فيلا الياسمين,مكتب الريان,1250.50,SAR,,,,طباعة,مخططات,,1250.50,,,,',
      '2027-01-05,دفعة,فيلا الياسمين,مكتب الريان,30000,SAR,شيك,5521,3,,عربون,30000,,,,,',
    ]);
  });
});

test('a month range includes both of its ends', () => {
  const dates = ['2026-10-31', '2026-11-01', '2026-12-31', '2027-01-01'];
  const ledger = buildLedger({payments: dates.map(date => buildPayment({id: date, date}))});

  const rows = readRows(serializeEntriesCsv(ledger, {from: '2026-11', to: '2026-12'}));

  expect(rows.map(row => row['التاريخ'])).toEqual(['2026-11-01', '2026-12-31']);
});

test.each([
  '=1+1',
  '+966',
  '-2',
  '@SUM(A1)',
  ' =1',
  '=A1\nB',
  '000123',
  '1234567890123456',
  '3/4',
  '1E5',
  '2026-12',
  '1.10',
  '12:30',
  '5:30 PM',
  '1,000',
  '50%',
  '(5)',
  'Dec 2026',
  '٠٠١٢',
  'TRUE',
])('the text %j stays text', description => {
  const [row] = readRows(
    serializeEntriesCsv(buildLedger({expenses: [buildExpense({description})]})),
  );

  expect(row['البيان']).toBe(`'${description}`);
});

test('commas, quotes and line breaks stay inside their cell', () => {
  const description = 'أ, "ب"\nج';

  const rows = readRows(
    serializeEntriesCsv(buildLedger({expenses: [buildExpense({description})]})),
  );

  expect(rows.map(row => row['البيان'])).toEqual([description]);
});

test.each(['5521', 'دفعة 2', '2 لوحات', 'Phase 2', 'may', 'A-B', 'A\tB', 'untrue', 'true copy'])(
  'the text %j is written as it is',
  description => {
    const [row] = readRows(
      serializeEntriesCsv(buildLedger({expenses: [buildExpense({description})]})),
    );

    expect(row['البيان']).toBe(description);
  },
);

test('each entry type has its own effect on the money in and out', () => {
  const rows = readRows(serializeEntriesCsv(readQuarter().ledger));

  const amountsByType = Object.fromEntries(
    rows.map(row => [row['النوع'], [row['المبلغ'], row['الوارد'], row['المنصرف']]]),
  );

  expect(amountsByType).toEqual({
    دفعة: ['64400', '64400', ''],
    'ردّ مبلغ': ['4600', '-4600', ''],
    'المدفوع سابقًا': ['161000', '', ''],
    'شيك تحت التحصيل': ['5750', '', ''],
    'شيك مرتجع': ['5750', '', ''],
    مصروف: ['11500', '', '11500'],
    'مصروف على حساب العميل': ['6500', '', '6500'],
    'مصروف مكتب': ['18000', '', '18000'],
  });
});

test('an opening balance belongs to no period', () => {
  const csv = serializeEntriesCsv(readQuarter().ledger, {from: '2026-01', to: '2026-12'});

  expect(csv).not.toContain('المدفوع سابقًا');
});

test('a month range leaves out the expenses of other months', () => {
  const csv = serializeEntriesCsv(buildLedger({expenses: [buildExpense({date: '2027-01-06'})]}), {
    from: '2026-11',
    to: '2026-12',
  });

  expect(readRows(csv)).toEqual([]);
});

test('a payee that looks like a formula stays text', () => {
  const ledger = buildLedger({expenses: [buildExpense({payee: '=1+1'})]});

  expect(readRows(serializeEntriesCsv(ledger))[0]['المستفيد']).toBe("'=1+1");
});
