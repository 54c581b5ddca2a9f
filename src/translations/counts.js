import {createCountFormatter} from './plural';

const EXPENSE_FORMS = {
  zero: 'لا مصروفات',
  one: 'مصروف واحد',
  two: 'مصروفان',
  few: 'مصروفات',
  many: 'مصروفًا',
  other: 'مصروف',
};

export const counts = {
  projects: createCountFormatter({
    zero: 'لا مشاريع',
    one: 'مشروع واحد',
    two: 'مشروعان',
    few: 'مشاريع',
    many: 'مشروعًا',
    other: 'مشروع',
  }),
  clients: createCountFormatter({
    zero: 'لا عملاء',
    one: 'عميل واحد',
    two: 'عميلان',
    few: 'عملاء',
    many: 'عميلًا',
    other: 'عميل',
  }),
  payments: createCountFormatter({
    zero: 'لا دفعات',
    one: 'دفعة واحدة',
    two: 'دفعتان',
    few: 'دفعات',
    many: 'دفعة',
    other: 'دفعة',
  }),
  expenses: createCountFormatter(EXPENSE_FORMS),
};

export const formatGenitiveExpenses = createCountFormatter({
  ...EXPENSE_FORMS,
  zero: 'المصروفات',
  two: 'مصروفين',
});
export const formatGenitiveDays = createCountFormatter({
  one: 'يوم',
  two: 'يومين',
  few: 'أيام',
  many: 'يومًا',
  other: 'يوم',
});
export const formatGenitiveSeconds = createCountFormatter({
  one: 'ثانية',
  two: 'ثانيتين',
  few: 'ثوانٍ',
  many: 'ثانية',
});
export const formatCharacters = createCountFormatter({few: 'أحرف', many: 'حرفًا', other: 'حرف'});
