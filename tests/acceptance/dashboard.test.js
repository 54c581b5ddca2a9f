import {
  buildClient,
  buildExpense,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
} from '~tests/support/factories';
import {addPayment} from '~tests/support/flows';
import {
  DASHBOARD_LABEL,
  getByName,
  getFigure,
  getLabel,
  listLabels,
  queryText,
} from '~tests/support/queries';
import {createSeededPlatform, launchApp, renderApp, restartApp} from '~tests/support/renderApp';
import {advanceTime, leaveAppFor, pickDate, press, type} from '~tests/support/user';

const DAY_MS = 24 * 3_600_000;
const REMINDER = 'حان وقت نسخة احتياطية';

const listChartMonths = () => listLabels(/^\S+ \d{4}:/).map(label => label.split(':')[0]);

describe('the dues', () => {
  test('have no card in an office with nothing to collect', async () => {
    await renderApp();

    expect(listLabels(/^المستحق الآن/)).toEqual([]);
  });

  test("are the work done less what was paid, ignoring another project's advance", async () => {
    const ledger = buildLedger({
      projects: [buildProject({progress: 50}), buildProject({id: 'project-2', progress: 10})],
      payments: [buildPayment(), buildPayment({id: 'advance', projectId: 'project-2'})],
    });

    await renderApp({ledger});

    expect(getLabel('المستحق الآن')).toBe('المستحق الآن، عميل واحد، 20,000 ر.س');
  });

  test('become overdue at midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 50));
    await renderApp({
      ledger: buildLedger({instalments: [buildInstalment({dueDate: '2027-01-10'})]}),
    });
    expect(getLabel('المستحق الآن')).not.toContain('متأخر');

    await advanceTime(11_000);

    expect(getLabel('المستحق الآن')).toContain('منه 20,000 متأخر');
  });

  test('show at midnight that a cheque has matured', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 50));
    const cheque = buildPayment({method: 'cheque', chequeStatus: 'pending', date: '2027-01-11'});
    await renderApp({ledger: buildLedger({payments: [cheque]})});
    expect(getLabel('شيكات تحت التحصيل')).toBe('شيكات تحت التحصيل، شيك واحد، 30,000 ر.س');

    await advanceTime(11_000);

    expect(getLabel('شيكات تحت التحصيل')).toContain('حلّ موعد شيك واحد');
  });
});

describe('an over-collection', () => {
  const buildOverpaidLedger = (amount, otherClientId) =>
    buildLedger({
      clients: [buildClient(), buildClient({id: 'client-2', name: 'أحمد'})],
      projects: [
        buildProject({
          id: 'project-2',
          clientId: otherClientId,
          contractValue: 20_000_00,
          progress: 100,
        }),
        buildProject({contractValue: 50_000_00, progress: 100}),
      ],
      payments: [buildPayment({amount})],
    });

  test("settles the same client's other project", async () => {
    await renderApp({ledger: buildOverpaidLedger(70_000_00, 'client-1')});

    expect(listLabels(/^المستحق الآن/)).toEqual([]);
  });

  test("leaves another client's amount due", async () => {
    await renderApp({ledger: buildOverpaidLedger(55_000_00, 'client-2')});

    expect(getFigure('المستحق الآن')).toBe('20,000 ر.س');
  });

  test.each([
    [55_000_00, 'بعد خصم 5,000 ر.س حُصّلت زيادةً من بعض العملاء'],
    [75_000_00, 'بعد خصم 20,000 ر.س متبقية لدى عملاء آخرين'],
  ])('of a payment of %i is explained under the total', async (amount, expectedText) => {
    await renderApp({ledger: buildOverpaidLedger(amount, 'client-2')});

    expect(queryText(expectedText)).toBeOnTheScreen();
  });
});

