import {useMemo} from 'react';
import {useSelector, useStore} from 'react-redux';

import {useOverlays} from '~contexts/app';
import {isInMonthRange} from '~domain/dates';
import {selectReceiptDocument, selectStatementDocument} from '~redux/selectors/documents';
import {selectLedger} from '~redux/selectors/records';
import {exportEntriesCsv, exportReceipt, exportStatement} from '~redux/thunks/files';
import {ar} from '~translations/ar';

import {useShareExport} from './useShareExport';

export const useReceipt = paymentId => {
  const shareExport = useShareExport();
  const receiptDocument = useSelector(state => selectReceiptDocument(state, paymentId));
  return {
    ...receiptDocument,
    share: () => shareExport(exportReceipt(receiptDocument)),
  };
};

export const useStatement = ({clientId, projectId, monthRange}) => {
  const shareExport = useShareExport();
  const scope = useMemo(
    () => ({clientId, projectId, monthRange}),
    [clientId, monthRange, projectId],
  );
  const statementDocument = useSelector(state => selectStatementDocument(state, scope));
  return {
    ...statementDocument,
    share: () => shareExport(exportStatement(statementDocument)),
  };
};

/** Returns a function that shares the entries of a month range as CSV. */
export const useCsvExport = () => {
  const store = useStore();
  const shareExport = useShareExport();
  const {showDialog} = useOverlays();
  return monthRange => {
    const {payments, expenses} = selectLedger(store.getState());
    const isInRange = entry => isInMonthRange(entry.date, monthRange);
    return payments.some(isInRange) || expenses.some(isInRange)
      ? shareExport(exportEntriesCsv(monthRange))
      : showDialog({variant: 'warning', title: ar.csv.emptyTitle, message: ar.csv.emptyMessage});
  };
};
