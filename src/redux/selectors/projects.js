import {createSelector} from '@reduxjs/toolkit';

import {getPaymentType} from '~domain/account';
import {compareText, sortNewestFirst, sumField} from '~domain/collections';
import {PROJECT_STATUSES} from '~domain/ledger';
import {createSearchIndex, searchItems} from '~domain/search';
import {countByStatus} from '~domain/totals';

import {selectAccount} from './accounts';
import {
  selectArgument,
  selectClientsById,
  selectPayments,
  selectProjects,
  selectProjectsById,
} from './records';
import {selectUncollectedProjects} from './totals';

/** Active projects first, then paused, then completed; the latest start date first in each. */
export const selectSortedProjects = createSelector([selectProjects], projects =>
  [...projects]
    .reverse()
    .sort(
      (first, second) =>
        PROJECT_STATUSES.indexOf(first.status) - PROJECT_STATUSES.indexOf(second.status) ||
        compareText(second.startDate, first.startDate),
    ),
);

const selectProjectSearchIndex = createSelector([selectSortedProjects], projects =>
  createSearchIndex(projects, project => `${project.name} ${project.location}`),
);

const selectSearchedProjects = createSelector(
  [selectProjectSearchIndex, selectArgument],
  searchItems,
);

const selectMatchingProjects = (state, query) =>
  query === '' ? selectSortedProjects(state) : selectSearchedProjects(state, query);

export const selectProjectList = createSelector(
  [selectMatchingProjects, (_state, _query, status) => status],
  (projects, status) => ({
    projectIds: projects
      .filter(project => status === 'all' || project.status === status)
      .map(project => project.id),
    statusCounts: {all: projects.length, ...countByStatus(projects)},
  }),
);

/** Compared shallowly, so that a row renders again only when its own values change. */
export const selectProjectSummary = (state, projectId) => {
  const account = selectAccount(state, projectId);
  return (
    account && {
      project: account.project,
      clientName: selectClientsById(state).get(account.project.clientId).name,
      ...account.totals,
    }
  );
};

/** The project's `Account` with its client, and its entries newest first. */
export const selectProjectDetail = createSelector(
  [selectAccount, selectClientsById],
  (account, clientsById) =>
    account && {
      ...account,
      client: clientsById.get(account.project.clientId),
      payments: sortNewestFirst(account.payments),
      expenses: sortNewestFirst(account.expenses),
    },
);

export const selectProjectOptions = createSelector(
  [selectSortedProjects, selectClientsById],
  (projects, clientsById) =>
    projects.map(({id, name, clientId}) => ({
      value: id,
      label: name,
      description: clientsById.get(clientId).name,
    })),
);

/** Counts the numbered receipts and refund vouchers of a project, a client or the whole office. */
export const selectIssuedCounts = (state, {projectId, clientId}) => {
  const projectsById = selectProjectsById(state);
  const issuedPayments = selectPayments(state).filter(
    payment =>
      payment.receiptNumber &&
      (!projectId || payment.projectId === projectId) &&
      (!clientId || projectsById.get(payment.projectId).clientId === clientId),
  );
  const voucherCount = issuedPayments.filter(
    payment => getPaymentType(payment) === 'refund',
  ).length;
  return {receiptCount: issuedPayments.length - voucherCount, voucherCount};
};

export const selectUncollectedList = createSelector(
  [selectUncollectedProjects, selectClientsById],
  (uncollectedProjects, clientsById) => {
    const items = uncollectedProjects
      .map(({project, totals}) => ({
        id: project.id,
        project,
        client: clientsById.get(project.clientId),
        uncollected: totals.due,
      }))
      .sort((first, second) => second.uncollected - first.uncollected);
    return {items, total: sumField(items, 'uncollected')};
  },
);
