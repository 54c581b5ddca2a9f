import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext} from 'react';

/** Navigates from whichever screen has focus, so it outlives the screen that calls it. */
export const useRootNavigation = () => useContext(NavigationContainerRefContext);
