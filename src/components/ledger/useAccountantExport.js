import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Rows from 'lucide-react-native/icons/rows-3';

import {useOverlays} from '~contexts/app';
import {useSpreadsheetExport} from '~hooks/useSpreadsheetExport';
import {ar} from '~translations/ar';

import {ActionSheet} from '../sheets/ActionSheet';

/**
 * Returns a function that asks for a file format, and shares `monthRange` in it. `leadingActions`
 * are the caller's own formats, as ActionSheet actions.
 */
export const useAccountantExport = () => {
  const {showSheet} = useOverlays();
  const {shareWorkbook, shareCsv} = useSpreadsheetExport();
  const strings = ar.accountantExport;

  return (monthRange, leadingActions = []) =>
    showSheet(ActionSheet, {
      title: strings.formatTitle,
      actions: [
        ...leadingActions,
        {
          icon: FileSpreadsheet,
          tone: 'success',
          title: strings.workbook,
          description: strings.workbookDescription,
          onPress: () => shareWorkbook(monthRange),
        },
        {
          icon: Rows,
          title: strings.csv,
          description: strings.csvDescription,
          onPress: () => shareCsv(monthRange),
        },
      ],
    });
};
