import {saveExpense} from '~domain/commands/records';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';
import {useMoneyFormatter} from './useCurrency';

export const useExpenseActions = () => {
  const {saveRecord, confirmDelete} = useCommands();
  const formatMoney = useMoneyFormatter();
  return {
    saveExpense: fields => saveRecord(saveExpense, fields, {successMessage: ar.expenses.saved}),
    deleteExpense: ({id, amount}) =>
      confirmDelete('expenses', id, {
        prompt: {
          title: ar.expenses.deleteTitle,
          message: ar.expenses.deleteMessage(formatMoney(amount)),
          confirmLabel: ar.expenses.delete,
        },
        undoMessage: ar.undo.deletedExpense(formatMoney(amount)),
      }),
  };
};
