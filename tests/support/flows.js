import {buildLedger} from './factories';
import {renderApp} from './renderApp';
import {chooseOption, press, type} from './user';

export const openProject = (name = 'فيلا الياسمين') => press('المشاريع', name);

export const openClient = (name = 'مكتب الريان') => press('العملاء', name);

export const openHistory = () => press('المشاريع', 'سجل المصروفات');

/** Starts the app with `collections` in the default ledger, and opens the default project. */
export const openLedgerProject = async collections => {
  const platform = await renderApp({ledger: buildLedger(collections)});
  await openProject();
  return platform;
};

export const completeSetup = async pin => {
  await type('اسم المكتب', 'مكتب الأفق');
  await type('الرمز (4 إلى 6 أرقام)', pin);
  await type('تأكيد الرمز', pin);
  await press('ابدأ');
};

export const addClient = async name => {
  await press('العملاء', 'إضافة عميل');
  await type('اسم العميل', name);
  await press('حفظ العميل');
};

/** Ends on the new project's screen. */
export const addProject = async ({name, clientName, contractValue}) => {
  await press('المشاريع', 'إضافة مشروع');
  await type('اسم المشروع', name);
  await chooseOption('العميل', clientName);
  await type('قيمة العقد', contractValue);
  await press('حفظ المشروع');
};

/** Starts on a project's screen. */
export const addPayment = async ({amount, method, chequeNumber}) => {
  await press('إضافة دفعة');
  await type('المبلغ', amount);
  if (method) {
    await chooseOption('طريقة الدفع', method);
  }
  if (chequeNumber) {
    await type('رقم الشيك', chequeNumber);
  }
  await press('حفظ الدفعة');
};

/** Starts on a project's screen. */
export const addExpense = async ({amount, category}) => {
  await press('إضافة مصروف');
  await type('المبلغ', amount);
  await press(category, 'حفظ المصروف');
};
