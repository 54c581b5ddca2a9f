import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {
  selectPaymentRequestDocument,
  selectReceiptDocument,
  selectStatementDocument,
} from '~redux/selectors/documents';
import {exportPaymentRequest, exportReceipt, exportStatement} from '~redux/thunks/documents';

import {useRouteRecord} from './ui/useRouteRecord';
import {useShareExport} from './useShareExport';

const useDocument = (selectDocument, argument, exportDocument) => {
  const shareExport = useShareExport();
  const document = useRouteRecord(useSelector(state => selectDocument(state, argument)));
  return {...document, share: () => shareExport(exportDocument(document))};
};

export const useReceipt = paymentId => useDocument(selectReceiptDocument, paymentId, exportReceipt);

export const usePaymentRequest = clientId =>
  useDocument(selectPaymentRequestDocument, clientId, exportPaymentRequest);

export const useStatement = ({clientId, projectId, monthRange}) => {
  const scope = useMemo(
    () => ({clientId, projectId, monthRange}),
    [clientId, monthRange, projectId],
  );
  return useDocument(selectStatementDocument, scope, exportStatement);
};
