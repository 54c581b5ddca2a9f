import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {selectReceiptDocument, selectStatementDocument} from '~redux/selectors/documents';
import {exportReceipt, exportStatement} from '~redux/thunks/files';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';

export const useReceipt = paymentId => {
  const {runThunkWithProgress} = useCommands();
  const receiptDocument = useSelector(state => selectReceiptDocument(state, paymentId));
  return {
    ...receiptDocument,
    share: () => runThunkWithProgress(ar.documents.preparing, exportReceipt(receiptDocument)),
  };
};

export const useStatement = ({clientId, projectId, monthRange}) => {
  const {runThunkWithProgress} = useCommands();
  const scope = useMemo(
    () => ({clientId, projectId, monthRange}),
    [clientId, monthRange, projectId],
  );
  const statementDocument = useSelector(state => selectStatementDocument(state, scope));
  return {
    ...statementDocument,
    share: () => runThunkWithProgress(ar.documents.preparing, exportStatement(statementDocument)),
  };
};
