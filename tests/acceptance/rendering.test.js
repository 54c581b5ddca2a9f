import {screen} from '@testing-library/react-native';

import {Card} from '~components/base/Card';
import {Field} from '~components/forms/Field';
import {EntryRow} from '~components/lists/EntryRow';
import {createLargeLedger} from '~dev/data/largeLedger';
import {buildClient, buildLedger, buildPayment, buildProject} from '~tests/support/factories';
import {openProject} from '~tests/support/flows';
import {normalizeText} from '~tests/support/queries';
import {renderApp} from '~tests/support/renderApp';
import {press, type} from '~tests/support/user';

// Every list row is a Card or an EntryRow, and every form field a Field. The spies count renders.
jest.mock('~components/base/Card', () => ({
  Card: jest.fn(jest.requireActual('~components/base/Card').Card),
}));
jest.mock('~components/lists/EntryRow', () => ({
  EntryRow: jest.fn(jest.requireActual('~components/lists/EntryRow').EntryRow),
}));
jest.mock('~components/forms/Field', () => ({
  Field: jest.fn(jest.requireActual('~components/forms/Field').Field),
}));

const MAX_MOUNTED_ROWS = 60;

const LEDGER = buildLedger({
  clients: [buildClient(), buildClient({id: 'client-2', name: 'نورة'})],
  projects: [buildProject(), buildProject({id: 'project-2', clientId: 'client-2', name: 'مسجد'})],
  payments: [buildPayment()],
});

const openFormOverEveryList = async () => {
  await renderApp({ledger: LEDGER});
  await press('العملاء');
  await openProject();
  await press('إضافة دفعة');
  Card.mockClear();
  EntryRow.mockClear();
  Field.mockClear();
};

test('typing in a form renders no row', async () => {
  await openFormOverEveryList();

  await type('المبلغ', '5');
  await type('ملاحظة', 'عربون');

  expect(Card).not.toHaveBeenCalled();
  expect(EntryRow).not.toHaveBeenCalled();
});

test('the first key in a form renders only its own field', async () => {
  await openFormOverEveryList();

  await type('المبلغ', '5');

  expect(new Set(Field.mock.calls.map(([{label}]) => label))).toEqual(new Set(['المبلغ']));
});

describe('after a new payment', () => {
  const listRenderedCards = () =>
    Card.mock.calls
      .map(([{label = ''}]) => normalizeText(label))
      .filter(label => label.includes('المتبقي'))
      .map(label => label.split('،')[0]);

  beforeEach(async () => {
    await openFormOverEveryList();
    await type('المبلغ', '5');
    await press('حفظ الدفعة');
  });

  test('a covered list renders no row', () => {
    expect(listRenderedCards()).toEqual([]);
  });

  test('an uncovered list renders only the row that changed', async () => {
    await press('رجوع');

    expect(listRenderedCards()).toEqual(['فيلا الياسمين']);
  });
});

describe.each([5000, 50_000])('with %i entries', entryCount => {
  const ledger = createLargeLedger({today: '2027-01-10', entryCount});
  // The worst case: one client holds every project, and one project every entry.
  const [{id: clientId}] = ledger.clients;
  const project = {
    ...ledger.projects[0],
    name: 'فيلا الياسمين',
    status: 'active',
    startDate: '2027-01-10',
    progress: 100,
  };
  const moveEntry = entry => ({...entry, projectId: project.id});
  const concentratedLedger = {
    ...ledger,
    clients: ledger.clients.map(client =>
      client.id === clientId ? {...client, name: 'أ'} : client,
    ),
    projects: [...ledger.projects.slice(1), project].map(record => ({...record, clientId})),
    payments: ledger.payments.map(moveEntry),
    expenses: ledger.expenses.map(moveEntry),
  };

  test.each([
    ['projects', ['المشاريع']],
    ['project detail', ['المشاريع', 'فيلا الياسمين']],
    ['expense history', ['المشاريع', 'سجل المصروفات']],
    ['collections', ['المستحق الآن']],
    ['clients', ['العملاء']],
    ['client detail', ['العملاء', 'أ']],
    ['statement', ['العملاء', 'أ', 'كشف حساب']],
    ['project picker', ['إضافة دفعة', 'المشروع']],
    ['client picker', ['إضافة مشروع', 'العميل']],
  ])('the %s list mounts few rows', async (_name, controls) => {
    await renderApp({ledger: concentratedLedger});

    await press(...controls);

    // A virtualized list gives each mounted row's container a focus handler.
    const rowCount = screen.root.queryAll(({props}) => props.onFocusCapture).length;
    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThan(MAX_MOUNTED_ROWS);
  });
});
