import {
  assignColumn,
  detectLayout,
  isLayoutComplete,
  listColumns,
  matchHeader,
  MAX_TITLE_ROWS,
} from './layout';

const HEADER = ['المشروع', 'العميل', 'قيمة العقد'];
const VILLA = ['فيلا 2', 'هند', 1000];
const TITLE = ['مكتب الأفق', null, null];

describe('the header row', () => {
  test.each([
    ['unknown headers under a title', [TITLE, ['أ', 'ب', 'عام 2026'], VILLA], 1],
    ['no headers under a title', [TITLE, VILLA], 0],
    ['a title that is a known header', [['المشاريع'], ['أ', 'ب', 'ج'], VILLA], 1],
    [
      'more optional headers above it',
      [['الحالة', 'الموقع', 'الجوال', 'ملاحظات', 'التاريخ'], HEADER, VILLA],
      1,
    ],
    ['the most title rows', [...Array(MAX_TITLE_ROWS).fill(TITLE), HEADER, VILLA], MAX_TITLE_ROWS],
  ])('with %s', (_title, rows, expectedIndex) => {
    expect(detectLayout([{rows}]).headerRowIndex).toBe(expectedIndex);
  });
});

test('two known headers are kept, and leave the layout incomplete', () => {
  const layout = detectLayout([{rows: [['المشروع', 'العميل', 'ج'], VILLA]}]);

  expect([layout.columns, isLayoutComplete(layout)]).toEqual([{name: 0, clientName: 1}, false]);
});

test('a sheet with no known header is complete once the required columns are assigned', () => {
  const layout = detectLayout([{rows: [VILLA]}]);
  const columns = {name: 0, clientName: 1, contractValue: 2};

  expect(isLayoutComplete({...layout, columns})).toBe(true);
});

test('a sheet with a generic amount header is preferred to one without an amount', () => {
  const headers = [
    ['المشروع', 'العميل', 'الحالة'],
    ['المشروع', 'العميل', 'المبلغ'],
  ];

  expect(detectLayout(headers.map(header => ({rows: [header, VILLA]}))).sheetIndex).toBe(1);
});

test('a sheet with unknown headers is preferred to one without data rows', () => {
  expect(detectLayout([{rows: [HEADER]}, {rows: [['أ', 'ب', 'ج'], VILLA]}]).sheetIndex).toBe(1);
});

test.each([
  ['TotalPaid', 'paid'],
  ['مدفوع', 'paid'],
  ['إجمالي المشاريع', undefined],
  ['حتى الآن', undefined],
])('the header %j is %s', (header, expectedField) => {
  expect(matchHeader(header)?.field).toBe(expectedField);
});

test.each([
  ['a free column', 2, {name: 0, paid: 2}],
  ["another field's column", 0, {paid: 0}],
  ['no column', null, {name: 0}],
])('assigning %s to a field', (_title, columnIndex, expectedColumns) => {
  expect(assignColumn({name: 0, paid: 1}, 'paid', columnIndex)).toEqual(expectedColumns);
});

test('listColumns gives each column with content its header and its first value', () => {
  const rows = [TITLE, ['أ', null, 'ج'], ['-'], ['فيلا', null, null, 1000]];

  expect(listColumns([{rows}], {sheetIndex: 0, headerRowIndex: 1})).toEqual([
    {columnIndex: 0, header: 'أ', sample: 'فيلا'},
    {columnIndex: 2, header: 'ج', sample: ''},
    {columnIndex: 3, header: '', sample: '1000'},
  ]);
});

test('listColumns gives empty headers for a sheet that has none', () => {
  expect(listColumns([{rows: [['فيلا']]}], {sheetIndex: 0, headerRowIndex: -1})).toEqual([
    {columnIndex: 0, header: '', sample: 'فيلا'},
  ]);
});
