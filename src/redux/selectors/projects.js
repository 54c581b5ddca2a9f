import {createSelector} from '@reduxjs/toolkit';

import {sortByKey, sumField} from '~domain/collections';
import {PROJECT_STATUSES} from '~domain/ledger';
import {createSearchIndex, searchItems} from '~domain/search';
import {countByStatus, listProjectEntries} from '~domain/totals';

import {selectArgument, selectClientsById, selectProjects, selectProjectsById} from './records';
import {
  selectExpenseIndex,
  selectPaymentIndex,
  selectTotalsByProjectId,
  selectUncollectedProjects,
} from './totals';

/** Active projects first, then paused, then completed; the latest start date first in each. */
export const selectSortedProjects = createSelector([selectProjects], projects => {
  const newestFirst = sortByKey(projects, project => project.startDate).reverse();
  return sortByKey(newestFirst, project => PROJECT_STATUSES.indexOf(project.status));
});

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
  const project = selectProjectsById(state).get(projectId);
  return (
    project && {
      project,
      clientName: selectClientsById(state).get(project.clientId).name,
      remaining: selectTotalsByProjectId(state).get(projectId).remaining,
    }
  );
};

export const selectProjectDetail = createSelector(
  [
    (state, projectId) => selectProjectsById(state).get(projectId),
    selectClientsById,
    selectTotalsByProjectId,
    createSelector([selectPaymentIndex, selectArgument], listProjectEntries),
    createSelector([selectExpenseIndex, selectArgument], listProjectEntries),
  ],
  (project, clientsById, totalsByProjectId, payments, expenses) =>
    project && {
      project,
      client: clientsById.get(project.clientId),
      totals: totalsByProjectId.get(project.id),
      payments,
      expenses,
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

export const selectUncollectedList = createSelector(
  [selectUncollectedProjects, selectClientsById],
  (uncollectedProjects, clientsById) => {
    const items = uncollectedProjects
      .map(({project, totals}) => ({
        id: project.id,
        project,
        client: clientsById.get(project.clientId),
        uncollected: totals.uncollected,
      }))
      .sort((first, second) => second.uncollected - first.uncollected);
    return {items, total: sumField(items, 'uncollected')};
  },
);
