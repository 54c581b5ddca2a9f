export const vatStrings = {
  vat: {
    shareTitle: 'الضريبة في هذا المبلغ',
    shareAt: rate => `منها ضريبة ${rate}`,
    fixedShare: 'منها ضريبة حدّدتها',
    automaticShare: rate => `تُحسب بنسبة ${rate}`,
    none: 'بلا ضريبة',
    edit: 'تعديل',
    editShare: 'تعديل الضريبة',
    applyShare: 'اعتماد المبلغ',
  },
};
