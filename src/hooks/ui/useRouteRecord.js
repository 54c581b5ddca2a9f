import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useLastDefined} from './useLastDefined';

/** Removes the screen from its stack, at any depth and in any tab, once `record` is deleted. */
export const useRouteRecord = record => {
  const navigation = useNavigation();
  const isDeleted = record === undefined;

  useEffect(() => {
    if (isDeleted) {
      // With a target, the stack pops the dispatching route instead of the top one.
      navigation.dispatch({...StackActions.pop(), target: navigation.getState().key});
    }
  }, [isDeleted, navigation]);

  return useLastDefined(record);
};
