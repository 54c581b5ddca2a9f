import fc from 'fast-check';

import {buildClient, buildLedger, NOW} from '~tests/support/factories';
import {assertProperty} from '~tests/support/properties';

import {sumField} from '../collections';
import {findIntegrityIssue} from '../integrity';
import {importProjects, planImport} from './importPlan';
import {previewImport} from './preview';

let lastId = 0;
const context = {now: NOW, createId: () => `imported-${++lastId}`};

const buildRows = (...projects) =>
  projects.map((overrides, index) => ({
    rowNumber: index + 2,
    project: {
      name: 'برج',
      clientName: 'هند',
      contractValue: 115_000_00,
      paid: 0,
      startDate: '2026-03-02',
      progress: 0,
      status: 'active',
      ...overrides,
    },
  }));

const runImport = (ledger, rows) => importProjects(ledger, {rows}, context);

test('a client is matched whatever the spelling, and is not changed', () => {
  const ledger = buildLedger({clients: [buildClient({name: 'مؤسسة أبو بكر'})]});

  const {clients, projects} = runImport(
    ledger,
    buildRows({clientName: 'مؤسسه ابوبكر', phone: '0501'}),
  );

  expect([clients, projects[1].clientId]).toEqual([ledger.clients, 'client-1']);
});

test('a new client is added once, with the first phone number of its rows', () => {
  const {clients} = runImport(buildLedger(), buildRows({}, {name: 'ملحق', phone: '0501'}));

  expect(clients.slice(1)).toMatchObject([{name: 'هند', phone: '0501'}]);
});

describe('with VAT on', () => {
  const importPaidProject = () =>
    runImport(buildLedger({settings: {vatRate: 1500}}), buildRows({paid: 23_000_00}));

  test("a project takes the office's rate", () => {
    expect(importPaidProject().projects[1]).toMatchObject({
      contractValue: 115_000_00,
      vatRate: 1500,
    });
  });

  test('an opening balance takes its VAT share', () => {
    expect(importPaidProject().payments).toMatchObject([
      {type: 'opening', amount: 23_000_00, vatAmount: 3_000_00},
    ]);
  });
});

test('existing, repeated and ambiguous rows are skipped with their cause', () => {
  const sameNameClients = ['a', 'b'].map(id => buildClient({id, name: 'سعد'}));
  const ledger = buildLedger({clients: [buildClient(), ...sameNameClients]});
  const rows = buildRows(
    {name: 'فيلا الياسمين', clientName: 'مكتب الريان'},
    {},
    {},
    {clientName: 'سعد'},
  );

  expect(planImport(ledger, rows).issues).toMatchObject([
    {rowNumber: 2, errorCode: 'existing_project'},
    {rowNumber: 4, errorCode: 'repeated_project'},
    {rowNumber: 5, errorCode: 'ambiguous_client'},
  ]);
});

describe('for any list', () => {
  const rowsArbitrary = fc
    .array(
      fc.record({
        name: fc.constantFrom('برج', 'فيلا الياسمين', 'إستراحة', 'استراحه'),
        clientName: fc.constantFrom('هند', 'مكتب الريان', 'أحمد', 'احمد'),
        contractValue: fc.nat(),
        paid: fc.nat(),
      }),
    )
    .map(projects => buildRows(...projects));

  test('the ledger stays valid', () =>
    assertProperty([rowsArbitrary], rows => {
      expect(findIntegrityIssue(runImport(buildLedger(), rows))).toBeFalsy();
    }));

  test('the ledger gains the totals of the preview', () =>
    assertProperty([rowsArbitrary], rows => {
      const preview = previewImport(buildLedger(), {rows, issues: []});
      const ledger = runImport(buildLedger(), rows);

      expect(sumField(ledger.projects.slice(1), 'contractValue')).toBe(preview.contractValue);
      expect(sumField(ledger.payments, 'amount')).toBe(preview.paid);
    }));

  test('a second import adds nothing', () =>
    assertProperty([rowsArbitrary], rows => {
      const ledger = runImport(buildLedger(), rows);

      expect(runImport(ledger, rows)).toBe(ledger);
    }));
});

test('a project without a location is stored with an empty one', () => {
  expect(runImport(buildLedger(), buildRows({})).projects[1].location).toBe('');
});

test('the preview lists the issues of reading and of planning by row number', () => {
  const issues = [{rowNumber: 1}, {rowNumber: 9}];

  expect(previewImport(buildLedger(), {rows: buildRows({}, {}), issues}).issues).toMatchObject([
    {rowNumber: 1},
    {rowNumber: 3},
    {rowNumber: 9},
  ]);
});

test.each([
  ['علي', 'علی', 1],
  ['عبد الرءوف', 'عبد الرف', 2],
])('the clients %j and %j are %i new clients', (firstName, secondName, expectedCount) => {
  const rows = buildRows({clientName: firstName}, {clientName: secondName, name: 'ملحق'});

  expect(planImport(buildLedger(), rows).newClientRows.size).toBe(expectedCount);
});
