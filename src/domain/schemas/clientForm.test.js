import {createFormParser} from '~tests/support/formSchemas';

import {clientFormSchema} from './clientForm';

const {readForm, readIssue} = createFormParser(clientFormSchema, {
  name: 'نورة',
  phone: '',
  notes: '',
});

test.each([
  ['name', '\u200f  نورة \n العتيبي ', 'نورة العتيبي'],
  ['name', '🏠'.repeat(80), '🏠'.repeat(80)],
  ['phone', '\u202a+٩٦٦ ٥٠ ٠٠٠ ٠٠٠٠\u202c', '+966 50 000 0000'],
  ['phone', '(011) 000-0000', '(011) 000-0000'],
  ['phone', '9', '9'],
  ['notes', '  ', null],
])('reads %s %j as %j', (field, text, expectedValue) => {
  expect(readForm({[field]: text})[field]).toBe(expectedValue);
});

test.each([
  ['name', ' \u200f\u200e\u200d ', 'required'],
  ['name', 'ن'.repeat(81), 'too_long:80'],
  ['phone', 'جوال', 'invalid_phone'],
  ['phone', '050/051', 'invalid_phone'],
  ['phone', 'جوال050', 'invalid_phone'],
  ['phone', '050جوال', 'invalid_phone'],
])('rejects %s %j as %s', (field, text, expectedCode) => {
  expect(readIssue({[field]: text})).toEqual([field, expectedCode]);
});
