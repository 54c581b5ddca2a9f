import {listTableRows} from './tableRows';

const COLUMNS = {name: 0, clientName: 1, contractValue: 2};
const HEADER = ['أ', 'ب', 'ج'];
const VILLA = ['فيلا', 'هند', 1000];
const TOWER = ['برج', 'سعد', 500];

const listRows = (rows, {merges, ...layout} = {}) =>
  listTableRows({rows, merges}, {headerRowIndex: 0, columns: COLUMNS, ...layout});

test.each([
  [HEADER],
  [['المشروع', 'العميل', 'قيمة العقد']],
  [[null, null, '0.00']],
  [[null, null, 700, 'المجموع']],
  [['المجموع', 'المجموع', 700]],
  [['12 مشروعا', 'المجموع', 700]],
  [['المجموع', 12, 700]],
])('the row %j is left out', row => {
  expect(listRows([HEADER, VILLA, row, TOWER])).toHaveLength(2);
});

test.each([
  [['أ', 'هند', '700']],
  [['برج', 'هند', 'ج']],
  [[null, null, '0.50']],
  [['فيلا 12', 'Total', 700]],
  [['12 فيلا سكنية', 'Total', 700]],
  [['ملحق', null, 1500]],
  [[null, 'هند', 1500]],
])('the last row %j is kept', row => {
  expect(listRows([HEADER, VILLA, TOWER, row])).toHaveLength(3);
});

test('a header alone gives no rows', () => {
  expect(listRows([HEADER])).toEqual([]);
});

test('a sheet without a header starts at its first row', () => {
  expect(listRows([VILLA], {headerRowIndex: -1})).toMatchObject([
    {rowNumber: 1, cells: {name: 'فيلا'}, isShifted: false},
  ]);
});

describe('a merged cell', () => {
  const listValues = (field, firstRowIndex, lastRowIndex) => {
    const rows = [[...HEADER, 'د'], [...VILLA, 'first'], [...VILLA, 'second'], TOWER, TOWER];
    const merges = [{columnIndex: 3, firstRowIndex, lastRowIndex}];
    return listRows(rows, {merges, columns: {...COLUMNS, [field]: 3}}).map(
      ({cells}) => cells[field],
    );
  };

  test.each(['clientName', 'startDate', 'progress', 'status', 'location', 'phone'])(
    'gives its %s to its own rows only',
    field => {
      expect(listValues(field, 2, 3)).toEqual(['first', 'second', 'second', undefined]);
    },
  );

  test('gives its amount to its first row only', () => {
    expect(listValues('paid', 2, 3)).toEqual(['first', 'second', undefined, undefined]);
  });

  test('of the header gives nothing to a row', () => {
    expect(listValues('location', 0, 1)[0]).toBe('first');
  });
});

test.each([
  ['an empty extra cell in one row', [HEADER, [...VILLA, ''], TOWER], true],
  ['an empty extra cell in every row', [HEADER, [...VILLA, ''], [...TOWER, '']], false],
  ['a filled extra cell in every row', [HEADER, [...VILLA, '000'], [...TOWER, '000']], true],
  ['a title in place of the header', [['المشاريع'], VILLA, TOWER], false],
])('isShifted with %s', (_title, rows, expectedResult) => {
  expect(listRows(rows)[0].isShifted).toBe(expectedResult);
});
