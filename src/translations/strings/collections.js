import {isolateText} from '../bidi';
import {formatGenitiveDays} from '../counts';

export const collectionsStrings = {
  charges: {
    names: {
      earned_work: 'أعمال منجزة لم تُحصَّل',
      unscheduled: 'باقي قيمة العقد',
      excess_refund: 'مبلغ رُدّ زيادةً على المدفوع',
    },
    partOf: name => `${name} (الباقي)`,
    due: 'مستحق',
    late: dayCount => `متأخر ${dayCount === 1 ? 'يومًا' : formatGenitiveDays(dayCount)}`,
  },

  uncollected: {
    explanation: 'قيمة العقد × نسبة الإنجاز − المدفوع',
    emptyTitle: 'كل ما أُنجز محصَّل',
    emptyMessage: 'يظهر هنا كل مشروع سبق إنجازُه تحصيلَه.',
    remind: 'إرسال تذكير',
    reminder: ({clientName, officeName, total, projectLines}) =>
      [
        'السلام عليكم ورحمة الله وبركاته،',
        `إلى عميلنا الكريم: ${isolateText(clientName)}`,
        '',
        `نودّ تذكيركم بلطف بأن المستحق عن الأعمال المنجزة حتى اليوم هو ${total}، وتفصيله:`,
        ...projectLines.map(({name, amount}) => `• ${isolateText(name)}: ${amount}`),
        '',
        'نأمل التكرم بسداده في الوقت المناسب لكم، وإن كنتم قد سدّدتموه فتجاهلوا هذه الرسالة.',
        'شاكرين لكم ثقتكم،',
        officeName,
      ].join('\n'),
  },
};
