import {useSelector} from 'react-redux';

import {selectToday} from '~redux/selectors/session';

export const useToday = () => useSelector(selectToday);
