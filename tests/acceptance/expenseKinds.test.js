import {buildExpense, buildLedger} from '~tests/support/factories';
import {openHistory, openProject} from '~tests/support/flows';
import {getByName, getLabel} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {chooseOption, press, type} from '~tests/support/user';

const startExpense = async (amountText, ledger = buildLedger()) => {
  const platform = await renderApp({ledger});
  await openHistory();
  await press('إضافة مصروف');
  await type('المبلغ', amountText);
  await press('طباعة');
  return platform;
};

const saveExpense = async platform => {
  await press('حفظ المصروف');
  return (await readSavedLedger(platform)).expenses;
};

const openExpense = async expense => {
  const platform = await renderApp({ledger: buildLedger({expenses: [expense]})});
  await openHistory();
  await press('طباعة');
  return platform;
};

describe('an office expense', () => {
  test('is recorded before any project exists', async () => {
    const platform = await startExpense('900', buildLedger({projects: []}));

    expect(await saveExpense(platform)).toMatchObject([{projectId: null, amount: 900_00}]);
  });

  test("stays the office's when it is edited in an office with one project", async () => {
    const platform = await openExpense(buildExpense({projectId: null}));

    await type('المبلغ', '55');

    expect(await saveExpense(platform)).toEqual([buildExpense({projectId: null, amount: 55_00})]);
  });

  test('is no longer recharged once it leaves its project', async () => {
    const platform = await openExpense(buildExpense({isRecharged: true}));

    await chooseOption('المشروع', 'مصروفات المكتب');

    expect(await saveExpense(platform)).toEqual([buildExpense({projectId: null})]);
  });
});

test("a fee on the client's account raises what the client owes", async () => {
  const platform = await startExpense('6500');

  await press('على حساب العميل');
  await saveExpense(platform);
  await press('رجوع');

  expect(getLabel('فيلا الياسمين')).toMatch(/المتبقي 106,500 ر\.س/);
});

test("an expense's row names its payee, and marks a fee with a future date", async () => {
  const expense = buildExpense({payee: 'الأمانة', isRecharged: true, date: '2027-02-01'});
  await renderApp({ledger: buildLedger({expenses: [expense]})});
  await openProject();

  await press('المصروفات (1)');

  expect(getLabel('طباعة')).toBe(
    'طباعة، على حساب العميل، الأمانة، 2,000 ر.س، 1 فبراير، بتاريخ لاحق',
  );
});

test('a payee can be removed', async () => {
  const platform = await openExpense(buildExpense({payee: 'مطبعة الشرق'}));

  await type('المستفيد', '');

  expect((await saveExpense(platform))[0].payee).toBeNull();
});

test('a repeated expense is a copy dated today', async () => {
  const rent = buildExpense({projectId: null, payee: 'المالك'});
  const platform = await openExpense(rent);

  await press('تكرار المصروف بتاريخ اليوم');

  expect(await saveExpense(platform)).toEqual([
    rent,
    {...rent, id: expect.any(String), createdAt: expect.any(String), date: '2027-01-10'},
  ]);
});

test('«حفظ وإضافة آخر» keeps the project and the category of an expense', async () => {
  const platform = await startExpense('10');
  await press('على حساب العميل', 'حفظ وإضافة آخر');

  await type('المبلغ', '20');

  const [, secondExpense] = await saveExpense(platform);
  expect(secondExpense).toMatchObject({projectId: 'project-1', categoryId: 'printing'});
  expect(secondExpense).not.toHaveProperty('isRecharged');
});

describe("a category's icon", () => {
  test('follows the name while it is typed', async () => {
    await startExpense('10');
    await press('تصنيف جديد');

    await type('اسم التصنيف', 'ضيافة');

    expect(getByName('قهوة')).toBeChecked();
  });

  test('is stored once the user chooses it', async () => {
    const platform = await renderApp();
    await press('الإعدادات', 'تصنيفات المصروفات', 'تعديل التصنيف، طباعة');

    await press('فرجار', 'حفظ التصنيف');

    expect((await readSavedLedger(platform)).expenseCategories[0].icon).toBe('design');
  });
});
