import {buildExpense, buildLedger, buildPayment, buildProject} from '~tests/support/factories';
import {openHistory, openProject} from '~tests/support/flows';
import {getInput, getLabel, queryAllByName, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {chooseOption, press, type} from '~tests/support/user';

const ENABLE = 'المكتب مسجَّل في الضريبة';
const PROJECTS = [buildProject({vatRate: 15_00}), buildProject({id: 'project-2', name: 'مسجد'})];
const TAXED = {amount: 11_500_00, vatAmount: 1_500_00};

const renderOffice = (vatRate, collections) =>
  renderApp({ledger: buildLedger({settings: {vatRate}, projects: PROJECTS, ...collections})});

const openVatSettings = () => press('الإعدادات', 'ضريبة القيمة المضافة');

const setShare = async text => {
  await press('تعديل الضريبة');
  await type('مبلغ الضريبة', text);
  await press('اعتماد المبلغ');
};

describe("a payment's VAT", () => {
  const startPayment = async (vatRate = 15_00) => {
    const platform = await renderOffice(vatRate);
    await openProject();
    await press('إضافة دفعة');
    await type('المبلغ', '11500');
    return platform;
  };
  const openPayment = async (vatRate, overrides) => {
    const platform = await renderOffice(vatRate, {payments: [buildPayment(overrides)]});
    await openProject();
    await press('نقدًا');
    return platform;
  };
  const saveVatAmount = async platform => {
    await press('حفظ الدفعة');
    return (await readSavedLedger(platform)).payments[0].vatAmount;
  };

  test("is shown at its project's rate", async () => {
    await startPayment(5_00);

    expect(getLabel('تعديل الضريبة')).toBe('تعديل الضريبة، منها ضريبة 15%: 1,500 ر.س');
  });

  test("is stored at its project's rate", async () => {
    const platform = await startPayment(5_00);

    expect(await saveVatAmount(platform)).toBe(1_500_00);
  });

  test('is absent after a move to a project without VAT', async () => {
    const platform = await openPayment(15_00, TAXED);

    await chooseOption('المشروع', 'مسجد');

    expect(await saveVatAmount(platform)).toBeUndefined();
  });

  test('stays as the user set it when the amount changes', async () => {
    const platform = await startPayment();

    await setShare('1000');
    await type('المبلغ', '23000');

    expect(await saveVatAmount(platform)).toBe(1_000_00);
  });

  test('that the user set to a whole percentage stays when the saved amount is edited', async () => {
    const platform = await startPayment();
    await type('المبلغ', '10500');
    await setShare('500');
    await press('حفظ الدفعة', 'نقدًا');

    await type('المبلغ', '21000');

    expect(await saveVatAmount(platform)).toBe(500_00);
  });

  test('follows the amount again once the user chooses the rate', async () => {
    const platform = await openPayment(15_00, {...TAXED, vatAmount: 500_00, isVatFixed: true});
    await press('تعديل الضريبة', 'تُحسب بنسبة 15%', 'حفظ الدفعة', 'نقدًا');

    await type('المبلغ', '23000');

    expect(await saveVatAmount(platform)).toBe(3_000_00);
  });

  test('changes without a warning about the receipt, which does not show it', async () => {
    const platform = await openPayment(15_00, {...TAXED, receiptNumber: 7});

    await setShare('1000');

    expect(await saveVatAmount(platform)).toBe(1_000_00);
  });

  test('can be set to none', async () => {
    const platform = await startPayment();

    await press('تعديل الضريبة', 'بلا ضريبة');

    expect(await saveVatAmount(platform)).toBeUndefined();
  });

  test('blocks an amount below the share that the user set', async () => {
    const platform = await startPayment();
    await setShare('1000');

    await type('المبلغ', '999');
    await press('حفظ الدفعة');

    expect(queryText('الضريبة لا تتجاوز المبلغ')).toBeOnTheScreen();
    expect((await readSavedLedger(platform)).payments).toEqual([]);
  });

  test('stops showing its error once the amount is corrected', async () => {
    await startPayment();
    await setShare('1000');
    await type('المبلغ', '999');
    await press('حفظ الدفعة');

    await type('المبلغ', '9990');

    expect(queryText('الضريبة لا تتجاوز المبلغ')).toBeNull();
  });

  test.each([
    ['follows', 15_00, TAXED, 3_000_00],
    ['follows with VAT off', 0, TAXED, 3_000_00],
    ['follows at an earlier rate', 15_00, {amount: 10_500_00, vatAmount: 500_00}, 1_095_24],
    ['stays as it was set', 15_00, {...TAXED, vatAmount: 1_000_00}, 1_000_00],
    ['stays none', 15_00, {amount: 11_500_00}, undefined],
  ])('%s when a saved amount is edited', async (_title, vatRate, payment, expectedShare) => {
    const platform = await openPayment(vatRate, payment);

    await type('المبلغ', '23000');

    expect(await saveVatAmount(platform)).toBe(expectedShare);
  });

  test('is neither shown nor stored while VAT is off', async () => {
    const platform = await startPayment(0);

    expect(queryAllByName('تعديل الضريبة')).toHaveLength(0);
    expect(await saveVatAmount(platform)).toBeUndefined();
  });
});

describe("an expense's VAT", () => {
  test.each([
    [[], undefined],
    [['فاتورة ضريبية'], 1_500_00],
    [['فاتورة ضريبية', 'على حساب العميل'], undefined],
  ])('after the switches %j is %s', async (switchNames, expectedShare) => {
    const platform = await renderOffice(15_00);
    await openProject();
    await press('إضافة مصروف');
    await type('المبلغ', '11500');

    await press('طباعة', ...switchNames, 'حفظ المصروف');

    expect((await readSavedLedger(platform)).expenses[0].vatAmount).toBe(expectedShare);
  });

  test('follows an edited amount while VAT is off', async () => {
    const platform = await renderOffice(0, {expenses: [buildExpense(TAXED)]});
    await openHistory();
    await press('طباعة');

    await type('المبلغ', '1150');
    await press('حفظ المصروف');

    expect((await readSavedLedger(platform)).expenses[0].vatAmount).toBe(150_00);
  });

  test('that the user set to a whole percentage stays when the saved amount is edited', async () => {
    const platform = await renderOffice(15_00, {expenses: [buildExpense(TAXED)]});
    await openHistory();
    await press('طباعة');
    await type('المبلغ', '10500');
    await setShare('500');
    await press('حفظ المصروف', 'طباعة');

    await type('المبلغ', '21000');
    await press('حفظ المصروف');

    expect((await readSavedLedger(platform)).expenses[0].vatAmount).toBe(500_00);
  });

  test('has no switch while VAT is off', async () => {
    await renderOffice(0);

    await press('إضافة مصروف');

    expect(queryAllByName('فاتورة ضريبية')).toHaveLength(0);
  });
});

test("an opening balance's VAT that the user set stays when the project's rate changes", async () => {
  const opening = {type: 'opening', method: null, ...TAXED, isVatFixed: true};
  const platform = await renderOffice(15_00, {payments: [buildPayment(opening)]});
  await openProject();
  await press('المدفوع سابقًا');

  await type('نسبة الضريبة', '5');
  await press('حفظ المشروع');

  expect((await readSavedLedger(platform)).payments).toMatchObject([opening]);
});

describe('the VAT settings', () => {
  const payments = [
    buildPayment({amount: 11_500_00}),
    buildPayment({id: 'refund', type: 'refund', amount: 1_150_00}),
    buildPayment({id: 'other', projectId: 'project-2'}),
  ];
  const chooseFirstProject = async () => {
    const platform = await renderOffice(0, {projects: [buildProject(), PROJECTS[1]], payments});
    await openVatSettings();
    await press(ENABLE, 'تطبيقها على مشاريع قائمة', 'فيلا الياسمين', 'تم');
    return platform;
  };
  const listVatAmounts = async platform =>
    (await readSavedLedger(platform)).payments.map(payment => payment.vatAmount);

  test("suggest the currency's rate", async () => {
    await renderApp({ledger: buildLedger({settings: {currency: 'AED'}})});
    await openVatSettings();

    await press(ENABLE);

    expect(getInput('نسبة الضريبة')).toHaveDisplayValue('5');
  });

  test('store the rate and the tax number', async () => {
    const platform = await renderApp();
    await openVatSettings();
    await press(ENABLE);

    await type('الرقم الضريبي', '٣٠٠٠١٢');
    await press('حفظ');

    expect((await readSavedLedger(platform)).settings).toMatchObject({
      vatRate: 15_00,
      vatNumber: '300012',
    });
  });

  test('show how many payments the chosen projects change', async () => {
    await chooseFirstProject();

    expect(queryText(/ستتغير دفعتان/)).toBeOnTheScreen();
  });

  test('apply VAT to the chosen projects only', async () => {
    const platform = await chooseFirstProject();

    await press('حفظ');

    expect(await listVatAmounts(platform)).toEqual([1_500_00, 150_00, undefined]);
    expect((await readSavedLedger(platform)).projects.map(({vatRate}) => vatRate)).toEqual([
      15_00,
      undefined,
    ]);
  });

  test('undo applying VAT', async () => {
    const platform = await chooseFirstProject();
    await press('حفظ');

    await press('تراجع');

    expect((await readSavedLedger(platform)).payments).toEqual(payments);
  });

  test('keep every stored share when VAT is turned off', async () => {
    const platform = await renderOffice(15_00, {payments: [buildPayment(TAXED)]});
    await openVatSettings();

    await press(ENABLE, 'حفظ');

    expect((await readSavedLedger(platform)).settings.vatRate).toBe(0);
    expect(await listVatAmounts(platform)).toEqual([1_500_00]);
  });
});
