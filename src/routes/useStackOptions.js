import {StyleSheet} from 'react-native';

import {useIsMotionReduced} from '~contexts/motion';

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
