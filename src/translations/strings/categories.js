import {counts} from '../counts';

export const categoriesStrings = {
  categories: {
    title: 'تصنيفات المصروفات',
    defaultNames: ['طباعة', 'نقل', 'رفع مساحي', 'فحص تربة', 'رسوم حكومية', 'استشاري إنشائي'],
    newTitle: 'تصنيف جديد',
    renameTitle: 'تعديل اسم التصنيف',
    name: 'اسم التصنيف',
    choose: 'اختر التصنيف',
    noneYet: 'لا تصنيفات بعد، أضف تصنيفًا',
    save: 'حفظ التصنيف',
    saved: 'حُفظ التصنيف',
    unused: 'غير مستخدم',
    deleteMessage: 'لا مصروفات مسجلة على هذا التصنيف.',
    delete: 'حذف التصنيف',
    deleteRefusal: expenseCount =>
      `عليه ${counts.expenses(expenseCount)}. انقل مصروفاته إلى تصنيف آخر أولًا.`,
    emptyTitle: 'لا تصنيفات',
    emptyMessage: 'التصنيفات تبيّن لك أين تذهب مصروفات المكتب.',
    addFirst: 'أضف تصنيفًا',
  },
};
