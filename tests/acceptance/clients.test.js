import {Linking, Platform} from 'react-native';

import {
  buildClient,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
} from '~tests/support/factories';
import {addClient, openClient} from '~tests/support/flows';
import {getFigure, getLabel, listLabels, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {advanceTime, press, type} from '~tests/support/user';

const LEDGER = buildLedger({
  clients: [buildClient({phone: '+966 50 000 0000'}), buildClient({id: 'client-2', name: 'أحمد'})],
  projects: [
    buildProject({progress: 50}),
    buildProject({id: 'project-2', name: 'مسجد', contractValue: 5_000_00}),
  ],
  payments: [
    buildPayment(),
    buildPayment({id: 'payment-2', projectId: 'project-2', amount: 1_000_00}),
  ],
});

const listClientNames = () => listLabels(/، العقود /).map(label => label.split('،')[0]);

const openFilledClient = async () => {
  const platform = await renderApp({ledger: LEDGER});
  await openClient();
  return platform;
};

test('the list is alphabetical', async () => {
  await renderApp({ledger: LEDGER});

  await press('العملاء');

  expect(listClientNames()).toEqual(['أحمد', 'مكتب الريان']);
});

test.each([
  ['احمد', 'أحمد'],
  ['٠٥٠٠٠٠', 'مكتب الريان'],
])('searching for %s finds %s', async (query, expectedName) => {
  await renderApp({ledger: LEDGER});
  await press('العملاء');

  await type('ابحث باسم العميل أو هاتفه', query);

  expect(listClientNames()).toEqual([expectedName]);
});

test('the detail screen sums all the projects', async () => {
  await openFilledClient();

  expect(['إجمالي العقود', 'المدفوع', 'المتبقي لدى العميل'].map(getFigure)).toEqual([
    '105,000 ر.س',
    '31,000 ر.س',
    '74,000 ر.س',
  ]);
});

test('payments follow the projects, grouped in their order', async () => {
  await openFilledClient();

  expect(listLabels(/الإنجاز|نقدًا/).map(label => label.split('، ').slice(0, 2).join(' '))).toEqual([
    'مسجد الرياض',
    'فيلا الياسمين الرياض',
    'نقدًا 1,000 ر.س',
    'نقدًا 30,000 ر.س',
  ]);
});

test('the phone number keeps its digit groups in order', async () => {
  await openFilledClient();

  expect(queryText('+966 50 000 0000').children[0]).toContain('\u2066+966 50 000 0000\u2069');
});

test('the call button dials the number', async () => {
  Linking.openURL.mockResolvedValueOnce();
  await openFilledClient();

  await press('اتصال');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+966500000000');
});

test('a refused call is an error on Android and a cancellation on iOS', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler for the tel: scheme'));
  await openFilledClient();

  await press('اتصال');

  expect(queryText(/تطبيق لإجراء المكالمات/) !== null).toBe(Platform.OS === 'android');
});

test('adding a project presets the client', async () => {
  await openFilledClient();

  await press('إضافة مشروع');

  expect(getLabel('العميل')).toBe('العميل، مكتب الريان');
});

test('an edit is saved', async () => {
  const platform = await openFilledClient();

  await press('تعديل العميل');
  await type('رقم الهاتف', '٠٥٥١٢٣');
  await press('حفظ العميل');

  expect((await readSavedLedger(platform)).clients[0].phone).toBe('055123');
});

test("adding a payment presets the project with the client's oldest due charge", async () => {
  await openFilledClient();

  await press('إضافة دفعة');

  expect(getLabel('المشروع')).toMatch(/فيلا الياسمين/);
});

test('a new client is not hidden by the search', async () => {
  await renderApp({ledger: LEDGER});
  await press('العملاء');
  await type('ابحث باسم العميل أو هاتفه', 'الريان');

  await addClient('خالد');

  expect(listClientNames()).toContain('خالد');
});

test('a project and a payment with the same id both have a row', async () => {
  await renderApp({ledger: buildLedger({payments: [buildPayment({id: 'project-1'})]})});

  await openClient();

  expect(listLabels(/^(فيلا الياسمين|نقدًا)،/).map(label => label.split('،')[0])).toEqual([
    'فيلا الياسمين',
    'نقدًا',
  ]);
});

test('a client who has paid in full on one of two projects gets no reminder', async () => {
  const ledger = buildLedger({
    projects: [
      buildProject({contractValue: 20_000_00, progress: 100}),
      buildProject({id: 'project-2', contractValue: 50_000_00, progress: 100}),
    ],
    payments: [buildPayment({projectId: 'project-2', amount: 70_000_00})],
  });
  await renderApp({ledger});

  await openClient();

  expect(queryText(/^(المستحق الآن|إرسال تذكير)$/)).toBeNull();
});

