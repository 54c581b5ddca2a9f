export const STATES = {
  'settings-csv': ['sample', 'الإعدادات', 'تصدير للمحاسب'],
};
