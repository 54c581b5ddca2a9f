import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {
  selectPaymentRequestDocument,
  selectReceiptDocument,
  selectStatementDocument,
} from '~redux/selectors/documents';
import {exportPaymentRequest, exportReceipt, exportStatement} from '~redux/thunks/documents';
import {ar} from '~translations/ar';

import {useRouteRecord} from './ui/useRouteRecord';
import {useRecordReminder} from './useCollections';
import {useShareExport} from './useShareExport';

const useDocument = (selectDocument, argument, exportDocument) => {
  const shareExport = useShareExport();
  const document = useRouteRecord(useSelector(state => selectDocument(state, argument)));
  return {...document, sharePdf: () => shareExport(exportDocument(document))};
};

export const useReceipt = paymentId => useDocument(selectReceiptDocument, paymentId, exportReceipt);

/** A request that was sent counts as a reminder. */
export const usePaymentRequest = clientId => {
  const document = useDocument(selectPaymentRequestDocument, clientId, exportPaymentRequest);
  const recordReminder = useRecordReminder(ar.reminder.requestSentQuestion);
  const shareAndRecord = async () => {
    const {outcome} = await document.sharePdf();
    await recordReminder({id: clientId, name: document.clientName}, outcome);
  };
  return {...document, sharePdf: shareAndRecord};
};

export const useStatement = ({clientId, projectId, monthRange}) => {
  const scope = useMemo(
    () => ({clientId, projectId, monthRange}),
    [clientId, monthRange, projectId],
  );
  return useDocument(selectStatementDocument, scope, exportStatement);
};
