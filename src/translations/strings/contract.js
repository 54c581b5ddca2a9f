import {quoteText} from '../bidi';

export const contractStrings = {
  contract: {
    tab: 'العقد',
    add: 'إضافة تعديل',
    signed: 'عند التوقيع',
    current: 'القيمة الحالية',
    currentWithVat: 'القيمة الحالية، شاملة الضريبة',
    title: 'تعديل على العقد',
    descriptions: {
      addition: 'تزيد قيمة العقد',
      discount: 'ينقص قيمة العقد',
      cancellation: 'يسقط ما لن يُنفَّذ من العقد',
    },
    notePlaceholders: {
      addition: 'مثال: تصميم الملحق',
      discount: 'سبب الخصم',
      cancellation: 'سبب الإلغاء',
    },
    amountWithVat: 'المبلغ شاملًا الضريبة',
    earned: (progress, amount) => `أُنجز ${progress} من العقد، وقيمته ${amount}.`,
    remainingBefore: 'المتبقي الآن',
    remainingAfter: 'المتبقي بعد الحفظ',
    overCollectedBefore: 'تحصيل زائد الآن',
    overCollectedAfter: 'تحصيل زائد بعد الحفظ',
    save: 'حفظ التعديل',
    saved: (type, amount) => `حُفظ ${quoteText(type)}: ${amount}`,
    delete: 'حذف التعديل',
    deleteMessage: contractValue => `تصير قيمة العقد ${contractValue}.`,
    deleteRefusal: 'بحذفها تصير قيمة العقد أقل من صفر. عدّل الخصم أو الإلغاء أولًا.',
    deleted: (type, amount) => `حُذف ${quoteText(type)}: ${amount}`,

    instalmentTitle: 'إضافتها إلى جدول الدفعات؟',
    instalmentMessage: (name, amount) =>
      `تُضاف إلى الجدول دفعة ${quoteText(name)} بمبلغ ${amount}، وتُستحق عند التسليم.`,
    instalmentAccept: 'إضافة إلى الجدول',
    instalmentDecline: 'دون دفعة',

    refundTitle: 'للعميل مبلغ زائد',
    refundMessage: amount => `دفع العميل ${amount} فوق ما عليه في هذا المشروع. هل رددته إليه؟`,
    refundAccept: 'ردّ المبلغ',
    refundDecline: 'ليس الآن',

    changeOfferTitle: 'هل تغيّر الاتفاق؟',
    changeOfferMessage: (type, amount) =>
      `لهذا المشروع دفعات. إن تغيّر الاتفاق فسجّل ${quoteText(type)} بمبلغ ${amount}، لتبقى قيمة التوقيع في كشف الحساب. وإن كانت القيمة خطأ فصحّحها.`,
    changeOfferAccept: 'تسجيل تعديل',
    changeOfferDecline: 'تصحيح القيمة',
  },

  errors: {
    contract_below_zero: 'تصير قيمة العقد أقل من صفر. راجع المبلغ، وما على العقد من خصم أو إلغاء.',
  },
};
