import {createSelector} from '@reduxjs/toolkit';

import {isInMonthRange} from '~domain/dates';
import {calculateReport} from '~domain/report';

import {selectArgument, selectExpenses, selectPayments} from './records';

export const selectReport = createSelector(
  [selectPayments, selectExpenses, selectArgument],
  (payments, expenses, monthRange) => {
    const isInPeriod = entry => isInMonthRange(entry.date, monthRange);
    return calculateReport(payments.filter(isInPeriod), expenses.filter(isInPeriod));
  },
);
