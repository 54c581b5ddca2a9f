import {HISTORY, openKeyboard, pauseBefore, PAYMENT, PROJECT, type} from '../steps.mjs';

export const STATES = {
  'payment-form-overpayment': [
    'sample',
    ...PROJECT,
    'إضافة دفعة',
    type('المبلغ', '50000'),
    driver => driver.choose('طريقة الدفع', 'شيك'),
    type('رقم الشيك', '5522'),
  ],
  'payment-form-keyboard': ['sample', ...PROJECT, 'إضافة دفعة', openKeyboard],
  'payment-form-edit': ['sample', ...PAYMENT],
  'payment-form-saving': ['sample', ...PAYMENT, pauseBefore('حفظ الدفعة')],
  'payment-form-discard': ['sample', ...PAYMENT, type('المبلغ', '500'), 'رجوع'],
  'payment-form-save-failed': ['storage-full', ...PAYMENT, type('المبلغ', '500'), 'حفظ الدفعة'],
  'payment-form-project-list': ['large', 'إضافة دفعة', 'المشروع'],
  'payment-saved': ['sample', ...PROJECT, 'إضافة دفعة', type('المبلغ', '5000'), 'حفظ الدفعة'],
  'expense-form-invalid': [
    'sample',
    ...PROJECT,
    'إضافة مصروف',
    'طباعة',
    type('المبلغ', '0'),
    'حفظ المصروف',
  ],
  'expense-form-no-project': ['empty', ...HISTORY, 'إضافة مصروف'],
  'expense-form-new-category': [
    'sample',
    'إضافة مصروف',
    'تصنيف جديد',
    type('اسم التصنيف', 'طباعه'),
    'حفظ التصنيف',
  ],

  'settings-categories': ['sample', 'الإعدادات', 'تصنيفات المصروفات'],
};
