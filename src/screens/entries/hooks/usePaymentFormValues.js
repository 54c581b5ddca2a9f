import {getVatOverride} from '~domain/vat';
import {useEntryFormValues} from '~hooks/useEntry';
import {useLastPaymentMethod} from '~hooks/usePayments';

/** The initial values that the payment and refund forms share. */
export const usePaymentFormValues = (payment, presetProjectId, getVatRate) => {
  const entryValues = useEntryFormValues(payment, presetProjectId);
  const lastMethod = useLastPaymentMethod();
  return {
    ...entryValues,
    method: payment?.method ?? lastMethod,
    chequeNumber: payment?.chequeNumber ?? '',
    vatOverride: getVatOverride(payment, getVatRate(entryValues.projectId)),
    note: payment?.note ?? '',
  };
};
