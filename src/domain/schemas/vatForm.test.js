import {createFormParser} from '~tests/support/formSchemas';

import {vatFormSchema} from './vatForm';

const {readForm, readIssue} = createFormParser(vatFormSchema, {
  isEnabled: true,
  vatRate: '15',
  vatNumber: '',
  projectIds: [],
});

test.each([
  ['١٥٪', 15_00],
  [' 7.5 % ', 7_50],
  ['8,1', 8_10],
  ['100', 100_00],
])('reads the rate %j as %i', (vatRate, expectedRate) => {
  expect(readForm({vatRate}).vatRate).toBe(expectedRate);
});

test.each(['', '0', '-5', '100.01', 'خمسة'])('rejects the rate %j', vatRate => {
  expect(readIssue({vatRate})).toEqual(['vatRate', 'vat_rate_required']);
});

test('a hidden rate does not block turning VAT off', () => {
  expect(readForm({isEnabled: false, vatRate: ''})).toEqual({isEnabled: false});
});
