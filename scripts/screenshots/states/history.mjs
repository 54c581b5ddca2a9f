import {HISTORY, scrollBy, typeText} from '../steps.mjs';

const PAYMENTS = ['إجمالي المحصّل'];
const searchPayments = query => typeText('ابحث بالعميل أو رقم الشيك أو المبلغ', query);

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
  'history-scrolled': ['large', ...HISTORY, scrollBy(3000)],
  'history-extreme': ['extreme', ...HISTORY],
  'history-office': ['quarter', ...HISTORY, 'كل المشاريع', 'مصروفات المكتب'],
  'payment-history': ['quarter', ...PAYMENTS],
  'payment-history-period': ['quarter', 'التقارير', 'الربع الماضي', 'المحصّل'],
  'payment-history-empty': ['empty', ...PAYMENTS],
  'payment-history-search': ['quarter', ...PAYMENTS, searchPayments('5,750')],
  'payment-history-no-match': ['quarter', ...PAYMENTS, searchPayments('خرسانة')],
  'payment-history-extreme': ['extreme', ...PAYMENTS],
};