describe('an office with no project', () => {
  const ledger = buildLedger({clients: [], projects: []});

  test('shows a new expense in the chart', async () => {
    await renderApp({ledger});

    await press('تسجيل مصروف للمكتب');
    await type('المبلغ', '4000');
    await press('طباعة', 'حفظ المصروف');

    expect(getFigure('المصروفات')).toBe('4,000 ر.س');
  });

  test('shows a new expense in the latest list', async () => {
    await renderApp({ledger});

    await press('تسجيل مصروف للمكتب');
    await type('المبلغ', '4000');
    await press('طباعة', 'حفظ المصروف');

    expect(getLabel('طباعة')).toBe('طباعة، مصروفات المكتب، 4,000 ر.س، 10 يناير');
  });

  test('is offered the Excel import', async () => {
    await renderApp({ledger});

    await press('استيراد من إكسل');

    expect(queryText('استيراد من إكسل')).toHaveProp('role', 'heading');
  });
});

describe('the links', () => {
  const payments = [
    buildPayment(),
    buildPayment({id: 'december', amount: 700_00, date: '2026-12-31'}),
  ];
  const expenses = [
    buildExpense(),
    buildExpense({id: 'december', amount: 90_00, date: '2026-12-01'}),
  ];
  const listAmounts = pattern => listLabels(pattern).map(label => label.match(/[\d,]+(?= ر.س)/)[0]);

  test.each([
    ['the total collected', ['إجمالي المحصّل'], ['30,000', '700']],
    ['the link of the latest payments', ['عرض الكل'], ['30,000', '700']],
    ["a month's collected figure", ['الشهر السابق', 'المحصّل'], ['700']],
    ["a month's expenses figure", ['الشهر السابق', 'المصروفات'], ['90']],
  ])('%s opens its entries', async (_name, controls, expectedAmounts) => {
    await renderApp({ledger: buildLedger({payments, expenses})});

    await press(...controls);

    expect(listAmounts(/فيلا الياسمين.*ر\.س/)).toEqual(expectedAmounts);
  });

  test('the total of the contracts opens the projects', async () => {
    await renderApp();

    await press('إجمالي العقود');

    expect(getLabel('فيلا الياسمين')).toContain('100,000 ر.س');
  });

  test('the total remaining opens the clients, largest balance first', async () => {
    const clients = [buildClient({id: 'client-2', name: 'أحمد'}), buildClient()];
    await renderApp({ledger: buildLedger({clients})});

    await press(DASHBOARD_LABEL);

    expect(listLabels(/، العقود /).map(label => label.split('،')[0])).toEqual([
      'مكتب الريان',
      'أحمد',
    ]);
  });

  test('the reports button opens the reports', async () => {
    await renderApp();

    await press('التقارير');

    expect(queryText('التقارير')).toHaveProp('role', 'heading');
  });
});

describe('the chart', () => {
  const ledger = buildLedger({
    payments: [buildPayment(), buildPayment({id: 'december', amount: 700_00, date: '2026-12-31'})],
    expenses: [buildExpense({date: '2026-12-01'})],
  });

  test('shows both totals of a tapped month', async () => {
    await renderApp({ledger});

    await press(listLabels(/^ديسمبر 2026/)[0]);

    expect(['المحصّل', 'المصروفات'].map(getFigure)).toEqual(['700 ر.س', '2,000 ر.س']);
  });

  test('steps to the previous month', async () => {
    await renderApp({ledger});

    await press('الشهر السابق');

    expect(getFigure('المحصّل')).toBe('700 ر.س');
  });

  test('has a text summary', async () => {
    await renderApp({ledger});

    expect(listLabels(/آخر 12 شهرًا/)).toEqual([
      'التحصيل والمصروفات في آخر 12 شهرًا: المحصّل 30,700 ر.س، المصروفات 2,000 ر.س',
    ]);
  });
});

