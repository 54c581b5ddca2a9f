import {useContext} from 'react';

import {CurrencyContext} from '~contexts/app';
import {formatAmount} from '~domain/money';
import {isolateNumber} from '~translations/bidi';

export const useCurrency = () => useContext(CurrencyContext);

/** Returns a function that formats an amount with its currency, for use inside a sentence. */
export const useMoneyFormatter = () => {
  const {symbol} = useCurrency();
  return amount => `${isolateNumber(formatAmount(amount))}\u00a0${symbol}`;
};
