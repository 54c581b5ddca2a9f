import {buildExpense, buildLedger, buildProject} from '~tests/support/factories';
import {openHistory} from '~tests/support/flows';
import {getFigure, getLabel, listLabels, queryAllByName, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {advanceTime, press, type} from '~tests/support/user';

const SEARCH_LABEL = 'ابحث بالوصف أو المستفيد أو المبلغ';

const EXPENSES = [
  buildExpense({
    id: 'a',
    amount: 100_00,
    date: '2026-11-20',
    description: 'مخططات',
    payee: 'مطبعة النور',
  }),
  buildExpense({id: 'b', amount: 20_00, date: '2027-01-02', categoryId: 'transport'}),
  buildExpense({id: 'c', amount: 3_00, date: '2027-01-01', projectId: 'project-2'}),
];
const OFFICE_EXPENSE = buildExpense({id: 'd', amount: 4_000_00, projectId: null});

const openFilledHistory = async (expenses = EXPENSES) => {
  const projects = [buildProject(), buildProject({id: 'project-2', name: 'مسجد'})];
  const platform = await renderApp({ledger: buildLedger({projects, expenses})});
  await openHistory();
  return platform;
};

const typeQuery = async query => {
  await type(SEARCH_LABEL, query);
  await advanceTime();
};

const listRunningTotals = () => listLabels(/التراكمي/).map(label => label.split(' ').at(-1));

test('accumulates from the oldest expense', async () => {
  await openFilledHistory();

  expect(listRunningTotals()).toEqual(['123', '103', '100']);
});

test('has a subtotal per month', async () => {
  await openFilledHistory();

  expect(['يناير 2027', 'نوفمبر 2026'].map(getFigure)).toEqual(['23 ر.س', '100 ر.س']);
});

test('has a total per category', async () => {
  await openFilledHistory();

  expect(['طباعة', 'نقل'].map(getFigure)).toEqual(['103 ر.س', '20 ر.س']);
});

test("shows a row's project, date and description as separate texts", async () => {
  await openFilledHistory([EXPENSES[0]]);

  ['فيلا الياسمين', '20 نوفمبر', 'مخططات، مطبعة النور'].forEach(text =>
    expect(queryText(text)).toBeOnTheScreen(),
  );
});

test('filters by project and month together', async () => {
  await openFilledHistory();

  await press('كل المشاريع', 'فيلا الياسمين', 'كل الأشهر', 'هذا الشهر', 'تطبيق');

  expect(getFigure('إجمالي مصروف واحد')).toBe('20 ر.س');
});

test('takes a range of months picked in either order, across years', async () => {
  await openFilledHistory();

  await press('كل الأشهر', 'يناير 2027', 'السنة السابقة', 'ديسمبر 2026', 'تطبيق');

  expect(listRunningTotals()).toEqual(['23', '3']);
});

test('offers to clear filters that match nothing', async () => {
  await openFilledHistory();
  await press('كل الأشهر', 'الشهر الماضي', 'تطبيق');

  await press('مسح التصفية');

  expect(getFigure('إجمالي 3 مصروفات')).toBe('123 ر.س');
});

describe('office expenses', () => {
  test('are a choice in the project filter', async () => {
    await openFilledHistory([...EXPENSES, OFFICE_EXPENSE]);

    await press('كل المشاريع', 'مصروفات المكتب');

    expect(getFigure('إجمالي مصروف واحد')).toBe('4,000 ر.س');
  });

  test('are no choice until one is recorded', async () => {
    await openFilledHistory();

    await press('كل المشاريع');

    expect(queryAllByName('مصروفات المكتب')).toEqual([]);
  });

  test('are preselected in an expense added under their filter', async () => {
    const platform = await openFilledHistory([OFFICE_EXPENSE]);
    await press('كل المشاريع', 'مصروفات المكتب', 'إضافة مصروف');

    await type('المبلغ', '75');
    await press('نقل', 'حفظ المصروف');

    const {expenses} = await readSavedLedger(platform);
    expect(expenses.at(-1)).toMatchObject({amount: 75_00, projectId: null});
  });
});

describe('the search', () => {
  test('totals only the matching expenses', async () => {
    await openFilledHistory();

    await typeQuery('مطبعه النور');

    expect(getFigure('إجمالي مصروف واحد')).toBe('100 ر.س');
  });

  test('applies together with the filters', async () => {
    await openFilledHistory();
    await press('كل الأشهر', 'هذا الشهر', 'تطبيق');

    await typeQuery('الياسمين');

    expect(getLabel('نقل')).toMatch(/التراكمي 20$/);
    expect(listRunningTotals()).toHaveLength(1);
  });

  test('is cleared from the no-match state', async () => {
    await openFilledHistory();
    await typeQuery('خرسانة');

    await press('مسح البحث والتصفية');

    expect(getFigure('إجمالي 3 مصروفات')).toBe('123 ر.س');
  });
});
