// `values` are those of the payment form, whose `chequeStatus` is null until the user chooses one.

/** The status that `payment` has before the form changes it; null unless it is a saved cheque. */
const getInitialChequeStatus = payment =>
  payment?.method === 'cheque' ? (payment.chequeStatus ?? 'cleared') : null;

/** A new cheque follows its date, and a saved one its record, which an undo can change at any time. */
export const resolveChequeStatus = ({chequeStatus, date}, today, editedPayment) =>
  chequeStatus ?? getInitialChequeStatus(editedPayment) ?? (date > today ? 'pending' : 'cleared');

/**
 * Whether the form records the day on which the cheque was handed over. A saved cheque without that
 * day gains it only with a new date, because it dates the receipt.
 */
export const hasReceivedDate = ({method, date}, editedPayment, today) => {
  const isSameCheque = editedPayment?.method === 'cheque' && editedPayment.date === date;
  return (
    method === 'cheque' && (Boolean(editedPayment?.receivedDate) || (date > today && !isSameCheque))
  );
};

export const getInitialReceivedDate = (payment, today) =>
  payment?.receivedDate ?? (payment && payment.date < today ? payment.date : today);
