import {readProjectRows} from './projectRows';

const COLUMNS = {name: 0, clientName: 1, contractValue: 2, paid: 3};

const listErrorCodes = (rows, headerRowIndex) =>
  readProjectRows(
    [{rows}],
    {sheetIndex: 0, headerRowIndex, columns: COLUMNS},
    {today: '2027-01-11', currencyCode: 'SAR'},
  ).issues.map(issue => issue.errorCode);

test.each([
  ['المدفوع', 500, []],
  ['المدفوع (USD)', 500, ['other_currency']],
  ['المدفوع (USD)', 0, []],
])('in SAR, the header %j above %i gives %j', (header, paid, expectedCodes) => {
  const rows = [
    ['المشروع', 'العميل', 'قيمة العقد', header],
    ['فيلا', 'هند', 1000, paid],
  ];

  expect(listErrorCodes(rows, 0)).toEqual(expectedCodes);
});

test("a sheet without a header is read in the office's currency", () => {
  expect(listErrorCodes([['«فيلا»', 'هند', 1000, 500]], -1)).toEqual([]);
});
