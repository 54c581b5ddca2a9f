export const dashboardStrings = {
  dashboard: {
    totalRemaining: 'إجمالي المتبقي لدى العملاء',
    totalContracts: 'إجمالي العقود',
    totalCollected: 'إجمالي المحصّل',
    collectedShare: percent => `حُصّل ${percent}`,
    includesRecharged: amount => `يشمل ${amount} رسومًا على حساب العملاء`,
    afterOverCollection: amount => `بعد خصم ${amount} حُصّلت زيادةً من بعض العملاء`,
    afterOutstanding: amount => `بعد خصم ${amount} متبقية لدى عملاء آخرين`,
    addOfficeExpense: 'تسجيل مصروف للمكتب',
    latestPayments: 'آخر الدفعات',
    latestExpenses: 'آخر المصروفات',
    reminderTitle: 'حان وقت نسخة احتياطية',
    reminderMessage: 'لديك تغييرات لم تُصدَّر، وهذا الجهاز يحمل نسختها الوحيدة.',
    reminderExport: 'تصدير الآن',
    reminderDismiss: 'لاحقًا',
  },

  chart: {
    title: 'التحصيل والمصروفات',
    previousMonth: 'الشهر السابق',
    nextMonth: 'الشهر التالي',
    describe: (period, collected, expenses) =>
      `${period}: المحصّل ${collected}، المصروفات ${expenses}`,
    summaryPeriod: 'التحصيل والمصروفات في آخر 12 شهرًا',
    scales: [
      {value: 1e9, label: 'مليار'},
      {value: 1e6, label: 'مليون'},
      {value: 1e3, label: 'ألف'},
    ],
  },
};
