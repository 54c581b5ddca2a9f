import {counts} from '../counts';
import {createCountFormatter} from '../plural';

const createVoucherCountFormatter = kind =>
  createCountFormatter({
    one: `سند ${kind} واحد`,
    two: `سندا ${kind}`,
    few: `سندات ${kind}`,
    many: `سند ${kind}`,
    other: `سند ${kind}`,
  });

const formatIssuedCounts = ({receiptCount, voucherCount}) =>
  [
    receiptCount > 0 && createVoucherCountFormatter('قبض')(receiptCount),
    voucherCount > 0 && createVoucherCountFormatter('صرف')(voucherCount),
  ]
    .filter(Boolean)
    .join(' و');

export const projectsStrings = {
  sorting: {
    title: 'الترتيب',
    labels: {remaining: 'المتبقي الأكبر أولًا', overdue: 'المتأخر الأكبر أولًا'},
  },

  issuedReceipts: {
    changeMessage: issuedCounts =>
      `صدر ${formatIssuedCounts(issuedCounts)}. يظهر هذا التغيير في كل سند صدر، فلا يطابق النسخة التي سلّمتها.`,
  },

  projects: {
    add: 'إضافة مشروع',
    addFirst: 'أضف أول مشروع',
    emptyTitle: 'لا توجد مشاريع بعد',
    emptyMessage: 'سجّل مشروعك وقيمة عقده، ثم تابع دفعاته ومصروفاته من هنا.',
    search: 'ابحث باسم المشروع أو موقعه',
    noMatchMessage: 'لا مشاريع تطابق البحث أو الحالة المختارة.',
    all: 'الكل',
    overdue: amount => `متأخر ${amount}`,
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
