import {buildLedger} from '~tests/support/factories';
import {createFormParser} from '~tests/support/formSchemas';

import {createSetupFormSchema} from './setupForm';

const OFFICE = {officeName: 'مكتب الأفق', currency: 'SAR'};
const PIN_FIELDS = {pin: '1234', pinConfirmation: '1234'};

const createParser = backup =>
  createFormParser(createSetupFormSchema(backup), {...OFFICE, ...PIN_FIELDS, lockMode: 'none'});

test('a setup with a PIN outputs the office and the PIN', () => {
  expect(createParser().readForm({lockMode: 'pin'})).toEqual({...OFFICE, ...PIN_FIELDS});
});

test('a setup without a lock drops a typed PIN', () => {
  expect(createParser().readForm()).toEqual(OFFICE);
});

test('a restore outputs the next numbers instead of the office', () => {
  expect(
    createParser(buildLedger()).readForm({nextReceiptNumber: '7', nextRefundNumber: '2'}),
  ).toEqual({nextReceiptNumber: 7, nextRefundNumber: 2});
});
