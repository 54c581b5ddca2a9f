import {buildLedger} from '~tests/support/factories';
import {ar} from '~translations/ar';

import {createSummaryTable} from './summaryTable';

const {columns, summary} = ar.accountantExport;
const REPORT = {collected: 230, outputVat: 30, inputVat: 9, net: 140};

const listSummaryRows = ({settings, ...options}) =>
  createSummaryTable({
    settings: buildLedger({settings}).settings,
    report: REPORT,
    entryRows: [],
    totals: {},
    ...options,
  }).rows;

const findValue = (rows, label) => rows.find(row => row.label === label)?.value;

test.each([
  ['VAT on', {settings: {vatRate: 15_00}}, 21],
  ['VAT off and a payment that holds VAT', {entryRows: [{}, {outputVat: 30}]}, 21],
  ['VAT off and an expense that holds VAT', {entryRows: [{inputVat: 9}]}, 21],
  ['VAT off', {}, undefined],
])('the net VAT with %s', (_title, options, expectedAmount) => {
  expect(findValue(listSummaryRows(options), columns.netVat)).toBe(expectedAmount);
});

test.each([
  [15_00, '300123'],
  [0, undefined],
])('the tax number at rate %i is %s', (vatRate, expectedNumber) => {
  const rows = listSummaryRows({settings: {vatRate, vatNumber: '300123'}});

  expect(findValue(rows, summary.vatNumber)).toBe(expectedNumber);
});

test('the tax number is a text cell, which keeps its leading zeros', () => {
  expect(listSummaryRows({settings: {vatRate: 15_00, vatNumber: '00123'}})).toContainEqual({
    label: summary.vatNumber,
    value: '00123',
    cellTypes: {value: 'text'},
  });
});

test('the summary names its period', () => {
  expect(findValue(listSummaryRows({periodName: '2026'}), summary.period)).toBe('2026');
});

test('the expenses are summed by category, the highest first', () => {
  const entryRows = [
    {category: 'طباعة', moneyOut: 50},
    {category: 'نقل', moneyOut: 30},
    {category: 'نقل', moneyOut: 40},
    {moneyIn: 230, moneyOut: null},
  ];

  const rows = listSummaryRows({entryRows});

  const headingIndex = rows.findIndex(row => row.label === summary.categories);
  expect(rows.slice(headingIndex + 1, headingIndex + 4).map(row => [row.label, row.value])).toEqual(
    [
      ['نقل', 70],
      ['طباعة', 50],
      [undefined, undefined],
    ],
  );
});

test.each([
  ['due', 0],
  ['pendingCheques', undefined],
])('a balance of 0 in %s is listed as %s', (key, expectedValue) => {
  expect(findValue(listSummaryRows({totals: {[key]: 0}}), columns[key])).toBe(expectedValue);
});
