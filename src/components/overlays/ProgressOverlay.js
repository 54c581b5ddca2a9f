import {useEffect, useEffectEvent} from 'react';
import {ActivityIndicator, Animated} from 'react-native';

import {createThemedStyles, useTheme} from '~contexts/theme';
import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {useVisibilityAnimation} from '~hooks/ui/useVisibilityAnimation';
import {waitForPaint} from '~hooks/ui/waitForPaint';
import {DURATIONS_MS, RADII, SPACING} from '~theme/metrics';

import {OverlayFrame} from './OverlayFrame';
import {Text} from '../base/Text';

export const ProgressOverlay = ({overlay, message, task}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const animation = useVisibilityAnimation(DURATIONS_MS.grow);
  // The fade starts late, so that a quick task blocks input without a visible flash.
  const progress = animation.interpolate({inputRange: [0, 0.8, 1], outputRange: [0, 0, 1]});
  useAnnouncement(message);

  const runTask = useEffectEvent(async () => {
    let result;
    try {
      await waitForPaint();
      result = await task();
    } finally {
      overlay.closeOverlay(result);
      overlay.removeOverlay();
    }
  });
  useEffect(() => {
    runTask();
  }, []);

  return (
    <OverlayFrame overlay={overlay} progress={progress} style={styles.frame}>
      <Animated.View style={[styles.card, {opacity: progress}]}>
        <ActivityIndicator size="large" color={colors.primary} aria-label={message} />
        <Text weight="medium" align="center">
          {message}
        </Text>
      </Animated.View>
    </OverlayFrame>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {alignItems: 'center', justifyContent: 'center'},
  card: {
    gap: SPACING.md,
    minWidth: 200,
    padding: SPACING.xxl,
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
    boxShadow: colors.overlayShadow,
  },
}));
