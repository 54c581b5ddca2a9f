import {isolateText, quoteText} from '../bidi';
import {formatGenitiveDays} from '../counts';
import {createCountFormatter} from '../plural';

const CHEQUE_FORMS = {one: 'شيك واحد', two: 'شيكان', few: 'شيكات', many: 'شيكًا', other: 'شيك'};
const formatGenitiveCheques = createCountFormatter({...CHEQUE_FORMS, two: 'شيكين'});

export const collectionsStrings = {
  charges: {
    names: {
      earned_work: 'أعمال منجزة لم تُحصَّل',
      unscheduled: 'باقي قيمة العقد',
      excess_refund: 'مبلغ رُدّ زيادةً على المدفوع',
    },
    partOf: name => `${name} (الباقي)`,
    due: 'مستحق',
    overdue: 'متأخر',
    late: dayCount => `متأخر ${dayCount === 1 ? 'يومًا' : formatGenitiveDays(dayCount)}`,
  },

  collections: {
    title: 'التحصيل',
    tabs: {
      due: count => `المستحق (${count})`,
      upcoming: count => `القادم (${count})`,
      cheques: count => `الشيكات (${count})`,
    },

    dueNow: 'المستحق الآن',
    overduePart: amount => `منه ${amount} متأخر`,
    nothingOverdue: 'لا متأخرات',
    nothingDue: 'لا مستحقات اليوم',
    nothingDueMessage: 'يظهر هنا كل عميل حلّ موعد دفعته، أو سبق إنجازُ مشروعه تحصيلَه.',
    showUpcoming: 'عرض القادم',
    lastReminder: time => `آخر تذكير ${time}`,
    lastPayment: date => `آخر دفعة ${date}`,
    neverReminded: 'لم يُرسل له تذكير',
    afterCredit: amount => `بعد خصم ${amount} دفعها زيادةً في مشروع آخر`,
    otherLines: createCountFormatter({
      two: 'بندان آخران',
      few: 'بنود أخرى',
      many: 'بندًا آخر',
      other: 'بند آخر',
    }),
    remind: 'تذكير',
    request: 'مطالبة',
    pay: 'دفعة',

    upcomingTotal: 'المتوقع تحصيله',
    upcomingExplanation: 'دفعات لها تاريخ، وشيكات تحت التحصيل',
    nothingUpcoming: 'لا دفعات قادمة',
    nothingUpcomingMessage: 'أضف جدول دفعات من تبويب «العقد» في المشروع، فتظهر مواعيده هنا.',
    showProjects: 'عرض المشاريع',

    pendingCheques: 'شيكات تحت التحصيل',
    chequesExplanation: 'لا تُحسب في المدفوع حتى تُحصَّل',
    chequeCount: createCountFormatter(CHEQUE_FORMS),
    maturedChequeCount: count => `حلّ موعد ${formatGenitiveCheques(count)}`,
    chequeMatured: 'حلّ موعده',
    daysAhead: dayCount => (dayCount === 1 ? 'غدًا' : `بعد ${formatGenitiveDays(dayCount)}`),
    bouncedCheques: 'شيكات مرتجعة',
    noCheques: 'لا شيكات تحت التحصيل',
    noChequesMessage: 'سجّل الشيك المؤجل دفعةً بتاريخه، فيبقى هنا حتى تؤكد تحصيله.',
  },

  reminder: {
    send: 'إرسال تذكير',
    sentQuestion: 'هل أرسلت التذكير؟',
    requestSentQuestion: 'هل أرسلت ملف المطالبة؟',
    sentExplanation: clientName => `إن أرسلته سُجّل اليومُ آخرَ تذكير للعميل ${quoteText(clientName)}.`,
    sent: 'أرسلته',
    notSent: 'لم أرسله',
    recorded: 'سُجّل تاريخ التذكير',
    greeting: (clientName, total) =>
      [
        'السلام عليكم ورحمة الله وبركاته،',
        `إلى عميلنا الكريم: ${isolateText(clientName)}`,
        '',
        `نودّ تذكيركم بلطف بأن المستحق حتى اليوم هو ${total}، وتفصيله:`,
      ].join('\n'),
    line: (description, amount) => `• ${description}: ${amount}`,
    afterCredit: amount => `وذلك بعد خصم رصيدكم لدينا، وهو ${amount}.`,
    bankHeading: 'للسداد بالتحويل البنكي:',
    bankName: name => `البنك: ${isolateText(name)}`,
    ibanHeading: 'رقم الآيبان:',
    closing: officeName =>
      [
        'نأمل التكرم بسداده في الوقت المناسب لكم، وإن كنتم قد سدّدتموه فتجاهلوا هذه الرسالة.',
        'شاكرين لكم ثقتكم،',
        officeName,
      ].join('\n'),
  },
};
