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
    .page {
      display: flex;
      flex-direction: column;
    }
    .page footer {
      margin-top: auto;
    }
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
      flex: 0 0 102px;
    }
    .amount {
      flex: none;
      min-width: var(--amount-width);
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
    .panel small {
      font-size: 14px;
      font-weight: 400;
    }
    .loss {
      color: ${colors.danger};
    }
    .previous .strong {
      font-weight: 400;
    }
    .head {
      background: ${colors.header};
      color: ${colors.onHeader};
    }
    .line {
      margin-bottom: -1px;
      border-bottom: 1px solid ${colors.border};
      z-index: 1;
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

const createCaptionCell = (className, text, width) => ({
  className,
  blocks: [text && createTextBlock(text, {fontSize: 11, width, className: 'secondary'})],
});

const createFooter = (index, pageCount, footnote) =>
  createRowBlock(
    [
      createCaptionCell('wide', footnote),
      createCaptionCell('end', ar.statement.pageNumber(index + 1, pageCount)),
    ],
    {marginTop: 10},
  );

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
 * Prints `blocks` on numbered pages, each later one headed by the title and any `clientName`. The
 * pages are split here because a phone's web view neither numbers them nor, on iOS, repeats a
 * table's header. `amountWidth` is the width of every amount column.
 */
export const renderPagedDocument = ({blocks, clientName, footnote, amountWidth, ...page}) => {
  const headText = formatList(page.title, clientName, ...page.subtitles);
  const runningHead = createRowBlock([createCaptionCell('wide', headText, TEXT_WIDTH)]);
  const letterheadHeight = getLetterheadHeight(page);
  const pages = splitIntoPages(blocks.filter(Boolean), letterheadHeight, runningHead);

  const renderSection = (pageBlocks, index) => {
    const height = PAGE_HEIGHT - (index === 0 ? letterheadHeight : 0);
    return html`<section
      class="page"
      style="min-height: ${height}px; --amount-width: ${amountWidth}px">
      ${joinBlocks(pageBlocks).markup}
      <footer>${createFooter(index, pages.length, footnote).markup}</footer>
    </section>`;
  };
  return renderPage({...page, style: STYLE, body: pages.map(renderSection)});
};
