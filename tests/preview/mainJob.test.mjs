import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';

import {SCENARIO_LINKS} from '../../dev/scenarioLinks.mjs';
import {startPreview} from '../../scripts/preview/browser.mjs';
import {createDriver} from '../../scripts/preview/driver.mjs';

// The first page load waits for the dev server to bundle the dependencies.
const TIMEOUT_MS = 120_000;
const PHONE_VIEWPORT = {width: 390, height: 844};
const DESKTOP_VIEWPORT = {width: 1280, height: 900};

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.close());

const openPage = async (context, path, viewport = PHONE_VIEWPORT) => {
  const page = await preview.browser.newPage({viewport});
  context.after(() => page.context().close());
  page.setDefaultTimeout(TIMEOUT_MS);
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  await page.clock.install();
  await page.goto(new URL(path, preview.origin).href);
  await page.locator('#splash').waitFor({state: 'detached'});
  return {...createDriver(page), errors};
};

const readLabel = async locator =>
  (await locator.getAttribute('aria-label')).replace(/[\u2066-\u2069]/g, '').replace(/\s/g, ' ');

test('a new office records a project, a payment and an expense that survive a reload', async context => {
  const {page, press, pressAll, type, choose, enterPin, scroll, findControl, errors} =
    await openPage(context, '/');
  await type('اسم المكتب', 'مكتب الأفق');
  await type('الرمز (4 إلى 6 أرقام)', '2468');
  await type('تأكيد الرمز', '2468');
  await pressAll('ابدأ', 'العملاء', 'إضافة عميل');
  await type('اسم العميل', 'مكتب الريان');
  await pressAll('حفظ العميل', 'المشاريع', 'إضافة مشروع');
  await type('اسم المشروع', 'فيلا الياسمين');
  await choose('العميل', 'مكتب الريان');
  await type('قيمة العقد', '100,000');
  await pressAll('حفظ المشروع', 'إضافة دفعة');
  await type('المبلغ', '30000');
  await choose('طريقة الدفع', 'تحويل بنكي');
  await pressAll('حفظ الدفعة', 'إضافة مصروف');
  await type('المبلغ', '2000');
  await pressAll('طباعة', 'حفظ المصروف');
  await findControl('حُفظ المصروف').waitFor();

  await page.reload();
  await enterPin('2468');
  await findControl('إضافة دفعة').waitFor();
  // The dashboard mounts its latest entries as it scrolls.
  await scroll(1000);

  assert.match(await readLabel(findControl('طباعة')), /^طباعة، فيلا الياسمين، 2,000 ر\.س/);
  await press('العملاء');
  assert.equal(
    await readLabel(findControl('مكتب الريان')),
    'مكتب الريان، مشروع واحد، العقود 100,000 ر.س، المدفوع 30,000 ر.س، المتبقي 70,000 ر.س',
  );
  assert.deepEqual(errors, []);
});

const doubleTap = async ({page, findControl}, name) => {
  await findControl(name).click({trial: true});
  await findControl(name).hover();
  // With the page's timers paused, both taps fall in one double-tap interval on any machine.
  await page.clock.pauseAt(Date.now() + 10_000);
  for (let tapCount = 0; tapCount < 2; tapCount++) {
    await page.mouse.down();
    await page.mouse.up();
  }
  await page.clock.resume();
};

test("a double tap on a sheet's button does not reach the form below", async context => {
  const driver = await openPage(context, '/?scenario=sample');
  await driver.pressAll('المشاريع', 'فيلا حي الياسمين', 'إضافة دفعة');
  await driver.type('المبلغ', '777');
  await driver.press('التاريخ');

  await doubleTap(driver, 'تم');

  await driver.press('رجوع');
  assert.equal(await driver.findControl('متابعة التحرير').count(), 1);
});

test("a double tap on a form's back button closes only the form", async context => {
  const driver = await openPage(context, '/?scenario=sample');
  await driver.pressAll('المشاريع', 'فيلا حي الياسمين', 'إضافة دفعة');
  await driver.findInput('المبلغ').waitFor();

  await doubleTap(driver, 'رجوع');

  assert.ok(await driver.findControl('تعديل المشروع').isVisible());
});

test('the second tap of a double tap does not focus an input of the form that opened', async context => {
  const driver = await openPage(context, '/?scenario=sample');
  const {page, findInput} = driver;
  await driver.pressAll('المشاريع', 'فيلا حي الياسمين');
  await driver.findControl('إضافة دفعة').click({trial: true});
  await page.clock.pauseAt(Date.now() + 10_000);
  const {x, y, width, height} = await driver.findControl('إضافة دفعة').boundingBox();
  const point = [x + width / 2, y + height / 2];

  await page.mouse.click(...point);
  await findInput('المبلغ').waitFor();

  const targetId = await page.evaluate(
    coordinates => document.elementFromPoint(...coordinates).dataset.testid,
    point,
  );
  assert.equal(targetId, 'tap-blocker');
});

test('two amounts pasted on two lines are refused', async context => {
  const driver = await openPage(context, '/?scenario=sample');
  await driver.pressAll('المشاريع', 'فيلا حي الياسمين', 'إضافة دفعة');
  await driver.findInput('المبلغ').focus();

  await driver.page.keyboard.insertText('100\n200');
  await driver.press('حفظ الدفعة');

  await driver.page.getByRole('alert').waitFor();
  assert.equal(await driver.findInput('المبلغ').inputValue(), '100\n200');
});

test('the layout is mirrored', async context => {
  const {pressAll, findControl} = await openPage(context, '/?scenario=sample');
  await pressAll('المشاريع', 'فيلا حي الياسمين');
  await findControl('رجوع').hover();

  const getX = async name => (await findControl(name).boundingBox()).x;

  assert.ok((await getX('رجوع')) > (await getX('المزيد')));
  assert.ok((await getX('الرئيسية')) > (await getX('الإعدادات')));
});

test('a wide window shows the app in a phone-sized frame', async context => {
  const {page} = await openPage(context, '/?scenario=empty', DESKTOP_VIEWPORT);

  const {width, height} = await page.locator('#app').boundingBox();

  assert.deepEqual({width, height}, PHONE_VIEWPORT);
});

test('a wide window links to every scenario', async context => {
  const {page} = await openPage(context, '/?scenario=empty', DESKTOP_VIEWPORT);

  assert.equal(await page.getByRole('link').count(), SCENARIO_LINKS.length);
});

for (const [scenario, expectedText] of [
  ['sample', 'إجمالي المتبقي لدى العملاء'],
  ['locked', 'أدخل رمز الدخول'],
  ['empty', 'لا مشاريع بعد'],
  ['large', 'إجمالي المتبقي لدى العملاء'],
  ['storage-full', 'إجمالي المتبقي لدى العملاء'],
  ['corrupt', 'استُعيدت آخر نسخة سليمة'],
]) {
  test(`the ${scenario} scenario opens without an error`, async context => {
    const {page, errors} = await openPage(context, `/?scenario=${scenario}`);

    await page.getByText(expectedText).waitFor();

    assert.deepEqual(errors, []);
  });
}
