import '../../tests/native/mocks/install';

import {Platform} from 'react-native';

import {fileSystem} from './fileSystem';
import {shareSheet} from './shareSheet';
import {shareTarget} from '../../tests/native/mocks/share';

const path = `${fileSystem.exportDirectory}/midmak backup.json`;
const mimeType = 'application/json';

beforeEach(() => fileSystem.writeFile(path, '{}'));

test('shareFile delivers a file from the export directory', async () => {
  await shareSheet.shareFile({path, mimeType});

  expect(shareTarget.receivedItems).toEqual([{path, type: mimeType, text: '{}'}]);
});

test('shareFile reports a delivery only on iOS', async () => {
  expect(await shareSheet.shareFile({path, mimeType})).toEqual({
    outcome: Platform.OS === 'ios' ? 'shared' : 'unknown',
  });
});

test('shareFile reports a cancellation only on iOS', async () => {
  shareTarget.isCancelling = true;

  expect(await shareSheet.shareFile({path, mimeType})).toEqual({
    outcome: Platform.OS === 'ios' ? 'cancelled' : 'unknown',
  });
});

test('shareText delivers the text', async () => {
  await shareSheet.shareText('المتبقي 70,000');

  expect(shareTarget.receivedItems).toEqual([{message: 'المتبقي 70,000'}]);
});

test('shareText resolves on cancellation', async () => {
  shareTarget.isCancelling = true;

  await expect(shareSheet.shareText('المتبقي 70,000')).resolves.toBeDefined();
});
