import {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';

import {useIsMotionReduced} from '~contexts/motion';
import {createThemedStyles} from '~contexts/theme';
import {MIN_PIN_LENGTH} from '~domain/pin';
import {RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

const SHAKE_OFFSETS = [12, -12, 8, -8, 0];
const SHAKE_STEP_MS = 55;

/** Shows at least four dots and one per digit beyond, so it does not reveal the PIN's length. */
export const PinDots = ({digitCount, isWrong}) => {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const [translateX] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isWrong && !isMotionReduced) {
      Animated.sequence(
        SHAKE_OFFSETS.map(toValue =>
          Animated.timing(translateX, {toValue, duration: SHAKE_STEP_MS, useNativeDriver: true}),
        ),
      ).start();
    }
  }, [isMotionReduced, isWrong, translateX]);

  return (
    <Animated.View
      accessible
      aria-label={ar.pin.enteredCount(digitCount)}
      style={[styles.dots, {transform: [{translateX}]}]}>
      {Array.from({length: Math.max(MIN_PIN_LENGTH, digitCount)}, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  // Digits run left to right.
  dots: {
    flexDirection: 'row-reverse',
    gap: SPACING.lg,
    marginTop: SPACING.xl,
    marginBottom: SPACING.lg,
  },
  dot: {
    width: 16,
    height: 16,
    borderWidth: 1.5,
    borderColor: colors.onHeaderSecondary,
    borderRadius: RADII.pill,
  },
  filledDot: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
