import {counts} from '../counts';

export const projectsStrings = {
  projects: {
    add: 'إضافة مشروع',
    addFirst: 'أضف أول مشروع',
    emptyTitle: 'لا توجد مشاريع بعد',
    emptyMessage: 'سجّل مشروعك وقيمة عقده، ثم تابع دفعاته ومصروفاته من هنا.',
    search: 'ابحث باسم المشروع أو موقعه',
    noMatchMessage: 'لا مشاريع تطابق البحث أو الحالة المختارة.',
    all: 'الكل',
    newTitle: 'مشروع جديد',
    edit: 'تعديل المشروع',
    name: 'اسم المشروع',
    namePlaceholder: 'مثال: فيلا حي الياسمين',
    locationPlaceholder: 'المدينة والحي',
    choose: 'اختر المشروع',
    increaseProgress: 'زيادة نسبة الإنجاز',
    decreaseProgress: 'إنقاص نسبة الإنجاز',
    save: 'حفظ المشروع',
    saved: 'حُفظ المشروع',
    remainingOfContract: contractValue => `المتبقي من عقد قيمته ${contractValue}`,
    overCollectedOfContract: contractValue => `تحصيل زائد على عقد قيمته ${contractValue}`,
    statusTitle: 'حالة المشروع',
    changeStatus: status => `تغيير الحالة، ${status}`,
    statusSaved: 'تغيّرت حالة المشروع',
    raiseProgress: (from, to) => `رفع نسبة الإنجاز من ${from} إلى ${to}`,
    completeTitle: 'اكتمل المشروع؟',
    completeAccept: 'رفع النسبة',
    completeDecline: 'إبقاؤها',
    paymentsTab: count => `الدفعات (${count})`,
    expensesTab: count => `المصروفات (${count})`,
    delete: 'حذف المشروع',
    deleteMessage: (paymentCount, expenseCount) => {
      const parts = [
        paymentCount > 0 && counts.payments(paymentCount),
        expenseCount > 0 && counts.expenses(expenseCount),
      ].filter(Boolean);
      return parts.length > 0
        ? `${paymentCount > 0 ? 'ستُحذف' : 'سيُحذف'} معه ${parts.join(' و')}.`
        : 'لا دفعات ولا مصروفات مسجلة عليه.';
    },
    requiredMessage: 'كل دفعة أو مصروف يُسجَّل على مشروع.',
  },
};
