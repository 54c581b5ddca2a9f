import {createColumn, createOptionalColumn, createTable} from '~domain/tables/table';
import {ar} from '~translations/ar';

/** The figures that a project, a client and the office share. */
export const BALANCE_COLUMNS = [
  createColumn('contractValue', 'amount'),
  createOptionalColumn('recharged', 'amount'),
  createColumn('paid', 'amount'),
  createColumn('remaining', 'amount'),
  createOptionalColumn('pendingCheques', 'amount'),
  createColumn('due', 'amount'),
  createOptionalColumn('overdue', 'amount'),
];

const PROJECT_COLUMNS = [
  createColumn('project', 'text'),
  createColumn('client', 'text'),
  createColumn('status', 'text'),
  createColumn('startDate', 'date'),
  createColumn('progress', 'percent'),
  ...BALANCE_COLUMNS,
  createColumn('expenses', 'amount'),
  createOptionalColumn('netVat', 'amount'),
  createColumn('net', 'amount'),
];

const CLIENT_COLUMNS = [
  createColumn('client', 'text'),
  createOptionalColumn('phone', 'text'),
  createColumn('projectCount', 'integer'),
  ...BALANCE_COLUMNS,
];

/** `clientAccounts` lists `{client, accounts, totals}`. A client's projects stay together. */
export const createProjectTable = clientAccounts =>
  createTable(
    ar.accountantExport.sheets.projects,
    PROJECT_COLUMNS,
    clientAccounts.flatMap(({client, accounts}) =>
      accounts.map(({project, totals}) => ({
        ...totals,
        project: project.name,
        client: client.name,
        status: ar.statuses[project.status],
        startDate: project.startDate,
        progress: project.progress,
      })),
    ),
  );

export const createClientTable = clientAccounts =>
  createTable(
    ar.accountantExport.sheets.clients,
    CLIENT_COLUMNS,
    clientAccounts.map(({client, totals}) => ({
      ...totals,
      client: client.name,
      phone: client.phone,
    })),
  );
