import {removeRecord, RuleError, upsertRecord} from './records';

export const saveClient = (ledger, fields, context) =>
  upsertRecord(ledger, 'clients', fields, context);

export const deleteClient = (ledger, {id}) => {
  if (ledger.projects.some(project => project.clientId === id)) {
    throw new RuleError('client_has_projects', `Client "${id}" has projects in deleteClient`);
  }
  return removeRecord(ledger, 'clients', id);
};
