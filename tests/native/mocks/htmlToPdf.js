// Follows HtmlToPdf.mm, HtmlToPdfModule.kt and PdfConverter.kt in react-native-html-to-pdf.
// The file that it writes holds the HTML source.
import {Platform} from 'react-native';

import {DIRECTORIES, disk} from './disk';
import {createNativeError} from './nativeError';

const createPdfConverterState = () => ({
  /** The options of each `generatePDF` call. */
  requests: [],
  activeRequest: null,
  /** A promise that each conversion awaits in place of the page load. */
  pageLoad: null,
});

export const pdfConverter = createPdfConverterState();

export const resetPdfConverter = () => Object.assign(pdfConverter, createPdfConverterState());

const convertOnAndroid = async request => {
  // File.createTempFile creates the file before the conversion, with a numeric suffix.
  const filePath = `${DIRECTORIES.temporary}/${request.fileName}${pdfConverter.requests.length}.pdf`;
  disk.files.set(filePath, Buffer.alloc(0));
  if (pdfConverter.activeRequest !== null) {
    throw createNativeError('CONVERSION_IN_PROGRESS', 'Another conversion is in progress');
  }

  pdfConverter.activeRequest = request;
  await pdfConverter.pageLoad;
  pdfConverter.activeRequest = null;

  if (disk.isFull) {
    throw createNativeError('PDF_WRITE_FAILED', 'Error occurred generating the pdf');
  }
  disk.files.set(filePath, Buffer.from(request.html));
  return {filePath};
};

const convertOnIos = async request => {
  pdfConverter.activeRequest = request;
  await pdfConverter.pageLoad;
  if (pdfConverter.activeRequest !== request) {
    // A later request replaced the stored resolve block.
    return new Promise(() => {});
  }

  // The library ignores the result of writeToFile.
  const filePath = `${DIRECTORIES.temporary}/${request.fileName}.pdf`;
  if (!disk.isFull) {
    disk.files.set(filePath, Buffer.from(request.html));
  }
  return {filePath};
};

export const library = {
  generatePDF: request => {
    pdfConverter.requests.push(request);
    return Platform.OS === 'ios' ? convertOnIos(request) : convertOnAndroid(request);
  },
};
