import {groupBy, sumField} from '~domain/collections';
import {calculateNetVat} from '~domain/report';
import {createColumn, createTable} from '~domain/tables/table';
import {ar} from '~translations/ar';

import {BALANCE_COLUMNS} from './balanceTables';

const COLUMNS = [createColumn('label', 'text'), createColumn('value', 'amount')];

const createRow = (label, value, type = 'amount') => ({label, value, cellTypes: {value: type}});

/** An empty row, a heading and `rows`; or nothing, when there are no rows. */
const createSection = (title, rows) =>
  rows.length > 0 ? [{}, {label: title, emphasis: 'heading'}, ...rows] : [];

const listCategoryRows = entryRows =>
  [
    ...groupBy(
      entryRows.filter(row => row.category),
      row => row.category,
    ),
  ]
    .map(([category, rows]) => createRow(category, sumField(rows, 'moneyOut')))
    .sort((first, second) => second.value - first.value);

/** The period's `report` and its `entryRows` by category, then the office's `totals` on `today`. */
export const createSummaryTable = ({settings, periodName, today, report, entryRows, totals}) => {
  const {columns, summary, sheets} = ar.accountantExport;
  const hasVat = settings.vatRate > 0 || entryRows.some(row => row.outputVat || row.inputVat);

  return createTable(sheets.summary, COLUMNS, [
    createRow(summary.office, settings.officeName, 'text'),
    ...(hasVat && settings.vatNumber
      ? [createRow(summary.vatNumber, settings.vatNumber, 'text')]
      : []),
    createRow(summary.period, periodName ?? ar.period.all, 'text'),
    createRow(columns.currency, settings.currency, 'text'),
    createRow(summary.exportDate, today, 'date'),
    ...createSection(summary.result, [
      createRow(summary.collected, report.collected),
      createRow(summary.projectExpenses, report.projectExpenses),
      createRow(summary.officeExpenses, report.officeExpenses),
      ...(hasVat ? [createRow(columns.netVat, calculateNetVat(report))] : []),
      {...createRow(columns.net, report.net), emphasis: 'total'},
    ]),
    ...createSection(
      summary.vat,
      hasVat
        ? [
            createRow(columns.outputVat, report.outputVat),
            createRow(columns.inputVat, report.inputVat),
          ]
        : [],
    ),
    ...createSection(summary.categories, listCategoryRows(entryRows)),
    ...createSection(
      summary.balances,
      BALANCE_COLUMNS.filter(({key, isOptional}) => !isOptional || totals[key]).map(
        ({key, header}) => createRow(header, totals[key]),
      ),
    ),
  ]);
};
