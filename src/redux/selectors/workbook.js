import {createEntryTable, listEntryRows} from '~domain/tables/entryTable';
import {formatMonthRange} from '~formatting/dates';
import {createClientTable, createProjectTable} from '~formatting/worksheets/balanceTables';
import {createSummaryTable} from '~formatting/worksheets/summaryTable';

import {selectClientAccountsById} from './accounts';
import {selectLedger} from './records';
import {selectReport} from './reports';
import {selectToday} from './session';
import {selectOfficeTotals} from './totals';

/** The worksheets of the accountant's workbook. Built once per export, so it is not memoized. */
export const selectWorkbookTables = (state, monthRange) => {
  const ledger = selectLedger(state);
  const entryRows = listEntryRows(ledger, monthRange);
  const clientAccounts = [...selectClientAccountsById(state).values()];
  return [
    createSummaryTable({
      settings: ledger.settings,
      periodName: monthRange && formatMonthRange(monthRange),
      today: selectToday(state),
      report: selectReport(state, monthRange),
      entryRows,
      totals: selectOfficeTotals(state),
    }),
    createEntryTable(entryRows),
    createProjectTable(clientAccounts),
    createClientTable(clientAccounts),
  ];
};
