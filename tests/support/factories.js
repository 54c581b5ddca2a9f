import {applySettingsDefaults, createEmptyCollections, SCHEMA_VERSION} from '~domain/ledger';

export const NOW = '2027-01-10T09:00:00.000Z';
const CREATED_AT = '2026-06-01T09:00:00.000Z';

export const buildClient = overrides => ({
  id: 'client-1',
  name: 'مكتب الريان',
  phone: null,
  notes: null,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...overrides,
});

export const buildProject = overrides => ({
  id: 'project-1',
  clientId: 'client-1',
  name: 'فيلا الياسمين',
  contractValue: 100_000_00,
  startDate: '2026-06-01',
  location: 'الرياض',
  progress: 0,
  status: 'active',
  notes: null,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...overrides,
});

export const buildPayment = overrides => ({
  id: 'payment-1',
  projectId: 'project-1',
  amount: 30_000_00,
  method: 'cash',
  chequeNumber: null,
  date: '2027-01-05',
  note: null,
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildInstalment = overrides => ({
  id: 'instalment-1',
  projectId: 'project-1',
  name: 'دفعة مقدمة',
  amount: 20_000_00,
  dueDate: null,
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildAdjustment = overrides => ({
  id: 'adjustment-1',
  projectId: 'project-1',
  type: 'addition',
  amount: 10_000_00,
  date: '2026-12-01',
  note: null,
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildCategory = overrides => ({
  id: 'printing',
  name: 'طباعة',
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildExpense = overrides => ({
  id: 'expense-1',
  projectId: 'project-1',
  categoryId: 'printing',
  amount: 2_000_00,
  date: '2027-01-06',
  description: '',
  createdAt: CREATED_AT,
  ...overrides,
});

/** By default: one client, one project of 100,000, two categories and no entries. */
export const buildLedger = ({settings, ...collections} = {}) =>
  applySettingsDefaults({
    settings: {
      officeName: 'مكتب الأفق',
      currency: 'SAR',
      schemaVersion: SCHEMA_VERSION,
      ...settings,
    },
    ...createEmptyCollections(),
    clients: [buildClient()],
    projects: [buildProject()],
    expenseCategories: [buildCategory(), buildCategory({id: 'transport', name: 'نقل'})],
    ...collections,
  });

/** The store's state, as the selectors read it. */
export const buildState = (ledger, today = NOW.slice(0, 10)) => ({ledger, session: {today}});
