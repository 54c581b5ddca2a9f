import {buildInstalment, buildLedger, buildPayment, buildProject} from '~tests/support/factories';
import {openProject} from '~tests/support/flows';
import {getFigure, getLabel, queryAllByName, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {pickDate, press, type} from '~tests/support/user';

const ADVANCE = buildInstalment({amount: 40_000_00, dueDate: '2027-01-03'});
const PERMIT = buildInstalment({id: 'instalment-2', name: 'رخصة البناء', amount: 60_000_00});
const SCHEDULED_LEDGER = buildLedger({instalments: [ADVANCE, PERMIT]});

const openContractTab = async ledger => {
  const platform = await renderApp({ledger});
  await openProject();
  await press('العقد');
  return platform;
};

const openNewSchedule = async (ledger = buildLedger()) => {
  const platform = await openContractTab(ledger);
  await press('إضافة جدول دفعات');
  return platform;
};

const openSavedSchedule = async () => {
  const platform = await openContractTab(SCHEDULED_LEDGER);
  await press('تعديل');
  return platform;
};

const readInstalments = async platform => (await readSavedLedger(platform)).instalments;

describe('the editor', () => {
  test('saves the design stages with one more tap', async () => {
    const platform = await openNewSchedule();

    await press('حفظ الجدول');

    expect(await readInstalments(platform)).toMatchObject([
      {name: 'دفعة مقدمة', amount: 20_000_00, dueDate: '2026-06-01'},
      {name: 'اعتماد الفكرة', amount: 25_000_00, dueDate: null},
      {name: 'رخصة البناء', amount: 25_000_00, dueDate: null},
      {name: 'المخططات التنفيذية', amount: 30_000_00, dueDate: null},
    ]);
  });

  test('saves monthly supervision from its amount, months and first date', async () => {
    const platform = await openNewSchedule();
    await press('إشراف شهري');
    await type('المبلغ الشهري', '٥٧٥٠');
    await type('عدد الأشهر', '٣');
    await pickDate(platform, 'موعد أول دفعة', '2027-01-31');

    await press('حفظ الجدول');

    expect(await readInstalments(platform)).toMatchObject(
      ['2027-01-31', '2027-02-28', '2027-03-31'].map(dueDate => ({amount: 5750_00, dueDate})),
    );
  });

  test('refuses more than 120 months', async () => {
    await openNewSchedule();
    await press('إشراف شهري');
    await type('عدد الأشهر', '121');

    await press('حفظ الجدول');

    expect(queryText('أدخل عددًا من 1 إلى 120')).toBeOnTheScreen();
  });

  test('adds a custom row as a percentage with a date', async () => {
    const platform = await openNewSchedule();
    await press('مخصص', 'إضافة دفعة إلى الجدول', 'نسبة من العقد', 'في تاريخ محدد');
    await type('اسم الدفعة', 'الرفع المساحي');
    await type('النسبة', '12.5٪');

    await press('تم', 'حفظ الجدول');

    expect(await readInstalments(platform)).toMatchObject([
      {name: 'الرفع المساحي', amount: 12_500_00, dueDate: '2027-01-10'},
    ]);
  });

  test("keeps a template's other rows when one is edited", async () => {
    const platform = await openNewSchedule();
    await press('اعتماد الفكرة');
    await type('النسبة', '15');

    await press('تم', 'حفظ الجدول');

    expect((await readInstalments(platform)).map(row => row.amount)).toEqual([
      20_000_00, 15_000_00, 25_000_00, 30_000_00,
    ]);
  });

  test('shows what is short of the contract after a row is removed', async () => {
    await openSavedSchedule();

    await press('ترتيب وحذف', 'حذف من الجدول، رخصة البناء');

    expect(getFigure('بقي من العقد خارج الجدول')).toBe('60,000 ر.س');
  });

  test('shows by how much a schedule exceeds the contract', async () => {
    await openSavedSchedule();
    await press('رخصة البناء');
    await type('المبلغ', '65000');

    await press('تم');

    expect(getFigure('الجدول يزيد على قيمة العقد')).toBe('5,000 ر.س');
  });

  test('refuses a schedule above the contract', async () => {
    const platform = await openSavedSchedule();
    await press('رخصة البناء');
    await type('المبلغ', '65000');
    await press('تم');

    await press('حفظ الجدول');

    expect(await readInstalments(platform)).toEqual([ADVANCE, PERMIT]);
  });

  test('reorders rows without changing them', async () => {
    const platform = await openSavedSchedule();

    await press('ترتيب وحذف', 'تقديم، رخصة البناء', 'حفظ الجدول');

    expect(await readInstalments(platform)).toEqual([PERMIT, ADVANCE]);
  });

  test('asks before it discards a changed row', async () => {
    await openSavedSchedule();

    await press('ترتيب وحذف', 'تقديم، رخصة البناء', 'رجوع');

    expect(queryText('تجاهل ما أدخلته؟')).toBeOnTheScreen();
  });

  test("deletes the project's schedule and no other", async () => {
    const otherInstalment = buildInstalment({id: 'other', projectId: 'project-2'});
    const platform = await openContractTab(
      buildLedger({
        projects: [buildProject(), buildProject({id: 'project-2', name: 'برج'})],
        instalments: [ADVANCE, otherInstalment],
      }),
    );

    await press('تعديل', 'حذف الجدول', 'حذف الجدول');

    expect(await readInstalments(platform)).toEqual([otherInstalment]);
  });
});

describe('the timeline', () => {
  test('shows the days late and the rest of a part-paid instalment', async () => {
    await openContractTab({...SCHEDULED_LEDGER, payments: [buildPayment()]});

    expect(getLabel('دفعة مقدمة')).toBe(
      'دفعة مقدمة، 3 يناير 2027، 40,000 ر.س، متأخرة 7 أيام، بقي منها 10,000 ر.س',
    );
  });

  test('dates a delivered stage today', async () => {
    await openContractTab(SCHEDULED_LEDGER);

    await press('سجّل التسليم');

    expect(getLabel('رخصة البناء')).toBe('رخصة البناء، 10 يناير 2027، 60,000 ر.س، مستحقة');
  });

  test('offers the payment request after a delivery', async () => {
    await openContractTab(SCHEDULED_LEDGER);

    await press('سجّل التسليم');

    expect(queryText('المستحق الآن 100,000 ر.س')).toBeOnTheScreen();
    expect(queryAllByName('مطالبة مالية')).toHaveLength(1);
  });

  test('undoes a delivery', async () => {
    const platform = await openContractTab(SCHEDULED_LEDGER);

    await press('سجّل التسليم', 'تراجع');

    expect(await readInstalments(platform)).toEqual([ADVANCE, PERMIT]);
  });

  const openLongSchedule = () => {
    const instalments = Array.from({length: 20}, (_, index) =>
      buildInstalment({id: `month-${index}`, name: `الشهر ${index + 1}`, amount: 5000_00}),
    );
    return openContractTab(buildLedger({instalments, payments: [buildPayment()]}));
  };

  test('hides the settled rows of a long schedule', async () => {
    await openLongSchedule();

    expect(queryText('الشهر 5')).toBeNull();
  });

  test("shows a long schedule's earlier rows after one tap", async () => {
    await openLongSchedule();

    await press('عرض السابقة (5)');

    expect(queryText('الشهر 1')).toBeOnTheScreen();
  });
});
