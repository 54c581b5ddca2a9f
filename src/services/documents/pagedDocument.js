import {formatList} from '~formatting/text';
import {LIGHT_COLORS as colors} from '~theme/colors';
import {ar} from '~translations/ar';

import {createRowBlock, createTextBlock, joinBlocks} from './blocks';
import {html} from './html';
import {getLetterheadHeight, renderPage} from './page';

// The printable area of A4 is 688×1017 CSS pixels on Android. WebKit lays a page out at 1.25 times
// its size in points, which makes it 644×952 on iOS. Blocks are sized for the smaller one.
const PAGE_HEIGHT = 940;
export const TEXT_WIDTH = 600;

const STYLE = html`
  <style>
    .page + .page {
      break-before: page;
      page-break-before: always;
    }
    .row {
      display: flex;
      gap: 10px;
      padding: 0 10px;
    }
    .wide {
      flex: 1;
      min-width: 0;
    }
    .date {
      flex: 0 0 92px;
    }
    .amount {
      flex: none;
      min-width: var(--amount-width);
      text-align: end;
      white-space: nowrap;
    }
    .end {
      flex: none;
      text-align: end;
    }
    .centered {
      text-align: center;
    }
    .strong {
      font-weight: 700;
    }
    .head {
      background: ${colors.header};
      color: ${colors.onHeader};
    }
    .line {
      background: linear-gradient(${colors.border}, ${colors.border}) bottom / 100% 1px no-repeat;
    }
    .total,
    .panel {
      background: ${colors.surfaceMuted};
    }
    .panel {
      align-items: center;
      padding: 0 20px;
      border-radius: 14px;
    }
  </style>
`;

const createCaptionRow = (text, {cellClassName, marginTop, width}) =>
  createRowBlock(
    [
      {
        className: cellClassName,
        blocks: [createTextBlock(text, {fontSize: 11.5, width, className: 'secondary'})],
      },
    ],
    {className: '', padding: 4, marginTop},
  );

const createFooter = (index, pageCount) =>
  createCaptionRow(ar.statement.pageNumber(index + 1, pageCount), {
    cellClassName: 'wide centered',
    marginTop: 6,
  });

const splitIntoPages = (blocks, letterheadHeight, runningHead) => {
  const availableHeight = PAGE_HEIGHT - createFooter(0, 1).height;
  const pages = [[]];
  let usedHeight = letterheadHeight;
  blocks.forEach(block => {
    if (usedHeight + block.height > availableHeight) {
      const top = joinBlocks([runningHead, block.continuation]);
      pages.push([top]);
      usedHeight = top.height;
    }
    pages.at(-1).push(block);
    usedHeight += block.height;
  });
  return pages;
};

/**
 * Prints `blocks` on numbered pages, each later one headed by `clientName`. The pages are split
 * here because a phone's web view neither numbers them nor, on iOS, repeats a table's header.
 * `amountWidth` is the width of every amount column.
 */
export const renderPagedDocument = ({blocks, clientName, amountWidth, ...page}) => {
  const runningHead = createCaptionRow(formatList(page.title, clientName, ...page.subtitles), {
    cellClassName: 'wide',
    width: TEXT_WIDTH,
  });
  const pages = splitIntoPages(
    blocks.filter(Boolean),
    getLetterheadHeight(page.settings),
    runningHead,
  );
  return renderPage({
    ...page,
    style: STYLE,
    body: pages.map(
      (pageBlocks, index) =>
        html`<section class="page" style="--amount-width: ${amountWidth}px">
          ${joinBlocks([...pageBlocks, createFooter(index, pages.length)]).markup}
        </section>`,
    ),
  });
};
