import {OptionListSheet} from '~components/sheets/OptionListSheet';
import {useOverlays} from '~contexts/app';
import {listColumns} from '~domain/projectImport/layout';
import {ar} from '~translations/ar';

import {ColumnsSheet} from '../components/ColumnsSheet';

/** Returns the functions that ask the user for the worksheet and for the columns of `source`. */
export const useLayoutSheets = (source, {selectSheet, selectColumns}) => {
  const {showSheet} = useOverlays();
  return {
    chooseSheet: async () => {
      const sheetIndex = await showSheet(OptionListSheet, {
        title: ar.projectImport.sheet,
        options: source.sheets.map(({name}, index) => ({value: String(index), label: name})),
        value: String(source.layout.sheetIndex),
      });
      if (sheetIndex) {
        await selectSheet(Number(sheetIndex));
      }
    },

    chooseColumns: async () => {
      const columns = await showSheet(ColumnsSheet, {
        sheetColumns: listColumns(source.sheets, source.layout),
        initialColumns: source.layout.columns,
      });
      if (columns) {
        await selectColumns(columns);
      }
    },
  };
};
