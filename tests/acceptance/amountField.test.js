import {buildExpense, buildLedger, buildPayment} from '~tests/support/factories';
import {openHistory, openProject} from '~tests/support/flows';
import {getInput, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {blurInput, press, pressKeys, type} from '~tests/support/user';

const LEDGER = buildLedger({payments: [buildPayment()], expenses: [buildExpense()]});

const openPayment = async () => {
  await openProject();
  await press('نقدًا');
};

const renderPaymentForm = async currency => {
  const platform = await renderApp({ledger: buildLedger({settings: {currency}})});
  await press('إضافة دفعة');
  return platform;
};

test.each([
  ['Backspace', 3_000_00],
  ['0', 300_000_00],
])('the key %s on a payment of 30,000 saves %i hundredths', async (key, expectedAmount) => {
  const platform = await renderApp({ledger: LEDGER});
  await openPayment();

  await pressKeys('المبلغ', key);
  await press('حفظ الدفعة');

  expect((await readSavedLedger(platform)).payments[0].amount).toBe(expectedAmount);
});

test('Backspace on an expense of 2,000 saves 200', async () => {
  const platform = await renderApp({ledger: LEDGER});
  await openHistory();
  await press('طباعة');

  await pressKeys('المبلغ', 'Backspace');
  await press('حفظ المصروف');

  expect((await readSavedLedger(platform)).expenses[0].amount).toBe(200_00);
});

test('Backspace on a contract value of 100,000 saves 10,000', async () => {
  const platform = await renderApp();
  await openProject();
  await press('تعديل المشروع');

  await pressKeys('قيمة العقد', 'Backspace');
  await press('حفظ المشروع');

  expect((await readSavedLedger(platform)).projects[0].contractValue).toBe(10_000_00);
});

test('leaving the field and returning to it adds no separator', async () => {
  await renderPaymentForm('SAR');
  await type('المبلغ', '30000');
  await blurInput('المبلغ');

  await pressKeys('المبلغ', 'Backspace');

  expect(getInput('المبلغ')).toHaveDisplayValue('3000');
});

test('the field keeps every typed key, also a trailing zero after the decimal mark', async () => {
  await renderPaymentForm('SAR');

  await pressKeys('المبلغ', ...'١,250.05', 'Backspace');

  expect(getInput('المبلغ')).toHaveDisplayValue('١,250.0');
});

test('the line under the field spells the amount', async () => {
  await renderPaymentForm('SAR');

  await type('المبلغ', '34500');

  expect(queryText('أربعة وثلاثون ألفًا وخمسمائة ريال سعودي')).toBeOnTheScreen();
});

test('a pasted line break reaches the form, which refuses the two amounts', async () => {
  const platform = await renderPaymentForm('SAR');

  await type('المبلغ', '100\n200');
  await press('حفظ الدفعة');

  expect(getInput('المبلغ')).toHaveProp('multiline', true);
  expect((await readSavedLedger(platform)).payments).toEqual([]);
});

test('a currency of 1,000 subunits accepts 125.250', async () => {
  const platform = await renderPaymentForm('KWD');

  await type('المبلغ', '125.250');
  await press('حفظ الدفعة');

  expect((await readSavedLedger(platform)).payments[0].amount).toBe(125_25);
});

test.each([
  ['125.375', 'KWD'],
  ['125.250', 'SAR'],
])('%s in %s is refused with the limit of two decimals', async (text, currency) => {
  await renderPaymentForm(currency);

  await type('المبلغ', text);
  await press('حفظ الدفعة');

  expect(queryText(/^الحد خانتان بعد العلامة العشرية، وهما ما يحفظه/)).toBeOnTheScreen();
});
