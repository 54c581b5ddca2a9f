import {
  buildAdjustment,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
} from '~tests/support/factories';
import {openLedgerProject, openProject} from '~tests/support/flows';
import {getByName, getFigure, getInput, getLabel, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp, restartApp} from '~tests/support/renderApp';
import {advanceTime, press, pressHardwareBack, tapElement, type} from '~tests/support/user';

const BELOW_ZERO = /^تصير قيمة العقد أقل من صفر/;

const fillChange = async (name, amount) => {
  await press('المزيد', name);
  await type('المبلغ', amount);
};

describe('a new change', () => {
  test.each([
    ['أعمال إضافية', '115,000'],
    ['خصم', '85,000'],
    ['إلغاء المتبقي', '85,000'],
  ])('%s of 15,000 gives a current value of %s after a restart', async (name, expectedValue) => {
    const platform = await openLedgerProject();
    await fillChange(name, '15000');
    await press('حفظ التعديل');

    await restartApp(platform);
    await openProject();
    await press('العقد');

    expect(getFigure('القيمة الحالية')).toBe(`${expectedValue} ر.س`);
    expect(getLabel('عند التوقيع')).toContain('100,000 ر.س');
  });

  test('shows the remaining balance before and after', async () => {
    await openLedgerProject({payments: [buildPayment()]});

    await fillChange('خصم', '5000');

    expect([getFigure('المتبقي الآن'), getFigure('المتبقي بعد الحفظ')]).toEqual([
      '70,000 ر.س',
      '65,000 ر.س',
    ]);
  });

  test('shows the over-collection that it would cause', async () => {
    await openLedgerProject({payments: [buildPayment()]});

    await fillChange('خصم', '80000');

    expect(getFigure('تحصيل زائد بعد الحفظ')).toBe('10,000 ر.س');
  });

  test('is saved once by a double tap', async () => {
    const platform = await openLedgerProject();
    await fillChange('خصم', '5000');

    const button = getByName('حفظ التعديل');
    await tapElement(button);
    await tapElement(button);
    await advanceTime();

    expect((await readSavedLedger(platform)).adjustments).toHaveLength(1);
  });

  test('is undone from its toast', async () => {
    const platform = await openLedgerProject();
    await fillChange('خصم', '5000');

    await press('حفظ التعديل', 'تراجع');

    expect((await readSavedLedger(platform)).adjustments).toEqual([]);
  });
});

test('the project card shows the current contract value', async () => {
  await renderApp({ledger: buildLedger({adjustments: [buildAdjustment()]})});

  await press('المشاريع');

  expect(getLabel('فيلا الياسمين')).toContain('العقد 110,000 ر.س');
});

describe('an existing change', () => {
  const openAddition = async () => {
    const platform = await openLedgerProject({adjustments: [buildAdjustment()]});
    await press('العقد', 'أعمال إضافية');
    return platform;
  };

  test('counts once in the preview while it is edited', async () => {
    await openAddition();

    await type('المبلغ', '4000');

    expect(getFigure('المتبقي بعد الحفظ')).toBe('104,000 ر.س');
  });

  test('can become another type', async () => {
    await openAddition();

    await press('خصم', 'حفظ التعديل');

    expect(getFigure('القيمة الحالية')).toBe('90,000 ر.س');
  });

  test('is deleted', async () => {
    await openAddition();

    await press('حذف التعديل', 'حذف التعديل');

    expect(getFigure('القيمة الحالية')).toBe('100,000 ر.س');
  });

  test('is restored by undo after its delete', async () => {
    await openAddition();
    await press('حذف التعديل', 'حذف التعديل');

    await press('تراجع');

    expect(getFigure('القيمة الحالية')).toBe('110,000 ر.س');
  });
});

