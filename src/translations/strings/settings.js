export const settingsStrings = {
  settings: {
    subtitle: 'بياناتك محفوظة على هذا الجهاز فقط',
    office: 'المكتب',
    security: 'الحماية',
    data: 'البيانات',
    version: version => `مدماك، الإصدار ${version}`,
    privacy: 'يعمل دون إنترنت، بلا حسابات ولا إعلانات ولا تتبّع.',
    currencyTitle: name => `تغيير العملة إلى ${name}؟`,
    currencyMessage: 'يتغيّر اسم العملة فقط، في كل السجلات والسندات. تبقى المبالغ كما هي دون تحويل.',
    currencyConfirm: 'تغيير العملة',
    currencySaved: 'تغيّرت العملة',
  },

  office: {
    title: 'بيانات المكتب',
    letterheadHint: 'تظهر هذه البيانات في ترويسة سند القبض وكشف الحساب.',
    phoneLine: phone => `هاتف ${phone}`,
    registrationLine: number => `رقم السجل ${number}`,
    saved: 'حُفظت بيانات المكتب',
  },
};
