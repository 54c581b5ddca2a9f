import {Animated, View} from 'react-native';

import {useIsInert} from '~contexts/app';
import {createThemedStyles} from '~contexts/theme';
import {useBackButton} from '~hooks/ui/useBackButton';
import {ar} from '~translations/ar';

import {Touchable} from '../base/Touchable';

/** The scrim behind an overlay. A tap on it, or Android's back button, calls `onDismiss`. */
export const OverlayFrame = ({overlay, progress, onDismiss, style, children}) => {
  const styles = useStyles();
  const isInert = useIsInert();
  useBackButton(overlay.isOnTop && !isInert, () => onDismiss?.());

  return (
    <View
      aria-modal={overlay.isOnTop}
      aria-hidden={!overlay.isOnTop}
      style={[styles.fill, !overlay.isOpen && styles.closing, style]}
      onAccessibilityEscape={onDismiss}>
      <Animated.View style={[styles.fill, styles.scrim, {opacity: progress}]}>
        {onDismiss && <Touchable label={ar.common.close} style={styles.fill} onPress={onDismiss} />}
      </Animated.View>
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  fill: {position: 'absolute', inset: 0},
  scrim: {backgroundColor: colors.scrim},
  // The controls of an overlay that is closing take no more taps.
  closing: {pointerEvents: 'box-only'},
}));
