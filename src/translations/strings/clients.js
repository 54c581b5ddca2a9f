import {counts} from '../counts';

export const clientsStrings = {
  clients: {
    add: 'إضافة عميل',
    addFirst: 'أضف أول عميل',
    emptyTitle: 'لا عملاء بعد',
    emptyMessage: 'أضف عميلك، ثم سجّل مشاريعه وتابع رصيده.',
    search: 'ابحث باسم العميل أو هاتفه',
    newTitle: 'عميل جديد',
    edit: 'تعديل العميل',
    name: 'اسم العميل',
    namePlaceholder: 'اسم الشخص أو الجهة',
    choose: 'اختر العميل',
    noneYet: 'لا عملاء بعد، أضف عميلًا',
    save: 'حفظ العميل',
    saved: 'حُفظ العميل',
    call: 'اتصال',
    remaining: 'المتبقي لدى العميل',
    duplicateName: 'يوجد عميل بهذا الاسم. إن كان هذا غيرَه فأضف هاتفه لتميّز بينهما.',
    renameTitle: 'تغيير اسم العميل؟',
    sortByName: 'بالاسم',
    projects: 'المشاريع',
    payments: 'الدفعات حسب المشروع',
    noProjectsTitle: 'لا مشاريع لهذا العميل',
    noProjectsMessage: 'أضف مشروعه لتبدأ تسجيل دفعاته.',
    delete: 'حذف العميل',
    deleteMessage: 'لا مشاريع مسجلة لهذا العميل.',
    deleteRefusal: projectCount =>
      `للعميل ${counts.projects(projectCount)}. احذف مشاريعه أو انقلها إلى عميل آخر أولًا.`,
    // The words that an avatar's initial skips.
    namePrefixPattern: /^((شركة|مكتب|مؤسسة|مجموعة|جمعية|مدارس|م\.|د\.) )?(ال(?=..))?/,
  },
};
