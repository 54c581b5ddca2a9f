import {createSelector} from '@reduxjs/toolkit';

import {compareText, groupBy, sortNewestFirst} from '~domain/collections';
import {createSearchIndex, searchItems} from '~domain/search';

import {selectAccountsByProjectId, selectClientAccount} from './accounts';
import {selectSortedProjects} from './projects';
import {selectArgument, selectClients} from './records';

const NO_PROJECTS = [];

/** In alphabetical order: the code points of normalized Arabic letters follow the alphabet. */
const selectClientSearchIndex = createSelector([selectClients], clients =>
  createSearchIndex(clients, client => client.name).sort((first, second) =>
    compareText(first.searchText, second.searchText),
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

const selectClientProjects = (state, clientId) =>
  selectProjectsByClientId(state).get(clientId) ?? NO_PROJECTS;

/** Compared shallowly, so that a row renders again only when its own values change. */
export const selectClientSummary = (state, clientId) => {
  const clientAccount = selectClientAccount(state, clientId);
  return clientAccount && {client: clientAccount.client, ...clientAccount.totals};
};

/** The client's accounts in the order of the project list, with their payments newest first. */
export const selectClientDetail = createSelector(
  [selectClientAccount, selectClientProjects, selectAccountsByProjectId],
  (clientAccount, projects, accountsByProjectId) =>
    clientAccount && {
      ...clientAccount,
      accounts: projects
        .map(project => accountsByProjectId.get(project.id))
        .map(account => ({...account, payments: sortNewestFirst(account.payments)})),
    },
);
