import {selectReportDocument} from '~redux/selectors/reports';
import {splitPages, stripMarkup} from '~tests/support/documents';
import {buildLedger, buildPayment, buildProject, buildState} from '~tests/support/factories';
import {readQuarter} from '~tests/support/fixtures';

import {renderReportHtml} from './reportHtml';

const JANUARY = {from: '2027-01', to: '2027-01'};

const renderHtml = (ledger, monthRange = JANUARY) =>
  renderReportHtml({
    ...selectReportDocument(buildState(ledger), monthRange),
    fontUrls: {regular: 'data:,', bold: 'data:,'},
  });

const listRows = markup =>
  markup.match(/<div\s+class="row (head|line|total).*?<\/div>\s*<\/div>/gs).map(stripMarkup);

describe('the worked quarter', () => {
  const {ledger, expected} = readQuarter();
  const rows = listRows(renderHtml(ledger, expected.monthRange));

  test.each([
    ['collected', 'المحصّل '],
    ['projectExpenses', 'مصروفات المشاريع -'],
    ['officeExpenses', 'مصروفات المكتب -'],
    ['outputVat', 'ضريبة المخرجات '],
    ['inputVat', 'ضريبة المدخلات '],
    ['net', 'الصافي '],
  ])('prints the expected %s', (field, prefix) => {
    expect(rows).toContain(prefix + (expected.report[field] / 100).toLocaleString('en'));
  });

  test("reconciles the projects' nets with the period's net", () => {
    expect(rows.slice(-3)).toEqual([
      'إجمالي المشاريع 106,950 18,000 12,450 76,500',
      'مصروفات المكتب 0 71,250 -2,250 -69,000',
      'إجمالي الفترة 106,950 89,250 10,200 7,500',
    ]);
  });
});

describe('300 projects', () => {
  const projects = Array.from({length: 300}, (_, index) =>
    buildProject({id: `project-${index}`, name: `فيلا ${index}`}),
  );
  const payments = projects.map(({id}) => buildPayment({id: `payment-${id}`, projectId: id}));
  const markup = renderHtml(buildLedger({projects, payments}));

  test('are each printed once', () => {
    expect(listRows(markup).filter(row => row.startsWith('فيلا'))).toHaveLength(300);
  });

  test('repeat the column headings on every later page', () => {
    const laterPages = splitPages(markup).slice(1);

    expect([...new Set(laterPages.map(page => listRows(page)[0]))]).toEqual([
      'صافي المشاريع (تابع) المحصّل المصروفات الصافي',
    ]);
  });
});

test('prints no VAT while it is off', () => {
  expect(renderHtml(buildLedger({payments: [buildPayment()]}))).not.toContain('ضريبة');
});

test("escapes a project's name", () => {
  const projects = [buildProject({name: '<img src=x>'})];

  expect(renderHtml(buildLedger({projects, payments: [buildPayment()]}))).toContain(
    '&lt;img src=x&gt;',
  );
});
