import {scrollBy} from '../steps.mjs';

const REPORTS = ['التقارير'];
const choosePeriod = (...names) => [...REPORTS, 'فترة أخرى', ...names, 'تطبيق'];
const QUARTER = ['quarter', ...REPORTS, 'الربع الماضي'];
const ALL_MONTHS = choosePeriod('كل الأشهر');

export const STATES = {
  reports: QUARTER,
  'reports-end': [...QUARTER, scrollBy(2000)],
  'reports-export': [...QUARTER, 'تصدير'],
  'reports-period-sheet': [...QUARTER, 'فترة أخرى'],
  'reports-projects': [...QUARTER, 'عرض الكل'],
  'reports-project-entries': [...QUARTER, 'فيلا الديار'],
  'reports-vat-entries': [...QUARTER, 'صافي الضريبة'],
  'reports-empty': ['quarter', ...REPORTS],
  'reports-loss-refundable': ['quarter', ...choosePeriod('السنة السابقة', 'نوفمبر 2026')],
  'reports-no-vat': ['sample', ...choosePeriod('السنة الماضية')],
  'reports-year-end': ['sample', ...choosePeriod('السنة الماضية'), scrollBy(2000)],
  'reports-years-end': ['large', ...ALL_MONTHS, scrollBy(2000)],
  'reports-extreme': ['extreme', ...ALL_MONTHS],
  'reports-extreme-projects': ['extreme', ...ALL_MONTHS, 'عرض الكل'],
};
