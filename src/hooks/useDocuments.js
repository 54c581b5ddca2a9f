import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {selectReceiptDocument, selectStatementDocument} from '~redux/selectors/documents';
import {exportReceipt, exportStatement} from '~redux/thunks/files';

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
