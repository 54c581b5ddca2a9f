import {buildCategory, buildLedger, NOW} from '~tests/support/factories';

import {saveCategory} from './categories';

const saveName = (id, name) => saveCategory(buildLedger(), {id, name}, {now: NOW});

test('a category with a new name is added', () => {
  expect(saveName('rent', 'إيجار').expenseCategories[2]).toEqual({
    id: 'rent',
    name: 'إيجار',
    createdAt: NOW,
  });
});

test('a category may take another spelling of its own name', () => {
  expect(saveName('printing', 'طباعه').expenseCategories[0]).toEqual(
    buildCategory({name: 'طباعه'}),
  );
});

test("another spelling of another category's name is refused", () => {
  expect(() => saveName('transport', 'طباعه')).toThrow(
    expect.objectContaining({errorCode: 'duplicate_category'}),
  );
});
