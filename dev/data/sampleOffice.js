export const OFFICE_SETTINGS = {
  officeName: 'مكتب الأفق للاستشارات الهندسية',
  officePhone: '011 000 0000',
  officeAddress: 'الرياض، طريق الملك عبدالعزيز',
  registrationNumber: '1010000000',
  bankName: 'مصرف المثال',
  iban: 'SA0380000000608010167519',
};

export const CLIENTS = {
  rayyan: {name: 'مكتب الريان', phone: '+966 50 000 0001', notes: 'المراجعة مع المهندس فهد صباحًا.'},
  nakheel: {name: 'شركة النخيل العقارية', phone: '011 000 0002'},
  noura: {name: 'نورة العتيبي', phone: '0500000003'},
  sultan: {name: 'سلطان القحطاني', phone: '0500000004'},
  abdullah: {name: 'عبدالله الشمري'},
  birr: {name: 'جمعية البر الخيرية', phone: '011 000 0006'},
  ruwwad: {name: 'مدارس الرواد الأهلية', phone: '0500000007'},
};

/** Each category with its typical descriptions and the range of its amounts. */
export const EXPENSE_CATEGORIES = [
  {name: 'طباعة', descriptions: ['طباعة مخططات الرخصة', 'نسخ الموقع'], min: 400, max: 2400},
  {name: 'نقل', descriptions: ['زيارة الموقع', 'مراجعة البلدية'], min: 200, max: 900},
  {name: 'رفع مساحي', descriptions: ['رفع الموقع العام'], min: 3000, max: 7000},
  {name: 'فحص تربة', descriptions: ['تقرير التربة'], min: 3500, max: 6000},
  {name: 'رسوم حكومية', descriptions: ['رسوم رخصة البناء'], min: 1200, max: 4500},
  {name: 'استشاري إنشائي', descriptions: ['مراجعة المخططات الإنشائية'], min: 5000, max: 14000},
  {name: 'إظهار معماري', descriptions: ['مناظير الواجهات'], min: 2500, max: 8000},
];

/** Each stage's name and its percentage of the contract. */
export const DESIGN_STAGES = [
  ['دفعة مقدمة', 20],
  ['اعتماد الفكرة', 25],
  ['رخصة البناء', 25],
  ['المخططات التنفيذية', 30],
];

export const PAYMENT_NOTES = [
  'دفعة التعاقد',
  'بعد اعتماد الفكرة',
  'دفعة المخططات التنفيذية',
  'دفعة رخصة البناء',
];

// [client, name, district, status, progress, contract value, payments as [daysAgo, amount, method]]
// prettier-ignore
export const PROJECTS = [
  ['rayyan', 'فيلا حي الياسمين', 'الياسمين', 'active', 75, 120000, [[70, 18000, 'cash'], [45, 24000, 'cheque'], [2, 30000, 'bank_transfer']]],
  ['nakheel', 'مجمع النخيل التجاري', 'الصحافة', 'active', 35, 540000, [[130, 60000, 'bank_transfer'], [62, 60000, 'bank_transfer'], [5, 48000, 'cheque']]],
  ['ruwwad', 'مبنى المرحلة الابتدائية', 'النرجس', 'active', 60, 210000, [[190, 42000, 'bank_transfer'], [98, 42000, 'cheque'], [24, 42000, 'bank_transfer']]],
  ['abdullah', 'فيلا حي حطين', 'حطين', 'active', 40, 95000, [[85, 19000, 'bank_transfer'], [16, 12500, 'cash']]],
  ['nakheel', 'برج مكاتب العليا', 'العليا', 'active', 15, 260000, [[112, 52000, 'bank_transfer']]],
  ['birr', 'مسجد حي العارض', 'العارض', 'active', 90, 80000, [[250, 24000, 'cheque'], [160, 36000, 'bank_transfer']]],
  ['noura', 'عمارة سكنية بحي الملقا', 'الملقا', 'paused', 20, 185000, [[222, 37000, 'bank_transfer']]],
  ['sultan', 'مستودعات السلي', 'السلي', 'paused', 50, 70000, [[280, 14000, 'cash'], [205, 14000, 'cheque']]],
  ['sultan', 'استراحة العمارية', 'العمارية', 'completed', 100, 45000, [[175, 20000, 'cheque'], [140, 20000, 'bank_transfer'], [7, 8000, 'cash']]],
  ['rayyan', 'تصميم داخلي لمقر الريان', 'الورود', 'completed', 100, 80000, [[310, 40000, 'bank_transfer'], [232, 40000, 'bank_transfer']]],
  ['nakheel', 'فلل النخيل السكنية', 'الرمال', 'completed', 100, 150000, [[335, 50000, 'cheque'], [265, 50000, 'bank_transfer'], [168, 50000, 'bank_transfer']]],
  ['abdullah', 'ملحق وواجهة منزل', 'الروضة', 'completed', 100, 30000, [[325, 15000, 'cash'], [295, 15000, 'bank_transfer']]],
];
