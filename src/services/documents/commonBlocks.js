// The tables, panels and notes of a statement, a payment request and a report.

import {formatAmount} from '~domain/money';
import {formatBankDetails} from '~formatting/documents';
import {isolateNumber, isolateText} from '~translations/bidi';
import {getCurrency} from '~translations/currencies';

import {createRowBlock, createTextBlock, joinBlocks} from './blocks';
import {html} from './html';
import {TEXT_WIDTH} from './pagedDocument';

const FONT_SIZE = 12.5;
const CAPTION_FONT_SIZE = 11;
const DIGIT_WIDTH = 7.5;
const MIN_AMOUNT_WIDTH = 66;
const SECTION_GAP = 14;

/** The column width that fits each of `amounts`. */
export const getAmountWidth = amounts =>
  amounts.reduce(
    (width, amount) => Math.max(width, formatAmount(amount).length * DIGIT_WIDTH),
    MIN_AMOUNT_WIDTH,
  );

/** A table cell: `text`, with a `caption` under it. With `width`, each may take two lines. */
export const createCell = (className, {text, caption, width}) => ({
  className,
  blocks: [
    text && createTextBlock(text, {fontSize: FONT_SIZE, width, maxLineCount: 2}),
    caption &&
      createTextBlock(caption, {
        fontSize: CAPTION_FONT_SIZE,
        width,
        maxLineCount: 2,
        className: 'secondary',
      }),
  ],
});

export const createAmountCell = (amount, caption) =>
  createCell('amount', {text: isolateNumber(formatAmount(amount)), caption});

export const createLineRow = cells => createRowBlock(cells, {className: 'line', padding: 4});

export const createTotalRow = cells =>
  createRowBlock(cells, {className: 'total strong', padding: 6});

/** `columns` are `[className, title]` pairs. */
export const createHeadRow = columns =>
  createRowBlock(
    columns.map(([className, text]) => createCell(className, {text})),
    {className: 'head strong', padding: 6, marginTop: SECTION_GAP},
  );

/**
 * The blocks of a table, in which `top` stays with the first of `rows` and `bottom` with the last.
 * `getContinuation(index)` gives what heads a page that starts at a later row.
 */
export const listTableBlocks = ({top, rows, bottom, getContinuation = () => top}) =>
  rows.length === 0
    ? [joinBlocks([top, bottom])]
    : rows.map((row, index) => ({
        ...joinBlocks([index === 0 && top, row, index === rows.length - 1 && bottom]),
        continuation: index > 0 ? getContinuation(index) : undefined,
      }));

const createSection = (blocks, className, padding) =>
  createRowBlock([{className: 'wide', blocks}], {className, padding, marginTop: SECTION_GAP});

export const createNote = (text, className) =>
  createSection([createTextBlock(text, {fontSize: FONT_SIZE, width: TEXT_WIDTH, className})]);

export const createDetail = (label, value, options) =>
  createTextBlock(`${label}: ${isolateText(value)}`, {fontSize: 13, ...options});

const renderFigure = (amount, {currency}) =>
  html`${isolateNumber(formatAmount(amount))} <small>${getCurrency(currency).symbol}</small>`;

/** A labelled amount, for a tinted panel. */
export const listFigureBlocks = ({label, amount}, settings) => [
  createTextBlock(label, {fontSize: FONT_SIZE, className: 'secondary'}),
  createTextBlock(renderFigure(amount, settings), {
    fontSize: 22,
    className: amount < 0 ? 'strong loss' : 'strong',
  }),
];

export const createPanel = blocks => createSection(blocks, 'panel', 10);

export const createBankDetails = settings => {
  const bank = formatBankDetails(settings);
  return (
    bank &&
    createSection([
      createTextBlock(bank.heading, {
        fontSize: FONT_SIZE,
        width: TEXT_WIDTH,
        className: 'secondary',
      }),
      bank.iban && createTextBlock(bank.iban, {fontSize: 15, className: 'strong'}),
    ])
  );
};
