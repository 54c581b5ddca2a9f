import {buildClient, buildInstalment, buildLedger, buildPayment} from '~tests/support/factories';
import {addPayment, openClient, openProject} from '~tests/support/flows';
import {getByName, getFigure, queryAllByName} from '~tests/support/queries';
import {renderApp} from '~tests/support/renderApp';
import {advanceTime, chooseOption, press} from '~tests/support/user';

// A covered screen gets no store updates, so each test changes the ledger or the date behind it.

const LEDGER = buildLedger({
  clients: [buildClient(), buildClient({id: 'client-2', name: 'شركة الديار'})],
  instalments: [
    buildInstalment({dueDate: '2027-01-01'}),
    buildInstalment({id: 'second', name: 'الفكرة', amount: 5_000_00, dueDate: '2027-01-11'}),
  ],
  payments: [buildPayment({amount: 1_000_00})],
});

test("a screen deep in another tab's stack shows a new payment", async () => {
  await renderApp({ledger: LEDGER});
  await press('التقارير', 'المحصّل');
  await openProject();
  await addPayment({amount: '500'});

  await press('الرئيسية', 'رجوع');

  expect(getFigure('المحصّل')).toBe('1,500 ر.س');
});

test('a screen under a form shows what became due at midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59));
  await renderApp({ledger: LEDGER});
  await press('المستحق الآن', 'دفعة');
  await advanceTime(60_000);

  await press('رجوع');

  expect(getFigure('المستحق الآن')).toBe('24,000 ر.س');
});

test("a client's page in another tab loses a project that moved to another client", async () => {
  await renderApp({ledger: LEDGER});
  await openClient();
  await openProject();
  await press('تعديل المشروع');
  await chooseOption('العميل', 'شركة الديار');

  await press('حفظ المشروع', 'العملاء');

  expect(getFigure('المتبقي لدى العميل')).toBe('0 ر.س');
  expect(queryAllByName('إرسال تذكير')).toEqual([]);
});

test("a project's screen in another tab stays open when its deletion is undone", async () => {
  await renderApp({ledger: LEDGER});
  await press('فيلا الياسمين');
  await openProject();
  await press('المزيد', 'حذف المشروع', 'حذف المشروع', 'تراجع');

  await press('الرئيسية');

  expect(getByName('تعديل المشروع')).toBeOnTheScreen();
});
