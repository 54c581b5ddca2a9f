import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {
  selectExpenseHistory,
  selectFigureHistory,
  selectHasOfficeExpenses,
  selectPaymentHistory,
} from '~redux/selectors/history';

import {useCategory} from './useCategories';
import {useProject} from './useProjects';

/**
 * The query and the filters of a history, which start as `initialFilters`. A filter on a project
 * or a category that is then deleted no longer applies.
 */
export const useHistoryCriteria = (initialFilters = {}) => {
  const [selection, setSelection] = useState(initialFilters);
  const [query, setQuery] = useState('');
  const project = useProject(selection.projectId);
  const category = useCategory(selection.categoryId);
  const filters = useMemo(
    () => ({...selection, projectId: project?.id, categoryId: category?.id}),
    [category, project, selection],
  );

  return {
    filters,
    query,
    isFiltered: query !== '' || Object.values(filters).some(Boolean),
    setQuery,
    changeFilters: changes => setSelection(current => ({...current, ...changes})),
    clearCriteria: () => {
      setSelection({});
      setQuery('');
    },
  };
};

export const usePaymentHistory = ({filters, query}) =>
  useSelector(state => selectPaymentHistory(state, filters, query));

export const useExpenseHistory = ({filters, query}) =>
  useSelector(state => selectExpenseHistory(state, filters, query));

export const useFigureHistory = scope => useSelector(state => selectFigureHistory(state, scope));

export const useHasOfficeExpenses = () => useSelector(selectHasOfficeExpenses);
