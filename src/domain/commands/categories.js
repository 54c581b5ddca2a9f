import {normalizeSearchText} from '../search';
import {removeRecord, RuleError, upsertRecord} from './records';

export const isCategoryNameTaken = (categories, name, ownId) => {
  const normalizedName = normalizeSearchText(name);
  return categories.some(
    category => category.id !== ownId && normalizeSearchText(category.name) === normalizedName,
  );
};

export const saveCategory = (ledger, fields, context) => {
  if (isCategoryNameTaken(ledger.expenseCategories, fields.name, fields.id)) {
    throw new RuleError('duplicate_category', `Duplicate name "${fields.name}" in saveCategory`);
  }
  return upsertRecord(ledger, 'expenseCategories', fields, context);
};

export const deleteCategory = (ledger, {id}) => {
  if (ledger.expenses.some(expense => expense.categoryId === id)) {
    throw new RuleError('category_in_use', `Category "${id}" has expenses in deleteCategory`);
  }
  return removeRecord(ledger, 'expenseCategories', id);
};
