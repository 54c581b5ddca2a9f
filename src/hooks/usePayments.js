import {useSelector} from 'react-redux';

import {ROUTES} from '~constants/routeNames';
import {useOverlays, useToasts} from '~contexts/app';
import {deletePayment, savePayment} from '~domain/commands/entries';
import {PAYMENT_METHODS} from '~domain/ledger';
import {formatReceiptNumber} from '~formatting/numbers';
import {selectPayments} from '~redux/selectors/records';
import {commitReceipt} from '~redux/thunks/records';
import {ar} from '~translations/ar';

import {useRootNavigation} from './ui/useRootNavigation';
import {useCommands} from './useCommands';
import {useMoneyFormatter} from './useCurrency';

/** The method of the payment that was recorded last. */
export const useLastPaymentMethod = () =>
  useSelector(state => selectPayments(state).at(-1)?.method ?? PAYMENT_METHODS[0]);

export const usePaymentActions = () => {
  const {runThunkWithProgress, saveRecord, deleteRecord} = useCommands();
  const {showDialog} = useOverlays();
  const {showToast} = useToasts();
  const rootNavigation = useRootNavigation();
  const formatMoney = useMoneyFormatter();

  const openReceipt = async paymentId => {
    if (await runThunkWithProgress(ar.receipt.preparing, commitReceipt(paymentId))) {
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
        return undefined;
      }
      const id = await saveRecord(savePayment, {...fields, id: editedPayment?.id});
      if (id) {
        const action = {label: ar.receipt.title, onPress: () => openReceipt(id)};
        showToast({message: ar.payments.saved, action});
      }
      return id;
    },

    deletePayment: ({id, amount, receiptNumber}) => {
      const messages = [
        receiptNumber && ar.receipt.deleteMessage(formatReceiptNumber(receiptNumber)),
        ar.payments.deleteMessage(formatMoney(amount)),
      ];
      return deleteRecord(deletePayment, id, {
        prompt: {
          title: ar.payments.deleteTitle,
          message: messages.filter(Boolean).join(' '),
          confirmLabel: ar.payments.delete,
        },
        message: ar.payments.deleted,
      });
    },
  };
};
