import {toLocalDate} from '~domain/dates';

import {queryAllByName} from './queries';
import {chooseOption, leaveAppFor, pickDate, press, type} from './user';

// The events of fixtures/quarter.json, each entered through the screens on the day of its date.

const STAGED_PROJECT = 'فيلا الديار';
const MONTHLY_PROJECT = 'إشراف عمارة الملقا';
const CANCELLED_PROJECT = 'استراحة العمارية';
const OVERPAID_PROJECT = 'مبنى المرحلة الابتدائية';
const TRANSFER = 'تحويل بنكي';

const advanceToDate = date => leaveAppFor(toLocalDate(date) - Date.now());

/** Works from any screen that shows the tab bar. */
const openTabRoot = async tabName => {
  await press(tabName);
  while (queryAllByName('رجوع').length > 0) {
    await press('رجوع');
  }
};

const openProjectFromAnyTab = async name => {
  await openTabRoot('المشاريع');
  await press(name);
};

const setUpOffice = async () => {
  await type('اسم المكتب', 'مكتب الأفق للاستشارات الهندسية');
  await press('بدون رمز', 'ابدأ');
  await press('الإعدادات', 'ضريبة القيمة المضافة', 'المكتب مسجَّل في الضريبة', 'حفظ');
};

/** Leaves the form open. */
const fillProject = async ({name, newClientName, contractValue, progress = '0'}) => {
  await type('اسم المشروع', name);
  if (newClientName) {
    await press('عميل جديد');
    await type('اسم العميل', newClientName);
    await press('حفظ العميل');
  }
  await type('قيمة العقد', contractValue);
  await type('نسبة الإنجاز', progress);
};

const startProject = async fields => {
  await openTabRoot('المشاريع');
  await press('إضافة مشروع');
  await fillProject(fields);
};

const addProjects = async platform => {
  await startProject({
    name: STAGED_PROJECT,
    newClientName: 'شركة الديار',
    contractValue: '120000',
    progress: '45',
  });
  await press('قبل الضريبة', 'حفظ المشروع', 'جدولة دفعاته', 'حفظ الجدول');

  await startProject({
    name: MONTHLY_PROJECT,
    newClientName: 'سلطان القحطاني',
    contractValue: '69000',
  });
  await press('حفظ المشروع', 'جدولة دفعاته', 'إشراف شهري', 'حفظ الجدول');

  await startProject({
    name: CANCELLED_PROJECT,
    newClientName: 'نورة العتيبي',
    contractValue: '46000',
    progress: '20',
  });
  await press('متوقف', 'حفظ وإضافة آخر');

  await fillProject({
    name: 'مظلات الساحة',
    newClientName: 'مدارس الرواد',
    contractValue: '23000',
    progress: '100',
  });
  await press('حفظ وإضافة آخر');

  await fillProject({name: OVERPAID_PROJECT, contractValue: '230000', progress: '100'});
  await type('المدفوع سابقًا', '161000');
  await pickDate(platform, 'تاريخ البدء', '2026-03-01');
  await press('مكتمل', 'حفظ المشروع');
};

/** Leaves the form open. */
const startPayment = async (projectName, {amount, method, chequeNumber}) => {
  await openProjectFromAnyTab(projectName);
  await press('إضافة دفعة');
  await type('المبلغ', amount);
  await chooseOption('طريقة الدفع', method);
  if (chequeNumber) {
    await type('رقم الشيك', chequeNumber);
  }
};

const recordPayment = async (projectName, fields) => {
  await startPayment(projectName, fields);
  await press('حفظ الدفعة');
};

/** Starts while the toast of a saved payment shows. */
const issueReceipt = () => press('سند قبض', 'رجوع');

const recordExpense = async ({projectName = 'مصروفات المكتب', amount, category, ...details}) => {
  await openTabRoot('الرئيسية');
  await press('إضافة مصروف');
  await type('المبلغ', amount);
  await chooseOption('المشروع', projectName);
  await chooseOption('التصنيف', category);
  await type('الوصف', details.description ?? '');
  await press(...(details.switchNames ?? []), 'حفظ المصروف');
};

