import {savePayment} from '~domain/commands/records';
import {formatChequeStatusChange} from '~formatting/payments';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';
import {useMoneyFormatter} from './useCurrency';

/** Returns a function that saves the status of the cheque `payment` at once, and offers undo. */
export const useSaveChequeStatus = payment => {
  const {runCommand} = useCommands();
  const formatMoney = useMoneyFormatter();

  return chequeStatus =>
    runCommand(
      savePayment,
      {id: payment.id, chequeStatus},
      {
        progressMessage: ar.common.saving,
        undoMessage: formatChequeStatusChange({...payment, chequeStatus}, formatMoney),
      },
    );
};
