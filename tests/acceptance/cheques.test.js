import {buildLedger, buildPayment} from '~tests/support/factories';
import {openProject} from '~tests/support/flows';
import {getByName, getFigure, getLabel, queryAllByName, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {chooseOption, pickDate, press, type} from '~tests/support/user';

const buildCheque = overrides =>
  buildPayment({method: 'cheque', chequeNumber: '5521', amount: 60_000_00, ...overrides});
const PENDING = {chequeStatus: 'pending', date: '2027-02-15', receivedDate: '2027-01-04'};

const startCheque = async date => {
  const platform = await renderApp();
  await openProject();
  await press('إضافة دفعة');
  await type('المبلغ', '5750');
  await chooseOption('طريقة الدفع', 'شيك');
  await pickDate(platform, 'تاريخ الشيك', date);
  return platform;
};

const openCheque = async overrides => {
  const platform = await renderApp({ledger: buildLedger({payments: [buildCheque(overrides)]})});
  await openProject();
  await press('شيك رقم 5521');
  return platform;
};

describe('a new cheque', () => {
  test('dated in the future starts as pending', async () => {
    await startCheque('2027-02-15');

    expect(getByName('تحت التحصيل')).toBeChecked();
  });

  test('dated in the future does not count as paid', async () => {
    await startCheque('2027-02-15');

    await press('حفظ الدفعة');

    expect(getFigure('المدفوع')).toBe('0 ر.س');
  });

  test('dated in the future is stored as pending and received today', async () => {
    const platform = await startCheque('2027-02-15');

    await press('حفظ الدفعة');

    expect((await readSavedLedger(platform)).payments).toMatchObject([
      {chequeStatus: 'pending', date: '2027-02-15', receivedDate: '2027-01-10'},
    ]);
  });

  test('counts at once after its date is moved back to today', async () => {
    const platform = await startCheque('2027-02-15');

    await pickDate(platform, 'تاريخ الشيك', '2027-01-10');
    await press('حفظ الدفعة');

    expect(getFigure('المدفوع')).toBe('5,750 ر.س');
    expect((await readSavedLedger(platform)).payments[0]).not.toHaveProperty('receivedDate');
  });

  test('keeps the status that the user set when its date changes', async () => {
    const platform = await startCheque('2027-02-15');

    await press('تحت التحصيل');
    await pickDate(platform, 'تاريخ الشيك', '2027-03-15');
    await press('حفظ الدفعة');

    expect(getLabel('شيك')).toBe('شيك، 5,750 ر.س، 15 مارس، بتاريخ لاحق');
  });

  test('takes the earlier day on which it was handed over', async () => {
    const platform = await startCheque('2027-02-15');

    await pickDate(platform, 'تاريخ استلام الشيك', '2027-01-04');
    await press('حفظ الدفعة');

    expect((await readSavedLedger(platform)).payments[0].receivedDate).toBe('2027-01-04');
  });
});

describe('a saved cheque', () => {
  test('from version 1 with a future date changes only in what was edited', async () => {
    const platform = await openCheque({date: '2027-02-15'});

    await type('ملاحظة', 'دفعة الرخصة');
    await press('حفظ الدفعة');

    expect((await readSavedLedger(platform)).payments).toEqual([
      buildCheque({date: '2027-02-15', note: 'دفعة الرخصة'}),
    ]);
  });

  test('that is pending stays so when it is edited after its date', async () => {
    await openCheque({...PENDING, date: '2027-01-08'});

    await type('المبلغ', '500');
    await press('حفظ الدفعة');

    expect(getLabel('شيك رقم 5521')).toBe('شيك رقم 5521، 500 ر.س، 8 يناير، تحت التحصيل');
  });

  test('counts once it is cleared', async () => {
    await openCheque(PENDING);

    await press('تم التحصيل');

    expect(getFigure('المدفوع')).toBe('60,000 ر.س');
  });

  test('that was cleared stops counting when it bounces', async () => {
    await openCheque({receiptNumber: 7});

    await press('ارتجع');

    expect(getFigure('المدفوع')).toBe('0 ر.س');
  });

  test('that bounces keeps its row and its receipt number', async () => {
    await openCheque({receiptNumber: 7});

    await press('ارتجع');

    expect(getLabel('شيك رقم 5521')).toBe('شيك رقم 5521، سند 0007، 60,000 ر.س، 5 يناير، مرتجع');
  });

  test('that was cleared by mistake becomes pending again', async () => {
    await openCheque();

    await press('لم يُحصَّل بعد');

    expect(getFigure('المدفوع')).toBe('0 ر.س');
  });

  test('keeps the other edits of its form when it is cleared', async () => {
    await openCheque(PENDING);
    await type('المبلغ', '500');

    await press('تم التحصيل');

    expect(getFigure('المدفوع')).toBe('500 ر.س');
  });

  test('stays cleared when its bounce is undone over its open form', async () => {
    await openCheque();
    await press('ارتجع', 'شيك رقم 5521');

    await press('تراجع', 'حفظ الدفعة');

    expect(getFigure('المدفوع')).toBe('60,000 ر.س');
  });

  test('that bounces is named in the undo toast', async () => {
    await openCheque();

    await press('ارتجع');

    expect(queryText('ارتجع شيك رقم 5521 بمبلغ 60,000 ر.س')).toBeOnTheScreen();
  });

  test('counts again after its bounce is undone', async () => {
    await openCheque();
    await press('ارتجع');

    await press('تراجع');

    expect(getFigure('المدفوع')).toBe('60,000 ر.س');
  });
});

describe("a pending cheque's row in its project", () => {
  const openChequeProject = async date => {
    await renderApp({ledger: buildLedger({payments: [buildCheque({...PENDING, date})]})});
    await openProject();
  };

  test('clears it with one tap once it has matured', async () => {
    await openChequeProject('2027-01-10');

    await press('تم التحصيل');

    expect(getFigure('المدفوع')).toBe('60,000 ر.س');
  });

  test('has no buttons before its date', async () => {
    await openChequeProject('2027-01-11');

    expect(['تم التحصيل', 'ارتجع'].flatMap(queryAllByName)).toEqual([]);
  });
});

describe('the overpayment warning', () => {
  const WARNING = /المبلغ يتجاوز المتبقي/;

  test.each([
    ['40000', false],
    ['40000.01', true],
  ])('allows for a pending cheque at %s', async (amountText, expected) => {
    await renderApp({ledger: buildLedger({payments: [buildCheque(PENDING)]})});
    await press('إضافة دفعة');

    await type('المبلغ', amountText);

    expect(queryText(WARNING) !== null).toBe(expected);
  });

  test.each([
    ['pending', '100000', false],
    ['pending', '100001', true],
    ['bounced', '100001', false],
  ])('leaves out the edited %s cheque at %s', async (chequeStatus, amountText, expected) => {
    await openCheque({chequeStatus});

    await type('المبلغ', amountText);

    expect(queryText(WARNING) !== null).toBe(expected);
  });
});

test('a cash payment in an office without schedules or VAT has no optional control', async () => {
  await renderApp();

  await press('إضافة دفعة');

  expect(['تحت التحصيل', 'كل المستحق', 'تعديل الضريبة'].flatMap(queryAllByName)).toEqual([]);
});
