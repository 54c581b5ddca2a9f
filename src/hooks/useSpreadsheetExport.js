import {useStore} from 'react-redux';

import {useOverlays} from '~contexts/app';
import {hasEntries} from '~domain/tables/entryTable';
import {selectLedger} from '~redux/selectors/records';
import {exportEntriesCsv, exportWorkbook} from '~redux/thunks/spreadsheets';
import {ar} from '~translations/ar';

import {useShareExport} from './useShareExport';

/** Shares a month range as a workbook or as CSV, unless the file would be empty. */
export const useSpreadsheetExport = () => {
  const store = useStore();
  const shareExport = useShareExport();
  const {showDialog} = useOverlays();
  const getLedger = () => selectLedger(store.getState());

  const shareContent = (hasContent, exportThunk) =>
    hasContent
      ? shareExport(exportThunk)
      : showDialog({
          variant: 'warning',
          title: ar.accountantExport.emptyTitle,
          message: ar.accountantExport.emptyMessage,
        });

  return {
    // A workbook has balances, so it is not empty in a period with no entries.
    shareWorkbook: monthRange =>
      shareContent(
        getLedger().projects.length > 0 || hasEntries(getLedger(), monthRange),
        exportWorkbook(monthRange),
      ),
    shareCsv: monthRange =>
      shareContent(hasEntries(getLedger(), monthRange), exportEntriesCsv(monthRange)),
  };
};
