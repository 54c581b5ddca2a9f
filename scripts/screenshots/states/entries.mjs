import {
  EXTREME_PROJECT,
  HISTORY,
  PAYMENT,
  pressWithDelayedTask,
  PROJECT,
  scrollBy,
  typeText,
} from '../steps.mjs';

const STAGED_PROJECT = ['المشاريع', 'فيلا الديار'];
const MONTHLY_PROJECT = ['المشاريع', 'إشراف عمارة الملقا'];
const CANCELLED_PROJECT = ['المشاريع', 'استراحة العمارية'];
const VAT_SETTINGS = ['الإعدادات', 'ضريبة القيمة المضافة'];
const VAT_PROJECTS = [...VAT_SETTINGS, 'المكتب مسجَّل في الضريبة', 'تطبيقها على مشاريع قائمة'];

const chooseCheque = driver => driver.choose('طريقة الدفع', 'شيك');

export const STATES = {
  'payment-form-overpayment': [
    'sample',
    ...PROJECT,
    'إضافة دفعة',
    typeText('المبلغ', '50000'),
    chooseCheque,
    typeText('رقم الشيك', '5522'),
  ],
  'payment-form-invalid': ['sample', 'إضافة دفعة', 'حفظ الدفعة'],
  'payment-form-edit': ['sample', ...PAYMENT],
  'payment-form-saving': ['sample', ...PAYMENT, pressWithDelayedTask('حفظ الدفعة')],
  'payment-form-discard': ['sample', ...PAYMENT, typeText('المبلغ', '500'), 'رجوع'],
  'payment-form-save-failed': ['storage-full', ...PAYMENT, typeText('المبلغ', '500'), 'حفظ الدفعة'],
  'payment-form-project-list': ['large', 'إضافة دفعة', 'المشروع'],
  'payment-form-project-list-scrolled': ['large', 'إضافة دفعة', 'المشروع', scrollBy(2000)],
  'payment-form-no-project': ['empty', 'إجمالي المحصّل', 'إضافة دفعة'],
  'payment-saved': ['sample', ...PROJECT, 'إضافة دفعة', typeText('المبلغ', '5000'), 'حفظ الدفعة'],
  'payment-form-chips': [
    'quarter',
    ...STAGED_PROJECT,
    'إضافة دفعة',
    'اعتماد الفكرة',
    chooseCheque,
    'تحت التحصيل',
  ],
  'payment-form-extreme': [
    'extreme',
    ...EXTREME_PROJECT,
    'إضافة دفعة',
    typeText('المبلغ', '999999999.99'),
  ],
  'payment-form-long-note': [
    'sample',
    ...PAYMENT,
    typeText('ملاحظة', 'دفعة رخصة البناء بعد اعتماد المخططات من الأمانة، '.repeat(3)),
    scrollBy(600),
  ],
  'payment-form-pending-cheque': ['quarter', ...MONTHLY_PROJECT, 'شيك رقم 005530', scrollBy(600)],
  'payment-form-vat-share': [
    'quarter',
    ...STAGED_PROJECT,
    'إضافة دفعة',
    'كل المستحق',
    'تعديل الضريبة',
  ],
  'payment-rows-cheques': ['quarter', ...MONTHLY_PROJECT, scrollBy(900)],
  'payment-rows-refund': ['quarter', ...CANCELLED_PROJECT, scrollBy(900)],
  'refund-form-above-paid': [
    'quarter',
    ...CANCELLED_PROJECT,
    'المزيد',
    'ردّ مبلغ',
    typeText('المبلغ', '10000'),
    'حفظ المبلغ المردود',
  ],
  'refund-form-edit': ['quarter', ...CANCELLED_PROJECT, 'ردّ مبلغ'],
  'expense-rows': ['quarter', ...STAGED_PROJECT, 'المصروفات (2)', scrollBy(900)],
  'expense-form-tax-invoice': [
    'quarter',
    ...STAGED_PROJECT,
    'إضافة مصروف',
    typeText('المبلغ', '11500'),
    'استشاري إنشائي',
    'فاتورة ضريبية',
    scrollBy(600),
  ],
  'expense-form-office-edit': ['quarter', ...HISTORY, 'رواتب', scrollBy(600)],
  'expense-form-invalid': [
    'sample',
    ...PROJECT,
    'إضافة مصروف',
    'طباعة',
    typeText('المبلغ', '0'),
    'حفظ المصروف',
  ],
  'expense-form-no-project': ['empty', ...HISTORY, 'إضافة مصروف'],
  'expense-form-new-category': [
    'sample',
    'إضافة مصروف',
    'تصنيف جديد',
    typeText('اسم التصنيف', 'طباعه'),
    'حفظ التصنيف',
  ],

  'settings-categories': ['sample', 'الإعدادات', 'تصنيفات المصروفات'],
  'settings-category-icon': ['sample', 'الإعدادات', 'تصنيفات المصروفات', 'تعديل التصنيف'],

  'vat-off': ['sample', ...VAT_SETTINGS],
  'vat-on': ['quarter', ...VAT_SETTINGS],
  'vat-choose-projects': ['sample', ...VAT_PROJECTS, 'فيلا حي الياسمين'],
  'vat-choose-projects-end': ['sample', ...VAT_PROJECTS, scrollBy(1200)],
  'vat-invalid': ['quarter', ...VAT_SETTINGS, typeText('نسبة الضريبة', '150'), 'حفظ'],
  'vat-apply': ['sample', ...VAT_PROJECTS, 'تحديد الكل', 'تم'],
};
