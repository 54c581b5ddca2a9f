import {buildExpense} from '~tests/support/factories';
import {createFormParser} from '~tests/support/formSchemas';

import {createExpenseFormSchema, OFFICE_OPTION_VALUE} from './expenseForm';

const TODAY = '2027-01-10';

const createParser = editedExpense =>
  createFormParser(createExpenseFormSchema({today: TODAY, vatRate: 15_00, editedExpense}), {
    amount: '115',
    projectId: 'project-1',
    categoryId: 'printing',
    date: TODAY,
    description: 'مخططات',
    payee: '',
    isRecharged: false,
    hasTaxInvoice: false,
    vatOverride: null,
  });
const {readForm, readIssue} = createParser();

test('an expense stores none of the optional fields that it does not use', () => {
  expect(readForm()).toEqual({
    amount: 115_00,
    projectId: 'project-1',
    categoryId: 'printing',
    date: TODAY,
    description: 'مخططات',
  });
});

test.each([
  [null, 15_00],
  [7_00, 7_00],
  [115_00, 115_00],
])('a tax invoice with the override %s holds %i of VAT', (vatOverride, expectedAmount) => {
  expect(readForm({hasTaxInvoice: true, vatOverride}).vatAmount).toBe(expectedAmount);
});

test('rejects VAT above the amount', () => {
  expect(readIssue({hasTaxInvoice: true, vatOverride: 115_01})).toEqual([
    'vatOverride',
    'vat_above_amount',
  ]);
});

test('a recharged expense holds no VAT', () => {
  expect(readForm({isRecharged: true, hasTaxInvoice: true})).toMatchObject({
    isRecharged: true,
    vatAmount: undefined,
  });
});

test('an office expense has no project', () => {
  expect(readForm({projectId: OFFICE_OPTION_VALUE}).projectId).toBeNull();
});

test('an office expense is never recharged', () => {
  expect(readForm({projectId: OFFICE_OPTION_VALUE, isRecharged: true}).isRecharged).toBeUndefined();
});

test('a typed payee is stored', () => {
  expect(readForm({payee: 'مطبعة النور'}).payee).toBe('مطبعة النور');
});

test('an emptied payee clears the stored one', () => {
  expect(createParser(buildExpense({payee: 'مطبعة النور'})).readForm().payee).toBeNull();
});
