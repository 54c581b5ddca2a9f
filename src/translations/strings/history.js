import {formatGenitiveExpenses} from '../counts';

export const historyStrings = {
  expenseHistory: {
    title: 'سجل المصروفات',
    total: count => `إجمالي ${formatGenitiveExpenses(count)}`,
    search: 'ابحث بالوصف أو المستفيد أو المبلغ',
    allCategories: 'كل التصنيفات',
    scopes: {office: 'مصروفات المكتب', projects: 'مصروفات المشاريع'},
    noMatchMessage: 'لا مصروفات تطابق البحث أو التصفية.',
    runningTotal: amount => `التراكمي ${amount}`,
    byCategory: 'حسب التصنيف',
  },

  paymentHistory: {
    title: 'سجل الدفعات',
    total: 'إجمالي المحصّل',
    periodTotal: 'المحصّل في الفترة',
    search: 'ابحث بالعميل أو رقم الشيك أو المبلغ',
    allMethods: 'كل الطرق',
    noMatchMessage: 'لا دفعات تطابق البحث أو التصفية.',
  },

  figureHistory: {
    projectTitle: 'صافي المشروع',
    emptyMessage: 'لا دفعة ولا مصروف يدخل في هذا الرقم.',
    grossAmount: amount => `من ${amount}`,
    netOfVat: 'المبالغ هنا بعد استبعاد الضريبة.',
  },
};
