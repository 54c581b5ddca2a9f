import {formatAmount} from '~domain/money';
import {ar} from '~translations/ar';
import {isolateNumber} from '~translations/bidi';
import {getCurrency} from '~translations/currencies';

export const formatPercent = percent => isolateNumber(`${percent}%`);

export const formatReceiptNumber = number => String(number).padStart(4, '0');

/** Formats an axis amount, in hundredths, as "120 ألف". */
export const formatCompactAmount = amount => {
  const units = amount / 100;
  const scale = ar.chart.scales.find(({value}) => units >= value);
  return scale ? `${units / scale.value} ${scale.label}` : String(units);
};

/** Formats the rate 1500 as "15%". */
export const formatVatRate = rate => formatPercent(rate / 100);

export const formatPhone = phone => phone && isolateNumber(phone);

/** An amount and its currency's symbol, kept on one line, for use inside a sentence. */
export const formatAmountWithCurrency = (amount, currencyCode) =>
  `${isolateNumber(formatAmount(amount))}\u00a0${getCurrency(currencyCode).symbol}`;
