import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 740;

export const useIsShortWindow = () => useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
