import {formatGenitiveSeconds} from '../counts';

export const startStrings = {
  start: {
    recoveredTitle: 'استُعيدت آخر نسخة سليمة',
    recoveredMessage: 'تعذّر فتح أحدث ملف للبيانات، ففُتحت النسخة التي قبله. راجع آخر ما سجّلته.',
    unreadableTitle: 'تعذّرت قراءة بياناتك',
    unreadableMessage:
      'لم يُحذف شيء، وملفاتك باقية على الجهاز كما هي. أعد المحاولة، أو استعد نسخة احتياطية.',
    opening: 'جارٍ فتح الدفتر…',
    restore: 'استعادة نسخة احتياطية',
    newerTitle: 'بياناتك من إصدار أحدث',
    newerMessage: 'حدّث مدماك إلى آخر إصدار لفتحها. لم يتغيّر فيها شيء.',
    crashTitle: 'حدث خطأ غير متوقع',
    crashMessage: 'كل ما حفظته باقٍ على الجهاز. أعد فتح الدفتر للمتابعة.',
    crashRepeats: 'الخطأ يتكرر',
    reopen: 'إعادة فتح الدفتر',
  },

  setup: {
    title: 'أهلًا بك في مدماك',
    subtitle: 'مشاريع مكتبك ودفعات عملائك ومصروفاتك في دفتر واحد، على جهازك وحده.',
    restoreTitle: 'بقيت خطوة واحدة',
    restoreSubtitle: 'النسخة الاحتياطية لا تحمل رمز الدخول. اختر كيف يُقفل الدفتر على هذا الجهاز.',
    officePlaceholder: 'مثال: مكتب الأفق للاستشارات',
    withPin: 'قفل برمز دخول',
    withoutPin: 'بدون رمز',
    withoutPinHint: 'يفتح الدفتر لكل من يحمل الجهاز. يمكنك إضافة رمز لاحقًا من الإعدادات.',
    start: 'ابدأ',
    restoreAndStart: 'استعادة وبدء',
    haveBackup: 'لديّ نسخة احتياطية',
    ledgerLost: 'لم نجد بياناتك السابقة على هذا الجهاز. لاستعادتها اضغط «لديّ نسخة احتياطية».',
  },

  pin: {
    title: 'رمز الدخول',
    prompt: 'أدخل رمز الدخول',
    newPin: 'الرمز الجديد',
    firstPin: 'الرمز (4 إلى 6 أرقام)',
    confirmation: 'تأكيد الرمز',
    currentPin: 'الرمز الحالي',
    unlock: 'دخول',
    deleteDigit: 'حذف آخر رقم',
    enteredCount: digitCount => `عدد الأرقام المدخلة: ${digitCount}`,
    blocked: seconds => `محاولات خاطئة كثيرة. حاول بعد ${formatGenitiveSeconds(seconds)}`,
    noRecovery: 'لا يمكن استرجاع الرمز. إذا نسيته فالحل الوحيد مسح بيانات التطبيق.',
    enabled: 'مفعّل',
    disabled: 'غير مفعّل',
    modes: {set: 'تفعيل الرمز', change: 'تغيير الرمز', remove: 'إلغاء الرمز'},
    submit: {set: 'تفعيل الرمز', change: 'حفظ الرمز الجديد', remove: 'إلغاء القفل'},
    saved: {set: 'فُعّل رمز الدخول', change: 'تغيّر رمز الدخول', remove: 'أُلغي رمز الدخول'},
    removeNotice: 'بعد إلغاء الرمز يفتح الدفتر لكل من يحمل الجهاز.',
  },

  erase: {
    title: 'مسح جميع البيانات',
    heading: 'يُمسح كل شيء نهائيًا',
    message: 'تُحذف كل السجلات والإعدادات من هذا الجهاز، ولا يمكن التراجع.',
    exportFirst: 'تصدير نسخة احتياطية أولًا',
    confirmationWord: 'امسح',
    wordPrompt: word => `للتأكيد اكتب: ${word}`,
    submit: 'مسح نهائي',
  },
};
