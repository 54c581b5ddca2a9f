import {serializeBackup} from '~domain/backup';
import {serializeEntriesCsv} from '~domain/csvExport';
import {FONT_FAMILIES} from '~theme/typography';

import {renderReceiptHtml} from './documents/receiptHtml';
import {renderStatementHtml} from './documents/statementHtml';

/** Writes a file to the cache and opens the share sheet. File names hold no user text. */
export const createExporter = ({fileSystem, pdfRenderer, shareSheet}) => {
  const getPath = fileName => `${fileSystem.exportDirectory}/${fileName}`;

  const deleteExports = async () => {
    const fileNames = await fileSystem.listFiles(fileSystem.exportDirectory);
    await Promise.all(fileNames.map(fileName => fileSystem.deleteFile(getPath(fileName))));
  };

  // The receiving app may read the file after the sheet closes, so the next export deletes it.
  const shareFile = async (fileName, mimeType, writeFile) => {
    const path = getPath(fileName);
    await deleteExports();
    await writeFile(path);
    return shareSheet.shareFile({path, mimeType});
  };

  const shareTextFile = (fileName, mimeType, text) =>
    shareFile(fileName, mimeType, path => fileSystem.writeFile(path, text));

  const sharePdf = async (fileName, renderHtml, document) => {
    const [regular, bold] = await Promise.all(
      [FONT_FAMILIES.regular, FONT_FAMILIES.bold].map(name => pdfRenderer.loadFontUrl(name)),
    );
    const html = renderHtml({...document, fontUrls: {regular, bold}});
    return shareFile(fileName, 'application/pdf', outputPath =>
      pdfRenderer.renderPdf({html, outputPath}),
    );
  };

  return {
    deleteExports,
    shareBackup: (ledger, today) =>
      shareTextFile(`midmak-backup-${today}.json`, 'application/json', serializeBackup(ledger)),
    shareEntriesCsv: (ledger, monthRange) =>
      shareTextFile(
        `midmak-entries-${monthRange ? `${monthRange.from}-to-${monthRange.to}` : 'all'}.csv`,
        'text/csv',
        serializeEntriesCsv(ledger, monthRange),
      ),
    shareReceipt: document =>
      sharePdf(`receipt-${document.receipt.number}.pdf`, renderReceiptHtml, document),
    shareStatement: document =>
      sharePdf(`statement-${document.today}.pdf`, renderStatementHtml, document),
  };
};
