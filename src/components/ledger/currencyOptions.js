import {CURRENCIES} from '~translations/currencies';

export const CURRENCY_OPTIONS = CURRENCIES.map(({code, name, symbol}) => ({
  value: code,
  label: name,
  description: `${symbol} (${code})`,
}));
