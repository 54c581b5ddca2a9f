import {getPaymentType} from '../account';
import {calculateContractValue, dropsBelowZero} from '../contract';
import {
  deleteRecord,
  findRecord,
  getRecord,
  RuleError,
  saveAdjustment,
  saveInstalment,
  savePayment,
  saveProject,
} from './records';

/** Completing a project offers to set its progress to 100. */
export const canRaiseProgress = (previousStatus, {status, progress}) =>
  status === 'completed' && previousStatus !== 'completed' && progress < 100;

export const findOpeningBalance = (payments, projectId) =>
  payments.find(
    payment => payment.projectId === projectId && getPaymentType(payment) === 'opening',
  );

const getContractValue = (ledger, projectId) =>
  calculateContractValue(
    findRecord(ledger, 'projects', projectId)?.contractValue ?? 0,
    ledger.adjustments.filter(adjustment => adjustment.projectId === projectId),
  );

/** Returns `nextLedger`, unless it takes the project's contract below zero. */
const checkContractValue = (ledger, nextLedger, projectId) => {
  const contractValue = getContractValue(ledger, projectId);
  const change = getContractValue(nextLedger, projectId) - contractValue;
  if (dropsBelowZero(contractValue, change)) {
    throw new RuleError(
      'contract_below_zero',
      `Change ${change} exceeds contractValue ${contractValue} of projectId "${projectId}"`,
    );
  }
  return nextLedger;
};

const setOpeningBalance = (ledger, {project, previousStartDate, amount, vatAmount}, context) => {
  const opening = findOpeningBalance(ledger.payments, project.id);
  if (amount === 0) {
    return opening ? deleteRecord(ledger, {collection: 'payments', id: opening.id}) : ledger;
  }
  const hasOwnDate = opening && opening.date !== previousStartDate;
  return savePayment(
    ledger,
    {
      id: opening?.id ?? context.createId(),
      projectId: project.id,
      type: 'opening',
      amount,
      date: hasOwnDate ? opening.date : project.startDate,
      vatAmount,
    },
    context,
  );
};

/** Saves a project with its opening balance, which an `openingAmount` of 0 removes. */
export const saveProjectWithOpeningBalance = (
  ledger,
  {openingAmount, openingVatAmount, ...project},
  context,
) =>
  setOpeningBalance(
    checkContractValue(ledger, saveProject(ledger, project, context), project.id),
    {
      project,
      previousStartDate: findRecord(ledger, 'projects', project.id)?.startDate,
      amount: openingAmount,
      vatAmount: openingVatAmount,
    },
    context,
  );

/** Saves an adjustment and, given `instalment` as `{name, amount}`, its undated schedule row. */
export const saveContractChange = (ledger, {instalment, ...adjustment}, context) => {
  const {projectId} = adjustment;
  const nextLedger = checkContractValue(
    ledger,
    saveAdjustment(ledger, adjustment, context),
    projectId,
  );
  return instalment
    ? saveInstalment(nextLedger, {...instalment, id: context.createId(), projectId}, context)
    : nextLedger;
};

export const deleteContractChange = (ledger, {id}) =>
  checkContractValue(
    ledger,
    deleteRecord(ledger, {collection: 'adjustments', id}),
    getRecord(ledger, 'adjustments', id).projectId,
  );
