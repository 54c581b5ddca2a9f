import '../../tests/native/mocks/install';

import {filePicker} from './filePicker';
import {disk} from '../../tests/native/mocks/disk';
import {documentPicker} from '../../tests/native/mocks/documentPicker';
import {describeOnPlatform} from '../../tests/native/platformTests';

const MAX_BYTES = 64;

const selectDocument = overrides => {
  documentPicker.selection = {name: 'backup.json', content: '{}', ...overrides};
};

test('resolves the text of a file with an Arabic name', async () => {
  selectDocument({name: 'نسخة احتياطية 100%.json', content: '"مدماك"'});

  expect(await filePicker.pickTextFile(MAX_BYTES)).toEqual({text: '"مدماك"'});
});

test('resolves the text of an empty file', async () => {
  selectDocument({content: ''});

  expect(await filePicker.pickTextFile(MAX_BYTES)).toEqual({text: ''});
});

test('pickBinaryFile resolves the name and bytes that are not UTF-8', async () => {
  const bytes = Uint8Array.of(0x50, 0x4b, 0x00, 0xff);
  selectDocument({name: 'مشاريع.xlsx', content: bytes});

  expect(await filePicker.pickBinaryFile(MAX_BYTES)).toEqual({bytes, name: 'مشاريع.xlsx'});
});

test('resolves null on cancellation', async () => {
  expect(await filePicker.pickTextFile(MAX_BYTES)).toBeNull();
});

test('resolves null for a second call while the picker is open', async () => {
  selectDocument();

  expect(
    await Promise.all([filePicker.pickTextFile(MAX_BYTES), filePicker.pickTextFile(MAX_BYTES)]),
  ).toEqual([{text: '{}'}, null]);
});

test('names the cause when an earlier pick has been pending for a minute', async () => {
  selectDocument();
  const pendingPick = filePicker.pickTextFile(MAX_BYTES);
  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + 60_000);

  const file = await filePicker.pickTextFile(MAX_BYTES);
  await pendingPick;

  expect(file).toEqual({errorCode: 'file_dialog_blocked'});
});

test('rejects when the picker fails to open', async () => {
  documentPicker.failureCode = 'UNABLE_TO_OPEN_FILE_TYPE';

  await expect(filePicker.pickTextFile(MAX_BYTES)).rejects.toMatchObject({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});

test('rejects when the file is unreadable', async () => {
  selectDocument();
  disk.isUnreadable = true;

  await expect(filePicker.pickTextFile(MAX_BYTES)).rejects.toThrow();
});

test('leaves no copy in the sandbox', async () => {
  selectDocument();
  await filePicker.pickTextFile(MAX_BYTES);

  expect([...disk.files.keys()]).toEqual([]);
});

describe.each([
  ['the actual size', undefined],
  ['no size', null],
  ['a size of 0', 0],
])('when the provider reports %s', (_description, reportedSize) => {
  test('accepts a file of exactly maxBytes', async () => {
    const text = 'a'.repeat(MAX_BYTES);
    selectDocument({content: text, reportedSize});

    expect(await filePicker.pickTextFile(MAX_BYTES)).toEqual({text});
  });

  test('refuses a file of maxBytes + 1', async () => {
    selectDocument({content: 'a'.repeat(MAX_BYTES + 1), reportedSize});

    expect(await filePicker.pickTextFile(MAX_BYTES)).toEqual({isTooLarge: true});
  });

  test('reads at most 1 byte of an oversized file', async () => {
    selectDocument({content: 'a'.repeat(MAX_BYTES * 10), reportedSize});
    await filePicker.pickTextFile(MAX_BYTES);

    expect(disk.readByteCount).toBeLessThanOrEqual(1);
  });
});

describeOnPlatform('ios', () => {
  test('releases security-scoped access after a read failure', async () => {
    selectDocument();
    disk.isUnreadable = true;
    await Promise.allSettled([filePicker.pickTextFile(MAX_BYTES)]);

    expect([...documentPicker.securityScopedUris]).toEqual([]);
  });
});
