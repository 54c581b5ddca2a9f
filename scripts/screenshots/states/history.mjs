import {HISTORY} from '../steps.mjs';

export const STATES = {
  history: ['sample', ...HISTORY],
  'history-filtered': [
    'sample',
    ...HISTORY,
    'كل التصنيفات',
    'طباعة',
    'كل الأشهر',
    'السنة الماضية',
    'تطبيق',
  ],
  'history-category-sheet': ['sample', ...HISTORY, 'كل التصنيفات'],
  'history-period-sheet': ['sample', ...HISTORY, 'كل الأشهر', 'السنة الماضية'],
  'history-no-match': ['sample', ...HISTORY, 'كل التصنيفات', 'ضيافة'],
  'history-empty': ['empty', ...HISTORY],
  'history-large': ['large', ...HISTORY, 'عرض الكل'],
  'history-extreme': ['extreme', ...HISTORY],
};
