import {Linking, Platform} from 'react-native';

import {buildClient, buildLedger, buildPayment, buildProject} from '~tests/support/factories';
import {openClient} from '~tests/support/flows';
import {getFigure, getLabel, listLabels, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {press, type} from '~tests/support/user';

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
