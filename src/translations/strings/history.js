import {formatGenitiveExpenses} from '../counts';

export const historyStrings = {
  history: {
    title: 'سجل المصروفات',
    total: count => `إجمالي ${formatGenitiveExpenses(count)}`,
    allProjects: 'كل المشاريع',
    allCategories: 'كل التصنيفات',
    clearFilters: 'مسح التصفية',
    noMatchMessage: 'لا مصروفات تطابق التصفية المختارة.',
    runningTotal: amount => `التراكمي ${amount}`,
    byCategory: 'حسب التصنيف',
  },
};
