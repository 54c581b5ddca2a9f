import {formatLetterheadLines, formatStatementLine} from '~formatting/documents';

// iOS does not repeat a table's header when it prints, so the statement is split here and each
// page gets its own table. Heights are cautious estimates in CSS pixels: a page that still
// overflows only continues on the next sheet.
const PAGE_HEIGHT = 860;
const ROW_PADDING = 15;
const ROW_LINE_HEIGHT = 20;
const BALANCE_ROW_HEIGHT = ROW_PADDING + ROW_LINE_HEIGHT;
const HEADING_PADDING = 130;
const HEADING_LINE_HEIGHT = 25;
const CHARACTERS_PER_LINE = 44;

const countLines = texts =>
  texts.reduce((lineCount, text) => lineCount + Math.ceil(text.length / CHARACTERS_PER_LINE), 0);

const estimateRowHeight = line =>
  ROW_PADDING + ROW_LINE_HEIGHT * countLines([line.projectName, formatStatementLine(line)]);

const estimateHeadingHeight = ({settings, clientName, projectName = ''}) =>
  HEADING_PADDING +
  HEADING_LINE_HEIGHT *
    countLines([settings.officeName, ...formatLetterheadLines(settings), clientName, projectName]);

/** Splits the statement's lines into pages, of which there is at least one. */
export const paginateStatement = document => {
  const pages = [[]];
  let usedHeight = estimateHeadingHeight(document) + BALANCE_ROW_HEIGHT;
  const {lines} = document.statement;
  lines.forEach((line, index) => {
    // The last line keeps the closing balance on its page.
    const height = estimateRowHeight(line) + (index === lines.length - 1 ? BALANCE_ROW_HEIGHT : 0);
    if (usedHeight + height > PAGE_HEIGHT) {
      pages.push([]);
      usedHeight = 0;
    }
    pages.at(-1).push(line);
    usedHeight += height;
  });
  return pages;
};
