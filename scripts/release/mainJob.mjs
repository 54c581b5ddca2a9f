import assert from 'node:assert/strict';

import {strFromU8, unzipSync} from 'fflate';

import {TEST_PIN} from '../../dev/testPin.mjs';
import {assertNoErrors, prepareLaunch} from '../bundleRunner/launch.mjs';
import {createProjectListFile} from '../bundleRunner/projectList.mjs';
import {
  choose,
  expectVisible,
  launch,
  press,
  pressAndPick,
  scroll,
  type,
} from '../bundleRunner/steps.mjs';

const listFirstLaunchSteps = platform => [
  launch(),
  type('اسم المكتب', 'مكتب الأفق'),
  type('الرمز (4 إلى 6 أرقام)', TEST_PIN),
  type('تأكيد الرمز', TEST_PIN),
  press('ابدأ'),

  press('العملاء'),
  press('إضافة عميل'),
  type('اسم العميل', 'مكتب الريان'),
  press('حفظ العميل'),

  press('المشاريع'),
  press('إضافة مشروع'),
  type('اسم المشروع', 'فيلا الياسمين'),
  ...choose(platform, 'العميل', 'مكتب الريان'),
  type(/^قيمة العقد/, '100,000'),
  press('حفظ المشروع'),

  press('إضافة دفعة'),
  type('المبلغ', '30000'),
  ...choose(platform, 'طريقة الدفع', 'تحويل بنكي'),
  press('حفظ الدفعة'),
  press('سند قبض'),
  press('مشاركة الملف'),
  press('رجوع'),

  press('إضافة مصروف'),
  type('المبلغ', '2000'),
  press('طباعة'),
  press('حفظ المصروف'),
];

const RESTART_STEPS = [
  launch(),
  ...[...TEST_PIN].map(digit => press(digit)),
  press('دخول'),
  scroll(600),
  expectVisible(/^طباعة، فيلا الياسمين، 2,000 ر\.س/),
  press('العملاء'),
  expectVisible(/^مكتب الريان،.*المدفوع 30,000 ر\.س، المتبقي 70,000 ر\.س/),
];

// Its sheet inflates past 512 KB, above which the Excel reader would ask for a Worker.
const IMPORTED_PROJECT_COUNT = 3000;

const listExcelSteps = async () => [
  press('الإعدادات'),
  press('تصدير للمحاسب'),
  press('تصدير الجدول'),
  press('ملف إكسل'),
  press('استيراد من إكسل'),
  pressAndPick('اختيار الملف', await createProjectListFile(IMPORTED_PROJECT_COUNT)),
  press(/^إضافة 3000/),
  press('الرئيسية'),
  expectVisible(/^إجمالي المتبقي لدى العملاء، 2,470,000 ر\.س/),
];

const runSteps = async options => {
  const runLaunch = await prepareLaunch(options);
  const result = runLaunch();
  assertNoErrors(result, options.steps);
  return result;
};

const readSharedFile = (sharedFiles, extension) => {
  const file = sharedFiles.find(({name}) => name.endsWith(extension));
  assert.ok(file, `The app shared no ${extension} file`);
  return Buffer.from(file.base64, 'base64');
};

/** Runs the bundle from setup to a receipt, then restarts it for Excel. Throws on any error or warning. */
export const checkMainJob = async ({platform, bundlePath, engine}) => {
  const {storage, sharedFiles} = await runSteps({
    bundlePath,
    engine,
    steps: listFirstLaunchSteps(platform),
    storage: {files: {}, flags: {}},
  });
  assert.match(readSharedFile(sharedFiles, '.pdf').toString(), /ثلاثون ألف ريال/);

  const steps = [...RESTART_STEPS, ...(await listExcelSteps())];
  const secondLaunch = await runSteps({bundlePath, engine, steps, storage});
  const workbookParts = unzipSync(readSharedFile(secondLaunch.sharedFiles, '.xlsx'));
  assert.match(strFromU8(workbookParts['xl/sharedStrings.xml']), /فيلا الياسمين/);
  console.log(
    `${platform}: the main job, a receipt and both Excel directions ran without an error`,
  );
};
