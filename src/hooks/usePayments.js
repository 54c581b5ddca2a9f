import {useSelector} from 'react-redux';

import {ROUTES} from '~constants/routeNames';
import {useOverlays, useToasts} from '~contexts/app';
import {getPaymentType} from '~domain/account';
import {savePayment} from '~domain/commands/records';
import {calculateTotalsBeforePayment} from '~domain/paymentLimits';
import {formatReceiptNumber} from '~formatting/numbers';
import {formatChequeStatusChange, getPaymentStrings} from '~formatting/payments';
import {selectAccount} from '~redux/selectors/accounts';
import {
  selectLastPaymentMethod,
  selectPayableProjectId,
  selectPaymentSuggestions,
} from '~redux/selectors/payments';
import {commitReceipt} from '~redux/thunks/receipts';
import {ar} from '~translations/ar';

import {useRootNavigation} from './ui/useRootNavigation';
import {CANCELLED, useCommands} from './useCommands';
import {useMoneyFormatter} from './useCurrency';

export const useLastPaymentMethod = () => useSelector(selectLastPaymentMethod);

export const usePayableProjectId = clientId =>
  useSelector(state => clientId && selectPayableProjectId(state, clientId));

export const usePaymentSuggestions = projectId =>
  useSelector(state => selectPaymentSuggestions(state, projectId));

/** Undefined until a project is chosen. */
export const useTotalsBeforePayment = (projectId, editedPayment) => {
  const account = useSelector(state => selectAccount(state, projectId));
  return account && calculateTotalsBeforePayment(account, editedPayment);
};

// A receipt does not show VAT, and a cheque's new status does not invalidate an issued copy.
const NON_RECEIPT_FIELDS = ['chequeStatus', 'vatAmount', 'isVatFixed'];

/** Absent, null and empty values are equal. */
const changesReceipt = (payment, fields) =>
  Object.keys(fields)
    .filter(field => !NON_RECEIPT_FIELDS.includes(field))
    .some(field => (fields[field] || null) !== (payment[field] || null));

const changesChequeStatus = (payment, fields) =>
  fields.method === 'cheque' && getPaymentType(fields) !== getPaymentType(payment);

/** The actions on payments and refunds. */
export const usePaymentActions = () => {
  const {runThunk, saveRecord, confirmDelete} = useCommands();
  const {showDialog} = useOverlays();
  const {showToast} = useToasts();
  const rootNavigation = useRootNavigation();
  const formatMoney = useMoneyFormatter();

  const openReceipt = async paymentId => {
    const {errorCode} = await runThunk(commitReceipt(paymentId), {
      progressMessage: ar.receipt.preparing,
    });
    if (!errorCode) {
      rootNavigation.navigate(ROUTES.receipt, {paymentId});
    }
  };

  const confirmReceiptEdit = (payment, fields) => {
    if (!payment?.receiptNumber || !changesReceipt(payment, fields)) {
      return true;
    }
    const {receipt} = getPaymentStrings(payment);
    return showDialog({
      variant: 'warning',
      title: receipt.issuedTitle(formatReceiptNumber(payment.receiptNumber)),
      message: receipt.editMessage,
      confirmLabel: ar.payments.confirmEdit,
    });
  };

  return {
    openReceipt,

    savePayment: async (fields, editedPayment) => {
      if (!(await confirmReceiptEdit(editedPayment, fields))) {
        return CANCELLED;
      }
      const payment = {...fields, id: editedPayment?.id};
      if (editedPayment && changesChequeStatus(editedPayment, fields)) {
        const undoMessage = formatChequeStatusChange(payment, formatMoney);
        return saveRecord(savePayment, payment, {undoMessage});
      }
      const result = await saveRecord(savePayment, payment);
      if (!result.errorCode) {
        const {saved, receipt} = getPaymentStrings(payment);
        const action = {label: receipt.title, onPress: () => openReceipt(result.id)};
        showToast({message: saved, action});
      }
      return result;
    },

    deletePayment: payment => {
      const strings = getPaymentStrings(payment);
      const amountText = formatMoney(payment.amount);
      const messages = [
        payment.receiptNumber &&
          strings.receipt.deleteMessage(formatReceiptNumber(payment.receiptNumber)),
        ar.entries.deleteEffects[getPaymentType(payment)](amountText),
      ];
      return confirmDelete('payments', payment.id, {
        prompt: {
          title: strings.deleteTitle,
          message: messages.filter(Boolean).join(' '),
          confirmLabel: strings.delete,
        },
        undoMessage: strings.deleted(amountText),
      });
    },
  };
};
