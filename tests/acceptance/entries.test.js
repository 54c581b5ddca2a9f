import {AccessibilityInfo} from 'react-native';

import {
  buildCategory,
  buildExpense,
  buildLedger,
  buildPayment,
  buildProject,
} from '~tests/support/factories';
import {addPayment, openHistory, openProject} from '~tests/support/flows';
import {
  getByName,
  getFigure,
  getInput,
  getLabel,
  listLabels,
  queryAllByName,
  queryText,
} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {
  advanceTime,
  blurInput,
  chooseOption,
  pickDate,
  press,
  tapElement,
  type,
} from '~tests/support/user';

const WARNING = 'المبلغ يتجاوز المتبقي';
const TWO_PROJECTS = [
  buildProject(),
  buildProject({id: 'project-2', name: 'مسجد', contractValue: 1_000_00}),
];

describe('a payment', () => {
  test('opens with focus on its amount', async () => {
    await renderApp({ledger: buildLedger({projects: TWO_PROJECTS})});
    await openProject();

    await press('إضافة دفعة');

    expect(getInput('المبلغ')).toHaveProp('autoFocus', true);
  });

  test('takes two taps and the amount', async () => {
    const platform = await renderApp({ledger: buildLedger({projects: TWO_PROJECTS})});
    await openProject();

    await press('إضافة دفعة');
    await type('المبلغ', '١٢٥٠٫٧٥');
    await press('حفظ الدفعة');

    expect((await readSavedLedger(platform)).payments).toMatchObject([
      {projectId: 'project-1', amount: 125075, date: '2027-01-10'},
    ]);
  });

  test('starts with the last method used', async () => {
    await renderApp();
    await openProject();
    await addPayment({amount: '100', method: 'تحويل بنكي'});

    await press('إضافة دفعة');

    expect(getLabel('طريقة الدفع')).toBe('طريقة الدفع، تحويل بنكي');
  });

  test('has a cheque number field only for a cheque', async () => {
    await renderApp();
    await press('إضافة دفعة');
    expect(queryAllByName('رقم الشيك')).toHaveLength(0);

    await chooseOption('طريقة الدفع', 'شيك');

    expect(getInput('رقم الشيك')).toBeOnTheScreen();
  });

  test('keeps its amount as it was typed', async () => {
    await renderApp();
    await press('إضافة دفعة');

    await type('المبلغ', '30000');
    expect(getInput('المبلغ')).toHaveDisplayValue('30000');
    await blurInput('المبلغ');

    expect(getInput('المبلغ')).toHaveDisplayValue('30000');
  });

  test('with an ambiguous amount announces the cause to a screen reader', async () => {
    await renderApp();

    await addPayment({amount: '12.345'});

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('الحد خانتان بعد العلامة العشرية'),
    );
  });

  test('takes the date from the picker', async () => {
    const platform = await renderApp();
    await press('إضافة دفعة');
    await type('المبلغ', '100');

    await pickDate(platform, 'التاريخ', '2028-01-10');
    await press('حفظ الدفعة');

    expect((await readSavedLedger(platform)).payments[0].date).toBe('2028-01-10');
  });

  test('distinguishes two projects with one name', async () => {
    const projects = [buildProject(), buildProject({id: 'project-2', location: 'جدة'})];
    const platform = await renderApp({ledger: buildLedger({projects})});
    await press('إضافة دفعة');
    await type('المبلغ', '100');

    await chooseOption('المشروع', 'فيلا الياسمين، مكتب الريان، جدة');
    await press('حفظ الدفعة');

    expect((await readSavedLedger(platform)).payments[0].projectId).toBe('project-2');
  });

  test('with no project yet leads to the project form', async () => {
    await renderApp({ledger: buildLedger({projects: []})});

    await press('إجمالي المحصّل', 'إضافة دفعة', 'أضف أول مشروع');

    expect(queryText('مشروع جديد')).toBeOnTheScreen();
  });

  test('moves to another project', async () => {
    await renderApp({
      ledger: buildLedger({projects: TWO_PROJECTS, payments: [buildPayment({amount: 400_00})]}),
    });
    await openProject();

    await press('نقدًا');
    await chooseOption('المشروع', 'مسجد');
    await press('حفظ الدفعة');

    expect(getFigure('المدفوع')).toBe('0 ر.س');
    await press('رجوع');
    expect(getLabel('مسجد')).toMatch(/المتبقي 600 ر\.س$/);
  });

  test('saved with two taps during a slow write is recorded once', async () => {
    const platform = await renderApp();
    const {writeFile} = platform.fileSystem;
    platform.fileSystem.writeFile = (...args) =>
      new Promise(resolve => setTimeout(resolve, 500)).then(() => writeFile(...args));
    await press('إضافة دفعة');
    await type('المبلغ', '100');
    const saveButton = getByName('حفظ الدفعة');

    await tapElement(saveButton);
    await advanceTime();
    await tapElement(saveButton);
    await advanceTime(2000);

    expect((await readSavedLedger(platform)).payments).toHaveLength(1);
  });
});