test('an over-collection is named as one, with no minus sign', async () => {
  await renderApp({ledger: buildLedger({payments: [buildPayment({amount: 100_500_00})]})});
  const dashboardFigure = getFigure('تحصيل زائد');
  await press('العملاء');
  const cardFigure = getFigure('تحصيل زائد');

  await press('مكتب الريان');

  expect([dashboardFigure, cardFigure, getFigure('تحصيل زائد')]).toEqual(Array(3).fill('500 ر.س'));
});

describe('balances in the list', () => {
  const buildOwingLedger = dueDate =>
    buildLedger({
      clients: ['أحمد', 'بدر', 'خالد'].map(name => buildClient({id: name, name})),
      projects: [
        buildProject({clientId: 'بدر'}),
        buildProject({id: 'project-2', clientId: 'خالد', contractValue: 200_000_00}),
      ],
      instalments: [buildInstalment({dueDate})],
    });

  test.each([
    ['المتبقي الأكبر أولًا', ['خالد', 'بدر', 'أحمد']],
    ['المتأخر الأكبر أولًا', ['بدر', 'أحمد', 'خالد']],
  ])('sorting by %s gives %j', async (sortLabel, expectedNames) => {
    await renderApp({ledger: buildOwingLedger('2026-12-01')});

    await press('العملاء', 'الترتيب', sortLabel);

    expect(listClientNames()).toEqual(expectedNames);
  });

  test('a card marks an overdue balance from the midnight after its date', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 50));
    await renderApp({ledger: buildOwingLedger('2027-01-10')});
    await press('العملاء');
    expect(getLabel('بدر')).not.toContain('متأخر');

    await advanceTime(11_000);

    expect(getLabel('بدر')).toMatch(/متأخر 20,000 ر.س$/);
  });
});

describe('renaming a client with issued receipts', () => {
  const ledger = buildLedger({
    settings: {lastReceiptNumber: 3},
    payments: [1, 2, 3].map(receiptNumber => buildPayment({id: `${receiptNumber}`, receiptNumber})),
  });
  const editField = async (label, text) => {
    const platform = await renderApp({ledger});
    await openClient();
    await press('تعديل العميل');
    await type(label, text);
    await press('حفظ العميل');
    return platform;
  };

  test('asks first, with their count', async () => {
    await editField('اسم العميل', 'مكتب النور');

    expect(queryText(/3 سندات/)).toBeOnTheScreen();
  });

  test.each([
    ['تغيير الاسم', 'مكتب النور'],
    ['إلغاء', 'مكتب الريان'],
  ])('answering %s leaves the name %s', async (answer, expectedName) => {
    const platform = await editField('اسم العميل', 'مكتب النور');

    await press(answer);

    expect((await readSavedLedger(platform)).clients[0].name).toBe(expectedName);
  });

  test('another field is saved without a question', async () => {
    const platform = await editField('رقم الهاتف', '0551234567');

    expect((await readSavedLedger(platform)).clients[0].phone).toBe('0551234567');
  });
});

describe('clients with one name', () => {
  const DUPLICATE_NOTICE = /^يوجد عميل بهذا الاسم/;

  test('the form warns of the same name in another spelling', async () => {
    await renderApp({ledger: LEDGER});
    await press('العملاء', 'إضافة عميل');

    await type('اسم العميل', ' احمد ');

    expect(queryText(DUPLICATE_NOTICE)).toBeOnTheScreen();
  });

  test('an edited client is not their own duplicate', async () => {
    await openFilledClient();

    await press('تعديل العميل');

    expect(queryText(DUPLICATE_NOTICE)).toBeNull();
  });

  test('the picker shows the phone number that distinguishes them', async () => {
    const clients = ['0501111111', '0502222222'].map(phone => buildClient({id: phone, phone}));
    await renderApp({ledger: buildLedger({clients, projects: []})});

    await press('العملاء', 'مكتب الريان، لا مشاريع، 0502222222', 'إضافة مشروع');

    expect(getLabel('العميل')).toMatch(/مكتب الريان.*0502222222/);
  });
});

test('a name with no visible character is refused', async () => {
  await renderApp();

  await addClient('ـــ\u3164');

  expect(queryText('هذا الحقل مطلوب')).toBeOnTheScreen();
});
