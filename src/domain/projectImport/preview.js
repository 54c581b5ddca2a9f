import {sumField} from '../collections';
import {planImport} from './importPlan';

/** What importing the result of `readProjectRows` would do to `ledger`. */
export const previewImport = (ledger, {rows, issues}) => {
  const plan = planImport(ledger, rows);
  const projects = plan.rows.map(({project}) => project);
  return {
    rows: plan.rows,
    issues: [...issues, ...plan.issues].sort((first, second) => first.rowNumber - second.rowNumber),
    newClientCount: plan.newClientRows.size,
    contractValue: sumField(projects, 'contractValue'),
    paid: sumField(projects, 'paid'),
  };
};
