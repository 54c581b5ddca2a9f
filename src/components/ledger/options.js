import {PAYMENT_METHODS} from '~domain/ledger';
import {ar} from '~translations/ar';
import {CURRENCIES} from '~translations/currencies';

export const CURRENCY_OPTIONS = CURRENCIES.map(({code, name, symbol}) => ({
  value: code,
  label: name,
  description: `${symbol} (${code})`,
}));

export const METHOD_OPTIONS = PAYMENT_METHODS.map(value => ({
  value,
  label: ar.paymentMethods[value],
}));

/** One `{value, label}` for each entry of `labelsByValue`. */
export const listOptions = labelsByValue =>
  Object.entries(labelsByValue).map(([value, label]) => ({value, label}));
