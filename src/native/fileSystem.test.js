import '../../tests/native/mocks/install';

import {fileSystem} from './fileSystem';
import {disk, purgeCaches} from '../../tests/native/mocks/disk';
import {describeOnPlatform} from '../../tests/native/platformTests';

const {dataDirectory, exportDirectory} = fileSystem;
const firstPath = `${dataDirectory}/first.json`;
const secondPath = `${dataDirectory}/second.json`;
const exportPath = `${exportDirectory}/backup.json`;

test('listFiles resolves an empty list on first launch', async () => {
  expect(await fileSystem.listFiles(dataDirectory)).toEqual([]);
});

test('listFiles resolves file names', async () => {
  await fileSystem.writeFile(firstPath, '1');
  await fileSystem.writeFile(secondPath, '2');

  expect(await fileSystem.listFiles(dataDirectory)).toEqual(['first.json', 'second.json']);
});

test('excludes the data directory from backup', async () => {
  await fileSystem.listFiles(dataDirectory);

  expect([...disk.backupExclusions]).toEqual([dataDirectory]);
});

test('retries creating the data directory after a failure', async () => {
  disk.isFull = true;
  await expect(fileSystem.listFiles(dataDirectory)).rejects.toThrow('ENOENT');
  disk.isFull = false;

  expect(await fileSystem.listFiles(dataDirectory)).toEqual([]);
});

test('recreates the export directory after a cache purge', async () => {
  await fileSystem.writeFile(exportPath, 'first');
  purgeCaches();
  await fileSystem.writeFile(exportPath, 'second');

  expect(await fileSystem.readFile(exportPath)).toBe('second');
});

test('writeFile stores UTF-8', async () => {
  await fileSystem.writeFile(firstPath, 'مد');

  expect(disk.files.get(firstPath).toString('hex')).toBe('d985d8af');
});

test('writeBytes stores only the bytes that a view of a larger buffer covers', async () => {
  await fileSystem.writeBytes(exportPath, Uint8Array.of(1, 0x00, 0xff, 4).subarray(1, 3));

  expect(disk.files.get(exportPath).toString('hex')).toBe('00ff');
});

test.each(['مكتب الريان 🏗️', ''])('readFile resolves the written text %j', async text => {
  await fileSystem.writeFile(firstPath, text);

  expect(await fileSystem.readFile(firstPath)).toBe(text);
});

test('writeFile rejects when the disk is full', async () => {
  await fileSystem.writeFile(firstPath, '1');
  disk.isFull = true;

  await expect(fileSystem.writeFile(secondPath, '2')).rejects.toThrow('ENOENT');
});

test('writeFile rejects when the size on disk differs from the encoded size', async () => {
  disk.truncatesWrites = true;

  await expect(fileSystem.writeFile(firstPath, 'مد')).rejects.toThrow('3 of 4 bytes');
});

test('readFile resolves a file that ends inside a UTF-8 sequence', async () => {
  disk.files.set(firstPath, Buffer.from('d985d8', 'hex'));

  expect(await fileSystem.readFile(firstPath)).toMatch(/^م/);
});

test('readFile rejects an unreadable file', async () => {
  await fileSystem.writeFile(firstPath, '1');
  disk.isUnreadable = true;

  await expect(fileSystem.readFile(firstPath)).rejects.toThrow();
});

test('moveFile renames a file', async () => {
  await fileSystem.writeFile(firstPath, '1');
  await fileSystem.moveFile(firstPath, secondPath);

  expect(await fileSystem.listFiles(dataDirectory)).toEqual(['second.json']);
});

test('deleteFile removes a file', async () => {
  await fileSystem.writeFile(firstPath, '1');
  await fileSystem.deleteFile(firstPath);

  expect(await fileSystem.listFiles(dataDirectory)).toEqual([]);
});

test('deleteFile rejects a missing file', async () => {
  await expect(fileSystem.deleteFile(firstPath)).rejects.toThrow('ENOENT');
});

describeOnPlatform('ios', () => {
  test('moveFile rejects an existing destination', async () => {
    await fileSystem.writeFile(firstPath, '1');
    await fileSystem.writeFile(secondPath, '2');

    await expect(fileSystem.moveFile(firstPath, secondPath)).rejects.toThrow(secondPath);
  });
});
