import fc from 'fast-check';

import {selectPaymentSuggestions} from '~redux/selectors/payments';
import {
  buildExpense,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
  buildState,
} from '~tests/support/factories';
import {assertProperty} from '~tests/support/properties';

import {sumField} from './collections';
import {listPaymentSuggestions} from './paymentSuggestions';
import {resolveVatFields} from './vat';

const buildInstalmentCharge = (name, openAmount) => ({
  type: 'instalment',
  record: {name},
  openAmount,
});

const PAID_INSTALMENT = buildInstalmentCharge('المقدمة', 0);
const OPEN_INSTALMENT = buildInstalmentCharge('التسليم', 100);
const FEE = {type: 'recharged_expense', record: {description: 'رخصة'}, openAmount: 30};
const EARNED_WORK = {type: 'earned_work', record: null, openAmount: 500};

const listSuggestions = (settledCharges, dueCharges) => {
  const account = {totals: {recharged: FEE.openAmount}, payments: []};
  return listPaymentSuggestions({account, settledCharges, dueCharges, vatRate: 0});
};

test('a project with neither a schedule nor a fee gets no suggestion', () => {
  expect(listSuggestions([EARNED_WORK], [EARNED_WORK])).toEqual([]);
});

test('the oldest open instalment is followed by the whole amount due', () => {
  expect(listSuggestions([PAID_INSTALMENT, FEE, OPEN_INSTALMENT], [FEE, OPEN_INSTALMENT])).toEqual([
    {instalmentName: 'التسليم', amount: 100, vatOverride: null, note: 'التسليم'},
    {instalmentName: null, amount: 130, vatOverride: null, note: 'رخصة، التسليم'},
  ]);
});

test.each([
  ['nothing is due', []],
  ['it is all that is due', [OPEN_INSTALMENT]],
])('the instalment is the only suggestion when %s', (_title, dueCharges) => {
  expect(listSuggestions([OPEN_INSTALMENT], dueCharges)).toMatchObject([
    {instalmentName: 'التسليم'},
  ]);
});

test('the note is empty when a due charge has no name', () => {
  expect(listSuggestions([EARNED_WORK, FEE], [EARNED_WORK, FEE])).toMatchObject([
    {amount: 530, note: ''},
  ]);
});

test.each([
  [120, 120],
  [121, 0],
])('names of %i characters give a note of %i', (length, expectedLength) => {
  const charges = [{...FEE, record: {description: 'ن'.repeat(length)}}];

  expect(listSuggestions(charges, charges)[0].note).toHaveLength(expectedLength);
});

describe('with VAT', () => {
  const RATE = 15_00;
  // At this rate, a multiple of 115 holds exactly 15 times that multiple.
  const chargesArbitrary = fc.array(
    fc.record({
      amount: fc.integer({min: 1, max: 500}).map(multiple => multiple * 115_00),
      date: fc.constantFrom('2026-10-01', '2026-11-01', '2026-12-01'),
    }),
    {minLength: 1, maxLength: 3},
  );

  const buildChargedLedger = (stages, fees) =>
    buildLedger({
      settings: {vatRate: RATE},
      projects: [buildProject({vatRate: RATE, contractValue: sumField(stages, 'amount')})],
      instalments: stages.map(({amount, date}, index) =>
        buildInstalment({id: `stage-${index}`, amount, dueDate: date}),
      ),
      expenses: fees.map((fee, index) =>
        buildExpense({...fee, id: `fee-${index}`, isRecharged: true}),
      ),
    });

  test('an open fee is exempt only in the suggestion that includes it', () => {
    const dueCharges = [{...FEE, openAmount: 230}, buildInstalmentCharge('المخططات', 1150)];

    const suggestions = listPaymentSuggestions({
      account: {totals: {recharged: 230}, payments: []},
      settledCharges: [...dueCharges, OPEN_INSTALMENT],
      dueCharges,
      vatRate: RATE,
    });

    expect(suggestions.map(suggestion => suggestion.vatOverride)).toEqual([null, 150]);
  });

  test.each([
    ['a payment with its full share', {vatAmount: 30}, 120],
    ['a payment without VAT that was not fixed', {}, 120],
    ['a payment fixed at no VAT', {isVatFixed: true}, null],
    ['a payment fixed at a part of its share', {isVatFixed: true, vatAmount: 10}, 140],
    ['a payment fixed above its share', {isVatFixed: true, vatAmount: 50}, 120],
    [
      'a pending cheque fixed at no VAT',
      {isVatFixed: true, method: 'cheque', chequeStatus: 'pending'},
      null,
    ],
  ])("an instalment's override after %s settled a fee", (_title, fields, expectedOverride) => {
    const [suggestion] = listPaymentSuggestions({
      account: {totals: {recharged: 230}, payments: [buildPayment({amount: 230, ...fields})]},
      settledCharges: [buildInstalmentCharge('التسليم', 1150)],
      dueCharges: [],
      vatRate: RATE,
    });

    expect(suggestion.vatOverride).toBe(expectedOverride);
  });

  /** Pays one suggestion after another until none is left: the first, or the last when told. */
  const payAllSuggestions = (ledger, lastChoices) => {
    const suggestions = selectPaymentSuggestions(buildState(ledger), 'project-1');
    if (suggestions.length === 0) {
      return ledger.payments;
    }
    const index = ledger.payments.length;
    const {amount, vatOverride} = suggestions.at(lastChoices[index] ? -1 : 0);
    const vatFields = resolveVatFields(vatOverride, amount, RATE);
    const payment = buildPayment({id: `payment-${index}`, amount, ...vatFields});
    return payAllSuggestions({...ledger, payments: [...ledger.payments, payment]}, lastChoices);
  };

  test("paying by any suggestions collects the contract's VAT, and none on its fees", () =>
    assertProperty(
      [chargesArbitrary, chargesArbitrary, fc.array(fc.boolean())],
      (stages, fees, lastChoices) => {
        const payments = payAllSuggestions(buildChargedLedger(stages, fees), lastChoices);

        expect(payments.reduce((total, {vatAmount = 0}) => total + vatAmount, 0)).toBe(
          (sumField(stages, 'amount') / 115) * 15,
        );
      },
    ));
});
