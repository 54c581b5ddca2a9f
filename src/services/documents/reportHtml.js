import {groupBy} from '~domain/collections';
import {formatAmount} from '~domain/money';
import {formatDate, formatMonthRange} from '~formatting/dates';
import {formatPeriod} from '~formatting/periods';
import {LIGHT_COLORS as colors} from '~theme/colors';
import {ar} from '~translations/ar';
import {getCurrency} from '~translations/currencies';

import {html} from './html';
import {renderPage} from './page';
import {paginateReport} from './reportPages';
import {listReportTables} from './reportTables';

const STYLE = html`
  <style>
    .overview {
      display: flex;
      justify-content: space-between;
      align-items: center;
      gap: 24px;
      margin-bottom: 14px;
      padding: 10px 24px;
      border-radius: 14px;
      background: ${colors.surfaceMuted};
    }
    .overview b {
      font-size: 26px;
    }
    .previous b {
      font-size: 18px;
    }
    .report-page + .report-page {
      break-before: page;
      page-break-before: always;
    }
    .report-page table {
      margin-bottom: 14px;
      font-size: 12.5px;
    }
    .report-page tr {
      break-inside: avoid;
    }
    .report-page th,
    .report-page td {
      padding: 4px 10px;
      border-bottom: 1px solid ${colors.border};
    }
    .report-page th {
      background: ${colors.header};
      color: ${colors.onHeader};
    }
    .report-page .amount {
      width: 100px;
      white-space: nowrap;
    }
    .report-page .total td {
      background: ${colors.surfaceMuted};
      font-weight: 700;
    }
    .report-page footer {
      display: flex;
      justify-content: space-between;
      font-size: 10.5px;
    }
    .loss {
      color: ${colors.danger};
    }
  </style>
`;

const renderRow = ({row: {label, detail, amounts, isTotal}}) =>
  html`<tr class="${isTotal ? 'total' : ''}">
    <td><bdi>${label}</bdi>${detail ? html`<p class="secondary"><bdi>${detail}</bdi></p>` : ''}</td>
    ${amounts.map(
      amount => html`<td class="amount"><span class="number">${formatAmount(amount)}</span></td>`,
    )}
  </tr>`;

const renderTable = ([{title, columns, rows}, lines]) =>
  html`<table>
    <thead>
      <tr>
        <th>${lines[0].row === rows[0] ? title : ar.reportPdf.continued(title)}</th>
        ${columns.map(column => html`<th class="amount">${column}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${lines.map(renderRow)}
    </tbody>
  </table>`;

const renderNet = (monthRange, net, symbol) =>
  html`<p class="secondary">${ar.reports.periodNet(formatPeriod(monthRange))}</p>
    <p class="${net < 0 ? 'loss' : ''}"><b class="number">${formatAmount(net)}</b> ${symbol}</p>`;

export const renderReportHtml = reportDocument => {
  const {settings, fontUrls, today, monthRange, report, previous} = reportDocument;
  const {name: currencyName, symbol} = getCurrency(settings.currency);
  const pages = paginateReport(listReportTables(reportDocument), settings);

  const renderReportPage = (lines, index) =>
    html`<section class="report-page">
      ${[...groupBy(lines, line => line.table)].map(renderTable)}
      <footer class="secondary">
        <span>${ar.reportPdf.basisNote}</span>
        <span>${ar.statement.pageNumber(index + 1, pages.length)}</span>
      </footer>
    </section>`;

  return renderPage({
    settings,
    fontUrls,
    title: ar.reportPdf.title,
    subtitles: [
      formatMonthRange(monthRange),
      ar.reportPdf.issueDate(formatDate(today)),
      `${ar.fields.currency}: ${currencyName}`,
    ],
    style: STYLE,
    body: html`
      <section class="overview">
        <div>${renderNet(monthRange, report.net, symbol)}</div>
        <div class="previous">${renderNet(previous.monthRange, previous.net, symbol)}</div>
      </section>
      ${pages.map(renderReportPage)}
    `,
  });
};
