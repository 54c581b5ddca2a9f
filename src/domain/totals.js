import {addToTotal, sumField} from './collections';
import {getMonth} from './dates';
import {PROJECT_STATUSES} from './ledger';

/** Sums payments or expenses by project and by month, in one pass. */
export const sumEntries = entries => {
  const byProject = new Map();
  const byMonth = new Map();
  entries.forEach(({projectId, date, amount}) => {
    addToTotal(byProject, projectId, amount);
    addToTotal(byMonth, getMonth(date), amount);
  });
  return {byProject, byMonth};
};

export const calculateProjectTotals = ({id, contractValue, progress}, paymentSums, expenseSums) => {
  const paid = paymentSums.byProject.get(id) ?? 0;
  const expenses = expenseSums.byProject.get(id) ?? 0;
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

export const listMonthlyTotals = (months, paymentSums, expenseSums) =>
  months.map(month => ({
    month,
    collected: paymentSums.byMonth.get(month) ?? 0,
    expenses: expenseSums.byMonth.get(month) ?? 0,
  }));
