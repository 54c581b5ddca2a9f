import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Animated, ScrollView} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {useVisibilityAnimation} from '~hooks/ui/useVisibilityAnimation';
import {DURATIONS_MS, RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {OverlayFrame} from './OverlayFrame';
import {Button} from '../base/Button';
import {Columns} from '../base/Columns';
import {IconTile} from '../base/IconTile';
import {Text} from '../base/Text';

const VARIANTS = {
  delete: {icon: Trash, tone: 'danger', buttonVariant: 'danger'},
  discard: {icon: TriangleAlert, tone: 'warning', buttonVariant: 'danger'},
  error: {icon: CircleAlert, tone: 'danger', buttonVariant: 'primary'},
  warning: {icon: TriangleAlert, tone: 'warning', buttonVariant: 'primary'},
  question: {icon: CircleHelp, tone: 'info', buttonVariant: 'primary'},
  success: {icon: CircleCheck, tone: 'success', buttonVariant: 'primary'},
};

/** Closes with true (confirm), false (cancel) or, if it `isDismissible`, undefined. */
export const Dialog = ({
  overlay,
  variant,
  title,
  message,
  confirmLabel,
  cancelLabel = ar.common.cancel,
  isDismissible = true,
}) => {
  const styles = useStyles();
  const progress = useVisibilityAnimation(DURATIONS_MS.fade, overlay.isOpen, overlay.removeOverlay);
  const {icon, tone, buttonVariant} = VARIANTS[variant];
  useAnnouncement(`${title} ${message}`);

  return (
    <OverlayFrame
      overlay={overlay}
      progress={progress}
      style={styles.frame}
      onDismiss={isDismissible ? () => overlay.closeOverlay() : undefined}>
      <Animated.View role="alertdialog" style={[styles.dialog, {opacity: progress}]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={tone} size={56} isRound />
          <Text role="heading" variant="heading" align="center" style={styles.title}>
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </ScrollView>
        <Columns>
          <Button
            variant={buttonVariant}
            label={confirmLabel ?? ar.common.ok}
            style={styles.button}
            onPress={() => overlay.closeOverlay(true)}
          />
          {confirmLabel && (
            <Button
              variant="outline"
              label={cancelLabel}
              style={styles.button}
              onPress={() => overlay.closeOverlay(false)}
            />
          )}
        </Columns>
      </Animated.View>
    </OverlayFrame>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {justifyContent: 'center', padding: SPACING.xxl},
  dialog: {
    maxHeight: '85%',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
    boxShadow: colors.overlayShadow,
  },
  content: {alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs},
  title: {marginTop: SPACING.xs},
  button: {flexGrow: 1},
}));
