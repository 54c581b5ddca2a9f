import {useSelector} from 'react-redux';

import {selectDashboard} from '~redux/selectors/totals';

export const useDashboard = () => useSelector(selectDashboard);
