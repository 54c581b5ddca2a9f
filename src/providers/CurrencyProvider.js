import {CurrencyContext} from '~contexts/app';
import {useCurrencyCode} from '~hooks/useSettings';
import {getCurrency} from '~translations/currencies';

export const CurrencyProvider = ({children}) => (
  <CurrencyContext value={getCurrency(useCurrencyCode())}>{children}</CurrencyContext>
);
