import {startTransition, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {deleteExpense, saveExpense} from '~domain/commands/entries';
import {selectExpenseHistory} from '~redux/selectors/expenses';
import {ar} from '~translations/ar';

import {useCategory} from './useCategories';
import {useCommands} from './useCommands';
import {useMoneyFormatter} from './useCurrency';
import {useProject} from './useProjects';

/** A filter on a project or a category that is then deleted no longer applies. */
export const useExpenseFilters = () => {
  const [selection, setSelection] = useState({});
  const project = useProject(selection.projectId);
  const category = useCategory(selection.categoryId);
  // A transition lets the filter's sheet start closing before the history is rebuilt.
  const updateSelection = update => startTransition(() => setSelection(update));

  return {
    filters: {project, category, monthRange: selection.monthRange},
    changeFilters: changes => updateSelection(current => ({...current, ...changes})),
    clearFilters: () => updateSelection({}),
  };
};

export const useExpenseHistory = ({project, category, monthRange}) => {
  const filterIds = useMemo(
    () => ({projectId: project?.id, categoryId: category?.id, monthRange}),
    [category, monthRange, project],
  );
  return useSelector(state => selectExpenseHistory(state, filterIds));
};

export const useExpenseActions = () => {
  const {saveRecord, deleteRecord} = useCommands();
  const formatMoney = useMoneyFormatter();
  return {
    saveExpense: fields => saveRecord(saveExpense, fields, ar.expenses.saved),
    deleteExpense: ({id, amount}) =>
      deleteRecord(deleteExpense, id, {
        prompt: {
          title: ar.expenses.deleteTitle,
          message: ar.expenses.deleteMessage(formatMoney(amount)),
          confirmLabel: ar.expenses.delete,
        },
        message: ar.expenses.deleted,
      }),
  };
};
