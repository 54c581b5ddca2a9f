const BACKUP = JSON.stringify({
  settings: {officeName: 'مكتب العمران الحديث', currency: 'SAR', schemaVersion: 1},
  clients: [],
  projects: [],
  payments: [],
  expenseCategories: [],
  expenses: [],
});
const INVALID_BACKUP = BACKUP.replace('"clients":[]', '"clients":[{"id":"1","name":" "}]');

const PROJECT = ['المشاريع', 'فيلا حي الياسمين'];
const CLIENT = ['العملاء', 'مكتب الريان'];
const HISTORY = ['المشاريع', 'سجل المصروفات'];
const PAYMENT = [...PROJECT, 'شيك رقم 5521'];
const UNLOCK = ['1', '2', '3', '4', 'دخول'];
const WRONG_PIN = ['9', '9', '9', '9', 'دخول'];

const type = (name, text) => driver => driver.type(name, text);
const scroll = distance => driver => driver.scroll(distance);
const chooseFile = (name, text) => driver => driver.chooseFile(name, text);
const pressRow = name => driver => driver.page.getByRole('button', {name}).click();

// The browser has no keyboard, so the window shrinks by a keyboard's height instead.
const openKeyboard = ({page}) => {
  const {width, height} = page.viewportSize();
  return page.setViewportSize({width, height: height - 290});
};

// Holding back the next animation frame holds back the task that a progress state waits for.
const pauseBefore = name => async driver => {
  await driver.findControl(name).hover();
  await driver.page.evaluate(() => {
    const requestFrame = window.requestAnimationFrame;
    window.requestAnimationFrame = callback => setTimeout(() => requestFrame(callback), 5000);
  });
  await driver.page.mouse.down();
  await driver.page.mouse.up();
};

// In the background, the splash screen covers the app.
const leaveApp = async driver => {
  await driver.findControl('الإعدادات').waitFor();
  await driver.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });
};

const EXTREME_PROJECT = ['المشاريع', pressRow(/^مشروع تطوير.*الإنجاز/)];

