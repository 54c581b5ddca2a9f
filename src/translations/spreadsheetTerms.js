// The words that offices use in their own spreadsheets. They are recognized, never displayed.

const splitTerms = text => text.split('|');

/** Per field, the usual headers, then those that count only when no usual header is present. */
export const COLUMN_HEADERS = {
  name: [
    'المشروع|المشاريع|اسم المشروع|مسمى المشروع|project|project name|projects|project title|job|job name',
    'العمل|العملية|اسم العملية|البيان|وصف المشروع|اسم العقد|title|contract name',
  ].map(splitTerms),
  clientName: [
    'العميل|العملاء|اسم العميل|الزبون|اسم الزبون|client|client name|customer|customer name',
    'المالك|اسم المالك|اسم الجهة|صاحب المشروع|مالك المشروع|الجهة|الجهة المالكة|owner|owner name',
  ].map(splitTerms),
  contractValue: [
    'قيمة العقد|قيمة التعاقد|مبلغ العقد|إجمالي العقد|contract value|contract amount|contract sum|contract price|contract total|total contract',
    'قيمة المشروع|مبلغ المشروع|إجمالي المشروع|قيمة الاتفاق|الأتعاب|قيمة الأتعاب|المبلغ المتفق عليه|project value|project amount|project total|fee|fees',
    'القيمة|المبلغ|الإجمالي|السعر|العقد|value|amount|price|total|contract',
  ].map(splitTerms),
  paid: [
    'المدفوع|المدفوعات|المحصل|المسدد|المستلم|المقبوض|المقبوضات|الواصل|ما تم دفعه|ما تم سداده|ما تم تحصيله|paid|collected|received|paid to date|collected to date|received to date',
    'التحصيل|السداد|الدفعات|الدفعات المستلمة|الدفعات المسددة|payments|payments received',
  ].map(splitTerms),
  startDate: [
    'تاريخ البدء|تاريخ البداية|تاريخ الابتداء|تاريخ بدء المشروع|تاريخ بداية المشروع|تاريخ بدء العمل|البدء|البداية|بداية المشروع|start date|starting date|date started|start|started',
    'تاريخ العقد|تاريخ التعاقد|تاريخ التوقيع|تاريخ توقيع العقد|contract date|date signed',
    'التاريخ|date',
  ].map(splitTerms),
  progress: [
    'نسبة الإنجاز|الإنجاز|نسبة التنفيذ|نسبة التقدم|التقدم|نسبة الإكمال|نسبة الاكتمال|progress|completion|complete|percent complete|progress percent',
  ].map(splitTerms),
  status: ['الحالة|حالة المشروع|الوضع|وضع المشروع|status|project status'].map(splitTerms),
  location: [
    'الموقع|موقع المشروع|المكان|location|project location|site',
    'العنوان|address',
    'الحي|المدينة|المنطقة|district|city',
  ].map(splitTerms),
  phone: [
    'الهاتف|الجوال|الموبايل|التلفون|التليفون|رقم الهاتف|رقم الجوال|رقم الموبايل|رقم التواصل|هاتف العميل|جوال العميل|رقم جوال العميل|رقم هاتف العميل|phone|mobile|tel|telephone|phone number|phone no|mobile number|mobile no|client phone',
  ].map(splitTerms),
  notes: ['ملاحظات|ملاحظة|ملحوظات|notes|note|remarks|comments'].map(splitTerms),
};

/** Words that do not change what an amount's header means, as in «إجمالي المدفوع حتى الآن». */
export const AMOUNT_HEADER_FILLERS =
  'إجمالي مجموع المبلغ المبالغ قيمة الإجمالية حتى الآن تاريخه سابقًا شامل شاملة شاملًا الضريبة total amount so far incl including vat';

export const TOTAL_LABELS =
  'الإجمالي الإجماليات المجموع المجاميع الجملة total totals subtotal grand sub sum';

export const STATUS_LABELS = {
  active: splitTerms(
    'نشط|نشطة|جاري|جارٍ|جارية|جاري العمل|جاري التنفيذ|قيد التنفيذ|تحت التنفيذ|قيد العمل|قيد الإنجاز|مستمر|قائم|فعال|ساري|جديد|active|ongoing|in progress|running|open|new',
  ),
  paused: splitTerms(
    'متوقف|متوقفة|متوقف مؤقتًا|موقوف|معلق|معلقة|مؤجل|مجمد|paused|on hold|hold|suspended|stopped',
  ),
  completed: splitTerms(
    'مكتمل|مكتملة|منتهي|منتهٍ|منتهية|انتهى|منجز|تم|تم الإنجاز|تم التسليم|تم الانتهاء|مغلق|completed|complete|done|finished|closed|delivered',
  ),
};

/** The names of each month besides the app's own, January first. */
export const MONTH_NAMES = [
  'كانون الثاني|جانفي|january|jan',
  'شباط|فيفري|february|feb',
  'آذار|march|mar',
  'نيسان|أفريل|april|apr',
  'أيار|ماي|may',
  'حزيران|يونيه|جوان|june|jun',
  'تموز|يوليه|يوليوز|جويلية|july|jul',
  'آب|غشت|أوت|august|aug',
  'أيلول|شتنبر|september|sept|sep',
  'تشرين الأول|october|oct',
  'تشرين الثاني|نونبر|november|nov',
  'كانون الأول|دجنبر|december|dec',
].map(splitTerms);

/** A currency's labels besides its code, symbol and name. */
export const CURRENCY_LABELS = {
  SAR: splitTerms('SR|S.R|﷼|\u20c1|riyal|riyals'),
  AED: splitTerms('Dh|Dhs|dirham|dirhams'),
  KWD: ['KD'],
  QAR: splitTerms('QR|﷼'),
  BHD: ['BD'],
  OMR: splitTerms('RO|﷼'),
  EGP: splitTerms('LE|L.E|E£|ج'),
  JOD: ['JD'],
  USD: splitTerms('$|US$'),
  CAD: ['$'],
  AUD: ['$'],
  EUR: ['€'],
  GBP: ['£'],
  TRY: splitTerms('₺|TL'),
  ILS: ['₪'],
  INR: ['₹'],
  CNY: ['¥'],
};

/** A note in a date's header that does not change its meaning. */
export const DATE_ANNOTATION_PATTERN = /^(ميلادي|م|[dmy]+([/.-][dmy]+){2})$/i;
