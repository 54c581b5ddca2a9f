import {View} from 'react-native';

import {createMemoryFileSystem} from '~dev/standIns/memoryFileSystem';
import {createMemoryFlagStorage} from '~dev/standIns/memoryFlagStorage';
import {portableCrypto} from '~dev/standIns/portableCrypto';

const Wheel = props => <View testID="date-wheel" {...props} />;

/** Stand-ins that record what the app asks of the phone. A "PDF" holds the document's HTML. */
export const createTestPlatform = (fileSystem = createMemoryFileSystem()) => {
  const sharedItems = [];
  const savedItems = [];
  const createFileReceiver = (items, outcome) =>
    jest.fn(async ({path, mimeType}) => {
      const content = await fileSystem.readFile(path);
      const contentField = typeof content === 'string' ? 'text' : 'bytes';
      items.push({name: path.split('/').at(-1), mimeType, [contentField]: content});
      return {outcome};
    });
  return {
    fileSystem,
    flagStorage: createMemoryFlagStorage(),
    crypto: portableCrypto,
    filePicker: {pickTextFile: jest.fn(), pickBinaryFile: jest.fn()},
    shareSheet: {
      sharedItems,
      savedItems,
      shareFile: createFileReceiver(sharedItems, 'shared'),
      saveFile: createFileReceiver(savedItems, 'saved'),
      shareText: jest.fn(async text => {
        sharedItems.push({text});
        return {outcome: 'shared'};
      }),
    },
    datePicker: {Wheel, openDialog: jest.fn(), closeDialog: jest.fn()},
    pdfRenderer: {
      loadFontUrl: async postScriptName => `data:font/ttf,${postScriptName}`,
      renderPdf: ({html, outputPath}) => fileSystem.writeFile(outputPath, html),
      deleteTemporaryFiles: async () => {},
    },
    splash: {hide: jest.fn()},
  };
};
