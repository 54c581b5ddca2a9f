import {buildClient, buildExpense, buildLedger, buildPayment} from '~tests/support/factories';
import {readBackupFixture} from '~tests/support/fixtures';
import {addPayment, openClient, openHistory, openProject} from '~tests/support/flows';
import {getFigure, queryAllByName, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {advanceTime, pickFile, press, tapElement, type} from '~tests/support/user';

const LEDGER = buildLedger({
  clients: [buildClient({id: 'client-2', name: 'نورة'}), buildClient()],
  payments: [buildPayment({receiptNumber: 1})],
  expenses: [buildExpense()],
});

const deletePayment = async () => {
  await openProject();
  await press('نقدًا', 'حذف الدفعة', 'حذف الدفعة');
};

const deleteExpense = async () => {
  await openHistory();
  await press('طباعة', 'حذف المصروف', 'حذف المصروف');
};

const deleteProject = async () => {
  await openProject();
  await press('المزيد', 'حذف المشروع', 'حذف المشروع');
};

const deleteClient = async () => {
  await openClient('نورة');
  await press('حذف العميل', 'حذف العميل');
};

test.each([
  ['payments', deletePayment],
  ['expenses', deleteExpense],
  ['projects', deleteProject],
  ['clients', deleteClient],
])('undo restores the same records after a delete from %s', async (collection, deleteRecord) => {
  const platform = await renderApp({ledger: LEDGER});
  await deleteRecord();
  expect((await readSavedLedger(platform))[collection]).toHaveLength(LEDGER[collection].length - 1);

  await press('تراجع');

  expect(await readSavedLedger(platform)).toEqual({...LEDGER, settings: expect.anything()});
});

test('undo shows progress while the ledger is saved', async () => {
  const platform = await renderApp({ledger: LEDGER});
  await deletePayment();
  platform.fileSystem.writeFile = () => new Promise(() => {});

  await press('تراجع');

  expect(queryText('جارٍ التراجع…')).toBeOnTheScreen();
});

test('two undos tapped together both run', async () => {
  const platform = await renderApp({ledger: LEDGER});
  await deletePayment();
  await deleteClient();
  const [firstButton, secondButton] = queryAllByName('تراجع');
  await tapElement(firstButton);
  await tapElement(secondButton);
  await advanceTime();

  expect(await readSavedLedger(platform)).toEqual({...LEDGER, settings: expect.anything()});
});

test('undo keeps a change made since the delete', async () => {
  await renderApp({ledger: LEDGER});
  await deletePayment();
  await addPayment({amount: '5'});

  await press('تراجع');

  expect(getFigure('المدفوع')).toBe('30,005 ر.س');
});

test('undoing a payment delete also restores its project, deleted since', async () => {
  const platform = await renderApp({ledger: LEDGER});
  await deletePayment();
  await press('المزيد', 'حذف المشروع', 'حذف المشروع');

  await press('تراجع');

  expect(await readSavedLedger(platform)).toEqual({...LEDGER, settings: expect.anything()});
});

test('undo refuses a category whose name has been taken since', async () => {
  const platform = await renderApp({ledger: LEDGER});
  await press('الإعدادات', 'تصنيفات المصروفات', 'حذف التصنيف، نقل', 'حذف التصنيف', 'تصنيف جديد');
  await type('اسم التصنيف', 'نقل');
  await press('حفظ التصنيف');

  await press('تراجع');

  expect(queryText(/^تعذّر التراجع/)).toBeOnTheScreen();
  expect((await readSavedLedger(platform)).expenseCategories).toHaveLength(2);
});

test('undo is offered again when its save fails', async () => {
  const platform = await renderApp({ledger: LEDGER});
  await deletePayment();
  platform.fileSystem.isFull = true;
  await press('تراجع');
  platform.fileSystem.isFull = false;

  await press('تراجع');

  expect(getFigure('المدفوع')).toBe('30,000 ر.س');
});

test('an import withdraws a pending undo', async () => {
  const platform = await renderApp({ledger: LEDGER});
  await deleteClient();
  await press('الإعدادات');

  await pickFile(platform, 'استيراد نسخة احتياطية', readBackupFixture('accept/minified'));
  await press('استبدال البيانات');

  expect(queryAllByName('تراجع')).toEqual([]);
});

test("a project's undo also restores its client, deleted since", async () => {
  const platform = await renderApp({ledger: LEDGER});
  await deleteProject();
  await openClient();
  await press('حذف العميل', 'حذف العميل');

  await press('تراجع');

  expect(await readSavedLedger(platform)).toEqual({...LEDGER, settings: expect.anything()});
});

test('an undo toast names the deleted record', async () => {
  await renderApp({ledger: LEDGER});

  await deleteProject();

  expect(queryText('حُذف المشروع «فيلا الياسمين»')).toBeOnTheScreen();
});
