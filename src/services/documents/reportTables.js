import {calculateNetVat} from '~domain/report';
import {formatMonth} from '~formatting/dates';
import {formatNetLabel, listSummaryLines, listVatLines} from '~formatting/report';
import {ar} from '~translations/ar';

/**
 * @typedef {object} ReportTable
 * @property {string} title The heading of the first column.
 * @property {string[]} columns The headings of the amounts.
 * @property {{label: string, detail?: string, amounts: number[], isTotal?: boolean}[]} rows
 */

const {figures} = ar.reports;

const createSumRow = (label, rows) => ({
  label,
  amounts: rows[0].amounts.map((_, index) =>
    rows.reduce((sum, row) => sum + row.amounts[index], 0),
  ),
  isTotal: true,
});

const createSummaryTable = ({report, hasVat}) => ({
  title: ar.reportPdf.summary,
  columns: [ar.fields.amount],
  rows: [
    ...listSummaryLines(report, hasVat).map(({label, amount}) => ({label, amounts: [amount]})),
    {label: formatNetLabel(report.net), amounts: [report.net], isTotal: true},
  ],
});

const createVatTable = ({report}) => ({
  title: ar.vat.title,
  columns: [ar.fields.amount],
  rows: listVatLines(report).map(({figure, amount}, index, lines) => ({
    label: figures[figure],
    amounts: [amount],
    isTotal: index === lines.length - 1,
  })),
});

/** The projects' nets and the office's expenses, which add up to the period's net. */
const createProjectTable = ({report, officeReport, projects, hasVat}) => {
  const listAmounts = part => [
    part.collected,
    part.projectExpenses + part.officeExpenses,
    ...(hasVat ? [calculateNetVat(part)] : []),
    part.net,
  ];
  const rows = projects.map(project => ({
    label: project.name,
    detail: project.clientName,
    amounts: listAmounts(project.report),
  }));
  const officeRows = [
    {label: figures.officeExpenses, amounts: listAmounts(officeReport)},
    {label: ar.reportPdf.periodTotal, amounts: listAmounts(report), isTotal: true},
  ];
  return {
    title: ar.reports.rankings.projects.total,
    columns: [
      figures.collected,
      ar.totals.expenses,
      ...(hasVat ? [figures.netVat] : []),
      figures.net,
    ],
    rows: [
      ...rows,
      createSumRow(ar.reportPdf.projectsTotal, rows),
      ...(report.officeExpenses > 0 ? officeRows : []),
    ],
  };
};

const createCategoryTable = ({categories}) => {
  const rows = categories.map(({name, amount}) => ({label: name, amounts: [amount]}));
  return {
    title: ar.reports.rankings.categories.heading,
    columns: [ar.fields.amount],
    rows: [...rows, createSumRow(ar.documents.total, rows)],
  };
};

const createMonthTable = ({monthlyTotals}) => {
  const rows = monthlyTotals.map(({month, collected, expenses}) => ({
    label: formatMonth(month),
    amounts: [collected, expenses],
  }));
  return {
    title: ar.reports.byMonth,
    columns: [figures.collected, ar.totals.expenses],
    rows: [...rows, createSumRow(ar.documents.total, rows)],
  };
};

/** @returns {ReportTable[]} The projects come last, since they can fill many pages. */
export const listReportTables = reportDocument => {
  const {hasVat, categories, monthlyTotals, projects} = reportDocument;
  return [
    createSummaryTable,
    hasVat && createVatTable,
    categories.length > 0 && createCategoryTable,
    monthlyTotals.length > 1 && createMonthTable,
    projects.length > 0 && createProjectTable,
  ]
    .filter(Boolean)
    .map(createTable => createTable(reportDocument));
};