/** Each state is `[scenario, ...steps]`. A step is a control's name to press, or a function. */
export const STATES = {
  'start-splash': ['locked', ...UNLOCK, leaveApp],
  'start-recovered': ['corrupt'],
  'start-unreadable': ['unreadable'],
  'start-newer-version': ['newer'],
  'start-crash': ['crash'],

  setup: [''],
  'setup-without-pin': ['', type('اسم المكتب', 'مكتب الأفق للاستشارات الهندسية'), 'بدون رمز'],
  'setup-mismatch': [
    '',
    type('اسم المكتب', 'مكتب الأفق'),
    type('الرمز (4 إلى 6 أرقام)', '1234'),
    type('تأكيد الرمز', '1235'),
    'ابدأ',
  ],
  'setup-ledger-lost': ['lost'],
  'setup-restore': ['', chooseFile('لديّ نسخة احتياطية', BACKUP)],

  lock: ['locked', '1', '2'],
  'lock-wrong-pin': ['locked', ...WRONG_PIN],
  'lock-countdown': ['locked', ...Array(5).fill(WRONG_PIN).flat()],

  dashboard: ['sample'],
  'dashboard-chart': ['sample', 'الشهر السابق', scroll(200)],
  'dashboard-latest': ['sample', scroll(900)],
  'dashboard-empty': ['empty'],
  'dashboard-backup-reminder': ['backup-due'],
  'dashboard-extreme': ['extreme'],
  'dashboard-extreme-latest': ['extreme', scroll(420)],

  projects: ['sample', 'المشاريع'],
  'projects-by-status': ['sample', 'متوقف'],
  'projects-empty': ['empty', 'المشاريع'],
  'projects-no-match': ['sample', 'المشاريع', type('ابحث باسم المشروع أو موقعه', 'جدة')],
  'projects-one-row': ['sample', 'المشاريع', type('ابحث باسم المشروع أو موقعه', 'استراحه')],
  'projects-large': ['large', 'المشاريع'],
  'projects-extreme': ['extreme', 'المشاريع'],
  'uncollected-work': ['sample', 'أعمال منجزة لم تُحصَّل'],

  project: ['sample', ...PROJECT],
  'project-expenses': ['sample', ...PROJECT, 'المصروفات (5)', scroll(400)],
  'project-paused-notes': ['sample', 'متوقف', 'عمارة سكنية بحي الملقا'],
  'project-over-collected': ['sample', 'مكتمل', 'استراحة العمارية'],
  'project-no-entries': ['extreme', 'المشاريع', 'مشروع بلا حركات'],
  'project-extreme': ['extreme', ...EXTREME_PROJECT],
  'project-latin': ['extreme', 'المشاريع', 'Al Noor Tower (B)'],
  'project-status-sheet': ['sample', ...PROJECT, 'تغيير الحالة', 'مكتمل'],
  'project-delete': ['sample', ...PROJECT, 'حذف المشروع'],
  'project-delete-extreme': ['extreme', ...EXTREME_PROJECT, 'حذف المشروع'],
  'project-deleted-undo': ['sample', ...PROJECT, 'حذف المشروع', 'حذف المشروع'],

  'project-form-new': ['empty', 'أضف أول مشروع'],
  'project-form-invalid': ['sample', 'إضافة مشروع', 'حفظ المشروع'],
  'project-form-new-client': ['sample', 'إضافة مشروع', 'عميل جديد'],
  'project-form-edit': ['sample', ...PROJECT, 'تعديل المشروع', scroll(600)],
  'project-form-complete-offer': ['sample', ...PROJECT, 'تعديل المشروع', 'مكتمل'],
  'project-form-extreme': ['extreme', ...EXTREME_PROJECT, 'تعديل المشروع'],

  'payment-form-overpayment': [
    'sample',
    ...PROJECT,
    'إضافة دفعة',
    type('المبلغ', '50000'),
    driver => driver.choose('طريقة الدفع', 'شيك'),
    type('رقم الشيك', '5522'),
  ],
  'payment-form-keyboard': ['sample', ...PROJECT, 'إضافة دفعة', openKeyboard],
  'payment-form-edit': ['sample', ...PAYMENT],
  'payment-form-saving': ['sample', ...PAYMENT, pauseBefore('حفظ الدفعة')],
  'payment-form-discard': ['sample', ...PAYMENT, type('المبلغ', '500'), 'رجوع'],
  'payment-form-save-failed': ['storage-full', ...PAYMENT, type('المبلغ', '500'), 'حفظ الدفعة'],
  'payment-form-project-list': ['large', 'إضافة دفعة', 'المشروع'],
  'payment-saved': ['sample', ...PROJECT, 'إضافة دفعة', type('المبلغ', '5000'), 'حفظ الدفعة'],
  'expense-form-invalid': [
    'sample',
    ...PROJECT,
    'إضافة مصروف',
    'طباعة',
    type('المبلغ', '0'),
    'حفظ المصروف',
  ],
  'expense-form-no-project': ['empty', ...HISTORY, 'إضافة مصروف'],
  'expense-form-new-category': [
    'sample',
    'إضافة مصروف',
    'تصنيف جديد',
    type('اسم التصنيف', 'طباعه'),
    'حفظ التصنيف',
  ],

  history: ['sample', ...HISTORY],
  'history-filtered': [
    'sample',
    ...HISTORY,
    'كل التصنيفات',
    'طباعة',
    'كل الأشهر',
    'السنة الماضية',
    'تطبيق',
  ],
  'history-category-sheet': ['sample', ...HISTORY, 'كل التصنيفات'],
  'history-period-sheet': ['sample', ...HISTORY, 'كل الأشهر', 'السنة الماضية'],
  'history-no-match': ['sample', ...HISTORY, 'كل التصنيفات', 'ضيافة'],
  'history-empty': ['empty', ...HISTORY],
  'history-large': ['large', ...HISTORY, 'عرض الكل'],
  'history-extreme': ['extreme', ...HISTORY],

  clients: ['sample', 'العملاء'],
  'clients-empty': ['empty', 'العملاء'],
  'clients-no-match': ['sample', 'العملاء', type('ابحث باسم العميل أو هاتفه', 'خالد')],
  'clients-extreme': ['extreme', 'العملاء'],
  client: ['sample', ...CLIENT],
  'client-payments': ['sample', ...CLIENT, scroll(700)],
  'client-no-projects': ['extreme', 'العملاء', 'هند الزهراني'],
  'client-extreme': ['extreme', 'العملاء', pressRow(/^شركة المشاريع.*العقود/)],
  'client-delete-refused': ['sample', ...CLIENT, 'حذف العميل'],
  'client-form-edit': ['sample', ...CLIENT, 'تعديل العميل'],
  'client-form-invalid': [
    'sample',
    'العملاء',
    'إضافة عميل',
    type('رقم الهاتف', 'جوال'),
    'حفظ العميل',
  ],

  receipt: ['sample', ...PAYMENT, 'إصدار سند قبض'],
  'receipt-extreme': ['extreme', ...EXTREME_PROJECT, 'شيك رقم 000123456789', 'إصدار سند قبض'],
  statement: ['sample', ...CLIENT, 'كشف حساب'],
  'statement-extreme': ['extreme', ...EXTREME_PROJECT, 'كشف حساب', scroll(600)],

  settings: ['locked', ...UNLOCK, 'الإعدادات'],
  'settings-end': ['sample', 'الإعدادات', scroll(900)],
  'settings-office': ['sample', 'الإعدادات', 'بيانات المكتب'],
  'settings-currency': ['sample', 'الإعدادات', 'العملة'],
  'settings-currency-notice': ['sample', 'الإعدادات', 'العملة', 'دينار كويتي'],
  'settings-categories': ['sample', 'الإعدادات', 'تصنيفات المصروفات'],
  'settings-set-pin': ['sample', 'الإعدادات', 'رمز الدخول'],
  'settings-change-pin': ['locked', ...UNLOCK, 'الإعدادات', 'رمز الدخول'],
  'settings-import-preview': ['sample', 'الإعدادات', chooseFile('استيراد نسخة احتياطية', BACKUP)],
  'settings-import-rejected': [
    'sample',
    'الإعدادات',
    chooseFile('استيراد نسخة احتياطية', INVALID_BACKUP),
  ],
  'settings-import-progress': ['sample', 'الإعدادات', pauseBefore('استيراد نسخة احتياطية')],
  'settings-export-progress': ['sample', 'الإعدادات', pauseBefore('تصدير نسخة احتياطية')],
  'settings-csv': ['sample', 'الإعدادات', 'تصدير للمحاسب'],
  'settings-erase-pin': ['locked', ...UNLOCK, 'الإعدادات', 'مسح جميع البيانات'],
  'settings-erase-word': ['sample', 'الإعدادات', 'مسح جميع البيانات'],
};
