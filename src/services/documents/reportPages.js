import {formatLetterheadLines} from '~formatting/documents';

import {splitIntoPages} from './pagination';

// Estimates in CSS pixels.
const HEADING_HEIGHT = 200;
const TABLE_HEADER_HEIGHT = 44;
const ROW_PADDING = 9;
const LINE_HEIGHT = 20;
const CHARACTERS_PER_LINE = 38;
const MAX_UNSPLIT_TABLE_HEIGHT = 260;
// The totals, with a row that they sum.
const CLOSING_ROW_COUNT = 4;

const estimateTextHeight = texts =>
  texts.reduce(
    (height, text) => height + LINE_HEIGHT * Math.ceil(text.length / CHARACTERS_PER_LINE),
    0,
  );

const estimateBlockHeight = lines =>
  lines.reduce(
    (height, {table, row}) =>
      height +
      (row === table.rows[0] ? TABLE_HEADER_HEIGHT : 0) +
      ROW_PADDING +
      estimateTextHeight([row.label, row.detail ?? '']),
    0,
  );

/** The runs of a table's lines that stay on one page: all of a short table, else its last lines. */
const listBlocks = table => {
  const lines = table.rows.map(row => ({table, row}));
  return estimateBlockHeight(lines) <= MAX_UNSPLIT_TABLE_HEIGHT
    ? [lines]
    : [...lines.slice(0, -CLOSING_ROW_COUNT).map(line => [line]), lines.slice(-CLOSING_ROW_COUNT)];
};

/** Splits the rows of `tables` into pages, each a list of `{table, row}`. */
export const paginateReport = (tables, settings) =>
  splitIntoPages(
    tables.flatMap(listBlocks),
    estimateBlockHeight,
    HEADING_HEIGHT + estimateTextHeight([settings.officeName, ...formatLetterheadLines(settings)]),
  ).map(blocks => blocks.flat());
