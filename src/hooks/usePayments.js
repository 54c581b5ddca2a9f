import {useSelector} from 'react-redux';

import {ROUTES} from '~constants/routeNames';
import {useOverlays, useToasts} from '~contexts/app';
import {savePayment} from '~domain/commands/records';
import {PAYMENT_METHODS} from '~domain/ledger';
import {formatReceiptNumber} from '~formatting/numbers';
import {selectPayments} from '~redux/selectors/records';
import {commitReceipt} from '~redux/thunks/receipts';
import {ar} from '~translations/ar';

import {useRootNavigation} from './ui/useRootNavigation';
import {CANCELLED, useCommands} from './useCommands';
import {useMoneyFormatter} from './useCurrency';

/** The method of the payment that was recorded last. */
export const useLastPaymentMethod = () =>
  useSelector(state => selectPayments(state).at(-1)?.method ?? PAYMENT_METHODS[0]);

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
    const hasChanges = Object.keys(fields).some(field => fields[field] !== payment[field]);
    return (
      !hasChanges ||
      showDialog({
        variant: 'warning',
        title: ar.receipt.issuedTitle(formatReceiptNumber(payment.receiptNumber)),
        message: ar.receipt.editMessage,
        confirmLabel: ar.receipt.editConfirm,
      })
    );
  };

  return {
    openReceipt,

    savePayment: async (fields, editedPayment) => {
      if (editedPayment?.receiptNumber && !(await confirmReceiptEdit(editedPayment, fields))) {
        return CANCELLED;
      }
      const result = await saveRecord(savePayment, {...fields, id: editedPayment?.id});
      if (!result.errorCode) {
        const action = {label: ar.receipt.title, onPress: () => openReceipt(result.id)};
        showToast({message: ar.payments.saved, action});
      }
      return result;
    },

    deletePayment: ({id, amount, receiptNumber}) => {
      const messages = [
        receiptNumber && ar.receipt.deleteMessage(formatReceiptNumber(receiptNumber)),
        ar.payments.deleteMessage(formatMoney(amount)),
      ];
      return confirmDelete('payments', id, {
        prompt: {
          title: ar.payments.deleteTitle,
          message: messages.filter(Boolean).join(' '),
          confirmLabel: ar.payments.delete,
        },
        undoMessage: ar.undo.deletedPayment(formatMoney(amount)),
      });
    },
  };
};
