import {formatLetterheadLines} from '~formatting/documents';
import {LIGHT_COLORS as colors} from '~theme/colors';

import {createTextBlock, joinBlocks} from './blocks';
import {html} from './html';

const HEADER_PADDING = 18;
const HEADER_BORDER = 5;
const HEADER_MARGIN = 18;
const OFFICE_WIDTH = 400;
// Neither the title nor a subtitle wraps.
const TITLE_HEIGHT = 42;
const SUBTITLE_HEIGHT = 21;

const createOfficeBlock = settings =>
  joinBlocks([
    createTextBlock(settings.officeName, {
      fontSize: 19,
      width: OFFICE_WIDTH,
      className: 'office-name',
    }),
    ...formatLetterheadLines(settings).map(line =>
      createTextBlock(line, {fontSize: 12.5, width: OFFICE_WIDTH}),
    ),
  ]);

/** The most that the letterhead can take of the first page, in CSS pixels. */
export const getLetterheadHeight = ({settings, subtitles}) =>
  Math.max(TITLE_HEIGHT + subtitles.length * SUBTITLE_HEIGHT, createOfficeBlock(settings).height) +
  2 * HEADER_PADDING +
  HEADER_BORDER +
  HEADER_MARGIN;

const renderPageStyle = fontUrls => html`
  <style>
    @font-face {
      font-family: Document;
      src: url(${fontUrls.regular});
    }
    @font-face {
      font-family: Document;
      font-weight: 700;
      src: url(${fontUrls.bold});
    }
    @page {
      size: A4;
      margin: 14mm;
    }
    * {
      box-sizing: border-box;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    body {
      margin: 0;
      color: ${colors.text};
      font:
        14px/1.6 Document,
        system-ui,
        sans-serif;
      overflow-wrap: anywhere;
    }
    h1,
    p {
      margin: 0;
    }
    .secondary {
      color: ${colors.textSecondary};
      font-weight: 400;
    }
    .clamped {
      display: -webkit-box;
      -webkit-box-orient: vertical;
      overflow: hidden;
    }
    header {
      display: flex;
      justify-content: space-between;
      gap: 24px;
      margin-bottom: ${HEADER_MARGIN}px;
      padding: ${HEADER_PADDING}px 24px;
      border-bottom: ${HEADER_BORDER}px solid ${colors.accent};
      border-radius: 14px 14px 0 0;
      background: ${colors.header};
      color: ${colors.onHeader};
    }
    header p {
      color: ${colors.onHeaderSecondary};
      font-size: 13px;
      line-height: ${SUBTITLE_HEIGHT}px;
    }
    header h1 {
      font-size: 26px;
      line-height: ${TITLE_HEIGHT}px;
    }
    header .office-name {
      color: ${colors.onHeader};
      font-weight: 700;
    }
    header .title {
      flex: none;
      white-space: nowrap;
      text-align: end;
    }
  </style>
`;

/**
 * An A4, right-to-left page under the office's letterhead. It can run no script. The fonts come
 * first: the Android PDF library logs the start of the HTML, which must hold none of the records.
 * A system font follows the embedded one, since a phone prints without waiting for fonts to load.
 */
export const renderPage = ({settings, fontUrls, title, subtitles, style, body}) =>
  html`<!doctype html>
    <html lang="ar" dir="rtl">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; font-src data:" />
        ${renderPageStyle(fontUrls)} ${style}
        <title>${title}</title>
      </head>
      <body>
        <header>
          <div>${createOfficeBlock(settings).markup}</div>
          <div class="title">
            <h1>${title}</h1>
            ${subtitles.map(line => html`<p>${line}</p>`)}
          </div>
        </header>
        ${body}
      </body>
    </html>`.source;
