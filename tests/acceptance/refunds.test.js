import {buildPayment, buildProject} from '~tests/support/factories';
import {openLedgerProject} from '~tests/support/flows';
import {getFigure, getInput, getLabel, queryText} from '~tests/support/queries';
import {readSavedLedger} from '~tests/support/renderApp';
import {press, type} from '~tests/support/user';

const REFUSAL = 'لا يمكن ردّ أكثر مما دفعه العميل في هذا المشروع';
const SAVE = 'حفظ المبلغ المردود';
const buildRefund = overrides =>
  buildPayment({
    id: 'refund',
    type: 'refund',
    amount: 4_000_00,
    method: 'bank_transfer',
    ...overrides,
  });

describe('a new refund', () => {
  test('lowers what was paid', async () => {
    await openLedgerProject({payments: [buildPayment()]});
    await press('المزيد', 'ردّ مبلغ');

    await type('المبلغ', '4000');
    await press(SAVE);

    expect(getFigure('المدفوع')).toBe('26,000 ر.س');
    expect(getLabel('ردّ مبلغ')).toBe('ردّ مبلغ، نقدًا، -4,000 ر.س، 10 يناير');
  });

  test('starts with the over-collection', async () => {
    await openLedgerProject({
      projects: [buildProject({contractValue: 25_000_00})],
      payments: [buildPayment()],
    });

    await press('المزيد', 'ردّ مبلغ');

    expect(getInput('المبلغ')).toHaveDisplayValue('5000');
  });

  test('cannot draw on a pending cheque', async () => {
    const cheque = buildPayment({id: 'cheque', method: 'cheque', chequeStatus: 'pending'});
    const platform = await openLedgerProject({payments: [buildPayment(), cheque]});
    await press('المزيد', 'ردّ مبلغ');

    await type('المبلغ', '30000.01');
    await press(SAVE);

    expect(queryText(REFUSAL)).toBeOnTheScreen();
    expect((await readSavedLedger(platform)).payments).toHaveLength(2);
  });
});

describe('a saved refund', () => {
  const openRefund = async overrides => {
    const platform = await openLedgerProject({payments: [buildPayment(), buildRefund(overrides)]});
    await press('ردّ مبلغ');
    return platform;
  };

  test.each([
    ['30000', 30_000_00],
    ['30000.01', 4_000_00],
  ])('edited to %s is stored as %i', async (amountText, expectedAmount) => {
    const platform = await openRefund();

    await type('المبلغ', amountText);
    await press(SAVE);

    expect((await readSavedLedger(platform)).payments[1]).toEqual(
      buildRefund({amount: expectedAmount}),
    );
  });

  test('takes its voucher number from its own series', async () => {
    const platform = await openLedgerProject({
      settings: {lastReceiptNumber: 9},
      payments: [buildPayment(), buildRefund()],
    });

    await press('ردّ مبلغ', 'إصدار سند صرف');

    expect((await readSavedLedger(platform)).payments[1].receiptNumber).toBe(1);
  });

  test('asks before an edit changes its issued voucher', async () => {
    await openRefund({receiptNumber: 3});

    await type('المبلغ', '100');
    await press(SAVE);

    expect(queryText('صدر لهذا المبلغ سند صرف رقم 0003')).toBeOnTheScreen();
  });

  test('is paid again once it is deleted', async () => {
    await openRefund();

    await press('حذف المبلغ المردود', 'حذف المبلغ المردود');

    expect(getFigure('المدفوع')).toBe('30,000 ر.س');
  });

  test('does not set the method of the next payment', async () => {
    await openLedgerProject({payments: [buildPayment(), buildRefund()]});

    await press('إضافة دفعة');

    expect(getLabel('طريقة الدفع')).toBe('طريقة الدفع، نقدًا');
  });
});
