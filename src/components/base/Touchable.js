import {Pressable, StyleSheet} from 'react-native';

import {useIsInert} from '~contexts/app';
import {useDoubleTapGuard} from '~hooks/ui/useDoubleTapGuard';

/**
 * The base of every control. `label` is required: a screen reader announces it. A control that is
 * meant to be tapped in quick succession, such as a keypad's key, passes `isRepeatable`.
 */
export const Touchable = ({
  label,
  role = 'button',
  isDisabled = false,
  isRepeatable = false,
  style,
  onPress,
  ...props
}) => {
  const isInert = useIsInert();
  const handlePress = useDoubleTapGuard(onPress, isRepeatable);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled || isInert}
      style={({pressed}) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      onPress={handlePress}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
