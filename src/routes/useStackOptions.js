import {StyleSheet} from 'react-native';

import {useIsMotionReduced} from '~contexts/motion';

/** A stack's first screen has no transition, whose end would render the stack again. */
export const FIRST_SCREEN_OPTIONS = {animation: 'none'};

export const useStackOptions = () => {
  const isMotionReduced = useIsMotionReduced();

  return {
    headerShown: false,
    cardStyle: styles.card,
    animation: isMotionReduced ? 'none' : undefined,
  };
};

const styles = StyleSheet.create({
  card: {flex: 1},
});
