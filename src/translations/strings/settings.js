export const settingsStrings = {
  errors: {
    iban_format: 'يبدأ الآيبان برمز الدولة، وهو حرفان لاتينيان، ثم رقمين',
    iban_length: 'عدد الخانات لا يطابق آيبان هذه الدولة. راجع الرقم',
    iban_checksum: 'في الآيبان خانة خاطئة. راجع الرقم',
    invalid_receipt_number: 'اكتب رقمًا صحيحًا دون فواصل',
    receipt_number_too_low: minNumber => `أقل رقم متاح هو ${minNumber}`,
    receipt_number_too_high: 'رقم السند 9 خانات على الأكثر',
    receipt_numbers_exhausted:
      'بلغ ترقيم السندات حده. صحّح الرقم التالي من «ترقيم السندات» في الإعدادات.',
  },

  settings: {
    subtitle: 'بياناتك محفوظة على هذا الجهاز فقط',
    office: 'المكتب',
    security: 'الحماية',
    data: 'البيانات',
    version: version => `مدماك، الإصدار ${version}`,
    privacy: 'يعمل دون إنترنت، بلا حسابات ولا إعلانات ولا تتبّع.',
    currencyTitle: name => `تغيير العملة إلى ${name}؟`,
    currencyMessage: 'يتغيّر اسم العملة فقط، في كل السجلات. تبقى المبالغ كما هي دون تحويل.',
    currencyConfirm: 'تغيير العملة',
    currencySaved: 'تغيّرت العملة',
  },

  office: {
    title: 'بيانات المكتب',
    letterhead: 'الترويسة',
    letterheadHint: 'تظهر أعلى السندات والمطالبات وكشوف الحساب.',
    phoneLine: phone => `هاتف ${phone}`,
    registrationLine: number => `رقم السجل ${number}`,
    bankAccount: 'الحساب البنكي',
    bankHint: 'يظهر في التذكير والمطالبة المالية وكشف الحساب.',
    saved: 'حُفظت بيانات المكتب',
  },

  numbering: {
    title: 'ترقيم السندات',
    nextReceiptNumber: 'رقم سند القبض التالي',
    nextRefundNumber: 'رقم سند الصرف التالي',
    hint: 'ارفع الرقم لتكمل بعد دفتر ورقي، أو بعد سندات صدرت من جهاز آخر.',
    restoreHint: 'إن أصدرت سندات بعد هذه النسخة فارفع الرقم، حتى لا يتكرر رقم سند.',
    lowerTitle: 'إنقاص الرقم التالي؟',
    lowerMessage: 'قد يتكرر رقم سند سبق أن سلّمته لعميل. أنقصه فقط إن كان قد رُفع بالخطأ.',
    lowerConfirm: 'إنقاص الرقم',
    saved: 'حُفظ ترقيم السندات',
  },
};
