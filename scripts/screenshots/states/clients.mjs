import {CLIENT, pressRow, scrollBy, typeText} from '../steps.mjs';

export const STATES = {
  clients: ['sample', 'العملاء'],
  'clients-empty': ['empty', 'العملاء'],
  'clients-no-match': ['sample', 'العملاء', typeText('ابحث باسم العميل أو هاتفه', 'خالد')],
  'clients-extreme': ['extreme', 'العملاء'],
  'clients-by-balance': ['sample', 'إجمالي المتبقي لدى العملاء'],
  'client-overdue': ['quarter', 'العملاء', 'شركة الديار'],
  'client-pending-cheque': ['sample', 'العملاء', 'سلطان القحطاني'],
  'client-form-duplicate': [
    'sample',
    'العملاء',
    'إضافة عميل',
    typeText('اسم العميل', 'نوره العتيبي'),
  ],
  client: ['sample', ...CLIENT],
  'client-payments': ['sample', ...CLIENT, scrollBy(700)],
  'client-no-projects': ['extreme', 'العملاء', 'هند الزهراني'],
  'client-extreme': ['extreme', 'العملاء', pressRow(/^شركة المشاريع.*العقود/)],
  'client-delete-refused': ['sample', ...CLIENT, 'حذف العميل'],
  'client-form-edit': ['sample', ...CLIENT, 'تعديل العميل'],
  'client-form-invalid': [
    'sample',
    'العملاء',
    'إضافة عميل',
    typeText('رقم الهاتف', 'جوال'),
    'حفظ العميل',
  ],
};
