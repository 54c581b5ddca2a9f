import {buildLedger} from '~tests/support/factories';
import {completeSetup} from '~tests/support/flows';
import {getByName, getFigure, getLabel, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp, restartApp} from '~tests/support/renderApp';
import {press} from '~tests/support/user';
import {buildWorkbook, encodeCsv, readWorkbookFixture} from '~tests/support/workbooks';

const HEADER = ['المشروع', 'العميل', 'قيمة العقد'];

const pickList = (platform, bytes, controlName = 'اختيار الملف') => {
  platform.filePicker.pickBinaryFile.mockResolvedValue({name: 'مشاريع.xlsx', bytes});
  return press(controlName);
};

const openImport = async options => {
  const platform = await renderApp(options);
  await press('الإعدادات', 'استيراد من إكسل');
  return platform;
};

const previewList = async (bytes = readWorkbookFixture('clean.xlsx')) => {
  const platform = await openImport();
  await pickList(platform, bytes);
  return platform;
};

const listProjectNames = async platform =>
  (await readSavedLedger(platform)).projects.map(({name}) => name);

test('a new office goes from Setup to a dashboard of 30 projects in four taps', async () => {
  const rows = Array.from({length: 30}, (_, index) => [
    `مشروع ${index}`,
    `عميل ${index % 17}`,
    10_000,
    2_500,
  ]);
  const platform = await renderApp({ledger: null});

  await completeSetup('1234');
  await press('استيراد من إكسل');
  await pickList(platform, encodeCsv([[...HEADER, 'المدفوع'], ...rows]));
  await press('إضافة 30 مشروعًا');

  expect(queryText(/^225,000/)).toBeOnTheScreen();
  expect((await readSavedLedger(platform)).clients).toHaveLength(17);
});

test('the preview shows the counts, the totals and the rows', async () => {
  await previewList();

  expect(queryText('3 مشاريع وعميل جديد')).toBeOnTheScreen();
  expect([getFigure('العقود'), getFigure('المدفوع سابقًا')]).toEqual([
    '425,000.50 ر.س',
    '117,000 ر.س',
  ]);
  expect(getLabel('فيلا حي الياسمين')).toMatch(/مكتب الريان.*2 مارس 2026.*120,000.*دُفع 72,000/);
});

test('the preview writes nothing', async () => {
  const platform = await previewList();

  expect(await listProjectNames(platform)).toHaveLength(1);
});

test('refused rows are shown with their number and cause', async () => {
  await previewList(readWorkbookFixture('bad-rows.xlsx'));

  expect(queryText('3 صفوف لن تُستورد')).toBeOnTheScreen();
  expect(queryText('الصف 5: مسجد حي العارض')).toBeOnTheScreen();
  expect(queryText('قيمة العقد «حسب الاتفاق»: اكتب المبلغ بالأرقام')).toBeOnTheScreen();
  expect(queryText('خانة «العميل» فارغة')).toBeOnTheScreen();
});

test('what was paid so far is an opening balance after a restart', async () => {
  const platform = await previewList();

  await press('إضافة 3 مشاريع');
  await restartApp(platform);

  expect((await readSavedLedger(platform)).payments).toMatchObject([
    {type: 'opening', amount: 72_000_00},
    {type: 'opening', amount: 45_000_00},
  ]);
});

test('undo removes the projects, their balances and their new clients', async () => {
  const platform = await previewList();

  await press('إضافة 3 مشاريع', 'تراجع');

  const {clients, projects, payments} = buildLedger();
  expect(await readSavedLedger(platform)).toMatchObject({clients, projects, payments});
});

test('the same file has nothing to add the second time', async () => {
  const platform = await previewList();
  await press('إضافة 3 مشاريع', 'استيراد من إكسل');

  await pickList(platform, readWorkbookFixture('typed-as-text.xlsx'));

  expect(queryText('لا مشاريع جديدة')).toBeOnTheScreen();
  expect(queryText('المشروع موجود لهذا العميل')).toBeOnTheScreen();
});

test('a failed save keeps the preview, and the next try adds the projects', async () => {
  const platform = await previewList();
  jest.spyOn(platform.fileSystem, 'writeFile').mockRejectedValueOnce(new Error('Disk full'));

  await press('إضافة 3 مشاريع');
  expect(await listProjectNames(platform)).toHaveLength(1);
  await press('إضافة 3 مشاريع');

  expect(await listProjectNames(platform)).toHaveLength(4);
});

test('the user chooses the columns that are not recognized', async () => {
  const platform = await previewList(encodeCsv(['الوصف,العميل,قيمة العقد', 'ملحق,هند,9000']));

  await press('تحديد الأعمدة');
  expect(getByName('عرض المشاريع')).toBeDisabled();
  await press('المشروع', 'الوصف', 'عرض المشاريع', 'إضافة مشروع واحد');

  expect(await listProjectNames(platform)).toEqual(['فيلا الياسمين', 'ملحق']);
});

test('the user chooses another sheet', async () => {
  await previewList(
    await buildWorkbook({
      السابقة: [HEADER, ['ملحق', 'هند', 9000]],
      الحالية: [HEADER, ['برج', 'هند', 500]],
    }),
  );

  await press('الورقة', 'الحالية');

  expect(getFigure('العقود')).toBe('500 ر.س');
});

test('a legacy file shows how to save it as xlsx', async () => {
  await previewList(Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0));

  expect(queryText(/«حفظ باسم» بصيغة xlsx/)).toBeOnTheScreen();
});

test('another file can be chosen after a rejected one', async () => {
  const platform = await previewList(Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0));

  await pickList(platform, readWorkbookFixture('clean.xlsx'), 'اختيار ملف آخر');

  expect(getByName('إضافة 3 مشاريع')).toBeOnTheScreen();
});

test('cancelling the picker leaves the screen as it was', async () => {
  const platform = await openImport();
  platform.filePicker.pickBinaryFile.mockResolvedValue(null);

  await press('اختيار الملف');

  expect(queryText('انقل مشاريعك في دقيقة')).toBeOnTheScreen();
});

test('every column of the shared template is recognized', async () => {
  const platform = await openImport();
  await press('مشاركة جدول فارغ');

  await pickList(platform, platform.shareSheet.sharedItems[0].bytes);

  expect(getLabel('الأعمدة')).toBe('الأعمدة، المشروع، العميل، قيمة العقد، و7 غيرها');
});
