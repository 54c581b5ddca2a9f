import {selectClientDetail} from '~redux/selectors/clients';
import {selectStatementDocument} from '~redux/selectors/documents';
import {selectReport} from '~redux/selectors/reports';
import {selectDashboard, selectTotalsByProjectId} from '~redux/selectors/totals';
import {buildState} from '~tests/support/factories';
import {readQuarter} from '~tests/support/fixtures';

const {ledger, expected} = readQuarter();
const state = buildState(ledger, expected.today);

test.each(Object.entries(expected.projects))('project %s has its totals', (projectId, totals) => {
  expect(selectTotalsByProjectId(state).get(projectId)).toMatchObject(totals);
});

test.each(Object.entries(expected.clients))('%s has its totals', (clientId, totals) => {
  expect(selectClientDetail(state, clientId).totals).toMatchObject(totals);
});

test.each(Object.entries(expected.clients))(
  'the statement of %s closes at its remaining balance',
  (clientId, {remaining}) => {
    expect(selectStatementDocument(state, {clientId}).statement.closingBalance).toBe(remaining);
  },
);

test('the office has its totals', () => {
  expect(selectDashboard(state).totals).toMatchObject(expected.office);
});

test('the quarter has its report', () => {
  expect(selectReport(state, expected.monthRange)).toMatchObject(expected.report);
});
