import {readFileSync} from 'node:fs';

import {
  BACKUP,
  chooseFile,
  INVALID_BACKUP,
  pressWithDelayedTask,
  scrollBy,
  typeText,
  UNLOCK,
} from '../steps.mjs';

const QUARTER_BACKUP = readFileSync(
  new URL('../../../tests/fixtures/quarter.json', import.meta.url),
  'utf8',
);
const NUMBERING = ['sample', 'الإعدادات', 'ترقيم السندات'];

export const STATES = {
  settings: ['locked', ...UNLOCK, 'الإعدادات'],
  'settings-end': ['sample', 'الإعدادات', scrollBy(900)],
  'settings-office': ['sample', 'الإعدادات', 'بيانات المكتب'],
  'settings-office-bank': ['sample', 'الإعدادات', 'بيانات المكتب', scrollBy(900)],
  'settings-office-invalid-iban': [
    'sample',
    'الإعدادات',
    'بيانات المكتب',
    typeText('رقم الآيبان', 'sa0380000000608010167518'),
    'حفظ',
  ],
  'settings-numbering': NUMBERING,
  'settings-numbering-invalid': [...NUMBERING, typeText('رقم سند القبض التالي', '0'), 'حفظ'],
  'settings-currency': ['sample', 'الإعدادات', 'العملة'],
  'settings-currency-no-match': ['sample', 'الإعدادات', 'العملة', typeText('بحث', 'روبل')],
  'settings-currency-notice': ['sample', 'الإعدادات', 'العملة', 'دينار كويتي'],
  'settings-currency-receipts': ['quarter', 'الإعدادات', 'العملة', 'دينار كويتي'],
  'settings-import-preview': [
    'quarter',
    'الإعدادات',
    chooseFile('استيراد نسخة احتياطية', QUARTER_BACKUP),
  ],
  'settings-import-older': ['extreme', 'الإعدادات', chooseFile('استيراد نسخة احتياطية', BACKUP)],
  'settings-import-rejected': [
    'sample',
    'الإعدادات',
    chooseFile('استيراد نسخة احتياطية', INVALID_BACKUP),
  ],
  'settings-import-progress': [
    'sample',
    'الإعدادات',
    chooseFile('استيراد نسخة احتياطية', BACKUP),
    pressWithDelayedTask('استبدال البيانات'),
  ],
  'settings-export-progress': ['sample', 'الإعدادات', pressWithDelayedTask('تصدير نسخة احتياطية')],
};
