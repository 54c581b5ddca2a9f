import {indexById} from '../collections';
import {getRecord, parseRecord} from './records';

/** Replaces the project's instalments with `rows`, in their order. No rows remove the schedule. */
export const saveSchedule = (ledger, {projectId, rows}, context) => {
  getRecord(ledger, 'projects', projectId);
  const instalmentsById = indexById(ledger.instalments);
  const instalments = rows.map(({id = context.createId(), name, amount, dueDate}) =>
    parseRecord(
      'instalments',
      {id, projectId, name, amount, dueDate},
      context,
      instalmentsById.get(id),
    ),
  );
  return {
    ...ledger,
    instalments: ledger.instalments
      .filter(instalment => instalment.projectId !== projectId)
      .concat(instalments),
  };
};
