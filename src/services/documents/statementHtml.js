import {formatAmount} from '~domain/money';
import {LIGHT_COLORS as colors} from '~theme/colors';
import {ar} from '~translations/ar';
import {getCurrency} from '~translations/currencies';
import {formatDate, formatMonthRange, formatStatementLine} from '~translations/format';

import {html} from './html';
import {renderPage} from './page';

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
      min-width: 92px;
      text-align: end;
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
    ${(line.payment ? [null, line.credit] : [line.debit, null]).map(renderAmountCell)}
    ${renderAmountCell(line.balance)}
  </tr>`;

const renderTotal = (label, amounts) =>
  html`<tr class="total">
    <td></td>
    <td>${label}</td>
    ${amounts.map(renderAmountCell)}
  </tr>`;

const renderDetail = (label, value) =>
  html`<p>
    <span class="secondary">${label}:</span> <b><bdi>${value}</bdi></b>
  </p>`;

export const renderStatementHtml = document => {
  const {settings, fontUrls, today, monthRange, clientName, projectName, statement} = document;
  const {openingBalance, lines, totalDebit, totalCredit, closingBalance} = statement;
  const currency = getCurrency(settings.currency);
  const period = monthRange ? formatMonthRange(monthRange) : ar.statement.wholePeriod;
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
          ${renderDetail(ar.period.title, period)}
          ${renderDetail(ar.fields.currency, currency.name)}
        </div>
        <div class="balance">
          <p class="secondary">
            ${closingBalance < 0 ? ar.totals.overCollected : ar.statement.closingDue}
          </p>
          <p><b class="number">${formatAmount(closingBalance)}</b> ${currency.symbol}</p>
        </div>
      </section>
      <table>
        <thead>
          <tr>
            ${COLUMN_TITLES.map(title => html`<th>${title}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${renderTotal(ar.statement.openingBalance, [null, null, openingBalance])}
          ${lines.map(renderLine)}
          ${renderTotal(ar.statement.closingBalance, [totalDebit, totalCredit, closingBalance])}
        </tbody>
      </table>
    `,
  });
};
