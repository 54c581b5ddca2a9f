import {render, screen} from '@testing-library/react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {StyleSheet} from 'react-native';

import {TEST_PIN} from '~dev/testPin.mjs';
import {buildLedger, buildPayment, buildProject} from '~tests/support/factories';
import {
  addClient,
  addExpense,
  addPayment,
  addProject,
  completeSetup,
  openClient,
  openHistory,
  openProject,
} from '~tests/support/flows';
import {
  getByName,
  getFigure,
  getInput,
  getLabel,
  listLabels,
  queryText,
} from '~tests/support/queries';
import {readSavedLedger, renderApp, renderUnlockedApp, restartApp} from '~tests/support/renderApp';
import {advanceTime, enterPin, press, type} from '~tests/support/user';

const NEW_PROJECT = {name: 'فيلا الياسمين', clientName: 'مكتب الريان', contractValue: '100,000'};
const CLIENT_ROW =
  'مكتب الريان، مشروع واحد، العقود 100,000 ر.س، المدفوع 30,000 ر.س، المتبقي 70,000 ر.س';

test('1. Setup with a PIN opens an empty dashboard with zero counts', async () => {
  await renderApp({ledger: null});
  expect(queryText('أهلًا بك في مدماك')).toBeOnTheScreen();

  await completeSetup(TEST_PIN);

  expect(getByName('أضف أول مشروع')).toBeOnTheScreen();
  expect(listLabels(/لا مشاريع$/)).toEqual([
    'نشط، لا مشاريع',
    'متوقف، لا مشاريع',
    'مكتمل، لا مشاريع',
  ]);
});

test('2. a payment shows in the totals of its project, its client and the dashboard', async () => {
  await renderApp({ledger: buildLedger({projects: []})});

  await addProject(NEW_PROJECT);
  await addPayment({amount: '30,000', method: 'تحويل بنكي'});

  expect(getFigure('المدفوع')).toBe('30,000 ر.س');
  expect(getFigure('المتبقي من عقد قيمته 100,000 ر.س')).toBe('70,000 ر.س');
  await press('العملاء');
  expect(getLabel('مكتب الريان')).toBe(CLIENT_ROW);
  await press('الرئيسية');
  expect(getFigure('إجمالي المحصّل')).toBe('30,000 ر.س');
  expect(getFigure('إجمالي المتبقي لدى العملاء')).toBe('70,000 ر.س');
});

test('3. each payment is listed with its method, and a cheque with its number', async () => {
  await renderApp();
  await openProject();

  await addPayment({amount: '100', method: 'نقدًا'});
  await addPayment({amount: '200', method: 'تحويل بنكي'});
  await addPayment({amount: '300', method: 'شيك', chequeNumber: '5521'});

  expect(listLabels(/10 يناير$/)).toEqual([
    'شيك رقم 5521، 300 ر.س، 10 يناير',
    'تحويل بنكي، 200 ر.س، 10 يناير',
    'نقدًا، 100 ر.س، 10 يناير',
  ]);
});

test('4. an expense of 0 is blocked with an inline error', async () => {
  const platform = await renderApp();

  await addExpense({amount: '0', category: 'طباعة'});

  expect(queryText('أدخل مبلغًا أكبر من صفر')).toBeOnTheScreen();
  expect((await readSavedLedger(platform)).expenses).toEqual([]);
});

test('5. expenses add up on the project and filter by category in the history', async () => {
  await renderApp();
  await openProject();

  await addExpense({amount: '2,000', category: 'طباعة'});
  await addExpense({amount: '500', category: 'نقل'});

  expect(getFigure('المصروفات')).toBe('2,500 ر.س');
  await openHistory();
  await press('كل التصنيفات', 'طباعة');
  expect(getFigure('إجمالي مصروف واحد')).toBe('2,000 ر.س');
});

