import {useNavigation} from '@react-navigation/native';

import {ROUTES} from '~constants/routeNames';

const HISTORY_TARGETS = {
  collected: [ROUTES.paymentHistory],
  expenses: [ROUTES.expenseHistory],
  projectExpenses: [ROUTES.expenseHistory, {scope: 'projects'}],
  officeExpenses: [ROUTES.expenseHistory, {scope: 'office'}],
};

/** Returns a function that opens the entries of a report's `figure`, narrowed by `filters`. */
export const useOpenFigure = monthRange => {
  const navigation = useNavigation();
  return (figure, filters) => {
    const [route, params] = HISTORY_TARGETS[figure] ?? [ROUTES.reportEntries, {figure}];
    navigation.push(route, {...params, ...filters, monthRange});
  };
};
