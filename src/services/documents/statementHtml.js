import {formatAmount} from '~domain/money';
import {formatDate} from '~formatting/dates';
import {
  formatClosingLabel,
  formatStatementLine,
  formatStatementPeriod,
} from '~formatting/documents';
import {LIGHT_COLORS as colors} from '~theme/colors';
import {ar} from '~translations/ar';
import {getCurrency} from '~translations/currencies';

import {html} from './html';
import {renderPage} from './page';
import {paginateStatement} from './statementPages';

const STYLE = html`
  <style>
    .summary {
      display: flex;
      justify-content: space-between;
      align-items: flex-start;
      gap: 24px;
      margin: 0 10px 18px;
    }
    .balance {
      flex: none;
      padding: 10px 20px;
      border-radius: 14px;
      background: ${colors.surfaceMuted};
    }
    .balance b {
      font-size: 24px;
    }
    .page + .page {
      break-before: page;
      page-break-before: always;
    }
    footer {
      margin-top: 6px;
      font-size: 11px;
      text-align: center;
    }
    table {
      font-size: 12.5px;
    }
    tr {
      break-inside: avoid;
    }
    th,
    td {
      padding: 7px 10px;
      border-bottom: 1px solid ${colors.border};
    }
    th,
    td:first-child {
      white-space: nowrap;
    }
    th {
      background: ${colors.header};
      color: ${colors.onHeader};
    }
    td:nth-child(2) {
      width: 100%;
    }
    td:nth-child(n + 3),
    th:nth-child(n + 3) {
      min-width: 100px;
    }
    .total td {
      background: ${colors.surfaceMuted};
      font-weight: 700;
    }
  </style>
`;

const COLUMN_TITLES = [
  ar.fields.date,
  ar.statement.description,
  ar.statement.debit,
  ar.statement.credit,
  ar.statement.balance,
];

const renderAmountCell = amount =>
  html`<td><span class="number">${amount === null ? '' : formatAmount(amount)}</span></td>`;

const renderLine = line =>
  html`<tr>
    <td>${formatDate(line.date)}</td>
    <td>
      <bdi>${line.projectName}</bdi>
      <p class="secondary">${formatStatementLine(line)}</p>
    </td>
    ${(line.credit ? [null, line.credit] : [line.debit, null]).map(renderAmountCell)}
    ${renderAmountCell(line.balance)}
  </tr>`;

const renderTotal = (label, amounts) =>
  html`<tr class="total">
    <td></td>
    <td>${label}</td>
    ${amounts.map(renderAmountCell)}
  </tr>`;

const renderOpeningBalance = ({openingBalance}) =>
  renderTotal(ar.statement.openingBalance, [null, null, openingBalance]);

const renderClosingBalance = ({totalDebit, totalCredit, closingBalance}) =>
  renderTotal(ar.statement.closingBalance, [totalDebit, totalCredit, closingBalance]);

const renderDetail = (label, value) =>
  html`<p>
    <span class="secondary">${label}:</span> <b><bdi>${value}</bdi></b>
  </p>`;

const renderPageTable = (statement, pages, index) =>
  html`<section class="page">
    <table>
      <thead>
        <tr>
          ${COLUMN_TITLES.map(title => html`<th>${title}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${index === 0 ? renderOpeningBalance(statement) : ''} ${pages[index].map(renderLine)}
        ${index === pages.length - 1 ? renderClosingBalance(statement) : ''}
      </tbody>
    </table>
    <footer class="secondary">${ar.statement.pageNumber(index + 1, pages.length)}</footer>
  </section>`;

export const renderStatementHtml = document => {
  const {settings, fontUrls, today, monthRange, clientName, projectName, statement} = document;
  const currency = getCurrency(settings.currency);
  const pages = paginateStatement(document);
  return renderPage({
    settings,
    fontUrls,
    title: ar.statement.title,
    subtitles: [formatDate(today)],
    style: STYLE,
    body: html`
      <section class="summary">
        <div>
          ${renderDetail(ar.fields.clientId, clientName)}
          ${projectName ? renderDetail(ar.fields.projectId, projectName) : ''}
          ${renderDetail(ar.period.title, formatStatementPeriod(monthRange))}
          ${renderDetail(ar.fields.currency, currency.name)}
        </div>
        <div class="balance">
          <p class="secondary">${formatClosingLabel(statement.closingBalance, monthRange)}</p>
          <p><b class="number">${formatAmount(statement.closingBalance)}</b> ${currency.symbol}</p>
        </div>
      </section>
      ${pages.map((_, index) => renderPageTable(statement, pages, index))}
    `,
  });
};
