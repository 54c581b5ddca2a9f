import {formatDate, formatMonthRange} from '~formatting/dates';
import {formatPeriod} from '~formatting/periods';
import {ar} from '~translations/ar';
import {getCurrency} from '~translations/currencies';

import {createRowBlock, joinBlocks} from './blocks';
import {
  createAmountCell,
  createCell,
  createHeadRow,
  createLineRow,
  createTotalRow,
  getAmountWidth,
  listFigureBlocks,
  listTableBlocks,
} from './commonBlocks';
import {renderPagedDocument, TEXT_WIDTH} from './pagedDocument';
import {listReportTables} from './reportTables';

// The longest column heading fits this width.
const MIN_COLUMN_WIDTH = 90;
const COLUMN_GAP = 10;
const MAX_UNSPLIT_TABLE_HEIGHT = 260;
const MAX_TOTAL_ROW_COUNT = 3;

const createOverview = ({settings, monthRange, report, previous}) => {
  const listNetBlocks = (range, amount) =>
    listFigureBlocks({label: ar.reports.periodNet(formatPeriod(range)), amount}, settings);
  return createRowBlock(
    [
      {className: 'wide', blocks: listNetBlocks(monthRange, report.net)},
      {className: 'end previous', blocks: listNetBlocks(previous.monthRange, previous.net)},
    ],
    {className: 'panel', padding: 10},
  );
};

/** A short table stays on one page, and a long one keeps its totals with a row that they sum. */
const listReportBlocks = ({title, columns, rows}, amountWidth) => {
  const width = TEXT_WIDTH - columns.length * (amountWidth + COLUMN_GAP);
  const createHead = text =>
    createHeadRow([['wide', text], ...columns.map(column => ['amount', column])]);
  const rowBlocks = rows.map(({label, detail, amounts, isTotal}) =>
    (isTotal ? createTotalRow : createLineRow)([
      createCell('wide', {text: label, caption: detail, width}),
      ...amounts.map(amount => createAmountCell(amount)),
    ]),
  );
  const wholeTable = joinBlocks([createHead(title), ...rowBlocks]);
  return wholeTable.height <= MAX_UNSPLIT_TABLE_HEIGHT
    ? [wholeTable]
    : listTableBlocks({
        top: createHead(title),
        rows: rowBlocks.slice(0, -MAX_TOTAL_ROW_COUNT),
        bottom: joinBlocks(rowBlocks.slice(-MAX_TOTAL_ROW_COUNT)),
        getContinuation: () => createHead(ar.reportPdf.continued(title)),
      });
};

export const renderReportHtml = reportDocument => {
  const {settings, fontUrls, today, monthRange} = reportDocument;
  const tables = listReportTables(reportDocument);
  const amounts = tables.flatMap(table => table.rows.flatMap(row => row.amounts));
  const amountWidth = Math.max(MIN_COLUMN_WIDTH, getAmountWidth(amounts));
  return renderPagedDocument({
    settings,
    fontUrls,
    title: ar.reportPdf.title,
    subtitles: [
      formatMonthRange(monthRange),
      ar.reportPdf.issueDate(formatDate(today)),
      `${ar.fields.currency}: ${getCurrency(settings.currency).name}`,
    ],
    footnote: ar.reportPdf.basisNote,
    amountWidth,
    blocks: [
      createOverview(reportDocument),
      ...tables.flatMap(table => listReportBlocks(table, amountWidth)),
    ],
  });
};
