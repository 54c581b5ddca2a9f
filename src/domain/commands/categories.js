import {normalizeSearchText} from '../search';
import {saveCategoryRecord} from './records';
import {RuleError} from '../ruleError';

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
  return saveCategoryRecord(ledger, fields, context);
};
