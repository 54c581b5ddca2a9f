import {serializeBackup} from '~domain/backup';
import {serializeEntriesCsv} from '~domain/csvExport';
import {FONT_FAMILIES} from '~theme/typography';

import {renderReceiptHtml} from './documents/receiptHtml';
import {renderStatementHtml} from './documents/statementHtml';

/** Writes files to the cache, and resolves `{path, mimeType}`. File names hold no user text. */
export const createExporter = ({fileSystem, pdfRenderer}) => {
  const getPath = fileName => `${fileSystem.exportDirectory}/${fileName}`;

  const deleteExports = async () => {
    const fileNames = await fileSystem.listFiles(fileSystem.exportDirectory);
    await Promise.all(fileNames.map(fileName => fileSystem.deleteFile(getPath(fileName))));
  };

  // The receiving app may read a file after the share sheet closes, so the next export deletes it.
  const createExport = async (fileName, mimeType, writeFile) => {
    const path = getPath(fileName);
    await deleteExports();
    await writeFile(path);
    return {path, mimeType};
  };

  const writeText = (fileName, mimeType, text) =>
    createExport(fileName, mimeType, path => fileSystem.writeFile(path, text));

  const writePdf = async (fileName, renderHtml, document) => {
    const [regular, bold] = await Promise.all(
      [FONT_FAMILIES.regular, FONT_FAMILIES.bold].map(name => pdfRenderer.loadFontUrl(name)),
    );
    const html = renderHtml({...document, fontUrls: {regular, bold}});
    return createExport(fileName, 'application/pdf', outputPath =>
      pdfRenderer.renderPdf({html, outputPath}),
    );
  };

  return {
    deleteExports,
    writeBackup: (ledger, today) =>
      writeText(`midmak-backup-${today}.json`, 'application/json', serializeBackup(ledger)),
    writeEntriesCsv: (ledger, monthRange) =>
      writeText(
        `midmak-entries-${monthRange ? `${monthRange.from}-to-${monthRange.to}` : 'all'}.csv`,
        'text/csv',
        serializeEntriesCsv(ledger, monthRange),
      ),
    writeReceipt: document =>
      writePdf(`receipt-${document.receipt.number}.pdf`, renderReceiptHtml, document),
    writeStatement: document =>
      writePdf(`statement-${document.today}.pdf`, renderStatementHtml, document),
  };
};
