import '../../tests/native/mocks/install';

import {Platform} from 'react-native';

import {fileSystem} from './fileSystem';
import {shareSheet} from './shareSheet';
import {documentPicker} from '../../tests/native/mocks/documentPicker';
import {shareTarget} from '../../tests/native/mocks/share';
import {describeOnPlatform} from '../../tests/native/platformTests';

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

test('saveFile copies the file under its own name', async () => {
  await shareSheet.saveFile({path, mimeType});

  expect(documentPicker.savedDocuments).toEqual([{name: 'midmak backup.json', text: '{}'}]);
});

test('saveFile reports a cancellation', async () => {
  documentPicker.isCancellingSave = true;

  expect(await shareSheet.saveFile({path, mimeType})).toEqual({outcome: 'cancelled'});
});

describeOnPlatform('android', () => {
  test('shareFile does not take RESULT_OK as a delivery', async () => {
    Object.assign(shareTarget, {isCancelling: true, setsResultOk: true});

    expect(await shareSheet.shareFile({path, mimeType})).toEqual({outcome: 'unknown'});
  });

  test('saveFile rejects when no data was copied', async () => {
    documentPicker.saveError = 'No data was copied to the destination file';

    await expect(shareSheet.saveFile({path, mimeType})).rejects.toThrow('No data was copied');
  });
});
