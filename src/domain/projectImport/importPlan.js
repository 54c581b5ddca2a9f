import {groupBy, mapValues} from '../collections';
import {parseRecord} from '../commands/records';
import {normalizeName} from '../search';
import {calculateVatShare} from '../vat';

const indexProjectNames = ({clients, projects}) => {
  const clientKeysById = new Map(clients.map(({id, name}) => [id, normalizeName(name)]));
  return new Set(
    projects.map(({clientId, name}) => `${clientKeysById.get(clientId)}\n${normalizeName(name)}`),
  );
};

/**
 * Decides which of `rows` the ledger takes. Each planned row gains its `clientKey`, and the
 * `clientId` of the ledger's client with that name, if there is one.
 */
export const planImport = (ledger, rows) => {
  const clientsByKey = groupBy(ledger.clients, client => normalizeName(client.name));
  const existingKeys = indexProjectNames(ledger);
  const plannedKeys = new Set();
  const plannedRows = [];
  const issues = [];

  rows.forEach(({rowNumber, project}) => {
    const clientKey = normalizeName(project.clientName);
    const projectKey = `${clientKey}\n${normalizeName(project.name)}`;
    const clients = clientsByKey.get(clientKey) ?? [];
    const skipRow = errorCode => issues.push({rowNumber, name: project.name, errorCode});
    if (existingKeys.has(projectKey)) {
      skipRow('existing_project');
    } else if (plannedKeys.has(projectKey)) {
      skipRow('repeated_project');
    } else if (clients.length > 1) {
      skipRow('ambiguous_client');
    } else {
      plannedKeys.add(projectKey);
      plannedRows.push({rowNumber, project, clientKey, clientId: clients[0]?.id});
    }
  });

  const newClientRows = groupBy(
    plannedRows.filter(row => !row.clientId),
    row => row.clientKey,
  );
  return {rows: plannedRows, issues, newClientRows};
};

const createClient = (rows, context) =>
  parseRecord(
    'clients',
    {
      id: context.createId(),
      name: rows[0].project.clientName,
      phone: rows.find(({project}) => project.phone)?.project.phone,
    },
    context,
  );

const createOpeningBalance = (project, amount, context) =>
  parseRecord(
    'payments',
    {
      id: context.createId(),
      projectId: project.id,
      type: 'opening',
      amount,
      date: project.startDate,
      ...(project.vatRate && {vatAmount: calculateVatShare(amount, project.vatRate)}),
    },
    context,
  );

/** The command that adds the planned rows with their clients and opening balances. */
export const importProjects = (ledger, {rows}, context) => {
  const plan = planImport(ledger, rows);
  if (plan.rows.length === 0) {
    return ledger;
  }
  const {vatRate} = ledger.settings;
  const newClientsByKey = mapValues(plan.newClientRows, clientRows =>
    createClient(clientRows, context),
  );
  const projects = plan.rows.map(({project, clientKey, clientId}) =>
    parseRecord(
      'projects',
      {
        location: '',
        ...project,
        id: context.createId(),
        clientId: clientId ?? newClientsByKey.get(clientKey).id,
        ...(vatRate && {vatRate}),
      },
      context,
    ),
  );
  const openingBalances = plan.rows.flatMap(({project: {paid}}, index) =>
    paid > 0 ? createOpeningBalance(projects[index], paid, context) : [],
  );
  return {
    ...ledger,
    clients: ledger.clients.concat([...newClientsByKey.values()]),
    projects: ledger.projects.concat(projects),
    payments: ledger.payments.concat(openingBalances),
  };
};
