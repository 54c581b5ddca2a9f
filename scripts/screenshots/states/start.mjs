import {
  BACKUP,
  chooseFile,
  enterBackground,
  pressRow,
  typeText,
  UNLOCK,
  WRONG_PIN,
} from '../steps.mjs';

export const STATES = {
  'start-splash': ['locked', ...UNLOCK, enterBackground],
  'start-recovered': ['corrupt'],
  'start-unreadable': ['unreadable'],
  'start-new-ledger-prompt': ['unreadable', 'بدء دفتر جديد'],
  'start-newer-version': ['newer'],
  'start-crash': ['crash'],
  'start-crash-repeats': ['crash', 'الخطأ يتكرر'],
  'start-open-copy': ['crash', 'الخطأ يتكرر', 'فتح آخر نسخة سليمة'],

  setup: [''],
  'setup-without-pin': ['', typeText('اسم المكتب', 'مكتب الأفق للاستشارات الهندسية'), 'بدون رمز'],
  'setup-mismatch': [
    '',
    typeText('اسم المكتب', 'مكتب الأفق'),
    typeText('الرمز (4 إلى 6 أرقام)', '1234'),
    typeText('تأكيد الرمز', '1235'),
    'ابدأ',
  ],
  'setup-ledger-lost': ['lost'],
  'setup-stored-pin': ['unreadable', 'بدء دفتر جديد', 'ابدأ من جديد'],
  'setup-restore': ['', chooseFile('لديّ نسخة احتياطية', BACKUP)],

  'lock-empty': ['locked'],
  lock: ['locked', '1', '2'],
  'lock-wrong-pin': ['locked', ...WRONG_PIN],
  'lock-countdown': ['locked', ...Array(5).fill(WRONG_PIN).flat()],

  'settings-set-pin': ['sample', 'الإعدادات', 'رمز الدخول'],
  'settings-change-pin': ['locked', ...UNLOCK, 'الإعدادات', 'رمز الدخول'],
  copies: ['history', 'الإعدادات', 'النسخ السابقة'],
  'copies-empty': ['sample', 'الإعدادات', 'النسخ السابقة'],
  'copies-preview': ['history', 'الإعدادات', 'النسخ السابقة', pressRow('قبل الاستبدال')],
  'settings-erase-exported': ['sample', 'الإعدادات', 'مسح جميع البيانات', 'أو حفظها في ملف'],
  'settings-erase-pin': ['locked', ...UNLOCK, 'الإعدادات', 'مسح جميع البيانات'],
  'settings-erase-word': ['sample', 'الإعدادات', 'مسح جميع البيانات'],
};
