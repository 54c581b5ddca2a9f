import {useState} from 'react';
import {useDispatch, useStore} from 'react-redux';

import {useOverlays} from '~contexts/app';
import {importProjects} from '~domain/projectImport/importPlan';
import {detectLayout, detectSheetLayout} from '~domain/projectImport/layout';
import {previewImport} from '~domain/projectImport/preview';
import {readProjectRows} from '~domain/projectImport/projectRows';
import {selectLedger} from '~redux/selectors/records';
import {exportProjectTemplate, pickProjectList, readProjectList} from '~redux/thunks/spreadsheets';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';
import {useShareExport} from './useShareExport';
import {useToday} from './useToday';

/**
 * `source` is the picked file: `{fileName, sheets, layout}` with a `preview`, or with the
 * `errorCode` that prevents one. Nothing is written before `addProjects`.
 */
export const useProjectImport = () => {
  const dispatch = useDispatch();
  const store = useStore();
  const {runWithProgress} = useOverlays();
  const {runCommand} = useCommands();
  const shareExport = useShareExport();
  const today = useToday();
  const [source, setSource] = useState(null);

  const applyLayout = ({fileName, sheets}, layout) => {
    const ledger = selectLedger(store.getState());
    const table = readProjectRows(sheets, layout, {today, currencyCode: ledger.settings.currency});
    const {errorCode} = table;
    setSource({
      fileName,
      sheets,
      layout,
      errorCode,
      preview: errorCode ? null : previewImport(ledger, table),
    });
  };

  const readFile = async ({name: fileName, bytes}) => {
    const {sheets, errorCode} = await dispatch(readProjectList(bytes));
    if (errorCode) {
      setSource({fileName, errorCode});
    } else {
      applyLayout({fileName, sheets}, detectLayout(sheets));
    }
  };

  const runReading = task => runWithProgress(ar.projectImport.reading, task);

  return {
    source,

    pickFile: async () => {
      const file = await dispatch(pickProjectList());
      if (file?.errorCode) {
        setSource({errorCode: file.errorCode});
      } else if (file) {
        await runReading(() => readFile(file));
      }
    },

    selectSheet: sheetIndex =>
      runReading(async () => applyLayout(source, detectSheetLayout(source.sheets, sheetIndex))),

    selectColumns: columns =>
      runReading(async () => applyLayout(source, {...source.layout, columns, isAmbiguous: false})),

    addProjects: () => {
      const {rows} = source.preview;
      return runCommand(
        importProjects,
        {rows},
        {
          progressMessage: ar.projectImport.importing,
          undoMessage: ar.projectImport.added(rows.length),
        },
      );
    },

    shareTemplate: () => shareExport(exportProjectTemplate()),
  };
};
