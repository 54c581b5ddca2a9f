import {useSelector, useStore} from 'react-redux';

import {
  selectCategoryRanking,
  selectLedgerPeriod,
  selectProjectRanking,
  selectReportDocument,
} from '~redux/selectors/reports';
import {exportReport} from '~redux/thunks/documents';

import {useShareExport} from './useShareExport';

const RANKING_SELECTORS = {projects: selectProjectRanking, categories: selectCategoryRanking};

export const useReport = monthRange => {
  const store = useStore();
  const shareExport = useShareExport();
  const reportDocument = useSelector(state => selectReportDocument(state, monthRange));
  return {
    ...reportDocument,
    sharePdf: () => shareExport(exportReport(reportDocument)),
    getLedgerPeriod: () => selectLedgerPeriod(store.getState()),
  };
};

/** `ranking` is "projects" or "categories". */
export const useRanking = (ranking, monthRange) =>
  useSelector(state => RANKING_SELECTORS[ranking](state, monthRange));
