import {CLIENT, EXTREME_PROJECT, PROJECT, scrollBy, typeText} from '../steps.mjs';

const SCHEDULED_PROJECT = ['المشاريع', 'فيلا الديار'];
const MENU = [...PROJECT, 'المزيد'];

const dragProgressToEnd = async ({page}) => {
  const slider = page.getByRole('slider');
  await slider.hover();
  const {x, y, height} = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, {steps: 8});
  await page.mouse.up();
};

export const STATES = {
  projects: ['sample', 'المشاريع'],
  'projects-by-status': ['sample', 'متوقف'],
  'projects-empty': ['empty', 'المشاريع'],
  'projects-no-match': ['sample', 'المشاريع', typeText('ابحث بالاسم أو الموقع', 'جدة')],
  'projects-one-row': ['sample', 'المشاريع', typeText('ابحث بالاسم أو الموقع', 'استراحه')],
  'projects-large': ['large', 'المشاريع'],
  'projects-extreme': ['extreme', 'المشاريع'],
  'projects-sort-sheet': ['sample', 'المشاريع', 'الترتيب'],
  'projects-by-overdue': ['quarter', 'المشاريع', 'الترتيب', 'المتأخر الأكبر أولًا'],
  project: ['sample', ...PROJECT],
  'project-expenses': ['sample', ...PROJECT, 'المصروفات (5)', scrollBy(400)],
  'project-paused-notes': ['sample', 'متوقف', 'عمارة سكنية بحي الملقا'],
  'project-over-collected': ['sample', 'مكتمل', 'استراحة العمارية'],
  'project-no-entries': ['extreme', 'المشاريع', 'مشروع بلا حركات'],
  'project-extreme': ['extreme', ...EXTREME_PROJECT],
  'project-latin': ['extreme', 'المشاريع', 'Al Noor Tower (B)'],
  'project-late': ['quarter', ...SCHEDULED_PROJECT, 'العقد'],
  'project-contract': ['quarter', ...SCHEDULED_PROJECT, 'العقد', scrollBy(1000)],
  'project-contract-extreme': ['extreme', ...EXTREME_PROJECT, 'العقد', scrollBy(3000)],
  'project-menu': ['quarter', ...SCHEDULED_PROJECT, 'المزيد'],
  'project-progress-sheet': ['sample', ...PROJECT, 'تغيير نسبة الإنجاز'],
  'project-progress-dragged': ['sample', ...PROJECT, dragProgressToEnd],
  'project-created': [
    'sample',
    ...CLIENT,
    'إضافة مشروع',
    typeText('اسم المشروع', 'ملحق الضيافة'),
    typeText('قيمة العقد', '60000'),
    'حفظ المشروع',
  ],
  'project-status-sheet': ['sample', ...PROJECT, 'تغيير الحالة', 'مكتمل'],
  'project-delete': ['sample', ...PROJECT, 'المزيد', 'حذف المشروع'],
  'project-delete-extreme': ['extreme', ...EXTREME_PROJECT, 'المزيد', 'حذف المشروع'],
  'project-deleted-undo': ['sample', ...PROJECT, 'المزيد', 'حذف المشروع', 'حذف المشروع'],

  'project-form-new': ['empty', 'أضف أول مشروع'],
  'project-form-invalid': ['sample', 'إضافة مشروع', 'حفظ المشروع'],
  'project-form-new-client': ['sample', 'إضافة مشروع', 'عميل جديد'],
  'project-form-edit': ['sample', ...PROJECT, 'تعديل المشروع', scrollBy(600)],
  'project-form-complete-offer': ['sample', ...PROJECT, 'تعديل المشروع', 'مكتمل'],
  'project-form-extreme': ['extreme', ...EXTREME_PROJECT, 'تعديل المشروع'],
  'project-form-vat': [
    'quarter',
    'إضافة مشروع',
    typeText('اسم المشروع', 'فيلا الديار'),
    typeText('قيمة العقد', '120000'),
    'قبل الضريبة',
    typeText('المدفوع سابقًا', '23000'),
    scrollBy(200),
  ],
  'project-form-duplicate': ['quarter', 'إضافة مشروع', typeText('اسم المشروع', 'فيلا الديار')],
  'project-form-over-collected': [
    'sample',
    ...PROJECT,
    'تعديل المشروع',
    typeText('قيمة العقد', '1000'),
  ],
  'project-form-change-offer': [
    'sample',
    ...PROJECT,
    'تعديل المشروع',
    typeText('قيمة العقد', '150000'),
    'حفظ المشروع',
  ],

  'adjustment-form-addition': [
    'quarter',
    ...SCHEDULED_PROJECT,
    'المزيد',
    'أعمال إضافية',
    typeText('المبلغ شاملًا الضريبة', '11500'),
  ],
  'adjustment-form-instalment-offer': [
    'quarter',
    ...SCHEDULED_PROJECT,
    'المزيد',
    'أعمال إضافية',
    typeText('المبلغ شاملًا الضريبة', '11500'),
    'حفظ التعديل',
  ],
  'adjustment-form-cancellation': ['sample', ...MENU, 'إلغاء المتبقي'],
  'adjustment-form-below-zero': [
    'sample',
    ...MENU,
    'خصم',
    typeText('المبلغ', '900000'),
    'حفظ التعديل',
  ],
  'adjustment-form-refund-offer': [
    'sample',
    ...MENU,
    'إلغاء المتبقي',
    typeText('المبلغ', '100000'),
    'حفظ التعديل',
  ],
  'adjustment-form-edit': ['quarter', ...SCHEDULED_PROJECT, 'العقد', 'أعمال إضافية'],
};
