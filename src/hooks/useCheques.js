import {savePayment} from '~domain/commands/records';
import {formatChequeStatusChange} from '~formatting/payments';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';
import {useMoneyFormatter} from './useCurrency';

/** Each action takes the cheque's payment, saves at once and offers undo. */
export const useChequeActions = () => {
  const {runCommand} = useCommands();
  const formatMoney = useMoneyFormatter();

  const saveStatus = (payment, chequeStatus) =>
    runCommand(
      savePayment,
      {id: payment.id, chequeStatus},
      {
        progressMessage: ar.common.saving,
        undoMessage: formatChequeStatusChange({...payment, chequeStatus}, formatMoney),
      },
    );

  return {
    markCleared: payment => saveStatus(payment, 'cleared'),
    markBounced: payment => saveStatus(payment, 'bounced'),
  };
};
