import {ar} from '~translations/ar';

import {sumField} from './collections';
import {addMonthsToDate, getMonthIndex, getYear} from './dates';
import {calculatePercentAmount} from './percent';

/**
 * @typedef {object} ScheduleRow An instalment in the editor.
 * @property {string} [id] The stored instalment's id.
 * @property {string} name
 * @property {number} [amount] In hundredths. `resolveRowAmounts` derives it from `percent`.
 * @property {?number} [percent] Its share of the contract, in hundredths of a percent.
 * @property {?string} dueDate Null for "on delivery".
 */

export const MAX_INSTALMENT_COUNT = 120;
const MAX_MONTHS_AHEAD = 120;
const DESIGN_STAGE_PERCENTS = [20_00, 25_00, 25_00, 30_00];

export const getMaxDueDate = today => addMonthsToDate(today, MAX_MONTHS_AHEAD);

/** The advance is due when the project starts, and each later stage on delivery. */
export const listDesignStageRows = startDate =>
  DESIGN_STAGE_PERCENTS.map((percent, index) => ({
    name: ar.schedule.stageNames[index],
    percent,
    dueDate: index === 0 ? startDate : null,
  }));

/** Without an `amount`, the months share `contractValue`, and the last takes the remainder. */
export const listMonthlyRows = ({amount, monthCount, firstDate}, contractValue) => {
  const monthlyAmount = amount ?? Math.floor(contractValue / monthCount);
  const lastAmount = amount ?? contractValue - monthlyAmount * (monthCount - 1);
  return Array.from({length: monthCount}, (_, index) => {
    // Counted from `firstDate` each time, so that 31 January gives 28 February, then 31 March.
    const dueDate = addMonthsToDate(firstDate, index);
    const monthName = ar.dates.months[getMonthIndex(dueDate)];
    return {
      name: ar.schedule.monthlyName(monthName, getYear(dueDate)),
      amount: index === monthCount - 1 ? lastAmount : monthlyAmount,
      dueDate,
    };
  });
};

/** Gives each percentage row its amount. The last takes the remainder of their rounding. */
export const resolveRowAmounts = (rows, contractValue) => {
  const percentRows = rows.filter(row => row.percent);
  const getAmount = row => calculatePercentAmount(contractValue, row.percent);
  const lastAmount = percentRows
    .slice(0, -1)
    .reduce(
      (remainder, row) => remainder - getAmount(row),
      calculatePercentAmount(contractValue, sumField(percentRows, 'percent')),
    );
  return rows.map(row =>
    row.percent ? {...row, amount: row === percentRows.at(-1) ? lastAmount : getAmount(row)} : row,
  );
};

/** The part of the contract that `rows` leave out; negative when they exceed it. */
export const calculateUnscheduledAmount = (rows, contractValue) =>
  contractValue - sumField(rows, 'amount');

/** The error code that stops resolved `rows` from being saved, if there is one. */
export const findScheduleError = (rows, contractValue, today) => {
  const maxDueDate = getMaxDueDate(today);
  const checks = {
    schedule_empty: rows.length === 0,
    schedule_too_long: rows.length > MAX_INSTALMENT_COUNT,
    schedule_zero_row: rows.some(row => row.amount <= 0),
    due_date_too_late: rows.some(row => row.dueDate !== null && row.dueDate > maxDueDate),
    schedule_above_contract: calculateUnscheduledAmount(rows, contractValue) < 0,
  };
  return Object.keys(checks).find(errorCode => checks[errorCode]);
};

/** The state of an instalment's charge, as `settleCharges` lists it. */
export const getInstalmentState = charge => {
  const {openAmount, paidAmount, chequeAmount, date, isMatured, isPastDue} = charge;
  if (openAmount === 0) {
    if (chequeAmount > 0) {
      return 'covered_by_cheque';
    }
    return paidAmount > 0 ? 'paid' : 'cancelled';
  }
  if (isMatured) {
    return isPastDue ? 'late' : 'due';
  }
  if (paidAmount + chequeAmount > 0) {
    return 'part_paid';
  }
  return date === null ? 'awaiting_delivery' : 'upcoming';
};
