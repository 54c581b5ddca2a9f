import {scroll, type} from '../steps.mjs';

export const STATES = {
  dashboard: ['sample'],
  'dashboard-chart': ['sample', 'الشهر السابق', scroll(200)],
  'dashboard-latest': ['sample', scroll(900)],
  'dashboard-end': ['sample', scroll(2000)],
  'dashboard-empty': ['empty'],
  'dashboard-office-expense': [
    'empty',
    'تسجيل مصروف للمكتب',
    type('المبلغ', '4000'),
    driver => driver.choose('التصنيف', 'إيجار'),
    'حفظ المصروف',
    scroll(900),
  ],
  'dashboard-over-collected': [
    'quarter',
    'العملاء',
    'نورة العتيبي',
    'إضافة دفعة',
    type('المبلغ', '5000'),
    'حفظ الدفعة',
    'الرئيسية',
  ],
  'dashboard-backup-reminder': ['backup-due'],
  'dashboard-extreme': ['extreme'],
  'dashboard-extreme-latest': ['extreme', scroll(1100)],
  'dashboard-quarter': ['quarter'],
};