describe('the latest entries', () => {
  test('are the five newest payments', async () => {
    const payments = [3, 1, 7, 5, 2, 6].map(day =>
      buildPayment({id: `${day}`, date: `2027-01-0${day}`}),
    );
    await renderApp({ledger: buildLedger({payments})});

    expect(listLabels(/نقدًا/).map(label => label.split('، ').at(-1))).toEqual(
      [7, 6, 5, 3, 2].map(day => `${day} يناير`),
    );
  });

  test("keep today's payment ahead of five later ones, which are marked", async () => {
    const payments = [10, 11, 12, 13, 14, 15].map(day =>
      buildPayment({id: `${day}`, date: `2027-01-${day}`}),
    );
    await renderApp({ledger: buildLedger({payments})});

    expect(listLabels(/نقدًا/).map(label => label.split('ر.س، ')[1])).toEqual([
      '10 يناير',
      ...[11, 12, 13, 14].map(day => `${day} يناير، بتاريخ لاحق`),
    ]);
  });

  test('leave out an opening balance', async () => {
    await renderApp({
      ledger: buildLedger({payments: [buildPayment({type: 'opening', method: null})]}),
    });

    expect(queryText('آخر الدفعات')).toBeNull();
  });

  test('open their project on the matching tab', async () => {
    await renderApp({ledger: buildLedger({expenses: [buildExpense()]})});

    await press('طباعة');

    expect(getByName('المصروفات (1)')).toBeSelected();
  });
});

describe('dates', () => {
  test('a payment saved in Riyadh keeps its date and month in Los Angeles', async () => {
    const platform = await renderApp();
    await press('إضافة دفعة');
    await type('المبلغ', '100');
    await pickDate(platform, 'التاريخ', '2026-03-01');
    await press('حفظ الدفعة');

    setTimeZone('America/Los_Angeles');
    await restartApp(platform);

    expect(getLabel('فيلا الياسمين')).toMatch(/1 مارس 2026$/);
    expect(listLabels(/^مارس 2026/)).toEqual(['مارس 2026: المحصّل 100 ر.س، المصروفات 0 ر.س']);
  });

  describe.each(['Asia/Riyadh', 'Africa/Cairo', 'America/Los_Angeles'])('in %s', timeZone => {
    const renderAppAt = async (...localTime) => {
      setTimeZone(timeZone);
      jest.setSystemTime(new Date(...localTime));
      await renderApp();
    };

    test('a form opened at 00:30 defaults to the local day', async () => {
      await renderAppAt(2027, 2, 1, 0, 30);

      await press('إضافة دفعة');

      expect(getLabel('التاريخ')).toBe('التاريخ، اليوم، 1 مارس 2027');
    });

    test('the chart advances at midnight', async () => {
      await renderAppAt(2027, 2, 31, 23, 59, 50);
      expect(listChartMonths().at(0)).toBe('أبريل 2026');

      await advanceTime(11_000);

      expect(listChartMonths().at(-1)).toBe('أبريل 2027');
    });

    test('the default date advances at midnight', async () => {
      await renderAppAt(2027, 2, 31, 23, 59, 50);
      await advanceTime(11_000);

      await press('إضافة دفعة');

      expect(getLabel('التاريخ')).toBe('التاريخ، اليوم، 1 أبريل 2027');
    });
  });
});

describe('the backup reminder', () => {
  const renderWithOldChange = async () => {
    const platform = await launchApp(await createSeededPlatform());
    await addPayment({amount: '100'});
    await leaveAppFor(14 * DAY_MS);
    return platform;
  };

  test('does not appear without changes', async () => {
    await renderApp();

    await leaveAppFor(30 * DAY_MS);

    expect(queryText(REMINDER)).toBeNull();
  });

  test('appears 14 days after a change', async () => {
    await renderWithOldChange();

    expect(queryText(REMINDER)).toBeOnTheScreen();
  });

  test('is removed by an export', async () => {
    await renderWithOldChange();

    await press('تصدير الآن');

    expect(queryText(REMINDER)).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const platform = await renderWithOldChange();

    await press('لاحقًا');
    await restartApp(platform);

    expect(queryText(REMINDER)).toBeNull();
  });
});
