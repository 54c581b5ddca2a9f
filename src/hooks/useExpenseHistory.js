import {startTransition, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectExpenseHistory} from '~redux/selectors/history';

import {useCategory} from './useCategories';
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
