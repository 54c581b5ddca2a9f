import assert from 'node:assert/strict';
import path from 'node:path';
import {after, before, test} from 'node:test';

import {startPreview} from '../../scripts/preview/browser.mjs';

const TIMEOUT_MS = 120_000;
const CASES_URL = `/@fs${path.join(import.meta.dirname, 'printCases.js')}`;

// Each is appended to a document. The second has the printable area that WebKit gives A4 on iOS.
const PRINT_STYLES = {
  'A4 with the embedded font': '',
  "iOS's smaller area with the fallback font":
    '<style>@page {size: 644px 952px; margin: 0} body {font-family: sans-serif}</style>',
};

let preview;
let appPage;
let printPage;
before(async () => {
  preview = await startPreview();
  appPage = await preview.browser.newPage();
  printPage = await preview.browser.newPage();
  appPage.setDefaultTimeout(TIMEOUT_MS);
  await appPage.goto(preview.origin);
  await appPage.locator('#splash').waitFor({state: 'detached'});
});
after(() => preview.close());

const renderDocuments = ledgerName =>
  appPage.evaluate(
    async ([url, name]) => (await import(url)).renderDocuments(name),
    [CASES_URL, ledgerName],
  );

const countPdfPages = async html => {
  await printPage.setContent(html);
  const pdf = await printPage.pdf({preferCSSPageSize: true});
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
};

const readPageCount = html => Number(html.match(/صفحة 1 من (\d+)/)[1]);

for (const ledgerName of ['sample', 'quarter', 'extreme', 'latin', 'widest']) {
  for (const [styleName, style] of Object.entries(PRINT_STYLES)) {
    test(`${ledgerName} documents have the PDF page count of their footers on ${styleName}`, async () => {
      const documents = await renderDocuments(ledgerName);

      const pdfPageCounts = [];
      for (const html of documents) {
        pdfPageCounts.push(await countPdfPages(html + style));
      }

      assert.deepEqual(pdfPageCounts, documents.map(readPageCount));
    });
  }
}
