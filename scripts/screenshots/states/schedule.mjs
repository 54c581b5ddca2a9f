import {EXTREME_PROJECT, PROJECT, scrollBy, typeText} from '../steps.mjs';

const NEW_SCHEDULE = [...PROJECT, 'العقد', 'إضافة جدول دفعات'];

const openContract = projectName => ['المشاريع', projectName, 'العقد', scrollBy(396)];

export const STATES = {
  'schedule-none': ['sample', ...openContract('فيلا حي الياسمين')],
  'schedule-stages': ['sample', ...NEW_SCHEDULE],
  'schedule-monthly': ['sample', ...NEW_SCHEDULE, 'إشراف شهري'],
  'schedule-custom': ['sample', ...NEW_SCHEDULE, 'مخصص'],
  'schedule-row': ['sample', ...NEW_SCHEDULE, 'دفعة مقدمة'],
  'schedule-short': ['sample', ...NEW_SCHEDULE, 'ترتيب وحذف', 'حذف من الجدول، رخصة البناء'],
  'schedule-above': ['sample', ...NEW_SCHEDULE, 'إشراف شهري', typeText('المبلغ الشهري', '11000')],
  'schedule-extreme': ['extreme', ...EXTREME_PROJECT, 'العقد', 'تعديل'],
  'timeline-stages': ['quarter', ...openContract('فيلا الديار')],
  'timeline-delivered': ['quarter', ...openContract('فيلا الديار'), 'سجّل التسليم، رخصة البناء'],
  'timeline-monthly': ['quarter', ...openContract('إشراف عمارة الملقا')],
  'timeline-part-paid': [
    'quarter',
    'المشاريع',
    'فيلا الديار',
    'إضافة دفعة',
    typeText('المبلغ', '50000'),
    'حفظ الدفعة',
    'العقد',
    scrollBy(420),
  ],
  'timeline-late-part-paid': ['sample', ...openContract('مجمع النخيل التجاري')],
  'timeline-cancelled': ['sample', ...openContract('شاليه الثمامة')],
  'timeline-extreme': ['extreme', ...EXTREME_PROJECT, 'العقد', scrollBy(560)],
};
