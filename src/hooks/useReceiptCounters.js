import {useDispatch} from 'react-redux';

import {useOverlays, useToasts} from '~contexts/app';
import {lowersCounter} from '~domain/receiptCounters';
import {commitNextNumbers, readNumberedLedger} from '~redux/thunks/receipts';
import {ar} from '~translations/ar';

import {CANCELLED, useCommands} from './useCommands';

/** Returns a function that resolves `{ledger, onSave}` for a form of the next receipt numbers. */
export const useNumberingEditor = () => {
  const dispatch = useDispatch();
  const {runThunk} = useCommands();
  const {showDialog} = useOverlays();
  const {clearToasts} = useToasts();

  const confirmLowering = () =>
    showDialog({
      variant: 'warning',
      title: ar.numbering.lowerTitle,
      message: ar.numbering.lowerMessage,
      confirmLabel: ar.numbering.lowerConfirm,
    });

  return async () => {
    const ledger = await dispatch(readNumberedLedger());
    const onSave = async values => {
      if (lowersCounter(ledger, values)) {
        if (!(await confirmLowering())) {
          return CANCELLED;
        }
        // An undo could bring back a payment whose number is about to be issued again.
        clearToasts();
      }
      return runThunk(commitNextNumbers(values), {successMessage: ar.numbering.saved});
    };
    return {ledger, onSave};
  };
};
