export const entriesStrings = {
  entries: {
    futureDate: 'بتاريخ لاحق',
  },

  cheques: {
    ofAmount: amount => `بمبلغ ${amount}`,
    statusChanged: {
      cleared: cheque => `حُصِّل ${cheque}`,
      bounced: cheque => `ارتجع ${cheque}`,
      pending: cheque => `صار ${cheque} تحت التحصيل`,
    },
  },

  refunds: {
    voucherReference: number => `سند صرف ${number}`,
  },

  payments: {
    add: 'إضافة دفعة',
    newTitle: 'دفعة جديدة',
    editTitle: 'تعديل الدفعة',
    notePlaceholder: 'مثال: دفعة رخصة البناء',
    chequeWithNumber: number => `شيك رقم ${number}`,
    overpayment: 'المبلغ يتجاوز المتبقي',
    save: 'حفظ الدفعة',
    saved: 'حُفظت الدفعة',
    delete: 'حذف الدفعة',
    deleteTitle: 'حذف هذه الدفعة؟',
    deleteMessage: amount => `سيزيد المتبقي على المشروع ${amount}.`,
    emptyTitle: 'لا دفعات بعد',
    emptyMessage: 'سجّل كل دفعة تستلمها ليبقى المتبقي صحيحًا.',
    addFirst: 'سجّل أول دفعة',
  },

  expenses: {
    add: 'إضافة مصروف',
    newTitle: 'مصروف جديد',
    editTitle: 'تعديل المصروف',
    descriptionPlaceholder: 'مثال: طباعة مخططات الرخصة',
    save: 'حفظ المصروف',
    saved: 'حُفظ المصروف',
    delete: 'حذف المصروف',
    deleteTitle: 'حذف هذا المصروف؟',
    deleteMessage: amount => `ستنقص مصروفات المشروع ${amount}.`,
    emptyTitle: 'لا مصروفات بعد',
    emptyMessage: 'سجّل ما تصرفه لتعرف صافي كل مشروع.',
    addFirst: 'سجّل أول مصروف',
  },
};
