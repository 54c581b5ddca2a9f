import {createSelector} from '@reduxjs/toolkit';

import {groupBy} from '~domain/collections';

import {selectCategories, selectExpenses} from './records';

export const selectCategoryUsage = createSelector(
  [selectCategories, selectExpenses],
  (categories, expenses) => {
    const expensesByCategoryId = groupBy(expenses, expense => expense.categoryId);
    return categories.map(category => ({
      ...category,
      expenseCount: expensesByCategoryId.get(category.id)?.length ?? 0,
    }));
  },
);

/** The most used first. */
export const selectCategoryOptions = createSelector([selectCategoryUsage], categories =>
  [...categories]
    .sort((first, second) => second.expenseCount - first.expenseCount)
    .map(category => ({value: category.id, label: category.name, category})),
);
