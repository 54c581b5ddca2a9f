import {StyleSheet} from 'react-native';

import {useIsMotionReduced} from '~providers/MotionProvider';

export const useStackOptions = () => ({
  headerShown: false,
  cardStyle: styles.card,
  animation: useIsMotionReduced() ? 'none' : undefined,
});

const styles = StyleSheet.create({
  card: {flex: 1},
});
