import {createFormParser} from '~tests/support/formSchemas';

import {createEraseFormSchema} from './eraseForm';

const {readForm, readIssue} = createFormParser(createEraseFormSchema('احذف'));

test('accepts another spelling of the word', () => {
  expect(readForm({confirmationWord: 'إحذف'})).toEqual({confirmationWord: 'إحذف'});
});

test.each(['', 'نعم'])('rejects the word %j', confirmationWord => {
  expect(readIssue({confirmationWord})).toEqual(['confirmationWord', 'wrong_confirmation_word']);
});
