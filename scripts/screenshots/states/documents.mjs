import {CLIENT, EXTREME_PROJECT, PAYMENT, pressRow, scrollBy, typeText} from '../steps.mjs';

const STATEMENT = ['المزيد', 'كشف حساب'];
const SUPERVISION = ['المشاريع', 'إشراف عمارة القيروان'];
const CANCELLED = ['المشاريع', typeText('ابحث بالاسم أو الموقع', 'شاليه'), 'شاليه الثمامة'];
const EXTREME_CLIENT = ['العملاء', pressRow(/^شركة المشاريع المتحدة/)];

export const STATES = {
  receipt: ['sample', ...PAYMENT, 'إصدار سند قبض'],
  'receipt-pending': ['sample', ...SUPERVISION, 'شيك رقم 007330', 'إصدار سند قبض'],
  'receipt-bounced': ['sample', ...SUPERVISION, 'شيك رقم 007310', 'إصدار سند قبض'],
  'receipt-refund': ['sample', ...CANCELLED, pressRow(/^\W?ردّ مبلغ/), 'إصدار سند صرف'],
  'receipt-extreme': ['extreme', ...EXTREME_PROJECT, 'شيك رقم 000123456789', 'إصدار سند قبض'],
  statement: ['sample', ...CLIENT, 'كشف حساب'],
  'statement-project': ['quarter', 'المشاريع', 'فيلا الديار', ...STATEMENT],
  'statement-cheques': ['sample', ...SUPERVISION, ...STATEMENT],
  'statement-period': ['sample', ...CLIENT, 'كشف حساب', 'كل الأشهر', 'السنة الماضية', 'تطبيق'],
  'statement-end': ['sample', ...CLIENT, 'كشف حساب', scrollBy(2000)],
  'statement-credit': ['extreme', 'العملاء', 'Al Noor Holding Co.', 'كشف حساب'],
  'statement-extreme': ['extreme', ...EXTREME_PROJECT, ...STATEMENT],
  request: ['quarter', 'العملاء', 'شركة الديار', 'مطالبة مالية'],
  'request-extreme': ['extreme', ...EXTREME_CLIENT, 'مطالبة مالية', scrollBy(300)],
  // Undoing the delete settles the amount while the request is open.
  'request-nothing-due': [
    'sample',
    ...CANCELLED,
    'تحويل بنكي',
    'حذف الدفعة',
    'حذف الدفعة',
    'نورة العتيبي',
    'مطالبة مالية',
    'تراجع',
  ],
};
