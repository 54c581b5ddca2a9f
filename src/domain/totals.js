import {addToTotal, sortNewestFirst, sumField} from './collections';
import {getMonth} from './dates';
import {PROJECT_STATUSES} from './ledger';

const NO_ENTRIES = {entries: [], total: 0};

/** Groups payments or expenses by project, and sums them by project and by month, in one pass. */
export const indexEntries = entries => {
  const groupsByProjectId = new Map();
  const totalsByMonth = new Map();
  entries.forEach(entry => {
    const {projectId, date, amount} = entry;
    const group = groupsByProjectId.get(projectId);
    if (group) {
      group.entries.push(entry);
      group.total += amount;
    } else {
      groupsByProjectId.set(projectId, {entries: [entry], total: amount});
    }
    addToTotal(totalsByMonth, getMonth(date), amount);
  });
  return {groupsByProjectId, totalsByMonth};
};

const getProjectGroup = (entryIndex, projectId) =>
  entryIndex.groupsByProjectId.get(projectId) ?? NO_ENTRIES;

/** Lists a project's entries, newest first, from the result of `indexEntries`. */
export const listProjectEntries = (entryIndex, projectId) =>
  sortNewestFirst(getProjectGroup(entryIndex, projectId).entries);

export const calculateProjectTotals = (project, paymentIndex, expenseIndex) => {
  const {id, contractValue, progress} = project;
  const paid = getProjectGroup(paymentIndex, id).total;
  const expenses = getProjectGroup(expenseIndex, id).total;
  const earned = Math.round((contractValue * progress) / 100);
  return {
    contractValue,
    paid,
    remaining: contractValue - paid,
    expenses,
    net: paid - expenses,
    uncollected: Math.max(0, earned - paid),
  };
};

/** Adds up the totals of a client's projects, or of the whole office. */
export const combineProjectTotals = projectTotals => ({
  projectCount: projectTotals.length,
  contractValue: sumField(projectTotals, 'contractValue'),
  paid: sumField(projectTotals, 'paid'),
  remaining: sumField(projectTotals, 'remaining'),
  expenses: sumField(projectTotals, 'expenses'),
  uncollected: sumField(projectTotals, 'uncollected'),
});

/** Rounds, but never to 100 while a balance remains. A zero contract value gives 0. */
export const calculateCollectedPercent = ({paid, contractValue}) => {
  if (contractValue === 0) {
    return 0;
  }
  const percent = Math.round((paid / contractValue) * 100);
  return paid < contractValue ? Math.min(percent, 99) : percent;
};

/** What the project still owes, leaving out the payment that is being edited. */
export const calculateRemainingBeforePayment = (projectId, remaining, editedPayment) =>
  editedPayment?.projectId === projectId ? remaining + editedPayment.amount : remaining;

export const countByStatus = projects =>
  Object.fromEntries(
    PROJECT_STATUSES.map(status => [
      status,
      projects.filter(project => project.status === status).length,
    ]),
  );

export const listMonthlyTotals = (months, paymentIndex, expenseIndex) =>
  months.map(month => ({
    month,
    collected: paymentIndex.totalsByMonth.get(month) ?? 0,
    expenses: expenseIndex.totalsByMonth.get(month) ?? 0,
  }));
