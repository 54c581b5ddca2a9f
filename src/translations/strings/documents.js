import {createCountFormatter} from '../plural';

const formatEntryCount = createCountFormatter({
  one: 'حركة واحدة',
  two: 'حركتين',
  few: 'حركات',
  many: 'حركة',
  other: 'حركة',
});

export const documentsStrings = {
  receipt: {
    preparing: 'جارٍ تجهيز السند…',
    number: number => `رقم ${number}`,
    purpose: 'وذلك عن',
    signature: 'توقيع المستلم',
    stamp: 'الختم',
    payment: {
      party: 'استلمنا من',
      disclaimer: 'هذا السند إيصال باستلام المبلغ، وليس فاتورة ضريبية.',
    },
    refund: {
      party: 'صرفنا إلى',
      disclaimer: 'هذا السند إثبات لردّ المبلغ، وليس فاتورة ضريبية.',
    },
    pendingNotice: 'الشيك تحت التحصيل، ويُحسب مبلغه في المدفوع بعد تحصيله.',
    bouncedNotice: 'ارتجع هذا الشيك، فلا يُعدّ هذا السند إثباتًا للسداد.',
  },

  statement: {
    title: 'كشف حساب',
    wholePeriod: 'من بداية التعامل',
    openingBalance: 'الرصيد الافتتاحي',
    closingBalance: 'الرصيد الختامي',
    broughtForward: 'رصيد منقول من الصفحة السابقة',
    periodBalance: 'الرصيد في نهاية الفترة',
    periodCredit: 'لصالح العميل في نهاية الفترة',
    closingDue: 'المتبقي على العميل',
    closingCredit: 'رصيد لصالح العميل',
    inCredit: 'لصالح العميل',
    duePart: 'منه مستحق الآن',
    dueOn: date => `المستحق الآن (${date})`,
    description: 'البيان',
    change: 'الحركة',
    debit: 'مدين',
    credit: 'دائن',
    balance: 'الرصيد',
    rechargedDetail: 'دُفعت نيابة عنكم',
    rechargedTitle: 'رسوم',
    noLines: 'لا حركات في هذه الفترة.',
    futureNotice: count => `يشمل الرصيد ${formatEntryCount(count)} بتاريخ لاحق لتاريخ الكشف.`,
    pendingCheques: 'شيكات تحت التحصيل، لم تُخصم من الرصيد بعد',
    pageNumber: (page, pageCount) => `صفحة ${page} من ${pageCount}`,
  },

  paymentRequest: {
    title: 'مطالبة مالية',
    addressee: 'إلى',
    total: 'المبلغ المطلوب',
    closing: 'نأمل التكرم بسداد المبلغ، شاكرين لكم ثقتكم.',
    disclaimer: 'هذه مطالبة بالسداد، وليست فاتورة ضريبية.',
    nothingDue: 'لا مبلغ مستحقًا اليوم',
    nothingDueMessage: 'تصدر المطالبة حين يحلّ موعد دفعة، أو يسبق إنجازُ المشروع تحصيلَه.',
    showStatement: 'عرض كشف الحساب',
  },

  documents: {
    share: 'مشاركة الملف',
    preparing: 'جارٍ تجهيز الملف…',
    vatNumberLine: number => `الرقم الضريبي ${number}`,
    bankHeading: 'للسداد بالتحويل',
    total: 'الإجمالي',
  },
};
