import {getExpenseType, isOfficeExpense} from '~domain/account';
import {saveExpense} from '~domain/commands/records';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';
import {useMoneyFormatter} from './useCurrency';

const getDeleteEffect = expense =>
  ar.entries.deleteEffects[isOfficeExpense(expense) ? 'office_expense' : getExpenseType(expense)];

export const useExpenseActions = () => {
  const {saveRecord, confirmDelete} = useCommands();
  const formatMoney = useMoneyFormatter();
  return {
    saveExpense: fields => saveRecord(saveExpense, fields, {successMessage: ar.expenses.saved}),
    deleteExpense: expense =>
      confirmDelete('expenses', expense.id, {
        prompt: {
          title: ar.expenses.deleteTitle,
          message: getDeleteEffect(expense)(formatMoney(expense.amount)),
          confirmLabel: ar.expenses.delete,
        },
        undoMessage: ar.undo.deletedExpense(formatMoney(expense.amount)),
      }),
  };
};
