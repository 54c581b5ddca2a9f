import {createFormParser} from '~tests/support/formSchemas';

import {createProjectFormSchema, getSignedValue, parseBalanceFields} from './projectForm';

const TODAY = '2027-01-10';

const VALID_INPUT = {
  name: 'فيلا',
  clientId: 'c',
  contractValue: '1',
  startDate: TODAY,
  location: '',
  progress: '0',
  status: 'active',
  notes: '',
};

const {readForm, readIssue} = createFormParser(createProjectFormSchema(TODAY), VALID_INPUT);

test.each([
  ['contractValue', '0', 0],
  ['progress', '٧٥٪', 75],
  ['progress', ' 100 % ', 100],
  ['progress', '%5', 5],
  ['progress', '5,00', 5],
  ['contractValue', '999,999,999.99', 999_999_999_99],
  ['openingAmount', ' ', 0],
  ['openingAmount', '١٢٬٥٠٠', 12_500_00],
  ['vatRate', '0', 0],
  ['vatRate', '7.5%', 7_50],
])('reads %s %j as %j', (field, text, expectedValue) => {
  expect(readForm({[field]: text})[field]).toBe(expectedValue);
});

test.each([
  ['name', 'ن'.repeat(101), 'too_long:100'],
  ['name', 'ـــ', 'required'],
  ['location', 'ن'.repeat(151), 'too_long:150'],
  ['clientId', '', 'choice_required'],
  ['contractValue', '', 'amount_required'],
  ['progress', '', 'invalid_progress'],
  ['progress', '101', 'invalid_progress'],
  ['progress', '7.5', 'invalid_progress'],
  ['progress', '-1', 'invalid_progress'],
  ['progress', '1%5', 'invalid_progress'],
  ['progress', '1e1', 'invalid_progress'],
  ['progress', '+5', 'invalid_progress'],
  ['openingAmount', '-5', 'negative_amount'],
  ['vatRate', '', 'invalid_vat_rate'],
  ['vatRate', '101', 'invalid_vat_rate'],
])('rejects %s %j as %s', (field, text, expectedCode) => {
  expect(readIssue({[field]: text})).toEqual([field, expectedCode]);
});

test.each([
  [undefined, 100_00],
  [true, 100_00],
  [false, 115_00],
])('with isVatIncluded %s, 100 at 15 percent is signed as %i', (isVatIncluded, expectedValue) => {
  expect(getSignedValue(readForm({contractValue: '100', vatRate: '15', isVatIncluded}))).toBe(
    expectedValue,
  );
});

test('rejects a contract that its VAT takes above the maximum', () => {
  expect(readIssue({contractValue: '900,000,000', vatRate: '15', isVatIncluded: false})).toEqual([
    'contractValue',
    'amount_too_large',
  ]);
});

test('rejects VAT above the opening balance', () => {
  expect(readIssue({openingAmount: '1', openingVat: 1_01})).toEqual([
    'openingVat',
    'vat_above_amount',
  ]);
});

describe('a contract signed at 100 with a discount of 30', () => {
  const account = {project: {contractValue: 100_00}, totals: {contractValue: 70_00}};
  const parser = createFormParser(createProjectFormSchema(TODAY, account), VALID_INPUT);

  test('may be lowered to 30', () => {
    expect(parser.readForm({contractValue: '30'}).contractValue).toBe(30_00);
  });

  test('may not be lowered below 30', () => {
    expect(parser.readIssue({contractValue: '29.99'})).toEqual([
      'contractValue',
      'contract_below_zero',
    ]);
  });
});

test('parseBalanceFields parses the valid fields while another is invalid', () => {
  expect(parseBalanceFields({contractValue: '100', vatRate: '15', openingAmount: '-'})).toEqual({
    contractValue: 100_00,
    isVatIncluded: true,
    vatRate: 15_00,
  });
});
