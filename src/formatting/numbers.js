import {ar} from '~translations/ar';
import {isolateNumber} from '~translations/bidi';

export const formatPercent = percent => isolateNumber(`${percent}%`);

export const formatReceiptNumber = number => String(number).padStart(4, '0');

/** Formats an axis amount, in hundredths, as "120 ألف". */
export const formatCompactAmount = amount => {
  const units = amount / 100;
  const scale = ar.chart.scales.find(({value}) => units >= value);
  return scale ? `${units / scale.value} ${scale.label}` : String(units);
};
