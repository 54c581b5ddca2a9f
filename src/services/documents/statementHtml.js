import {sumField} from '~domain/collections';
import {formatDate} from '~formatting/dates';
import {
  describeClosingBalance,
  describeStatementLine,
  formatStatementPeriod,
} from '~formatting/statement';
import {formatList} from '~formatting/text';
import {ar} from '~translations/ar';
import {getCurrency} from '~translations/currencies';

import {createRowBlock, joinBlocks} from './blocks';
import {
  createAmountCell,
  createBankDetails,
  createCell,
  createDetail,
  createHeadRow,
  createLineRow,
  createNote,
  createPanel,
  createTotalRow,
  getAmountWidth,
  listFigureBlocks,
  listTableBlocks,
} from './commonBlocks';
import {renderPagedDocument} from './pagedDocument';

const SUMMARY_WIDTH = 360;
// What the date column and the gaps leave for the description and the three amounts.
const SHARED_WIDTH = 482;

const EMPTY_AMOUNT_CELL = createCell('amount', {});

const createOptionalAmountCell = amount => (amount ? createAmountCell(amount) : EMPTY_AMOUNT_CELL);

const createBalanceCell = balance =>
  createAmountCell(Math.abs(balance), balance < 0 && ar.statement.inCredit);

const createBalanceRow = (label, {debit, credit, balance}) =>
  createTotalRow([
    createCell('date', {}),
    createCell('wide', {text: label}),
    createOptionalAmountCell(debit),
    createOptionalAmountCell(credit),
    createBalanceCell(balance),
  ]);

// The receipt number is under the date, where no long note or name can push it out.
const listDescriptionCells = (line, {projectName, width}) => {
  const {title, detail, reference} = describeStatementLine(line);
  const caption = formatList(
    line.isFuture && ar.entries.futureDate,
    detail,
    !projectName && line.projectName,
  );
  return [
    createCell('date', {text: formatDate(line.date), caption: reference}),
    createCell('wide', {text: title, caption, width}),
  ];
};

const createSummary = ({settings, monthRange, clientName, projectName, statement}) => {
  const options = {width: SUMMARY_WIDTH};
  const details = [
    createDetail(ar.fields.clientId, clientName, {...options, className: 'strong'}),
    projectName && createDetail(ar.fields.projectId, projectName, options),
    createDetail(ar.period.title, formatStatementPeriod(monthRange)),
    createDetail(ar.fields.currency, getCurrency(settings.currency).name),
  ];
  const balance = describeClosingBalance(statement.closingBalance, monthRange);
  return createRowBlock(
    [
      {className: 'wide', blocks: details},
      {className: 'end', blocks: listFigureBlocks(balance, settings)},
    ],
    {className: 'panel', padding: 10},
  );
};

const listLineBlocks = (
  {openingBalance, lines, totalDebit, totalCredit, closingBalance},
  layout,
) => {
  const head = createHeadRow([
    ['date', ar.fields.date],
    ['wide', ar.statement.description],
    ['amount', ar.statement.debit],
    ['amount', ar.statement.credit],
    ['amount', ar.statement.balance],
  ]);
  const createTop = (label, balance) => joinBlocks([head, createBalanceRow(label, {balance})]);
  return listTableBlocks({
    top: createTop(ar.statement.openingBalance, openingBalance),
    rows: lines.map(line =>
      createLineRow([
        ...listDescriptionCells(line, layout),
        createOptionalAmountCell(line.debit),
        createOptionalAmountCell(line.credit),
        createBalanceCell(line.balance),
      ]),
    ),
    bottom: createBalanceRow(ar.statement.closingBalance, {
      debit: totalDebit,
      credit: totalCredit,
      balance: closingBalance,
    }),
    getContinuation: index => createTop(ar.statement.broughtForward, lines[index - 1].balance),
  });
};

const listChequeBlocks = (cheques, layout) =>
  listTableBlocks({
    top: createHeadRow([
      ['date', ar.cheques.date],
      ['wide', ar.statement.pendingCheques],
      ['amount', ar.fields.amount],
    ]),
    rows: cheques.map(line =>
      createLineRow([...listDescriptionCells(line, layout), createAmountCell(line.amount)]),
    ),
    bottom:
      cheques.length > 1 &&
      createTotalRow([
        createCell('date', {}),
        createCell('wide', {text: ar.documents.total}),
        createAmountCell(sumField(cheques, 'amount')),
      ]),
  });

export const renderStatementHtml = document => {
  const {settings, fontUrls, today, clientName, projectName, statement, due} = document;
  const {lines, pendingCheques, futureLineCount} = statement;
  const amountWidth = getAmountWidth([
    statement.openingBalance,
    statement.totalDebit,
    statement.totalCredit,
    ...lines.flatMap(line => [line.amount, line.balance]),
  ]);
  const layout = {projectName, width: SHARED_WIDTH - 3 * amountWidth};
  const dueFigure = {label: ar.statement.dueOn(formatDate(today)), amount: due};
  return renderPagedDocument({
    settings,
    fontUrls,
    title: ar.statement.title,
    subtitles: [formatDate(today)],
    clientName,
    amountWidth,
    blocks: [
      createSummary(document),
      ...listLineBlocks(statement, layout),
      futureLineCount > 0 && createNote(ar.statement.futureNotice(futureLineCount), 'secondary'),
      ...(pendingCheques.length > 0 ? listChequeBlocks(pendingCheques, layout) : []),
      joinBlocks([createPanel(listFigureBlocks(dueFigure, settings)), createBankDetails(settings)]),
    ],
  });
};
