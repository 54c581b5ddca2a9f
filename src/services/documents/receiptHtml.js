import {formatAmount} from '~domain/money';
import {getTint, LIGHT_COLORS as colors} from '~theme/colors';
import {ar} from '~translations/ar';
import {getCurrency} from '~translations/currencies';

import {html} from './html';
import {renderPage} from './page';

const STYLE = html`
  <style>
    .notice {
      margin-bottom: 12px;
      padding: 12px 24px;
      border-radius: 14px;
      font-size: 16px;
      font-weight: 700;
    }
    .amount {
      padding: 18px 24px;
      border-radius: 14px;
      background: ${colors.surfaceMuted};
      font-size: 16px;
    }
    .amount b {
      direction: ltr;
      unicode-bidi: isolate;
      font-size: 36px;
      line-height: 1.5;
    }
    .details {
      width: 100%;
      border-collapse: collapse;
      margin-top: 12px;
      font-size: 16px;
    }
    .details tr {
      border-bottom: 1px solid ${colors.border};
    }
    .details th,
    .details td {
      text-align: start;
      vertical-align: top;
    }
    .details th {
      width: 150px;
      padding: 13px 24px;
    }
    .details td {
      padding: 13px 0;
      font-weight: 700;
      white-space: pre-line;
    }
    .signatures {
      display: flex;
      justify-content: space-between;
      margin: 90px 24px 36px;
      break-inside: avoid;
    }
    .signatures p {
      width: 36%;
      padding-top: 6px;
      border-top: 1px solid ${colors.text};
      text-align: center;
    }
    footer {
      font-size: 12px;
      text-align: center;
    }
  </style>
`;

const renderDetail = ({label, value}) =>
  html`<tr>
    <th class="secondary">${label}</th>
    <td><bdi>${value}</bdi></td>
  </tr>`;

const renderNotice = ({tone, message}) =>
  html`<p class="notice" style="color: ${colors[tone]}; background: ${getTint(colors, tone)}">
    ${message}
  </p>`;

export const renderReceiptHtml = ({settings, receipt, fontUrls}) =>
  renderPage({
    settings,
    fontUrls,
    title: receipt.title,
    subtitles: [ar.receipt.number(receipt.number), receipt.date],
    style: STYLE,
    body: html`
      ${receipt.notice ? renderNotice(receipt.notice) : ''}
      <section class="amount">
        <p class="secondary">${ar.fields.amount}</p>
        <p>
          <b>${formatAmount(receipt.amount)}</b>
          ${getCurrency(settings.currency).symbol}
        </p>
        <p>${receipt.amountInWords}</p>
      </section>
      <table class="details">
        ${receipt.details.map(renderDetail)}
      </table>
      <section class="signatures">
        <p>${ar.receipt.signature}</p>
        <p>${ar.receipt.stamp}</p>
      </section>
      <footer class="secondary">${receipt.disclaimer}</footer>
    `,
  });
