import {useOverlays} from '~contexts/app';
import {deleteContractChange, saveContractChange} from '~domain/commands/projects';
import {calculateAdditionRowAmount, dropsBelowZero, getContractChange} from '~domain/contract';
import {MAX_INSTALMENT_NAME_LENGTH} from '~domain/schemas/records';
import {cleanLine} from '~domain/text';
import {ar} from '~translations/ar';

import {CANCELLED, useCommands} from './useCommands';
import {useMoneyFormatter} from './useCurrency';

const getInstalmentName = ({note}) => {
  const name = cleanLine(note ?? '');
  return name !== '' && name.length <= MAX_INSTALMENT_NAME_LENGTH ? name : ar.entryTypes.addition;
};

/** Saves and deletes the contract changes of `account`. */
export const useAdjustmentActions = account => {
  const {saveRecord, confirmDeleteCommand, refuseDelete} = useCommands();
  const {showDialog} = useOverlays();
  const formatMoney = useMoneyFormatter();

  // The row is saved with its addition, so that one undo reverts both.
  const offerInstalment = async addition => {
    const instalment = {
      name: getInstalmentName(addition),
      amount: calculateAdditionRowAmount(account, addition),
    };
    const isAccepted =
      instalment.amount > 0 &&
      (await showDialog({
        variant: 'question',
        title: ar.contract.instalmentTitle,
        message: ar.contract.instalmentMessage(instalment.name, formatMoney(instalment.amount)),
        confirmLabel: ar.contract.instalmentAccept,
        cancelLabel: ar.contract.instalmentDecline,
      }));
    return isAccepted ? instalment : undefined;
  };

  return {
    saveAdjustment: async fields => {
      const isNewAddition = !fields.id && fields.type === 'addition';
      const instalment = isNewAddition ? await offerInstalment(fields) : undefined;
      return saveRecord(
        saveContractChange,
        {...fields, projectId: account.project.id, instalment},
        {undoMessage: ar.contract.saved(ar.entryTypes[fields.type], formatMoney(fields.amount))},
      );
    },

    deleteAdjustment: async adjustment => {
      const name = ar.entryTypes[adjustment.type];
      const {contractValue} = account.totals;
      const change = -getContractChange(adjustment);
      if (dropsBelowZero(contractValue, change)) {
        await refuseDelete(name, ar.contract.deleteRefusal);
        return CANCELLED;
      }
      return confirmDeleteCommand(deleteContractChange, adjustment, {
        prompt: {
          title: ar.common.deleteTitle(name),
          message: ar.contract.deleteMessage(formatMoney(contractValue + change)),
          confirmLabel: ar.contract.delete,
        },
        undoMessage: ar.contract.deleted(name, formatMoney(adjustment.amount)),
      });
    },
  };
};
