import {EXTREME_PROJECT, PROJECT, scroll, type} from '../steps.mjs';

export const STATES = {
  projects: ['sample', 'المشاريع'],
  'projects-by-status': ['sample', 'متوقف'],
  'projects-empty': ['empty', 'المشاريع'],
  'projects-no-match': ['sample', 'المشاريع', type('ابحث بالمشروع أو العميل أو الموقع', 'جدة')],
  'projects-one-row': ['sample', 'المشاريع', type('ابحث بالمشروع أو العميل أو الموقع', 'استراحه')],
  'projects-large': ['large', 'المشاريع'],
  'projects-extreme': ['extreme', 'المشاريع'],
  project: ['sample', ...PROJECT],
  'project-expenses': ['sample', ...PROJECT, 'المصروفات (5)', scroll(400)],
  'project-paused-notes': ['sample', 'متوقف', 'عمارة سكنية بحي الملقا'],
  'project-over-collected': ['sample', 'مكتمل', 'استراحة العمارية'],
  'project-no-entries': ['extreme', 'المشاريع', 'مشروع بلا حركات'],
  'project-extreme': ['extreme', ...EXTREME_PROJECT],
  'project-latin': ['extreme', 'المشاريع', 'Al Noor Tower (B)'],
  'project-status-sheet': ['sample', ...PROJECT, 'تغيير الحالة', 'مكتمل'],
  'project-delete': ['sample', ...PROJECT, 'المزيد', 'حذف المشروع'],
  'project-delete-extreme': ['extreme', ...EXTREME_PROJECT, 'المزيد', 'حذف المشروع'],
  'project-deleted-undo': ['sample', ...PROJECT, 'المزيد', 'حذف المشروع', 'حذف المشروع'],

  'project-form-new': ['empty', 'أضف أول مشروع'],
  'project-form-invalid': ['sample', 'إضافة مشروع', 'حفظ المشروع'],
  'project-form-new-client': ['sample', 'إضافة مشروع', 'عميل جديد'],
  'project-form-edit': ['sample', ...PROJECT, 'تعديل المشروع', scroll(600)],
  'project-form-complete-offer': ['sample', ...PROJECT, 'تعديل المشروع', 'مكتمل'],
  'project-form-extreme': ['extreme', ...EXTREME_PROJECT, 'تعديل المشروع'],
};