describe('the overpayment warning', () => {
  const paidLedger = buildLedger({
    projects: [buildProject({contractValue: 1_000_00})],
    payments: [buildPayment({amount: 1_000_00})],
  });

  test('appears while typing', async () => {
    await renderApp();
    await press('إضافة دفعة');

    await type('المبلغ', '100000.01');

    expect(queryText(WARNING)).toBeOnTheScreen();
  });

  test('does not block the save', async () => {
    await renderApp();
    await press('إضافة دفعة');
    await type('المبلغ', '100000.01');

    await press('حفظ الدفعة');

    expect(getFigure('تحصيل زائد')).toBe('0.01 ر.س');
  });

  test.each([
    ['900', false],
    ['1000', false],
    ['1001', true],
  ])('does not count the edited payment twice at %s', async (amountText, expected) => {
    await renderApp({ledger: paidLedger});
    await openProject();
    await press('نقدًا');

    await type('المبلغ', amountText);

    expect(queryText(WARNING) !== null).toBe(expected);
  });
});

describe('a failed save', () => {
  const failSave = async () => {
    const platform = await renderApp();
    platform.fileSystem.isFull = true;
    await addPayment({amount: '750'});
    return platform;
  };

  test('shows the banner', async () => {
    await failSave();

    expect(queryText('تعذّر الحفظ')).toBeOnTheScreen();
  });

  test('keeps the input', async () => {
    await failSave();

    expect(getInput('المبلغ')).toHaveDisplayValue('750');
  });

  test('changes no file', async () => {
    const platform = await failSave();

    expect((await readSavedLedger(platform)).payments).toEqual([]);
  });

  test('succeeds on retry and clears the banner', async () => {
    const platform = await failSave();
    platform.fileSystem.isFull = false;

    await press('حفظ الدفعة');

    expect(queryText('تعذّر الحفظ')).toBeNull();
    expect(getFigure('إجمالي المحصّل')).toBe('750 ر.س');
  });
});

describe('an expense', () => {
  test('offers the three most used categories as chips', async () => {
    const expenseCategories = ['أ', 'ب', 'ج', 'د'].map(name => buildCategory({id: name, name}));
    const expenses = ['د', 'د', 'ج'].map((categoryId, index) =>
      buildExpense({id: `${index}`, categoryId}),
    );
    await renderApp({ledger: buildLedger({expenseCategories, expenses})});

    await press('إضافة مصروف');

    expect(listLabels(/^.$/)).toEqual(['د', 'ج', 'أ']);
  });

  test('takes a new category inline', async () => {
    await renderApp();
    await press('إضافة مصروف');
    await type('المبلغ', '80');

    await press('تصنيف جديد');
    await type('اسم التصنيف', 'ضيافة');
    await press('حفظ التصنيف', 'حفظ المصروف');

    expect(getLabel('ضيافة')).toBe('ضيافة، فيلا الياسمين، 80 ر.س، 10 يناير');
  });

  test('is edited and moved to another project', async () => {
    const platform = await renderApp({
      ledger: buildLedger({projects: TWO_PROJECTS, expenses: [buildExpense()]}),
    });
    await openHistory();

    await press('طباعة');
    await type('المبلغ', '55');
    await chooseOption('المشروع', 'مسجد');
    await press('حفظ المصروف');

    expect((await readSavedLedger(platform)).expenses).toEqual([
      buildExpense({amount: 55_00, projectId: 'project-2'}),
    ]);
  });
});
