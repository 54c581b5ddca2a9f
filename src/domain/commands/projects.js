import {getPaymentType} from '../account';
import {indexById} from '../collections';
import {calculateContractValue} from '../contract';
import {groupByProject} from '../totals';
import {
  deleteRecord,
  findRecord,
  saveAdjustment,
  saveInstalment,
  savePayment,
  saveProject,
} from './records';
import {RuleError} from '../ruleError';

export const findOpeningBalance = (payments, projectId) =>
  payments.find(
    payment => payment.projectId === projectId && getPaymentType(payment) === 'opening',
  );

/** Returns `nextLedger`, unless it takes the contract of one of `ledger`'s projects below zero. */
export const checkContractValues = (ledger, nextLedger) => {
  const nextProjectsById = indexById(nextLedger.projects);
  groupByProject(nextLedger.adjustments).forEach((nextAdjustments, projectId) => {
    const nextValue = calculateContractValue(nextProjectsById.get(projectId), nextAdjustments);
    const project = nextValue < 0 && findRecord(ledger, 'projects', projectId);
    if (!project) {
      return;
    }
    const adjustments = ledger.adjustments.filter(record => record.projectId === projectId);
    if (nextValue < calculateContractValue(project, adjustments)) {
      throw new RuleError(
        'contract_below_zero',
        `contractValue of projectId "${projectId}" would be ${nextValue}`,
      );
    }
  });
  return nextLedger;
};

const setOpeningBalance = (ledger, {project, previousStartDate, amount, vatFields}, context) => {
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
      ...vatFields,
    },
    context,
  );
};

/** Saves a project with its opening balance, which an `openingAmount` of 0 removes. */
export const saveProjectWithOpeningBalance = (
  ledger,
  {openingAmount, openingVatFields, ...project},
  context,
) =>
  setOpeningBalance(
    checkContractValues(ledger, saveProject(ledger, project, context)),
    {
      project,
      previousStartDate: findRecord(ledger, 'projects', project.id)?.startDate,
      amount: openingAmount,
      vatFields: openingVatFields,
    },
    context,
  );

/** Saves an adjustment and, given `instalment` as `{name, amount}`, its undated schedule row. */
export const saveContractChange = (ledger, {instalment, ...adjustment}, context) => {
  const {projectId} = adjustment;
  const nextLedger = checkContractValues(ledger, saveAdjustment(ledger, adjustment, context));
  return instalment
    ? saveInstalment(nextLedger, {...instalment, id: context.createId(), projectId}, context)
    : nextLedger;
};

export const deleteContractChange = (ledger, {id}) =>
  checkContractValues(ledger, deleteRecord(ledger, {collection: 'adjustments', id}));
