import {CURRENCIES} from '~translations/currencies';
import {CURRENCY_LABELS} from '~translations/spreadsheetTerms';

import {groupBy} from '../collections';
import {normalizeSearchText} from '../search';

const getKey = label => normalizeSearchText(label).replace(/[. ]/g, '');

const listLabels = ({code, symbol, name, unit}) => [
  code,
  symbol,
  ...[name, unit.plural, unit.accusative].flatMap(form => [form, form.split(' ')[0]]),
  ...(CURRENCY_LABELS[code] ?? []),
];

const LABELS_BY_KEY = groupBy(
  CURRENCIES.flatMap(currency =>
    listLabels(currency).map(label => ({key: getKey(label), code: currency.code})),
  ),
  ({key}) => key,
);

/** The codes of the currencies that `label` can mean: «ريال» is four of them. */
export const findCurrencyCodes = label =>
  (LABELS_BY_KEY.get(getKey(label)) ?? []).map(({code}) => code);
