import {formatLetterheadLines} from '~formatting/documents';
import {LIGHT_COLORS as colors} from '~theme/colors';

import {html} from './html';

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
      font: 14px/1.6 Document;
      overflow-wrap: anywhere;
    }
    h1,
    h2,
    p {
      margin: 0;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    th,
    td {
      text-align: start;
      vertical-align: top;
    }
    .secondary {
      color: ${colors.textSecondary};
      font-weight: 400;
    }
    .number {
      direction: ltr;
      unicode-bidi: isolate;
      white-space: nowrap;
    }
    header {
      display: flex;
      justify-content: space-between;
      gap: 24px;
      margin-bottom: 22px;
      padding: 20px 24px;
      border-bottom: 5px solid ${colors.accent};
      border-radius: 14px 14px 0 0;
      background: ${colors.header};
      color: ${colors.onHeader};
    }
    header p {
      color: ${colors.onHeaderSecondary};
      font-size: 13px;
    }
    header h1 {
      font-size: 26px;
    }
    header h2 {
      font-size: 19px;
      line-height: 1.7;
    }
    header .title {
      flex: none;
      text-align: end;
    }
  </style>
`;

/**
 * An A4, right-to-left page under the office's letterhead. It can run no script. The fonts come
 * first: the Android PDF library logs the start of the HTML, which must hold none of the records.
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
          <div>
            <h2><bdi>${settings.officeName}</bdi></h2>
            ${formatLetterheadLines(settings).map(line => html`<p>${line}</p>`)}
          </div>
          <div class="title">
            <h1>${title}</h1>
            ${subtitles.map(line => html`<p>${line}</p>`)}
          </div>
        </header>
        ${body}
      </body>
    </html>`.source;
