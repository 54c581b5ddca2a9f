// What the app relies on from a platform, checked against the adapters and both sets of stand-ins.
import './mocks/install';

import {Blob, File} from 'node:buffer';

import {createBrowserPlatform} from '~dev/standIns/browserPlatform';
import {createMemoryFileSystem} from '~dev/standIns/memoryFileSystem';
import {createMemoryFlagStorage} from '~dev/standIns/memoryFlagStorage';
import {createTestPlatform} from '~tests/support/testPlatform';

import {documentPicker} from './mocks/documentPicker';
import {nativePlatform} from '../../src/native';

// The module uses import.meta.glob, which only Vite provides.
jest.mock('~dev/standIns/loadFontUrl', () => ({loadFontUrl: async () => 'data:font/ttf,'}));

// Answers a file input with `documentPicker.selection`, as the native picker's mock does.
const createElement = () => {
  const listeners = {};
  const element = {
    addEventListener: (type, listener) => Object.assign(listeners, {[type]: listener}),
    click: () => {
      const {selection} = documentPicker;
      element.files = selection && [new File([selection.content], selection.name)];
      listeners[selection ? 'change' : 'cancel']?.();
    },
  };
  return element;
};

const createPreviewPlatform = () => {
  Object.assign(global, {Blob, document: {createElement}});
  return createBrowserPlatform({
    fileSystem: createMemoryFileSystem(),
    flagStorage: createMemoryFlagStorage(),
  });
};

const NATIVE = ['the native adapters', () => nativePlatform];
const PREVIEW = ['the preview', createPreviewPlatform];
const TEST = ['the test platform', createTestPlatform];

const DELIVERY = {outcome: expect.stringMatching(/^(shared|unknown)$/)};

const listFunctionNames = adapter =>
  Object.keys(adapter).filter(name => typeof adapter[name] === 'function');

describe.each([PREVIEW, TEST])('%s', (_name, createPlatform) => {
  test.each(Object.keys(nativePlatform))('has every function of the native %s', adapterName => {
    expect(listFunctionNames(createPlatform()[adapterName])).toEqual(
      expect.arrayContaining(listFunctionNames(nativePlatform[adapterName])),
    );
  });
});

describe.each([NATIVE, PREVIEW, TEST])('in %s', (_name, createPlatform) => {
  let platform;
  let fileSystem;
  let path;

  beforeEach(async () => {
    platform = createPlatform();
    ({fileSystem} = platform);
    path = `${fileSystem.exportDirectory}/first.json`;
    await fileSystem.writeFile(path, '"مدماك"');
  });

  const listExports = () => fileSystem.listFiles(fileSystem.exportDirectory);

  test('readFile resolves the written text', async () => {
    expect(await fileSystem.readFile(path)).toBe('"مدماك"');
  });

  test('writeBytes creates a file', async () => {
    await fileSystem.writeBytes(`${fileSystem.exportDirectory}/second.xlsx`, Uint8Array.of(0xff));

    expect(await listExports()).toEqual(['first.json', 'second.xlsx']);
  });

  test('moveFile leaves only the destination', async () => {
    await fileSystem.moveFile(path, `${fileSystem.exportDirectory}/second.json`);

    expect(await listExports()).toEqual(['second.json']);
  });

  test.each(['readFile', 'deleteFile'])('%s rejects a deleted file', async operation => {
    await fileSystem.deleteFile(path);

    await expect(fileSystem[operation](path)).rejects.toThrow();
  });

  test('renderPdf creates outputPath', async () => {
    const outputPath = `${fileSystem.exportDirectory}/second.pdf`;
    await platform.pdfRenderer.renderPdf({html: '<p></p>', outputPath});

    expect(await listExports()).toEqual(['first.json', 'second.pdf']);
  });

  test('shareText resolves an outcome', async () => {
    expect(await platform.shareSheet.shareText('تذكير')).toEqual(DELIVERY);
  });

  test('shareFile resolves an outcome', async () => {
    expect(await platform.shareSheet.shareFile({path, mimeType: 'text/csv'})).toEqual(DELIVERY);
  });

  test('saveFile resolves a definite outcome', async () => {
    expect(await platform.shareSheet.saveFile({path, mimeType: 'text/csv'})).toEqual({
      outcome: 'saved',
    });
  });

  test('saveFile keeps its source', async () => {
    await platform.shareSheet.saveFile({path, mimeType: 'text/csv'});

    expect(await listExports()).toEqual(['first.json']);
  });

  test('getItem resolves the stored flag', async () => {
    await platform.flagStorage.setItem('key', '7');

    expect(await platform.flagStorage.getItem('key')).toBe('7');
  });

  test('getItem resolves null after clear', async () => {
    await platform.flagStorage.setItem('key', '7');
    await platform.flagStorage.clear();

    expect(await platform.flagStorage.getItem('key')).toBeNull();
  });

  test('hashSha256 hashes the UTF-8 bytes', () => {
    expect(platform.crypto.hashSha256('مد')).toBe(
      '86ac463429b86c6ff82194a157eeeb8c1e9a0e1797e9922817569568127e4f82',
    );
  });
});

// Each test scripts the test platform's picker itself.
describe.each([NATIVE, PREVIEW])('the file picker of %s', (_name, createPlatform) => {
  const pickFile = (operation, content) => {
    documentPicker.selection = content && {name: 'ملف.json', content};
    return createPlatform().filePicker[operation](4);
  };

  test('pickTextFile resolves the text', async () => {
    expect(await pickFile('pickTextFile', 'مد')).toEqual({text: 'مد'});
  });

  test('pickBinaryFile resolves the bytes and the name', async () => {
    const {bytes, name} = await pickFile('pickBinaryFile', Uint8Array.of(0, 0xff));

    expect([[...bytes], name]).toEqual([[0, 0xff], 'ملف.json']);
  });

  test.each(['pickTextFile', 'pickBinaryFile'])('%s refuses over maxBytes', async operation => {
    expect(await pickFile(operation, 'مدم')).toEqual({isTooLarge: true});
  });

  test.each(['pickTextFile', 'pickBinaryFile'])(
    '%s resolves null if cancelled',
    async operation => {
      expect(await pickFile(operation, null)).toBeNull();
    },
  );
});
