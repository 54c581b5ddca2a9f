import * as v from 'valibot';

import {createAmountInputSchema, createDateInputSchema} from './inputs';
import {RECORD_SCHEMAS} from './records';

const expenseFields = RECORD_SCHEMAS.expenses.entries;

export const createExpenseFormSchema = today =>
  v.object({
    amount: createAmountInputSchema(expenseFields.amount),
    projectId: expenseFields.projectId,
    categoryId: expenseFields.categoryId,
    date: createDateInputSchema(today),
    description: expenseFields.description,
  });
