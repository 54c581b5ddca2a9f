import {quoteText} from '../bidi';
import {counts} from '../counts';
import {createCountFormatter} from '../plural';

const formatAdjustmentCount = createCountFormatter({
  one: 'تعديل واحد',
  two: 'تعديلان',
  few: 'تعديلات',
  many: 'تعديلًا',
  other: 'تعديل',
});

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
    deleteMessage: issuedCounts =>
      `صدر له ${formatIssuedCounts(issuedCounts)}، ولا يُستخدم رقم سند مرة أخرى.`,
    changeMessage: issuedCounts =>
      `صدر ${formatIssuedCounts(issuedCounts)}. يظهر هذا التغيير في كل سند صدر، فلا يطابق النسخة التي سلّمتها.`,
  },

  projects: {
    add: 'إضافة مشروع',
    addFirst: 'أضف أول مشروع',
    emptyTitle: 'لا مشاريع بعد',
    emptyMessage: 'سجّل مشروعك، ثم تابع دفعاته ومصروفاته.',
    search: 'ابحث بالاسم أو الموقع',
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
    deleteDescription: 'مع كل حركاته',
    deleteMessage: ({payments, expenses, adjustments, instalments}) => {
      const parts = [
        payments.length > 0 && counts.payments(payments.length),
        expenses.length > 0 && counts.expenses(expenses.length),
        adjustments.length > 0 && `${formatAdjustmentCount(adjustments.length)} على العقد`,
        instalments.length > 0 && `جدول الدفعات (${counts.payments(instalments.length)})`,
      ].filter(Boolean);
      return parts.length > 0
        ? `${payments.length > 0 ? 'ستُحذف' : 'سيُحذف'} معه ${parts.join(' و')}.`
        : 'لا دفعات ولا مصروفات مسجلة عليه.';
    },
    more: 'المزيد',
    statementDescription: 'كل حركات المشروع ورصيده',
    refundDescription: 'ينقص المدفوع، وله سند صرف',
    includesRecharged: amount => `يشمل ${amount} رسومًا على حساب العميل`,
    afterRecharged: amount => `بعد احتساب ${amount} رسومًا على حساب العميل`,
    netAfterVat: 'الصافي بعد الضريبة',
    defaultSort: 'النشط ثم الأحدث',
    changeProgress: 'تغيير نسبة الإنجاز',
    progressSlider: 'شريط الإنجاز',
    progressSaved: (name, progress) => `إنجاز ${quoteText(name)} ${progress}`,
    scheduleOffer: 'جدولة دفعاته',
    duplicateName: clientName => `يوجد مشروع بهذا الاسم للعميل ${quoteText(clientName)}.`,
    signedValue: 'قيمة العقد عند التوقيع',
    withVat: 'شاملة الضريبة',
    withoutVat: 'قبل الضريبة',
    grossValue: 'القيمة مع الضريبة',
    netValue: 'القيمة دون الضريبة',
    openingHint: 'ما دفعه العميل قبل استخدام مدماك، ولا يدخل في التقارير.',
    overpayment: 'المدفوع يتجاوز قيمة العقد بمبلغ',
    renameTitle: 'تغيير اسم المشروع؟',
    moveTitle: 'نقل المشروع إلى عميل آخر؟',
    moveConfirm: 'نقل المشروع',
  },
};