const repeatSalaries = async () => {
  await openTabRoot('الرئيسية');
  await press('رواتب', 'تكرار المصروف بتاريخ اليوم', 'حفظ المصروف');
};

const recordContractChange = async (projectName, changeName, {amount, note}) => {
  await openProjectFromAnyTab(projectName);
  await press('المزيد', changeName);
  await type('المبلغ شاملًا الضريبة', amount);
  await type('ملاحظة', note);
  await press('حفظ التعديل');
};

const EVENTS_BY_DATE = {
  '2026-10-01': async platform => {
    await setUpOffice();
    await addProjects(platform);
    await recordExpense({
      amount: '17250',
      category: 'إيجار',
      description: 'إيجار الربع الرابع',
      switchNames: ['فاتورة ضريبية'],
    });
  },
  '2026-10-05': async () => {
    await recordPayment(STAGED_PROJECT, {amount: '27600', method: TRANSFER});
    await issueReceipt();
  },
  '2026-10-06': () => recordPayment(MONTHLY_PROJECT, {amount: '5750', method: 'نقدًا'}),
  '2026-10-10': () => recordPayment(CANCELLED_PROJECT, {amount: '13800', method: TRANSFER}),
  '2026-10-28': () => recordExpense({amount: '18000', category: 'رواتب'}),
  '2026-11-05': async () => {
    await recordPayment(MONTHLY_PROJECT, {amount: '5750', method: 'شيك', chequeNumber: '005521'});
    await issueReceipt();
  },
  '2026-11-09': () => press('شيك رقم 005521', 'ارتجع'),
  '2026-11-15': async () => {
    await openProjectFromAnyTab(STAGED_PROJECT);
    await press('العقد', 'سجّل التسليم، اعتماد الفكرة');
  },
  '2026-11-20': async () => {
    await recordContractChange(STAGED_PROJECT, 'أعمال إضافية', {
      amount: '17250',
      note: 'تصميم الملحق',
    });
    await press('إضافة إلى الجدول');
  },
  '2026-11-25': () =>
    recordExpense({
      projectName: STAGED_PROJECT,
      amount: '11500',
      category: 'استشاري إنشائي',
      switchNames: ['فاتورة ضريبية'],
    }),
  '2026-11-28': repeatSalaries,
  // The cancellation and the refund take the amounts that their forms suggest.
  '2026-12-01': async () => {
    await openProjectFromAnyTab(CANCELLED_PROJECT);
    await press('المزيد', 'إلغاء المتبقي', 'حفظ التعديل', 'ليس الآن');
  },
  '2026-12-03': async () => {
    await press('المزيد', 'ردّ مبلغ');
    await chooseOption('طريقة الدفع', TRANSFER);
    await press('حفظ المبلغ المردود');
  },
  '2026-12-10': () =>
    recordExpense({
      projectName: STAGED_PROJECT,
      amount: '6500',
      category: 'رسوم حكومية',
      description: 'رسوم رخصة البناء',
      switchNames: ['على حساب العميل'],
    }),
  '2026-12-15': () =>
    recordContractChange(OVERPAID_PROJECT, 'خصم', {amount: '9200', note: 'خصم عند التسوية'}),
  '2026-12-20': () => recordPayment(OVERPAID_PROJECT, {amount: '64400', method: TRANSFER}),
  '2026-12-28': repeatSalaries,
  '2027-01-04': async platform => {
    await startPayment(MONTHLY_PROJECT, {amount: '5750', method: 'شيك', chequeNumber: '005530'});
    await pickDate(platform, 'تاريخ الشيك', '2027-02-15');
    await press('حفظ الدفعة');
  },
};

/** Starts on Setup, and leaves the clock on the date of the last event. */
export const enterQuarter = async platform => {
  for (const [date, enterEvents] of Object.entries(EVENTS_BY_DATE)) {
    await advanceToDate(date);
    await enterEvents(platform);
  }
};
