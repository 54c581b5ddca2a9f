import {CurrencyContext} from '~contexts/app';
import {useCurrencyCode} from '~hooks/useSettings';
import {getCurrency} from '~translations/currencies';

export const CurrencyProvider = ({children}) => {
  const currencyCode = useCurrencyCode();

  return <CurrencyContext value={getCurrency(currencyCode)}>{children}</CurrencyContext>;
};
