import {BrowserDateWheel} from './BrowserDateWheel';
import {portableCrypto} from './portableCrypto';

const FONT_URLS = import.meta.glob('../../assets/fonts/*.ttf', {
  query: '?inline',
  import: 'default',
});

const chooseFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file'});
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

const pickTextFile = async maxBytes => {
  const file = await chooseFile();
  return file && (file.size > maxBytes ? {isTooLarge: true} : {text: await file.text()});
};

const downloadText = (fileName, text, mimeType) => {
  const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: fileName}).click();
};

const openForPrinting = html =>
  window.open(URL.createObjectURL(new Blob([html], {type: 'text/html'})));

/** Sharing downloads the file. A "PDF" holds the document's HTML, which opens for printing. */
export const createBrowserPlatform = ({fileSystem, flagStorage}) => ({
  fileSystem,
  flagStorage,
  crypto: portableCrypto,
  filePicker: {pickTextFile},
  shareSheet: {
    shareFile: async ({path, mimeType}) => {
      const text = await fileSystem.readFile(path);
      if (mimeType === 'application/pdf') {
        openForPrinting(text);
      } else {
        downloadText(path.split('/').at(-1), text, mimeType);
      }
      return {outcome: 'shared'};
    },
    shareText: async text => downloadText('message.txt', text, 'text/plain'),
  },
  datePicker: {Wheel: BrowserDateWheel},
  pdfRenderer: {
    loadFontUrl: postScriptName => FONT_URLS[`../../assets/fonts/${postScriptName}.ttf`](),
    renderPdf: ({html, outputPath}) => fileSystem.writeFile(outputPath, html),
  },
  splash: {hide: () => document.getElementById('splash')?.remove()},
});
