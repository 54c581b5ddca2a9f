import {formatPercent} from './numbers';

/** Formats the rate 1500 as "15%". */
export const formatVatRate = rate => formatPercent(rate / 100);
