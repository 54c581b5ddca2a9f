import {screen} from '@testing-library/react-native';

import {getPaymentType} from '~domain/account';
import {toLocalDate} from '~domain/dates';
import {formatAmount} from '~domain/money';
import {selectClientDetail} from '~redux/selectors/clients';
import {selectReport} from '~redux/selectors/reports';
import {selectDashboard, selectTotalsByProjectId} from '~redux/selectors/totals';
import {buildState} from '~tests/support/factories';
import {readQuarter} from '~tests/support/fixtures';
import {openClient, openProject} from '~tests/support/flows';
import {enterQuarter} from '~tests/support/quarterFlows';
import {DASHBOARD_LABEL, getFigure, getLabel} from '~tests/support/queries';
import {launchApp, readSavedLedger, renderApp} from '~tests/support/renderApp';
import {press} from '~tests/support/user';

const ENTRY_TIMEOUT_MS = 300_000;

const {ledger: fixture, expected} = readQuarter();

const formatMoney = amount => `${formatAmount(amount)} ر.س`;
const findByName = (records, name) => records.find(record => record.name === name);

/** `[name, expected totals]` of each record of a fixture's collection. */
const listCases = collection =>
  fixture[collection].map(({id, name}) => [name, expected[collection][id]]);

let platform;

// The first test enters the quarter, and all of them read it. A `beforeAll` would run without the
// fake timers and the check of `console.error`.
beforeEach(async () => {
  if (!platform) {
    platform = await renderApp({ledger: null});
    await enterQuarter(platform);
    await screen.unmount();
  }
  jest.setSystemTime(toLocalDate(expected.today));
}, ENTRY_TIMEOUT_MS);

describe('the saved ledger', () => {
  const readState = async () => buildState(await readSavedLedger(platform), expected.today);

  /** The records without their generated ids, and with the defaults of their optional fields. */
  const listEntries = (ledger, collection) =>
    ledger[collection].map(record => ({
      projectName: ledger.projects.find(({id}) => id === record.projectId)?.name,
      type: collection === 'payments' ? getPaymentType(record) : record.type,
      amount: record.amount,
      vatAmount: record.vatAmount ?? 0,
      date: record.date ?? record.dueDate,
      method: record.method,
      chequeNumber: record.chequeNumber,
      receivedDate: record.receivedDate,
      receiptNumber: record.receiptNumber,
      isRecharged: record.isRecharged ?? false,
    }));

  test.each(['instalments', 'adjustments', 'payments', 'expenses'])(
    "has the fixture's %s",
    async collection => {
      const entries = listEntries(await readSavedLedger(platform), collection);

      expect(entries).toHaveLength(fixture[collection].length);
      expect(entries).toEqual(expect.arrayContaining(listEntries(fixture, collection)));
    },
  );

  test.each(listCases('projects'))('gives the totals of project %s', async (name, totals) => {
    const state = await readState();
    const {id} = findByName(state.ledger.projects, name);

    expect(selectTotalsByProjectId(state).get(id)).toMatchObject(totals);
  });

  test.each(listCases('clients'))('gives the totals of client %s', async (name, totals) => {
    const state = await readState();
    const {id} = findByName(state.ledger.clients, name);

    expect(selectClientDetail(state, id).totals).toMatchObject(totals);
  });

  test("gives the office's totals", async () => {
    expect(selectDashboard(await readState()).totals).toMatchObject(expected.office);
  });

  test("gives the quarter's report", async () => {
    expect(selectReport(await readState(), expected.monthRange)).toMatchObject(expected.report);
  });
});

describe('after a restart', () => {
  beforeEach(() => launchApp(platform));

  test("the dashboard shows the office's totals", () => {
    const {remaining, contractValue, paid, due, overdue, pendingCheques} = expected.office;

    expect(getFigure(DASHBOARD_LABEL)).toBe(formatMoney(remaining));
    expect(getFigure('إجمالي العقود')).toBe(formatMoney(contractValue));
    expect(getFigure('إجمالي المحصّل')).toBe(formatMoney(paid));
    expect(getFigure('المستحق الآن')).toBe(formatMoney(due));
    expect(getLabel('المستحق الآن')).toContain(`منه ${formatAmount(overdue)} متأخر`);
    expect(getFigure('شيكات تحت التحصيل')).toBe(formatMoney(pendingCheques));
  });

  test.each(listCases('projects'))('project %s shows its totals', async (name, totals) => {
    const {contractValue, remaining, paid, expenses, net} = totals;
    const balanceLabel = remaining < 0 ? 'تحصيل زائد على عقد قيمته' : 'المتبقي من عقد قيمته';

    await openProject(name);

    expect(getFigure(`${balanceLabel} ${formatMoney(contractValue)}`)).toBe(
      formatMoney(Math.abs(remaining)),
    );
    expect(['المدفوع', 'المصروفات', 'الصافي بعد الضريبة'].map(getFigure)).toEqual(
      [paid, expenses, net].map(formatMoney),
    );
  });

  test.each(listCases('clients'))(
    'the statement of %s shows its balance and its due amount',
    async (name, {remaining, due}) => {
      await openClient(name);

      await press('كشف حساب');

      expect(['المتبقي على العميل', /مستحق الآن/].map(getFigure)).toEqual(
        [remaining, due].map(formatMoney),
      );
    },
  );

  test("the reports show the quarter's figures", async () => {
    const {collected, projectExpenses, officeExpenses, outputVat, inputVat, net} = expected.report;

    await press('التقارير', 'الربع الماضي');

    expect(getFigure('المحصّل')).toBe(formatMoney(collected));
    expect(getFigure('مصروفات المشاريع')).toBe(formatMoney(-projectExpenses));
    expect(getFigure('مصروفات المكتب')).toBe(formatMoney(-officeExpenses));
    expect(getFigure('المخرجات')).toBe(formatMoney(outputVat));
    expect(getFigure('المدخلات')).toBe(formatMoney(inputVat));
    expect(getFigure('الصافي')).toBe(formatMoney(net));
  });
});
