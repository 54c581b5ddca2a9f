import {createSelector} from '@reduxjs/toolkit';

import {compareText, groupBy, sortNewestFirst, sumField} from '~domain/collections';
import {findDistinguishingDetails} from '~domain/duplicateNames';
import {PROJECT_STATUSES} from '~domain/ledger';
import {countDaysLate} from '~domain/receivables';
import {createSearchIndex, normalizeName, searchItems} from '~domain/search';
import {sortByTotal} from '~domain/sorting';
import {countByStatus} from '~domain/totals';
import {formatDate} from '~formatting/dates';
import {formatList} from '~formatting/text';

import {selectAccount, selectAccountsByProjectId, selectProjectDueCharges} from './accounts';
import {selectArgument, selectClientsById, selectProjects, selectProjectsById} from './records';
import {selectToday} from './session';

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

const selectProjectSearchIndex = createSelector(
  [selectSortedProjects, selectClientsById],
  (projects, clientsById) =>
    createSearchIndex(
      projects,
      ({name, clientId, location}) => `${name} ${clientsById.get(clientId).name} ${location}`,
    ),
);

const selectSearchedProjects = createSelector(
  [selectProjectSearchIndex, selectArgument],
  searchItems,
);

const selectMatchingProjects = (state, query) =>
  query === '' ? selectSortedProjects(state) : selectSearchedProjects(state, query);

// The default order needs no totals, so a new payment leaves that list as it is.
const selectSortAccounts = (state, _query, _status, sortKey) =>
  sortKey === 'default' ? null : selectAccountsByProjectId(state);

export const selectProjectList = createSelector(
  [
    selectMatchingProjects,
    (_state, _query, status) => status,
    (_state, _query, _status, sortKey = 'default') => sortKey,
    selectSortAccounts,
  ],
  (projects, status, sortKey, accountsByProjectId) => ({
    projectIds: sortByTotal(
      projects.filter(project => status === 'all' || project.status === status).map(({id}) => id),
      sortKey,
      id => accountsByProjectId.get(id).totals,
    ),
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

/** Summarizes `selectProjectDueCharges`. Compared shallowly. */
export const selectProjectDue = (state, project) => {
  const charges = selectProjectDueCharges(state, project.id);
  return {
    amount: sumField(charges, 'openAmount'),
    daysLate: countDaysLate(charges, selectToday(state)),
    isEarnedWorkOnly: charges.every(charge => charge.type === 'earned_work'),
  };
};

const selectDistinguishingDetails = createSelector(
  [selectProjects, selectClientsById],
  (projects, clientsById) =>
    findDistinguishingDetails(
      projects,
      ({name, clientId}) => `${name} ${clientsById.get(clientId).name}`,
      ({location, startDate}) => [location, formatDate(startDate)],
    ),
);

export const selectProjectOptions = createSelector(
  [selectSortedProjects, selectClientsById, selectDistinguishingDetails],
  (projects, clientsById, detailsById) =>
    projects.map(({id, name, clientId}) => {
      const clientName = clientsById.get(clientId).name;
      return {
        value: id,
        label: name,
        description: detailsById.has(id)
          ? formatList(clientName, ...detailsById.get(id))
          : clientName,
      };
    }),
);

const selectProjectsByName = createSelector([selectProjects], projects =>
  groupBy(projects, project => normalizeName(project.name)),
);

/** The client's name of another project called `name`, preferring `clientId`'s own project. */
export const selectDuplicateProjectClientName = (state, {id, name, clientId}) => {
  const duplicates = (selectProjectsByName(state).get(normalizeName(name)) ?? []).filter(
    project => project.id !== id,
  );
  const duplicate = duplicates.find(project => project.clientId === clientId) ?? duplicates[0];
  return duplicate && selectClientsById(state).get(duplicate.clientId).name;
};

/** The options of the projects to which VAT can still be applied. */
export const selectProjectOptionsWithoutVat = createSelector(
  [selectProjectOptions, selectProjectsById],
  (options, projectsById) => options.filter(({value}) => !projectsById.get(value).vatRate),
);
