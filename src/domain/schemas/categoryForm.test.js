import {buildCategory} from '~tests/support/factories';
import {createFormParser} from '~tests/support/formSchemas';

import {createCategoryFormSchema} from './categoryForm';

const {readForm, readIssue} = createFormParser(createCategoryFormSchema([buildCategory()]), {
  name: 'نقل',
});

test.each([
  [' طباعه ', 'duplicate_category'],
  ['ن'.repeat(41), 'too_long:40'],
  ['ـــ', 'required'],
])('rejects the name %j as %s', (name, expectedCode) => {
  expect(readIssue({name})).toEqual(['name', expectedCode]);
});

test('accepts a name that no category has', () => {
  expect(readForm()).toEqual({name: 'نقل'});
});
