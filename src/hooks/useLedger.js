import {useSelector} from 'react-redux';

import {selectLedger} from '~redux/selectors/records';

export const useLedger = () => useSelector(selectLedger);
