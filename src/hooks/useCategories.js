import {useSelector} from 'react-redux';

import {saveCategory} from '~domain/commands/categories';
import {selectCategoryOptions, selectCategoryUsage} from '~redux/selectors/expenses';
import {selectCategories, selectCategoriesById} from '~redux/selectors/records';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';

export const useCategories = () => useSelector(selectCategories);

export const useCategory = categoryId =>
  useSelector(state => selectCategoriesById(state).get(categoryId));

export const useCategoryUsage = () => useSelector(selectCategoryUsage);

export const useCategoryOptions = () => useSelector(selectCategoryOptions);

export const useCategoryActions = () => {
  const {saveRecord, confirmDelete, refuseDelete} = useCommands();
  return {
    saveCategory: fields => saveRecord(saveCategory, fields, {successMessage: ar.categories.saved}),
    deleteCategory: ({id, name, expenseCount}) =>
      expenseCount > 0
        ? refuseDelete(name, ar.categories.deleteRefusal(expenseCount))
        : confirmDelete('expenseCategories', id, {
            prompt: {
              title: ar.common.deleteTitle(name),
              message: ar.categories.deleteMessage,
              confirmLabel: ar.categories.delete,
            },
            undoMessage: ar.undo.deletedCategory(name),
          }),
  };
};
