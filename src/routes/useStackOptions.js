import {StyleSheet} from 'react-native';

import {useIsMotionReduced} from '~contexts/motion';

export const useStackOptions = () => ({
  headerShown: false,
  cardStyle: styles.card,
  animation: useIsMotionReduced() ? 'none' : undefined,
});

const styles = StyleSheet.create({
  card: {flex: 1},
});
