import {METHOD_OPTIONS} from '~components/ledger/options';
import {ROUTES} from '~constants/routeNames';
import {useHistoryCriteria, usePaymentHistory} from '~hooks/useHistory';
import {ar} from '~translations/ar';

import {FilteredHistory} from './components/FilteredHistory';
import {OptionChip} from './components/OptionChip';
import {ProjectChip} from './components/ProjectChip';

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
