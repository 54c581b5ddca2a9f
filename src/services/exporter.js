import {FONT_FAMILIES} from '~theme/typography';

const MIME_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** Writes files to the cache, and resolves `{path, mimeType}`. File names hold no user text. */
export const createExporter = ({fileSystem, pdfRenderer}) => {
  const getPath = fileName => `${fileSystem.exportDirectory}/${fileName}`;

  const deleteExports = async () => {
    const fileNames = await fileSystem.listFiles(fileSystem.exportDirectory);
    await Promise.all(fileNames.map(fileName => fileSystem.deleteFile(getPath(fileName))));
    await pdfRenderer.deleteTemporaryFiles();
  };

  // The receiving app may read a file after the share sheet closes, so the next export deletes it.
  const createExport = async (fileName, writeFile) => {
    const path = getPath(fileName);
    await deleteExports();
    await writeFile(path);
    return {path, mimeType: MIME_TYPES[fileName.split('.').at(-1)]};
  };

  const writeText = (fileName, text) =>
    createExport(fileName, path => fileSystem.writeFile(path, text));

  const writePdf = async (fileName, renderHtml, document) => {
    const [regular, bold] = await Promise.all(
      [FONT_FAMILIES.regular, FONT_FAMILIES.bold].map(name => pdfRenderer.loadFontUrl(name)),
    );
    const html = renderHtml({...document, fontUrls: {regular, bold}});
    return createExport(fileName, outputPath => pdfRenderer.renderPdf({html, outputPath}));
  };

  return {
    deleteExports,
    writeText,
    writeBytes: (fileName, bytes) =>
      createExport(fileName, path => fileSystem.writeBytes(path, bytes)),
    writePdf,
  };
};
