import assert from 'node:assert/strict';

import {TEST_PIN} from '../../dev/testPin.mjs';
import {assertNoErrors, prepareLaunch} from '../bundleRunner/launch.mjs';
import {choose, expectVisible, launch, press, type} from '../bundleRunner/steps.mjs';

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
  expectVisible(/^طباعة، فيلا الياسمين، 2,000 ر\.س/),
  press('العملاء'),
  expectVisible(/^مكتب الريان،.*المدفوع 30,000 ر\.س، المتبقي 70,000 ر\.س/),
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

/** Runs the bundle from setup to a receipt, then restarts it. Throws on any error or warning. */
export const checkMainJob = async ({platform, bundlePath, engine}) => {
  const {storage, sharedFiles} = await runSteps({
    bundlePath,
    engine,
    steps: listFirstLaunchSteps(platform),
    storage: {files: {}, flags: {}},
  });
  assert.match(readSharedFile(sharedFiles, '.pdf').toString(), /ثلاثون ألف ريال/);

  await runSteps({bundlePath, engine, steps: RESTART_STEPS, storage});
  console.log(`${platform}: the main job and a receipt ran without an error`);
};
