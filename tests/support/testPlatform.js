import {View} from 'react-native';

import {createMemoryFileSystem} from '~dev/standIns/memoryFileSystem';
import {createMemoryFlagStorage} from '~dev/standIns/memoryFlagStorage';
import {portableCrypto} from '~dev/standIns/portableCrypto';

const Wheel = props => <View testID="date-wheel" {...props} />;

/** Stand-ins that record what the app asks of the phone. A "PDF" holds the document's HTML. */
export const createTestPlatform = (fileSystem = createMemoryFileSystem()) => {
  const sharedItems = [];
  return {
    fileSystem,
    flagStorage: createMemoryFlagStorage(),
    crypto: portableCrypto,
    filePicker: {pickTextFile: jest.fn(), pickBinaryFile: jest.fn()},
    shareSheet: {
      sharedItems,
      shareFile: jest.fn(async ({path, mimeType}) => {
        const name = path.split('/').at(-1);
        const content = await fileSystem.readFile(path);
        sharedItems.push({
          name,
          mimeType,
          [typeof content === 'string' ? 'text' : 'bytes']: content,
        });
        return {outcome: 'shared'};
      }),
      shareText: jest.fn(async text => {
        sharedItems.push({text});
        return {outcome: 'shared'};
      }),
    },
    datePicker: {Wheel, openDialog: jest.fn(), closeDialog: jest.fn()},
    pdfRenderer: {
      loadFontUrl: async postScriptName => `data:font/ttf,${postScriptName}`,
      renderPdf: ({html, outputPath}) => fileSystem.writeFile(outputPath, html),
    },
    splash: {hide: jest.fn()},
  };
};