describe('the contract cannot go below zero', () => {
  // The current value is 5,000.
  const adjustments = [
    buildAdjustment(),
    buildAdjustment({id: 'discount', type: 'discount', amount: 105_000_00}),
  ];

  test('by a discount', async () => {
    await openLedgerProject({adjustments});
    await fillChange('خصم', '5000.01');

    await press('حفظ التعديل');

    expect(queryText(BELOW_ZERO)).toBeOnTheScreen();
  });

  test('by lowering an addition', async () => {
    await openLedgerProject({adjustments});
    await press('العقد', 'أعمال إضافية');
    await type('المبلغ', '4999');

    await press('حفظ التعديل');

    expect(queryText(BELOW_ZERO)).toBeOnTheScreen();
  });

  test('by deleting an addition', async () => {
    await openLedgerProject({adjustments});

    await press('العقد', 'أعمال إضافية', 'حذف التعديل');

    expect(queryText('لا يمكن حذف «أعمال إضافية»')).toBeOnTheScreen();
  });

  test('by lowering the signed value', async () => {
    await openLedgerProject({adjustments});
    await press('تعديل المشروع');
    await type('قيمة العقد عند التوقيع', '94999');

    await press('حفظ المشروع');

    expect(queryText(BELOW_ZERO)).toBeOnTheScreen();
  });

  test('by undoing an addition under a later discount', async () => {
    const platform = await openLedgerProject();
    await fillChange('أعمال إضافية', '10000');
    await press('حفظ التعديل');
    await fillChange('خصم', '105000');
    await press('حفظ التعديل');

    await press('تراجع');

    expect(queryText(BELOW_ZERO)).toBeOnTheScreen();
    expect((await readSavedLedger(platform)).adjustments).toHaveLength(2);
  });

  test('but may reach zero', async () => {
    await openLedgerProject({adjustments});
    await fillChange('خصم', '5000');

    await press('حفظ التعديل');

    expect(getFigure('القيمة الحالية')).toBe('0 ر.س');
  });
});

describe('a cancellation', () => {
  const openProjectAt = progress =>
    openLedgerProject({projects: [buildProject({progress})], payments: [buildPayment()]});

  test('suggests the part not yet earned', async () => {
    await openProjectAt(20);

    await press('المزيد', 'إلغاء المتبقي');

    expect(getInput('المبلغ')).toHaveDisplayValue('80000');
  });

  test('does not leave its suggestion to another type', async () => {
    await openProjectAt(20);

    await press('المزيد', 'إلغاء المتبقي', 'خصم');

    expect(getInput('المبلغ')).toHaveDisplayValue('');
  });

  test('offers to refund what was paid above the earned part', async () => {
    await openProjectAt(20);

    await press('المزيد', 'إلغاء المتبقي', 'حفظ التعديل', 'ردّ المبلغ');

    expect(getInput('المبلغ')).toHaveDisplayValue('10000');
  });

  test('offers no refund while the client still owes', async () => {
    await openProjectAt(40);

    await press('المزيد', 'إلغاء المتبقي', 'حفظ التعديل');

    expect(getFigure('المتبقي من عقد قيمته 40,000 ر.س')).toBe('10,000 ر.س');
  });
});

describe('additional work on a project with a schedule', () => {
  const saveAddition = async () => {
    const platform = await openLedgerProject({
      instalments: [buildInstalment({amount: 100_000_00})],
    });
    await fillChange('أعمال إضافية', '15000');
    await type('ملاحظة', 'تصميم الملحق');
    await press('حفظ التعديل');
    return platform;
  };

  test('gets its own undated row, named by its note', async () => {
    const platform = await saveAddition();

    await press('إضافة إلى الجدول');

    expect((await readSavedLedger(platform)).instalments[1]).toMatchObject({
      name: 'تصميم الملحق',
      amount: 15_000_00,
      dueDate: null,
    });
  });

  test.each([
    ['declining the row keeps the addition', ['دون دفعة'], 1],
    ['undo removes the addition with its row', ['إضافة إلى الجدول', 'تراجع'], 0],
  ])('%s', async (_title, controls, adjustmentCount) => {
    const platform = await saveAddition();

    await press(...controls);

    const {adjustments, instalments} = await readSavedLedger(platform);
    expect([adjustments.length, instalments.length]).toEqual([adjustmentCount, 1]);
  });
});

describe('editing the signed value of a project with payments', () => {
  const saveSignedValue = async text => {
    const platform = await openLedgerProject({payments: [buildPayment()]});
    await press('تعديل المشروع');
    await type('قيمة العقد', text);
    await type('الموقع', 'جدة');
    await press('حفظ المشروع');
    return platform;
  };

  test.each([
    ['120000', {type: 'addition', amount: 20_000_00}],
    ['95000', {type: 'discount', amount: 5_000_00}],
  ])('to %s can be recorded as a change', async (text, expectedAdjustment) => {
    const platform = await saveSignedValue(text);

    await press('تسجيل تعديل', 'حفظ التعديل');

    expect(await readSavedLedger(platform)).toMatchObject({
      projects: [{contractValue: 100_000_00, location: 'جدة'}],
      adjustments: [expectedAdjustment],
    });
  });

  test('can correct the value instead', async () => {
    const platform = await saveSignedValue('120000');

    await press('تصحيح القيمة');

    expect(await readSavedLedger(platform)).toMatchObject({
      projects: [{contractValue: 120_000_00}],
      adjustments: [],
    });
  });

  test('saves nothing when the question is dismissed', async () => {
    const platform = await saveSignedValue('120000');

    await pressHardwareBack();

    expect((await readSavedLedger(platform)).projects).toEqual([buildProject()]);
  });
});
