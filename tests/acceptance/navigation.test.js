import {screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {TEST_PIN} from '~dev/testPin.mjs';
import {buildExpense, buildLedger, buildPayment} from '~tests/support/factories';
import {addProject, openClient, openHistory, openProject} from '~tests/support/flows';
import {
  DASHBOARD_LABEL,
  getByName,
  getFigure,
  getInput,
  queryAllByName,
  queryText,
} from '~tests/support/queries';
import {renderApp, renderUnlockedApp} from '~tests/support/renderApp';
import {enterPin, leaveAppFor, press, pressHardwareBack, type} from '~tests/support/user';

const LEDGER = buildLedger({payments: [buildPayment()], expenses: [buildExpense()]});

test('back from a project opened on the dashboard returns to the dashboard', async () => {
  await renderApp({ledger: LEDGER});

  await press('فيلا الياسمين', 'رجوع');

  expect(queryText(DASHBOARD_LABEL)).toBeOnTheScreen();
});

test('back from a project opened under a client returns to the client', async () => {
  await renderApp();
  await openClient();

  await press('فيلا الياسمين', 'رجوع');

  expect(queryText('المتبقي لدى العميل')).toBeOnTheScreen();
});

test('back from a new project skips its form', async () => {
  await renderApp();
  await addProject({name: 'مسجد', clientName: 'مكتب الريان', contractValue: '1'});

  await press('رجوع');

  expect(getByName('سجل المصروفات')).toBeOnTheScreen();
});

test('a project deleted in one tab closes in the others', async () => {
  await renderApp({ledger: LEDGER});
  await press('فيلا الياسمين');
  await openClient();
  await press('فيلا الياسمين');
  await openProject();

  await press('المزيد', 'حذف المشروع', 'حذف المشروع');

  await press('الرئيسية');
  expect(queryText(DASHBOARD_LABEL)).toBeOnTheScreen();
  await press('العملاء');
  expect(queryText('لا مشاريع لهذا العميل')).toBeOnTheScreen();
});

test('a history filter on a deleted project is dropped', async () => {
  await renderApp({ledger: LEDGER});
  await openHistory();
  await press('كل المشاريع', 'فيلا الياسمين');

  await press('الرئيسية', 'فيلا الياسمين', 'المزيد', 'حذف المشروع', 'حذف المشروع', 'المشاريع');

  expect(queryText('لا مصروفات بعد')).toBeOnTheScreen();
});

test('a form hides the tab bar', async () => {
  await renderApp();

  await press('إضافة دفعة');

  expect(queryAllByName('الإعدادات')).toEqual([]);
});

describe('leaving a form', () => {
  const leaveChangedForm = async () => {
    await renderApp();
    await press('إضافة دفعة');
    await type('المبلغ', '750');
    await press('رجوع');
  };

  test('with no changes asks nothing', async () => {
    await renderApp();

    await press('إضافة دفعة', 'رجوع');

    expect(queryText(DASHBOARD_LABEL)).toBeOnTheScreen();
  });

  test('with a reverted change asks nothing', async () => {
    await renderApp();
    await press('إضافة دفعة');
    await type('المبلغ', '750');
    await type('المبلغ', '');

    await press('رجوع');

    expect(queryText(DASHBOARD_LABEL)).toBeOnTheScreen();
  });

  test('with only a chip chosen asks first', async () => {
    await renderApp();
    await press('إضافة مصروف', 'طباعة');

    await press('رجوع');

    expect(queryText('تجاهل ما أدخلته؟')).toBeOnTheScreen();
  });

  test('can be cancelled, which keeps the input', async () => {
    await leaveChangedForm();

    await press('متابعة التحرير');

    expect(getInput('المبلغ')).toHaveDisplayValue('750');
  });

  test('can be confirmed, which saves nothing', async () => {
    await leaveChangedForm();

    await press('تجاهل');

    expect(getFigure('إجمالي المحصّل')).toBe('0 ر.س');
  });
});

test.each([
  [[]],
  [['المشاريع', 'فيلا الياسمين']],
  [['المشاريع', 'سجل المصروفات', 'كل الأشهر']],
  [['العملاء', 'مكتب الريان']],
  [['إضافة مشروع']],
  [['إضافة مصروف']],
  [['الإعدادات', 'تصنيفات المصروفات']],
])('every control after %j has a role and a label in Arabic or digits', async controls => {
  await renderApp({ledger: LEDGER});

  await press(...controls);

  const pressables = screen.root.queryAll(({props}) => Boolean(props.onClick));
  expect(pressables.length).toBeGreaterThan(4);
  pressables.forEach(({props}) => {
    expect(props.role).toEqual(expect.any(String));
    expect(props.accessibilityLabel).toMatch(/^[^A-Za-z]+$/);
  });
});

if (Platform.OS === 'ios') {
  test('a change to a form turns off the back swipe', async () => {
    const countSwipeHandlers = () =>
      screen.root.queryAll(({props}) => props.handlerType === 'PanGestureHandler' && props.enabled)
        .length;
    await renderApp();
    await press('إضافة دفعة');
    expect(countSwipeHandlers()).toBe(1);

    await type('المبلغ', '750');

    expect(countSwipeHandlers()).toBe(0);
  });
}

if (Platform.OS === 'android') {
  describe('the Android back button', () => {
    test('closes the top overlay and stays on the screen', async () => {
      await renderApp();
      await openProject();
      await press('تغيير الحالة');

      await pressHardwareBack();

      expect(queryText('حالة المشروع')).toBeNull();
      expect(getByName('تعديل المشروع')).toBeOnTheScreen();
    });

    test('returns to the previous tab', async () => {
      await renderApp();
      await press('العملاء', 'الإعدادات');

      await pressHardwareBack();

      expect(getByName('العملاء')).toBeSelected();
    });

    test('leaves the app from the lock screen, without navigating under it', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      await renderUnlockedApp();
      await openProject();
      await leaveAppFor(3_600_000);

      await pressHardwareBack();

      expect(exitApp).toHaveBeenCalledTimes(1);
      await enterPin(TEST_PIN);
      expect(getByName('تعديل المشروع')).toBeOnTheScreen();
    });
  });

  test('locking closes the Android picker and date dialogs', async () => {
    const platform = await renderUnlockedApp();
    await press('إضافة دفعة');

    await leaveAppFor(3_600_000);

    expect(platform.datePicker.closeDialog).toHaveBeenCalled();
    expect(screen.root.queryAll(({type: name}) => name === 'RNCAndroidDialogPicker')).toEqual([]);
  });
}
