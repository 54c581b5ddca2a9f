import {isolateText} from '../bidi';

export const collectionsStrings = {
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
