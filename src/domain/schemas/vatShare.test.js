import {createFormParser} from '~tests/support/formSchemas';

import {createVatShareFormSchema} from './vatShare';

const createParser = amount => createFormParser(createVatShareFormSchema(amount));

test.each([
  ['the whole amount', 15_00],
  ['an amount that is not entered yet', 0],
])('accepts a share of %s', (_title, amount) => {
  expect(createParser(amount).readForm({vatAmount: '15'})).toEqual({vatAmount: 15_00});
});

test('rejects a share above the amount', () => {
  expect(createParser(14_99).readIssue({vatAmount: '15'})).toEqual([
    'vatAmount',
    'vat_above_amount',
  ]);
});
