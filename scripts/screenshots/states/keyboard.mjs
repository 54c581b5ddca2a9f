import {openKeyboard, PROJECT, typeText} from '../steps.mjs';

export const STATES = {
  'payment-form-keyboard': ['sample', ...PROJECT, 'إضافة دفعة', openKeyboard],
  'payment-form-project-list-keyboard': ['large', 'إضافة دفعة', 'المشروع', openKeyboard],
  'expense-form-keyboard': ['sample', ...PROJECT, 'إضافة مصروف', openKeyboard],
  'expense-form-new-category-keyboard': ['sample', 'إضافة مصروف', 'تصنيف جديد', openKeyboard],
  'project-form-keyboard': ['sample', 'إضافة مشروع', openKeyboard],
  'project-form-new-client-keyboard': ['sample', 'إضافة مشروع', 'عميل جديد', openKeyboard],
  'adjustment-form-keyboard': [
    'sample',
    ...PROJECT,
    'المزيد',
    'خصم',
    typeText('المبلغ', '5000'),
    openKeyboard,
  ],
};
