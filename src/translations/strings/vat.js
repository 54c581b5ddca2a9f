import {counts} from '../counts';

export const vatStrings = {
  vat: {
    title: 'ضريبة القيمة المضافة',
    off: 'غير مفعّلة',
    enable: 'المكتب مسجَّل في الضريبة',
    enableDescription: 'تُفصل الضريبة عن الدفعات والمصروفات في الصافي والتقارير',
    numberPlaceholder: 'يُطبع على السندات والكشوف',
    offHint: 'فعّلها إن كنت تحصّل الضريبة من عملائك، ليظهر صافيك من دونها.',
    turnOnHint: 'تبدأ المشاريع الجديدة بهذه النسبة، وتُدخل الدفعات والمصروفات شاملة الضريبة.',
    rateChangeHint: 'تغيير النسبة يسري على المشاريع والمصروفات الجديدة، ولا يغيّر ما سُجّل.',
    turnOffHint: 'لن تُحسب ضريبة فيما تسجّله بعد الآن. الضريبة المسجَّلة تبقى كما هي.',
    existingProjects: 'تطبيقها على مشاريع قائمة',
    chooseProjects: 'اختر المشاريع',
    chooseAll: 'تحديد الكل',
    chooseNone: 'إلغاء التحديد',
    applyEffect: paymentCount =>
      paymentCount > 0
        ? `ستتغير ${counts.payments(paymentCount)}: يبقى المبلغ كما هو وتُحسب الضريبة منه، فينقص الصافي.`
        : 'لن تتغير أي دفعة مسجَّلة، وتُعدّ قيمة العقد شاملة الضريبة.',
    applied: projectCount => `طُبّقت الضريبة: ${counts.projects(projectCount)}`,
    saved: 'حُفظت إعدادات الضريبة',

    taxInvoice: 'فاتورة ضريبية',
    taxInvoiceDescription: 'تُحسب ضريبتها في ضريبة المدخلات',
    shareTitle: 'الضريبة في هذا المبلغ',
    shareAt: rate => `منها ضريبة ${rate}`,
    fixedShare: 'منها ضريبة بمبلغ محدد',
    automaticShare: rate => `تُحسب بنسبة ${rate}`,
    none: 'بلا ضريبة',
    editShare: 'تعديل الضريبة',
    applyShare: 'اعتماد المبلغ',
  },

  errors: {
    vat_rate_required: 'أدخل نسبة أكبر من 0 ولا تتجاوز 100، مثل 15',
  },
};
