import {buildExpense, buildLedger, buildPayment} from '~tests/support/factories';
import {addPayment} from '~tests/support/flows';
import {getByName, getFigure, getLabel, listLabels, queryText} from '~tests/support/queries';
import {createSeededPlatform, launchApp, renderApp, restartApp} from '~tests/support/renderApp';
import {advanceTime, leaveAppFor, pickDate, press, type} from '~tests/support/user';

const DAY_MS = 24 * 3_600_000;
const REMINDER = 'حان وقت نسخة احتياطية';

const listChartMonths = () => listLabels(/^\S+ \d{4}:/).map(label => label.split(':')[0]);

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

    test('the chart and the default date advance at midnight', async () => {
      await renderAppAt(2027, 2, 31, 23, 59, 50);
      expect(listChartMonths().at(0)).toBe('أبريل 2026');

      await advanceTime(11_000);

      expect(listChartMonths().at(-1)).toBe('أبريل 2027');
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
