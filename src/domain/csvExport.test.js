import Papa from 'papaparse';

import {buildExpense, buildLedger, buildPayment} from '~tests/support/factories';

import {serializeEntriesCsv} from './csvExport';

const readRows = csv => Papa.parse(csv, {header: true}).data;

test('the file has a byte order mark, Arabic headers and one row per entry, oldest first', () => {
  const ledger = buildLedger({
    payments: [
      buildPayment({method: 'cheque', chequeNumber: '5521', receiptNumber: 3, note: 'عربون'}),
    ],
    expenses: [buildExpense({amount: 1_250_50, date: '2026-12-31', description: 'مخططات'})],
  });

  expect(serializeEntriesCsv(ledger).split('\r\n')).toEqual([
    '\ufeffالتاريخ,النوع,المشروع,العميل,المبلغ,العملة,طريقة الدفع,رقم الشيك,رقم السند,التصنيف,البيان',
    '2026-12-31,مصروف,فيلا الياسمين,مكتب الريان,1250.50,SAR,,,,طباعة,مخططات',
    '2027-01-05,دفعة,فيلا الياسمين,مكتب الريان,30000,SAR,شيك,5521,3,,عربون',
  ]);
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
