import {sumField} from '~domain/collections';

import {html} from './html';

/**
 * @typedef {object} Block A part of a printed page.
 * @property {object} markup A result of `html`.
 * @property {number} height In CSS pixels. The markup's own CSS keeps it within this height,
 *   whatever its text and font.
 * @property {Block} [continuation] What precedes the block when it starts a page.
 */

const LINE_HEIGHT_EM = 1.7;
// Upper estimates of the average width, in ems. Direction marks have no width.
const CHARACTER_WIDTHS = [
  [/[\u0600-\u06ff]/g, 0.58],
  [/\s/g, 0.3],
  [/[^\u0600-\u06ff\s\u2066-\u2069]/g, 0.7],
];

const countLines = (text, fontSize, width) => {
  const widthEm = CHARACTER_WIDTHS.reduce(
    (total, [pattern, characterWidth]) =>
      total + (text.match(pattern)?.length ?? 0) * characterWidth,
    0,
  );
  return Math.ceil((widthEm * fontSize) / width);
};

/**
 * A paragraph with a set number of lines, past which it ends in an ellipsis. The number is an
 * upper estimate for `text` at `width`; without `width` it is 1, and `text` may be markup.
 */
export const createTextBlock = (text, options) => {
  const {fontSize, width, maxLineCount = Infinity, className = ''} = options;
  const lineCount = width ? Math.min(maxLineCount, countLines(text, fontSize, width)) : 1;
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_EM);
  const height = lineCount * lineHeight;
  const style = `font-size: ${fontSize}px; line-height: ${lineHeight}px; max-height: ${height}px; -webkit-line-clamp: ${lineCount}`;
  return {
    height,
    markup: html`<p class="clamped ${className}" style="${style}"><bdi>${text}</bdi></p>`,
  };
};

/** Stacks blocks into one, which stays on one page. Falsy entries are skipped. */
export const joinBlocks = optionalBlocks => {
  const blocks = optionalBlocks.filter(Boolean);
  return {
    height: sumField(blocks, 'height'),
    markup: html`${blocks.map(block => block.markup)}`,
    continuation: blocks[0]?.continuation,
  };
};

/** Sets `cells`, each `{className, blocks}`, side by side in a box with vertical `padding`. */
export const createRowBlock = (cells, {className = '', padding = 0, marginTop = 0} = {}) => {
  const contents = cells.map(cell => joinBlocks(cell.blocks));
  return {
    height: Math.max(...contents.map(content => content.height)) + 2 * padding + marginTop,
    markup: html`<div
      class="row ${className}"
      style="margin-top: ${marginTop}px; padding-top: ${padding}px; padding-bottom: ${padding}px">
      ${cells.map(
        (cell, index) => html`<div class="${cell.className}">${contents[index].markup}</div>`,
      )}
    </div>`,
  };
};
