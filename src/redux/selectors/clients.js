import {createSelector} from '@reduxjs/toolkit';

import {compareText, groupBy, mapValues, sortNewestFirst} from '~domain/collections';
import {findDistinguishingDetails} from '~domain/duplicateNames';
import {createSearchIndex, normalizeName, searchItems} from '~domain/search';
import {sortByTotal} from '~domain/sorting';
import {formatPhone} from '~formatting/numbers';
import {formatList} from '~formatting/text';

import {selectAccountsByProjectId, selectClientAccount, selectClientAccountsById} from './accounts';
import {selectSortedProjects} from './projects';
import {selectArgument, selectClients, selectClientsById, selectProjects} from './records';

const NO_PROJECTS = [];

const selectNormalizedNames = createSelector([selectClientsById], clientsById =>
  mapValues(clientsById, client => normalizeName(client.name)),
);

/** In alphabetical order: the code points of normalized Arabic letters follow the alphabet. */
const selectSortedClients = createSelector(
  [selectClients, selectNormalizedNames],
  (clients, names) =>
    [...clients].sort((first, second) => compareText(names.get(first.id), names.get(second.id))),
);

const selectClientSearchIndex = createSelector([selectSortedClients], clients =>
  createSearchIndex(clients, client => client.name),
);

const selectSearchedClients = createSelector(
  [selectClientSearchIndex, selectArgument],
  searchItems,
);

const selectMatchingClients = (state, query) =>
  query === '' ? selectSortedClients(state) : selectSearchedClients(state, query);

export const selectMatchingClientIds = createSelector(
  [
    selectMatchingClients,
    selectClientAccountsById,
    (_state, _query, sortKey = 'default') => sortKey,
  ],
  (clients, clientAccounts, sortKey) =>
    sortByTotal(clients, sortKey, ({id}) => clientAccounts.get(id).totals).map(({id}) => id),
);

const selectClientsByName = createSelector(
  [selectClients, selectNormalizedNames],
  (clients, names) => groupBy(clients, client => names.get(client.id)),
);

/** Whether a client other than `clientId` has `name`, in any of its spellings. */
export const selectIsDuplicateClientName = (state, name, clientId) =>
  (selectClientsByName(state).get(normalizeName(name)) ?? []).some(({id}) => id !== clientId);

/** Maps the id of each client who shares a name to the text that distinguishes them. */
const selectDistinguishingDetails = createSelector(
  [selectClients, selectNormalizedNames, selectProjects],
  (clients, names, projects) => {
    const projectsByClientId = groupBy(projects, project => project.clientId);
    const detailsById = findDistinguishingDetails(
      clients,
      client => names.get(client.id),
      ({id, phone}) => [formatPhone(phone), projectsByClientId.get(id)?.[0].name],
    );
    return mapValues(detailsById, details => formatList(...details));
  },
);

export const selectClientOptions = createSelector(
  [selectSortedClients, selectDistinguishingDetails],
  (clients, detailsById) =>
    clients.map(({id, name}) => ({
      value: id,
      label: name,
      description: detailsById.get(id),
    })),
);

const selectProjectsByClientId = createSelector([selectSortedProjects], projects =>
  groupBy(projects, project => project.clientId),
);

const selectClientProjects = (state, clientId) =>
  selectProjectsByClientId(state).get(clientId) ?? NO_PROJECTS;

/** Compared shallowly, so that a row renders again only when its own values change. */
export const selectClientSummary = (state, clientId) => {
  const clientAccount = selectClientAccount(state, clientId);
  return (
    clientAccount && {
      client: clientAccount.client,
      distinguishingDetails: selectDistinguishingDetails(state).get(clientId),
      ...clientAccount.totals,
    }
  );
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
