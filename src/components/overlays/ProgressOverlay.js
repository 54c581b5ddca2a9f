import {useEffect, useEffectEvent} from 'react';
import {ActivityIndicator, Animated} from 'react-native';

import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {useVisibilityAnimation} from '~hooks/ui/useVisibilityAnimation';
import {waitForPaint} from '~hooks/ui/waitForPaint';
import {createThemedStyles, useTheme} from '~providers/ThemeProvider';
import {DURATIONS_MS, RADII, SPACING} from '~theme/metrics';

import {OverlayFrame} from './OverlayFrame';
import {Text} from '../base/Text';

export const ProgressOverlay = ({overlay, message, task}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const progress = useVisibilityAnimation(DURATIONS_MS.fade, overlay.isOpen, overlay.remove);
  useAnnouncement(message);

  const runTask = useEffectEvent(() => waitForPaint().then(task).then(overlay.close));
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
