import {createSelector} from '@reduxjs/toolkit';

import {buildExpenseHistory} from '~domain/expenseHistory';

import {selectArgument, selectExpenses} from './records';

export const selectExpenseHistory = createSelector(
  [selectExpenses, selectArgument],
  buildExpenseHistory,
);
