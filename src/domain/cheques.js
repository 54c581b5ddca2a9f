// `values` are those of the payment form, where a null `chequeStatus` follows the date.

/** The status with which the form opens `payment`. A saved cheque's never follows its date. */
export const getInitialChequeStatus = payment =>
  payment?.method === 'cheque' ? (payment.chequeStatus ?? 'cleared') : null;

export const resolveChequeStatus = ({chequeStatus, date}, today) =>
  chequeStatus ?? (date > today ? 'pending' : 'cleared');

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
