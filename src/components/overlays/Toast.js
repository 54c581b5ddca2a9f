import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect} from 'react';
import {Animated} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {useVisibilityAnimation} from '~hooks/ui/useVisibilityAnimation';
import {DURATIONS_MS, HEIGHTS, RADII, SPACING} from '~theme/metrics';

import {Icon} from '../base/Icon';
import {OptionalTouchable} from '../base/OptionalTouchable';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

const TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 8000;

/** `action` is an optional `{label, onPress}`. If it `isDismissible`, a tap on the message closes it. */
export const Toast = ({message, action, isDismissible, onDismiss}) => {
  const styles = useStyles();
  const progress = useVisibilityAnimation(DURATIONS_MS.slide);
  const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [SPACING.xxl, 0]});
  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(onDismiss, action ? ACTION_TIMEOUT_MS : TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [action, onDismiss]);

  const runAction = () => {
    onDismiss();
    action.onPress();
  };

  return (
    <Animated.View style={[styles.toast, {opacity: progress, transform: [{translateY}]}]}>
      <OptionalTouchable
        label={message}
        style={[styles.target, styles.text]}
        onPress={isDismissible ? onDismiss : undefined}>
        <Icon icon={CircleCheck} color="onHeaderSecondary" />
        <Text weight="medium" color="onHeader" style={styles.text}>
          {message}
        </Text>
      </OptionalTouchable>
      {action && (
        <Touchable label={action.label} style={styles.target} onPress={runAction}>
          <Text weight="bold" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    borderRadius: RADII.button,
    backgroundColor: colors.toast,
    boxShadow: colors.overlayShadow,
  },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: HEIGHTS.button,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  text: {flex: 1},
}));
