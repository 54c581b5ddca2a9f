import {BACKUP, chooseFile, INVALID_BACKUP, pauseBefore, scroll, UNLOCK} from '../steps.mjs';

export const STATES = {
  settings: ['locked', ...UNLOCK, 'الإعدادات'],
  'settings-end': ['sample', 'الإعدادات', scroll(900)],
  'settings-office': ['sample', 'الإعدادات', 'بيانات المكتب'],
  'settings-currency': ['sample', 'الإعدادات', 'العملة'],
  'settings-currency-notice': ['sample', 'الإعدادات', 'العملة', 'دينار كويتي'],
  'settings-import-preview': ['sample', 'الإعدادات', chooseFile('استيراد نسخة احتياطية', BACKUP)],
  'settings-import-rejected': [
    'sample',
    'الإعدادات',
    chooseFile('استيراد نسخة احتياطية', INVALID_BACKUP),
  ],
  'settings-import-progress': ['sample', 'الإعدادات', pauseBefore('استيراد نسخة احتياطية')],
  'settings-export-progress': ['sample', 'الإعدادات', pauseBefore('تصدير نسخة احتياطية')],
};
