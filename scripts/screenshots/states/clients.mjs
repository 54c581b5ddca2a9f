import {CLIENT, pressRow, scroll, type} from '../steps.mjs';

export const STATES = {
  clients: ['sample', 'العملاء'],
  'clients-empty': ['empty', 'العملاء'],
  'clients-no-match': ['sample', 'العملاء', type('ابحث باسم العميل أو هاتفه', 'خالد')],
  'clients-extreme': ['extreme', 'العملاء'],
  client: ['sample', ...CLIENT],
  'client-payments': ['sample', ...CLIENT, scroll(700)],
  'client-no-projects': ['extreme', 'العملاء', 'هند الزهراني'],
  'client-extreme': ['extreme', 'العملاء', pressRow(/^شركة المشاريع.*العقود/)],
  'client-delete-refused': ['sample', ...CLIENT, 'حذف العميل'],
  'client-form-edit': ['sample', ...CLIENT, 'تعديل العميل'],
  'client-form-invalid': [
    'sample',
    'العملاء',
    'إضافة عميل',
    type('رقم الهاتف', 'جوال'),
    'حفظ العميل',
  ],
};
