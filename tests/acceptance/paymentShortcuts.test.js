import {
  buildExpense,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
} from '~tests/support/factories';
import {openClient, openProject} from '~tests/support/flows';
import {getInput, getLabel, queryAllByName} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {chooseOption, pickDate, press, type} from '~tests/support/user';

const FEE = buildExpense({amount: 6_500_00, isRecharged: true, description: 'رسوم الرخصة'});

const SCHEDULED_LEDGER = buildLedger({
  settings: {vatRate: 15_00},
  projects: [buildProject({vatRate: 15_00}), buildProject({id: 'project-2', name: 'مسجد'})],
  instalments: [
    buildInstalment({dueDate: '2026-10-01'}),
    buildInstalment({
      id: 'concept',
      name: 'اعتماد الفكرة',
      amount: 34_500_00,
      dueDate: '2026-11-15',
    }),
  ],
  payments: [buildPayment({amount: 20_000_00})],
  expenses: [FEE],
});

const startPayment = async (ledger = SCHEDULED_LEDGER) => {
  const platform = await renderApp({ledger});
  await openProject();
  await press('إضافة دفعة');
  return platform;
};

const savePayment = async platform => {
  await press('حفظ الدفعة');
  return (await readSavedLedger(platform)).payments.at(-1);
};

describe('the chips of a payment', () => {
  test('fill in the oldest unsettled instalment, with its name as the note', async () => {
    const platform = await startPayment();

    await press('اعتماد الفكرة');

    expect(await savePayment(platform)).toMatchObject({amount: 34_500_00, note: 'اعتماد الفكرة'});
  });

  test('fill in the whole amount due, with no VAT on the fee in it', async () => {
    const platform = await startPayment();

    await press('اعتماد الفكرة', 'كل المستحق');

    expect(await savePayment(platform)).toMatchObject({
      amount: 41_000_00,
      vatAmount: 4_500_00,
      note: 'اعتماد الفكرة، رسوم الرخصة',
    });
  });

  test('give a stage its whole VAT after its fee was repaid first', async () => {
    const platform = await startPayment();
    await type('المبلغ', '6500');
    await press('تعديل الضريبة', 'بلا ضريبة', 'حفظ وإضافة آخر');

    await press('كل المستحق');

    expect(await savePayment(platform)).toMatchObject({amount: 34_500_00, vatAmount: 4_500_00});
  });

  test("put no VAT on what an older fee leaves open of a stage's payment", async () => {
    const expenses = [{...FEE, date: '2026-11-01'}];
    const platform = await startPayment({...SCHEDULED_LEDGER, expenses});
    await press('اعتماد الفكرة', 'حفظ وإضافة آخر');

    await press('اعتماد الفكرة', 'حفظ الدفعة');

    const [, ...payments] = (await readSavedLedger(platform)).payments;
    expect(payments.map(({amount, vatAmount}) => [amount, vatAmount])).toEqual([
      [34_500_00, 4_500_00],
      [6_500_00, undefined],
    ]);
  });

  test('let the VAT follow an amount that is typed afterwards', async () => {
    const platform = await startPayment();
    await press('كل المستحق');

    await type('المبلغ', '11500');

    expect((await savePayment(platform)).vatAmount).toBe(1_500_00);
  });

  test('keep a note that the user typed', async () => {
    await startPayment();
    await type('ملاحظة', 'بيد المندوب');

    await press('اعتماد الفكرة');

    expect(getInput('ملاحظة')).toHaveDisplayValue('بيد المندوب');
  });

  test('clear their note when the project changes', async () => {
    await startPayment();
    await press('اعتماد الفكرة');

    await chooseOption('المشروع', 'مسجد');

    expect(getInput('ملاحظة')).toHaveDisplayValue('');
  });

  test('are absent from a project with earned work but no schedule', async () => {
    await startPayment(buildLedger({projects: [buildProject({progress: 50})]}));

    expect(queryAllByName('كل المستحق')).toHaveLength(0);
  });
});

test("a payment from a client's page starts on the project with the oldest due charge", async () => {
  await renderApp({ledger: SCHEDULED_LEDGER});
  await openClient();

  await press('إضافة دفعة');

  expect(getLabel('المشروع')).toMatch(/^المشروع، فيلا الياسمين/);
});

test('«حفظ وإضافة آخر» keeps the project, the method and the date of a payment', async () => {
  const platform = await startPayment(buildLedger());
  await type('المبلغ', '100');
  await chooseOption('طريقة الدفع', 'شيك');
  await type('رقم الشيك', '5521');
  await pickDate(platform, 'تاريخ الشيك', '2027-01-03');
  await type('ملاحظة', 'الأولى');

  await press('حفظ وإضافة آخر');
  await type('المبلغ', '200');
  await press('حفظ الدفعة');

  expect((await readSavedLedger(platform)).payments).toMatchObject([
    {amount: 100_00, method: 'cheque', date: '2027-01-03', chequeNumber: '5521', note: 'الأولى'},
    {amount: 200_00, method: 'cheque', date: '2027-01-03', chequeNumber: null, note: null},
  ]);
});
