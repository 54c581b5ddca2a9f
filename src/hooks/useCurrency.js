import {useSelector} from 'react-redux';

import {formatAmount} from '~domain/money';
import {selectCurrencyCode} from '~redux/selectors/records';
import {isolateNumber} from '~translations/bidi';
import {getCurrency} from '~translations/currencies';

export const useCurrency = () => getCurrency(useSelector(selectCurrencyCode));

/** Returns a function that formats an amount with its currency, for use inside a sentence. */
export const useMoneyFormatter = () => {
  const {symbol} = useCurrency();
  return amount => `${isolateNumber(formatAmount(amount))}\u00a0${symbol}`;
};
