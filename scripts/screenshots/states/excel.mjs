import {delayAnimationFrames, scrollBy} from '../steps.mjs';

const IMPORT = ['الإعدادات', 'استيراد من إكسل'];
const HEADER = 'المشروع,العميل,قيمة العقد,المدفوع,تاريخ البدء,نسبة الإنجاز,الحالة';
const ROWS = [
  'فيلا حي النرجس,مكتب الريان,120000,72000,2/3/2026,75%,نشط',
  'برج مكاتب الصحافة,شركة الواحة,260000.5,52000,15/6/2026,15%,متوقف',
  'استراحة الثمامة,هند السالم,45000,45000,31/12/2025,100%,مكتمل',
  'Al Nakheel Commercial Tower - Phase Two,Nakheel Holding,1850000,,1/9/2026,,',
];
const LONG_ROWS = Array.from(
  {length: 2000},
  (_, index) => `فيلا ${index + 1},هند السالم,90000,,,,`,
);
const EXISTING_ROW = 'فيلا حي الياسمين,مكتب الريان,120000,,,,';
const REFUSED_ROWS = [
  'مسجد حي العارض,جمعية البر,حسب الاتفاق,,,,',
  'ملحق,هند السالم,9000,,12/7/1447,,',
];

const chooseNamedFile = (name, content, beforeChoice) => async driver => {
  const [chooser] = await Promise.all([
    driver.page.waitForEvent('filechooser'),
    driver.press('اختيار الملف'),
  ]);
  await beforeChoice?.(driver);
  await chooser.setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
};
const chooseList = (...lines) => chooseNamedFile('مشاريع 2026.csv', lines.join('\n'));

const PREVIEW = [...IMPORT, chooseList(HEADER, ...ROWS)];
const UNKNOWN_COLUMNS = [...IMPORT, chooseList('الوصف,الطرف الثاني,المتفق عليه,المدفوع', ...ROWS)];

export const STATES = {
  'export-months': ['sample', 'الإعدادات', 'تصدير للمحاسب'],
  'export-format': ['sample', 'الإعدادات', 'تصدير للمحاسب', 'تصدير الجدول'],
  'import-start': ['sample', ...IMPORT],
  'import-start-end': ['sample', ...IMPORT, scrollBy(600)],
  'import-reading': [
    'sample',
    ...IMPORT,
    chooseNamedFile('مشاريع.csv', HEADER, delayAnimationFrames),
  ],
  'import-preview': ['sample', ...PREVIEW],
  'import-preview-long': ['sample', ...IMPORT, chooseList(HEADER, ...LONG_ROWS), scrollBy(2000)],
  'import-preview-vat': ['quarter', ...PREVIEW],
  'import-rows-refused': ['sample', ...IMPORT, chooseList(HEADER, ...ROWS, ...REFUSED_ROWS)],
  'import-columns': ['sample', ...PREVIEW, 'الأعمدة'],
  'import-columns-unknown': ['sample', ...UNKNOWN_COLUMNS],
  'import-columns-missing': ['sample', ...UNKNOWN_COLUMNS, 'تحديد الأعمدة'],
  'import-column-choice': ['sample', ...UNKNOWN_COLUMNS, 'تحديد الأعمدة', 'المشروع'],
  'import-nothing': ['sample', ...IMPORT, chooseList(HEADER, EXISTING_ROW)],
  'import-wrong-file': [
    'sample',
    ...IMPORT,
    chooseNamedFile('مشاريع.xls', [0xd0, 0xcf, 0x11, 0xe0]),
  ],
  'import-done': ['sample', ...PREVIEW, 'إضافة 4 مشاريع'],
};
