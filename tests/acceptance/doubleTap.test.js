import {screen} from '@testing-library/react-native';

import {TEST_PIN} from '~dev/testPin.mjs';
import {buildLedger, buildPayment} from '~tests/support/factories';
import {openProject} from '~tests/support/flows';
import {DASHBOARD_LABEL, getByName, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {advanceTime, doubleTap, press, tapElement, type} from '~tests/support/user';

const openChangedForm = async () => {
  await press('إضافة دفعة');
  await type('المبلغ', '750');
};

test('the second tap does not press a control of the screen that opened', async () => {
  await renderApp();

  await doubleTap('إضافة دفعة', 'رجوع');

  expect(getByName('حفظ الدفعة')).toBeOnTheScreen();
});

test('the second tap does not press a control under the form that closed', async () => {
  await renderApp();
  await openChangedForm();

  await doubleTap('حفظ الدفعة', 'الإعدادات');

  expect(queryText(DASHBOARD_LABEL)).toBeOnTheScreen();
});

test('the second tap does not confirm the dialog that opened', async () => {
  const platform = await renderApp({ledger: buildLedger({payments: [buildPayment()]})});
  await openProject();
  await press('نقدًا');

  await doubleTap('حذف الدفعة', 'حذف الدفعة');

  expect((await readSavedLedger(platform)).payments).toHaveLength(1);
});

test('the second tap does not dismiss the sheet that opened', async () => {
  await renderApp();
  await openProject();

  await doubleTap('تغيير الحالة', 'إغلاق');

  expect(queryText('حالة المشروع')).toBeOnTheScreen();
});

test('two quick taps on one control open one dialog', async () => {
  await renderApp();
  await openChangedForm();
  const backButton = getByName('رجوع');
  await tapElement(backButton);
  await tapElement(backButton);

  await press('متابعة التحرير');

  expect(queryText('تجاهل ما أدخلته؟')).toBeNull();
});

test('two quick taps on a keypad key count as two', async () => {
  await renderApp({hasPin: true});
  await press(...TEST_PIN, '0', '0');

  await doubleTap('حذف آخر رقم');
  await press('دخول');

  expect(queryText(DASHBOARD_LABEL)).toBeOnTheScreen();
});

describe('the tap blocker over native inputs', () => {
  const TOUCH = {pageX: 100, pageY: 400};

  test('covers the point of a tap', async () => {
    await renderApp();

    await tapElement(getByName('إضافة دفعة'), TOUCH);

    expect(screen.getByTestId('tap-blocker')).toHaveStyle({top: 376, height: 48});
  });

  test('unmounts after the double-tap interval', async () => {
    await renderApp();
    await tapElement(getByName('إضافة دفعة'), TOUCH);

    await advanceTime(300);

    expect(screen.queryByTestId('tap-blocker')).toBeNull();
  });

  test('does not cover a keypad key', async () => {
    await renderApp({hasPin: true});

    await tapElement(getByName('1'), TOUCH);

    expect(screen.queryByTestId('tap-blocker')).toBeNull();
  });
});
