import {scrollBy, typeText} from '../steps.mjs';

export const STATES = {
  dashboard: ['sample'],
  'dashboard-chart': ['sample', 'الشهر السابق', scrollBy(200)],
  'dashboard-latest': ['sample', scrollBy(900)],
  'dashboard-end': ['sample', scrollBy(2000)],
  'dashboard-empty': ['empty'],
  'dashboard-office-expense': [
    'empty',
    'تسجيل مصروف للمكتب',
    typeText('المبلغ', '4000'),
    driver => driver.choose('التصنيف', 'إيجار'),
    'حفظ المصروف',
    scrollBy(900),
  ],
  'dashboard-over-collected': [
    'quarter',
    'العملاء',
    'نورة العتيبي',
    'إضافة دفعة',
    typeText('المبلغ', '5000'),
    'حفظ الدفعة',
    'الرئيسية',
  ],
  'dashboard-backup-reminder': ['backup-due'],
  'dashboard-extreme': ['extreme'],
  'dashboard-extreme-latest': ['extreme', scrollBy(1100)],
  'dashboard-quarter': ['quarter'],
};
