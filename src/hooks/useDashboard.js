import {useSelector} from 'react-redux';

import {selectDashboard, selectLatestExpenses, selectLatestPayments} from '~redux/selectors/totals';

export const useDashboard = () => useSelector(selectDashboard);

export const useLatestPayments = () => useSelector(selectLatestPayments);

export const useLatestExpenses = () => useSelector(selectLatestExpenses);
