import {buildClient, buildLedger, buildPayment, buildProject} from '~tests/support/factories';
import {addProject, openProject} from '~tests/support/flows';
import {getFigure, getInput, getLabel, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {chooseOption, press, type} from '~tests/support/user';

const OPENING = buildPayment({type: 'opening', method: null, date: '2026-06-01'});
const VAT_ON = {vatRate: 15_00};
const OVERPAYMENT = 'المدفوع يتجاوز قيمة العقد بمبلغ';

const fillNewProject = async collections => {
  const platform = await renderApp({ledger: buildLedger({projects: [], ...collections})});
  await press('المشاريع', 'إضافة مشروع');
  await type('اسم المشروع', 'برج العليا');
  await chooseOption('العميل', 'مكتب الريان');
  await type('قيمة العقد', '120000');
  return platform;
};

const editProject = async collections => {
  const platform = await renderApp({ledger: buildLedger(collections)});
  await openProject();
  await press('تعديل المشروع');
  return platform;
};

const saveAndRead = async platform => {
  await press('حفظ المشروع');
  return readSavedLedger(platform);
};

describe('what was paid before Midmak', () => {
  test('counts as paid on a new project', async () => {
    await fillNewProject();
    await type('المدفوع سابقًا', '45000');

    await press('حفظ المشروع');

    expect(getFigure('المتبقي من عقد قيمته 120,000 ر.س')).toBe('75,000 ر.س');
  });

  test('adds no record when it is left empty', async () => {
    const platform = await fillNewProject();

    expect((await saveAndRead(platform)).payments).toEqual([]);
  });

  test('is edited in the same record', async () => {
    const platform = await editProject({payments: [OPENING]});

    await type('المدفوع سابقًا', '31000');

    expect((await saveAndRead(platform)).payments).toMatchObject([
      {id: OPENING.id, type: 'opening', amount: 31_000_00},
    ]);
  });

  test('is removed by clearing the field', async () => {
    const platform = await editProject({payments: [OPENING]});

    await type('المدفوع سابقًا', '');

    expect((await saveAndRead(platform)).payments).toEqual([]);
  });

  test('warns above the contract value', async () => {
    await fillNewProject();

    await type('المدفوع سابقًا', '125000');

    expect(getFigure(OVERPAYMENT)).toBe('5,000 ر.س');
  });
});

test('lowering the contract below what was paid warns by how much', async () => {
  await editProject({payments: [buildPayment()]});

  await type('قيمة العقد', '20000');

  expect(getFigure(OVERPAYMENT)).toBe('10,000 ر.س');
});

describe('VAT', () => {
  test('is invisible while it is off', async () => {
    await fillNewProject();

    await type('المدفوع سابقًا', '45000');

    expect(queryText(/ضريبة/)).toBeNull();
  });

  test('being off keeps the stored rate and share through an edit', async () => {
    const platform = await editProject({
      projects: [buildProject(VAT_ON)],
      payments: [{...OPENING, amount: 23_000_00, vatAmount: 3_000_00}],
    });

    await type('الموقع', 'جدة');

    expect(await saveAndRead(platform)).toMatchObject({
      projects: [VAT_ON],
      payments: [{vatAmount: 3_000_00}],
    });
  });

  test('shows a value typed without it both ways', async () => {
    await fillNewProject({settings: VAT_ON});

    await press('قبل الضريبة');

    expect([getFigure('القيمة مع الضريبة'), getFigure('القيمة دون الضريبة')]).toEqual([
      '138,000 ر.س',
      '120,000 ر.س',
    ]);
  });

  test("is added to the stored value at the project's own rate", async () => {
    const platform = await fillNewProject({settings: VAT_ON});

    await press('قبل الضريبة');
    await type('نسبة الضريبة', '٧٫٥');

    expect((await saveAndRead(platform)).projects).toMatchObject([
      {contractValue: 129_000_00, vatRate: 7_50},
    ]);
  });

  test('cannot take the value above the largest amount', async () => {
    await fillNewProject({settings: VAT_ON});
    await type('قيمة العقد', '999999999');

    await press('قبل الضريبة', 'حفظ المشروع');

    expect(queryText('أكبر مبلغ ممكن هو 999,999,999.99')).toBeOnTheScreen();
  });

  test('is not applied to an older project by an unrelated edit', async () => {
    const platform = await editProject({settings: VAT_ON});

    await type('الموقع', 'جدة');

    expect((await saveAndRead(platform)).projects[0].vatRate).toBe(0);
  });

  test('in an opening balance is left out of the net', async () => {
    await fillNewProject({settings: VAT_ON});
    await type('المدفوع سابقًا', '23000');

    await press('حفظ المشروع');

    expect(getFigure('الصافي بعد الضريبة')).toBe('20,000 ر.س');
  });
});

describe('typed progress', () => {
  test.each([
    ['زيادة نسبة الإنجاز', '65'],
    ['إنقاص نسبة الإنجاز', '60'],
  ])('of 62.5 then %s gives %s', async (control, expectedText) => {
    await editProject();
    await type('نسبة الإنجاز', '62.5');

    await press(control);

    expect(getInput('نسبة الإنجاز')).toHaveDisplayValue(expectedText);
  });

  test('is refused when cleared', async () => {
    const platform = await editProject({projects: [buildProject({progress: 60})]});

    await type('نسبة الإنجاز', '');

    expect((await saveAndRead(platform)).projects[0].progress).toBe(60);
    expect(queryText('أدخل عددًا صحيحًا من 0 إلى 100')).toBeOnTheScreen();
  });
});

describe('issued receipts', () => {
  const clients = [buildClient(), buildClient({id: 'client-2', name: 'نورة'})];
  const payments = [
    buildPayment({receiptNumber: 1}),
    buildPayment({id: 'second', receiptNumber: 2}),
    buildPayment({id: 'unissued'}),
    buildPayment({id: 'refund', type: 'refund', receiptNumber: 1}),
  ];
  const typeNewName = () => type('اسم المشروع', 'فيلا النرجس');

  test.each([
    ['a rename', typeNewName],
    ['a move', () => chooseOption('العميل', 'نورة')],
  ])('are counted before %s', async (_title, changeField) => {
    await editProject({clients, payments});
    await changeField();

    await press('حفظ المشروع');

    expect(queryText(/^صدر سندا قبض وسند صرف واحد\./)).toBeOnTheScreen();
  });

  test.each([
    ['تغيير الاسم', 'فيلا النرجس'],
    ['إلغاء', 'فيلا الياسمين'],
  ])('answering %s leaves the name %s', async (answer, expectedName) => {
    const platform = await editProject({payments});
    await typeNewName();

    await press('حفظ المشروع', answer);

    expect((await readSavedLedger(platform)).projects[0].name).toBe(expectedName);
  });

  test('do not prompt for an edit that they do not show', async () => {
    const platform = await editProject({payments});

    await type('الموقع', 'جدة');

    expect((await saveAndRead(platform)).projects[0].location).toBe('جدة');
  });
});

describe('duplicate names', () => {
  test('a duplicate name shows a notice, in any spelling', async () => {
    await fillNewProject({projects: [buildProject()]});

    await type('اسم المشروع', ' فيلا  الياسمين');

    expect(queryText('يوجد مشروع بهذا الاسم للعميل «مكتب الريان».')).toBeOnTheScreen();
  });

  test('an edited project is not its own duplicate', async () => {
    await editProject();

    expect(queryText(/^يوجد مشروع/)).toBeNull();
  });

  test('the project picker distinguishes them', async () => {
    const projects = [buildProject(), buildProject({id: 'project-2', location: 'جدة'})];
    await renderApp({ledger: buildLedger({projects})});
    await press('إضافة دفعة');

    await chooseOption('المشروع', 'فيلا الياسمين، مكتب الريان، جدة');

    expect(getLabel('المشروع')).toContain('جدة');
  });
});

test('saving and adding another keeps the client and clears the amounts', async () => {
  const platform = await fillNewProject();
  await type('المدفوع سابقًا', '45000');

  await press('حفظ وإضافة آخر');
  await type('اسم المشروع', 'مسجد');
  await type('قيمة العقد', '9000');

  expect(await saveAndRead(platform)).toMatchObject({
    projects: [{name: 'برج العليا'}, {name: 'مسجد', clientId: 'client-1', contractValue: 9_000_00}],
    payments: [{amount: 45_000_00}],
  });
});

test('a new project offers its schedule from the toast', async () => {
  await renderApp();
  await addProject({name: 'برج العليا', clientName: 'مكتب الريان', contractValue: '120000'});

  await press('جدولة دفعاته');

  expect(queryText('حفظ الجدول')).toBeOnTheScreen();
});
