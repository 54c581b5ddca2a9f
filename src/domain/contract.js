import {ENTRY_EFFECTS, getAdjustmentType, sumEntries} from './account';
import {calculateEarnedAmount} from './dues';
import {calculateUnscheduledAmount, MAX_INSTALMENT_COUNT} from './schedule';

/** By how much an adjustment raises the contract: negative for a discount or a cancellation. */
export const getContractChange = adjustment =>
  ENTRY_EFFECTS[getAdjustmentType(adjustment)].contractValue * adjustment.amount;

export const calculateContractValue = (project, adjustments) =>
  project.contractValue + sumEntries(adjustments, getAdjustmentType).contractValue;

/** A contract that a file brought in below zero may still be raised. */
export const dropsBelowZero = (contractValue, change) => change < 0 && contractValue + change < 0;

/** The part of the contract that the project's progress has not earned. */
export const calculateUnearnedAmount = ({project, adjustments, totals}) =>
  Math.max(0, totals.contractValue - calculateEarnedAmount(project, adjustments));

/** What can be refunded of an over-collection: never more than was paid. */
export const calculateRefundableAmount = ({paid, remaining}) =>
  Math.max(0, Math.min(paid, -remaining));

/** The part of a new `addition` that needs its own row in the account's schedule, if any. */
export const calculateAdditionRowAmount = ({instalments, totals}, addition) => {
  const shortfall = calculateUnscheduledAmount(instalments, totals.contractValue + addition.amount);
  const canAddRow = instalments.length > 0 && instalments.length < MAX_INSTALMENT_COUNT;
  return canAddRow ? Math.max(0, Math.min(addition.amount, shortfall)) : 0;
};

/** The adjustment that has the same effect as changing the signed value by `change`. */
export const toAdjustment = change => ({
  type: change > 0 ? 'addition' : 'discount',
  amount: Math.abs(change),
});

/** By how much the contract moves when `adjustment` is saved over `editedAdjustment`, if any. */
export const calculateNetChange = (adjustment, editedAdjustment) =>
  getContractChange(adjustment) - (editedAdjustment ? getContractChange(editedAdjustment) : 0);
