import {buildAdjustment} from '~tests/support/factories';
import {createFormParser} from '~tests/support/formSchemas';

import {createAdjustmentFormSchema} from './adjustmentForm';

const TODAY = '2027-01-10';

/** The contract is worth 100, with `editedAdjustment` included. */
const createParser = editedAdjustment =>
  createFormParser(createAdjustmentFormSchema(TODAY, 100_00, editedAdjustment), {
    type: 'discount',
    amount: '100',
    date: TODAY,
    note: '',
  });

test('accepts a discount of the whole contract', () => {
  expect(createParser().readForm()).toEqual({
    type: 'discount',
    amount: 100_00,
    date: TODAY,
    note: null,
  });
});

test('rejects a discount above the contract', () => {
  expect(createParser().readIssue({amount: '100.01'})).toEqual(['amount', 'contract_below_zero']);
});

test('an edited discount counts only by how much it grows', () => {
  const parser = createParser(buildAdjustment({type: 'discount', amount: 30_00}));

  expect(parser.readForm({amount: '130'}).amount).toBe(130_00);
});
