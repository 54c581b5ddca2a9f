import {createSelector} from '@reduxjs/toolkit';

import {groupBy, sortByKey} from '~domain/collections';
import {createSearchIndex, searchItems} from '~domain/search';
import {combineProjectTotals, listProjectEntries} from '~domain/totals';

import {selectSortedProjects} from './projects';
import {selectArgument, selectClients, selectClientsById} from './records';
import {selectPaymentIndex, selectTotalsByProjectId} from './totals';

const NO_PROJECTS = [];

/** In alphabetical order: the code points of normalized Arabic letters follow the alphabet. */
const selectClientSearchIndex = createSelector([selectClients], clients =>
  sortByKey(
    createSearchIndex(clients, client => client.name),
    entry => entry.searchText,
  ),
);

export const selectMatchingClientIds = createSelector(
  [selectClientSearchIndex, selectArgument],
  (searchIndex, query) => searchItems(searchIndex, query).map(client => client.id),
);

export const selectClientOptions = createSelector([selectClientSearchIndex], searchIndex =>
  searchIndex.map(({item}) => ({value: item.id, label: item.name})),
);

const selectProjectsByClientId = createSelector([selectSortedProjects], projects =>
  groupBy(projects, project => project.clientId),
);

export const selectClientProjects = (state, clientId) =>
  selectProjectsByClientId(state).get(clientId) ?? NO_PROJECTS;

const selectClientTotals = createSelector(
  [selectClientProjects, selectTotalsByProjectId],
  (projects, totalsByProjectId) =>
    combineProjectTotals(projects.map(project => totalsByProjectId.get(project.id))),
);

const selectClient = (state, clientId) => selectClientsById(state).get(clientId);

/** Compared shallowly, so that a row renders again only when its own values change. */
export const selectClientSummary = (state, clientId) => {
  const client = selectClient(state, clientId);
  return client && {client, ...selectClientTotals(state, clientId)};
};

export const selectClientDetail = createSelector(
  [
    selectClient,
    selectClientTotals,
    selectClientProjects,
    selectTotalsByProjectId,
    selectPaymentIndex,
  ],
  (client, totals, projects, totalsByProjectId, paymentIndex) => {
    const accounts = projects.map(project => ({
      project,
      totals: totalsByProjectId.get(project.id),
      payments: listProjectEntries(paymentIndex, project.id),
    }));
    return client && {client, totals, accounts};
  },
);
