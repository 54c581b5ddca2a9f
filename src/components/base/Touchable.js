import {Pressable, StyleSheet} from 'react-native';

import {useIsInert} from '~contexts/app';

/** The base of every control. `label` is required: a screen reader announces it. */
export const Touchable = ({label, role = 'button', isDisabled = false, style, ...props}) => {
  const isInert = useIsInert();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled || isInert}
      style={({pressed}) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
