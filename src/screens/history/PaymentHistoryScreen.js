import {ROUTES} from '~constants/routeNames';
import {PAYMENT_METHODS} from '~domain/ledger';
import {useHistoryCriteria, usePaymentHistory} from '~hooks/useHistory';
import {ar} from '~translations/ar';

import {FilteredHistory} from './components/FilteredHistory';
import {OptionChip} from './components/OptionChip';
import {ProjectChip} from './components/ProjectChip';

const METHOD_OPTIONS = PAYMENT_METHODS.map(method => ({
  value: method,
  label: ar.paymentMethods[method],
}));

export const PaymentHistoryScreen = ({navigation, route}) => {
  const criteria = useHistoryCriteria(route.params);
  const history = usePaymentHistory(criteria);
  const {filters, changeFilters} = criteria;

  return (
    <FilteredHistory
      strings={ar.paymentHistory}
      entryStrings={ar.payments}
      totalLabel={filters.monthRange ? ar.paymentHistory.periodTotal : ar.paymentHistory.total}
      history={history}
      criteria={criteria}
      onAdd={() => navigation.navigate(ROUTES.paymentForm, {projectId: filters.projectId})}>
      <ProjectChip filters={filters} onChange={changeFilters} />
      <OptionChip
        title={ar.fields.method}
        placeholder={ar.paymentHistory.allMethods}
        options={METHOD_OPTIONS}
        value={filters.method}
        onChange={method => changeFilters({method})}
      />
    </FilteredHistory>
  );
};
