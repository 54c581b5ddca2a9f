import {
  MainBundlePath,
  readDir,
  readFile,
  readFileAssets,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';

import {logError} from '~services/logError';
import {createTaskQueue} from '~services/taskQueue';
import {LIGHT_COLORS} from '~theme/colors';

import {fileSystem} from './fileSystem';

const A4_POINTS = {width: 595, height: 842};
const TEMPORARY_FILE_PREFIX = 'midmak-render';

// iOS never settles after a failed page load. Android rejects by itself after 30 seconds.
const CONVERSION_TIMEOUT_MS = 35_000;

// Android takes page margins from the document's @page rule and ignores both options. iOS needs
// `padding` (40 pt is 14 mm), and fills each page with beige unless `bgColor` is set.
const IOS_PAGE_OPTIONS = {padding: 40, bgColor: LIGHT_COLORS.surface};

const PRINT_CSS = [
  '* {-webkit-print-color-adjust: exact; print-color-adjust: exact}',
  // A WebKit version that supports @page margins must not apply them in addition to `padding`.
  Platform.OS === 'ios' ? '@page {margin: 0}' : '',
].join('');

const readBundledFont = fileName =>
  Platform.OS === 'ios'
    ? readFile(`${MainBundlePath}/${fileName}`, 'base64')
    : readFileAssets(`fonts/${fileName}`, 'base64');

// Matches by prefix: Android adds a random suffix, and reports no path for a failed conversion.
const deleteTemporaryFiles = async () => {
  const entries = await readDir(TemporaryDirectoryPath);
  const temporaryFiles = entries.filter(({name}) => name.startsWith(TEMPORARY_FILE_PREFIX));
  await Promise.all(temporaryFiles.map(({path}) => unlink(path)));
};

const generatePdfWithTimeout = options =>
  new Promise((resolve, reject) => {
    const conversion = generatePDF(options);
    const timer = setTimeout(() => {
      reject(new Error(`generatePDF did not settle within ${CONVERSION_TIMEOUT_MS} ms`));
      conversion
        .then(({filePath}) => unlink(filePath))
        .catch(error => logError('Deleting a late PDF', error));
    }, CONVERSION_TIMEOUT_MS);
    conversion.then(resolve, reject).finally(() => clearTimeout(timer));
  });

const convertHtml = async ({html, outputPath}) => {
  try {
    const {filePath} = await generatePdfWithTimeout({
      html: `${html}<style>${PRINT_CSS}</style>`,
      fileName: TEMPORARY_FILE_PREFIX,
      ...A4_POINTS,
      ...IOS_PAGE_OPTIONS,
    });
    await fileSystem.moveFile(filePath, outputPath);
  } finally {
    await deleteTemporaryFiles();
  }
};

const enqueueConversion = createTaskQueue();

export const pdfRenderer = {
  loadFontUrl: async postScriptName =>
    `data:font/ttf;base64,${await readBundledFont(`${postScriptName}.ttf`)}`,

  /** Queued, because Android rejects a concurrent conversion and iOS abandons the earlier one. */
  renderPdf: request => enqueueConversion(() => convertHtml(request)),

  /** Deletes what a conversion left behind when the process was killed. */
  deleteTemporaryFiles: () => enqueueConversion(deleteTemporaryFiles),
};
