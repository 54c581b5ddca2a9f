import {addClient} from '~tests/support/flows';
import {queryText} from '~tests/support/queries';
import {renderApp} from '~tests/support/renderApp';
import {press, type} from '~tests/support/user';

const EXPORT_LABEL = 'تصدير نسخة احتياطية أولًا';
const KEPT_MESSAGE = /^حُفظت النسخة الاحتياطية\. تأكد/;
const NOT_KEPT_MESSAGE = /^لم تُحفظ نسخة احتياطية/;

const openErase = () => press('الإعدادات', 'مسح جميع البيانات');

test.each([EXPORT_LABEL, 'أو حفظها في ملف'])(
  'a kept backup is confirmed after "%s"',
  async label => {
    await renderApp();
    await openErase();

    await press(label);

    expect(queryText(KEPT_MESSAGE)).toBeOnTheScreen();
  },
);

test('a cancelled export warns that no backup was kept', async () => {
  const platform = await renderApp();
  platform.shareSheet.shareFile.mockResolvedValue({outcome: 'cancelled'});
  await openErase();

  await press(EXPORT_LABEL);

  expect(queryText(NOT_KEPT_MESSAGE)).toBeOnTheScreen();
});

test('a failed export warns that no backup was kept', async () => {
  const platform = await renderApp();
  platform.fileSystem.isFull = true;
  await openErase();

  await press(EXPORT_LABEL, 'حسنًا');

  expect(queryText(NOT_KEPT_MESSAGE)).toBeOnTheScreen();
});

test('an erase leaves no file: neither a copy nor the export made before it', async () => {
  const platform = await renderApp();
  await addClient('نورة');
  await openErase();
  await press(EXPORT_LABEL);
  await type('للتأكيد اكتب: امسح', 'امسح');

  await press('مسح نهائي');

  expect([...platform.fileSystem.files.keys()]).toEqual([]);
});
