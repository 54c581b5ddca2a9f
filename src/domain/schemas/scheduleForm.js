import * as v from 'valibot';

import {getMaxDueDate, MAX_INSTALMENT_COUNT} from '../schedule';
import {cleanNumericText} from '../text';
import {createIntegerSchema, dateSchema} from './fields';
import {createAmountInputSchema} from './inputs';
import {RECORD_SCHEMAS} from './records';
import {FULL_PERCENT, parsePercent} from '../percent';

const instalmentFields = RECORD_SCHEMAS.instalments.entries;
const amountInputSchema = createAmountInputSchema(instalmentFields.amount);
const nullSchema = v.pipe(
  v.any(),
  v.transform(() => null),
);

export const percentInputSchema = v.pipe(
  v.string(),
  v.transform(parsePercent),
  createIntegerSchema(1, FULL_PERCENT, 'invalid_percent'),
);

const createDueDateSchema = today =>
  v.pipe(dateSchema, v.maxValue(getMaxDueDate(today), 'due_date_too_late'));

/** Outputs a `ScheduleRow`. The fields that `unit` and `timing` hide are not validated. */
export const createScheduleRowSchema = today =>
  v.lazy(({unit, timing}) =>
    v.object({
      name: instalmentFields.name,
      amount: unit === 'amount' ? amountInputSchema : nullSchema,
      percent: unit === 'percent' ? percentInputSchema : nullSchema,
      dueDate: timing === 'date' ? createDueDateSchema(today) : nullSchema,
    }),
  );

export const monthlyTemplateSchema = v.object({
  amount: v.lazy(text => (text.trim() === '' ? nullSchema : amountInputSchema)),
  monthCount: v.pipe(
    v.string(),
    v.transform(cleanNumericText),
    v.digits('invalid_month_count'),
    v.transform(Number),
    createIntegerSchema(1, MAX_INSTALMENT_COUNT, 'invalid_month_count'),
  ),
  firstDate: dateSchema,
});

/** The editor's fields. Its rows are checked by `findScheduleError`. */
export const scheduleFormSchema = v.lazy(({template}) =>
  template === 'monthly' ? monthlyTemplateSchema : v.object({}),
);