test('6. the dashboard counts projects by status and payments by month', async () => {
  const projects = [
    buildProject(),
    buildProject({id: 'project-2', name: 'مسجد'}),
    buildProject({id: 'project-3', name: 'مدرسة', status: 'paused'}),
  ];
  await renderApp({ledger: buildLedger({projects, payments: [buildPayment()]})});

  await openProject();
  await press('تغيير الحالة', 'مكتمل', 'حفظ', 'الرئيسية');

  expect(listLabels(/^(نشط|متوقف|مكتمل)،/)).toEqual([
    'نشط، مشروع واحد',
    'متوقف، مشروع واحد',
    'مكتمل، مشروع واحد',
  ]);
  expect(listLabels(/^يناير 2027/)).toEqual(['يناير 2027: المحصّل 30,000 ر.س، المصروفات 0 ر.س']);
});

test('7. deleting a project removes its payments from the ledger and the client', async () => {
  const payments = ['a', 'b', 'c'].map(id => buildPayment({id}));
  const platform = await renderApp({ledger: buildLedger({payments})});
  await openProject();

  await press('المزيد', 'حذف المشروع');
  expect(queryText('ستُحذف معه 3 دفعات.')).toBeOnTheScreen();
  await press('حذف المشروع', 'العملاء');

  expect(getLabel('مكتب الريان')).toBe(
    'مكتب الريان، لا مشاريع، العقود 0 ر.س، المدفوع 0 ر.س، المتبقي 0 ر.س',
  );
  expect(await readSavedLedger(platform)).toMatchObject({projects: [], payments: []});
});

test('8. deleting a client with a project is refused with an explanation', async () => {
  const platform = await renderApp();
  await openClient();

  await press('حذف العميل');

  expect(queryText(/^للعميل مشروع واحد\. احذف مشاريعه/)).toBeOnTheScreen();
  expect((await readSavedLedger(platform)).clients).toHaveLength(1);
});

test('9. five wrong PINs block input for 30 seconds, then the right PIN unlocks', async () => {
  await renderApp({hasPin: true});
  for (let attempt = 0; attempt < 5; attempt++) {
    await enterPin('0000');
  }

  await advanceTime(28_000);
  await enterPin(TEST_PIN);
  expect(queryText(/^محاولات خاطئة كثيرة/)).toBeOnTheScreen();

  await advanceTime(2_000);
  await enterPin(TEST_PIN);
  expect(queryText('إجمالي المتبقي لدى العملاء')).toBeOnTheScreen();
});

test('10. everything entered is there after a restart', async () => {
  const platform = await renderApp({ledger: null});
  await completeSetup(TEST_PIN);
  await addClient('مكتب الريان');
  await addProject(NEW_PROJECT);
  await addPayment({amount: '30000', method: 'تحويل بنكي'});
  await addExpense({amount: '2000', category: 'طباعة'});

  await restartApp(platform);
  await enterPin(TEST_PIN);

  await press('العملاء');
  expect(getLabel('مكتب الريان')).toBe(CLIENT_ROW);
  await openProject();
  expect(getFigure('المصروفات')).toBe('2,000 ر.س');
});

describe('11. right-to-left layout', () => {
  const listPaths = element =>
    element.queryAll(node => node.type === 'RNSVGPath').map(node => node.props.d);

  test('text aligns to the start and inputs to the right', async () => {
    await renderApp();
    await press('إضافة دفعة');

    expect(StyleSheet.flatten(queryText('المبلغ').props.style).textAlign).toBe('start');
    expect(StyleSheet.flatten(getInput('ملاحظة').props.style).textAlign).toBe('right');
  });

  test('the back arrow points right', async () => {
    const expectedPaths = listPaths((await render(<ArrowRight />)).root);
    await screen.unmount();
    await renderApp();

    await openProject();

    expect(listPaths(getByName('رجوع'))).toEqual(expectedPaths);
  });
});

test('12. erasing with the PIN returns to Setup with no files or flags', async () => {
  const platform = await renderUnlockedApp();
  await press('الإعدادات', 'تصدير نسخة احتياطية', 'مسح جميع البيانات');

  await type('أدخل رمز الدخول', TEST_PIN);
  await press('مسح نهائي');

  expect(queryText('أهلًا بك في مدماك')).toBeOnTheScreen();
  expect(platform.fileSystem.files.size).toBe(0);
  expect(platform.flagStorage.flags.size).toBe(0);
});
