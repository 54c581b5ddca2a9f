import {BrowserDateWheel} from './BrowserDateWheel';
import {loadFontUrl} from './loadFontUrl';
import {portableCrypto} from './portableCrypto';

const chooseFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file'});
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

const pickFile = async (maxBytes, readContent) => {
  const file = await chooseFile();
  return file && (file.size > maxBytes ? {isTooLarge: true} : readContent(file));
};

const filePicker = {
  pickTextFile: maxBytes => pickFile(maxBytes, async file => ({text: await file.text()})),
  pickBinaryFile: maxBytes =>
    pickFile(maxBytes, async file => ({
      bytes: new Uint8Array(await file.arrayBuffer()),
      name: file.name,
    })),
};

const downloadFile = (fileName, content, mimeType) => {
  const href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: fileName}).click();
};

const openForPrinting = html =>
  window.open(URL.createObjectURL(new Blob([html], {type: 'text/html'})));

/** Sharing downloads the file. A "PDF" holds the document's HTML, which opens for printing. */
export const createBrowserPlatform = ({fileSystem, flagStorage}) => ({
  fileSystem,
  flagStorage,
  crypto: portableCrypto,
  filePicker,
  shareSheet: {
    shareFile: async ({path, mimeType}) => {
      const content = await fileSystem.readFile(path);
      if (mimeType === 'application/pdf') {
        openForPrinting(content);
      } else {
        downloadFile(path.split('/').at(-1), content, mimeType);
      }
      return {outcome: 'shared'};
    },
    saveFile: async ({path, mimeType}) => {
      downloadFile(path.split('/').at(-1), await fileSystem.readFile(path), mimeType);
      return {outcome: 'saved'};
    },
    shareText: async text => {
      downloadFile('message.txt', text, 'text/plain');
      return {outcome: 'shared'};
    },
  },
  datePicker: {Wheel: BrowserDateWheel, openDialog: async () => null, closeDialog: async () => {}},
  pdfRenderer: {
    loadFontUrl,
    renderPdf: ({html, outputPath}) => fileSystem.writeFile(outputPath, html),
    deleteTemporaryFiles: async () => {},
  },
  splash: {hide: () => document.getElementById('splash')?.remove()},
});
