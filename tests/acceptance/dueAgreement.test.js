import fc from 'fast-check';

import {sumField} from '~domain/collections';
import {formatReminder} from '~formatting/reminder';
import {selectClientDetail} from '~redux/selectors/clients';
import {selectClientDues, selectDueList, selectUpcoming} from '~redux/selectors/collections';
import {selectPaymentRequestDocument, selectStatementDocument} from '~redux/selectors/documents';
import {selectDashboard} from '~redux/selectors/totals';
import {commandStepArbitrary} from '~tests/support/commandSteps';
import {buildLedger, buildState, NOW} from '~tests/support/factories';
import {assertProperty} from '~tests/support/properties';

const applySteps = steps =>
  steps.reduce((ledger, step, index) => {
    const [command, input] = step(ledger, `record-${index}`) ?? [];
    return command ? command(ledger, input, {now: NOW}) : ledger;
  }, buildLedger());

const stepsArbitrary = fc.array(commandStepArbitrary, {minLength: 5, maxLength: 50, size: 'max'});

const assertForAnyState = expectInvariant =>
  assertProperty([stepsArbitrary], steps => expectInvariant(buildState(applySteps(steps))));

/** `due` is the amount of the client page, which every other view must equal. */
const assertForAnyClient = expectInvariant =>
  assertForAnyState(state =>
    state.ledger.clients.forEach(({id: clientId}) => {
      const {totals} = selectClientDetail(state, clientId);
      expectInvariant({state, clientId, totals, due: totals.due});
    }),
  );

const sumAmounts = amounts => amounts.reduce((total, amount) => total + amount, 0);

test("the collections list has the client page's amount", () =>
  assertForAnyClient(({state, clientId, due}) => {
    const dues = selectDueList(state).find(({client}) => client.id === clientId);

    expect(dues?.totals.due ?? 0).toBe(due);
  }));

test("the dashboard's amount is the sum of the collections list", () =>
  assertForAnyState(state => {
    const listedAmounts = selectDueList(state).map(({totals}) => totals.due);

    expect(selectDashboard(state).totals.due).toBe(sumAmounts(listedAmounts));
  }));

test("the lines under a client's amount add up to it", () =>
  assertForAnyClient(({state, clientId, due}) => {
    const {lines} = selectClientDues(state, clientId);

    expect(sumAmounts(lines.map(({charge}) => charge.openAmount))).toBe(due);
  }));

test("the reminder's total and the sum of its items are the client's amount", () =>
  assertForAnyClient(({state, clientId, due}) => {
    const dues = selectClientDues(state, clientId);

    const text = formatReminder(dues, state.ledger.settings, amount => `<${amount}>`);

    const itemAmounts = [...text.matchAll(/^•.*<(\d+)>$/gm)].map(match => Number(match[1]));
    expect([Number(text.match(/<(\d+)>/)[1]), sumAmounts(itemAmounts)]).toEqual([due, due]);
  }));

test("the payment request's total and the sum of its lines are the client's amount", () =>
  assertForAnyClient(({state, clientId, due}) => {
    const {request} = selectPaymentRequestDocument(state, clientId);

    expect([request.total, sumField(request.lines, 'amount')]).toEqual([due, due]);
  }));

test("the statement has the client's amount", () =>
  assertForAnyClient(({state, clientId, due}) => {
    expect(selectStatementDocument(state, {clientId}).due).toBe(due);
  }));

test('the amount never exceeds what the client owes beyond pending cheques', () =>
  assertForAnyClient(({totals, due}) => {
    expect(due).toBeLessThanOrEqual(Math.max(0, totals.remaining - totals.pendingCheques));
  }));

test('a client is late only with an overdue amount', () =>
  assertForAnyClient(({state, clientId, totals}) => {
    const {daysLate} = selectClientDues(state, clientId);

    expect(daysLate === 0 || totals.overdue > 0).toBe(true);
  }));

test('what is due, upcoming and in cheques counts nothing twice', () =>
  assertForAnyClient(({state, clientId, totals, due}) => {
    const items = selectUpcoming(state)
      .months.flatMap(month => month.items)
      .filter(({client}) => client.id === clientId);

    expect(due + sumField(items, 'amount')).toBeLessThanOrEqual(
      Math.max(totals.remaining, totals.pendingCheques),
    );
  }));

test('the upcoming charges are what becomes due once their dates have passed', () =>
  assertForAnyState(state => {
    const {totals} = selectDashboard(state);
    const laterTotals = selectDashboard(buildState(state.ledger, '2040-01-01')).totals;

    expect(selectUpcoming(state).total - totals.pendingCheques).toBe(laterTotals.due - totals.due);
  }));
