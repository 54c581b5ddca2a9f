import {useContext} from 'react';

import {CurrencyContext} from '~contexts/app';
import {formatAmountWithCurrency} from '~formatting/numbers';

export const useCurrency = () => useContext(CurrencyContext);

/** Returns a function that formats an amount with its currency, for use inside a sentence. */
export const useMoneyFormatter = () => {
  const {code} = useCurrency();
  return amount => formatAmountWithCurrency(amount, code);
};
