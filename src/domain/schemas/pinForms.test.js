import {createFormParser} from '~tests/support/formSchemas';

import {changePinFormSchema, currentPinFormSchema, setPinFormSchema} from './pinForms';

const {readForm, readIssue} = createFormParser(setPinFormSchema, {
  pin: '1234',
  pinConfirmation: '1234',
});

test.each([
  ['pin', '١٢٣٤'],
  ['pinConfirmation', '۱۲ ۳۴'],
])('reads %s %j as 1234', (field, text) => {
  expect(readForm({[field]: text})[field]).toBe('1234');
});

test.each([
  ['pin', '123', 'invalid_pin'],
  ['pin', '1234567', 'invalid_pin'],
  ['pin', '12.4', 'invalid_pin'],
  ['pinConfirmation', '1235', 'pin_mismatch'],
])('rejects %s %j as %s', (field, text, expectedCode) => {
  expect(readIssue({[field]: text})).toEqual([field, expectedCode]);
});

test.each([
  ['changing', changePinFormSchema],
  ['confirming', currentPinFormSchema],
])('%s the PIN outputs the current one', (_title, schema) => {
  const parser = createFormParser(schema, {pin: '1234', pinConfirmation: '1234'});

  expect(parser.readForm({currentPin: '٥٦٧٨'}).currentPin).toBe('5678');
});
