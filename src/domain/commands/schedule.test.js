import {buildInstalment, buildLedger, NOW} from '~tests/support/factories';

import {saveSchedule} from './schedule';

const OTHER_INSTALMENT = buildInstalment({id: 'other', projectId: 'project-2'});
const LEDGER = buildLedger({instalments: [buildInstalment(), OTHER_INSTALMENT]});

const saveRows = (rows, projectId = 'project-1') =>
  saveSchedule(LEDGER, {projectId, rows}, {now: NOW, createId: () => 'created'}).instalments;

test('rows are stored in their order', () => {
  const newRow = {name: 'التسليم', amount: 70, dueDate: '2027-03-01'};

  expect(saveRows([newRow, buildInstalment()])).toEqual([
    OTHER_INSTALMENT,
    buildInstalment({...newRow, id: 'created', createdAt: NOW}),
    buildInstalment(),
  ]);
});

test('an edited row keeps its id and creation time', () => {
  const editedRow = buildInstalment({amount: 5});

  expect(saveRows([editedRow])).toEqual([OTHER_INSTALMENT, editedRow]);
});

test("no rows remove the project's schedule, and no other project's", () => {
  expect(saveRows([])).toEqual([OTHER_INSTALMENT]);
});

test('a schedule of an unknown project is refused', () => {
  expect(() => saveRows([], 'unknown')).toThrow(
    expect.objectContaining({errorCode: 'missing_record'}),
  );
});
