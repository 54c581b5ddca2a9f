import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {useSaveError} from '~hooks/useSession';
import {createThemedStyles} from '~providers/ThemeProvider';
import {RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {Icon} from '../base/Icon';
import {IconButton} from '../base/IconButton';
import {Text} from '../base/Text';

/** Stays until it is closed or a save succeeds. */
export const SaveErrorBanner = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {hasSaveError, dismiss} = useSaveError();
  useAnnouncement(hasSaveError && `${ar.forms.saveFailedTitle}. ${ar.forms.saveFailedMessage}`);

  if (!hasSaveError) {
    return null;
  }
  return (
    <View role="alert" style={[styles.banner, {top: insets.top + SPACING.xs}]}>
      <Icon icon={CircleAlert} color="onDangerFill" size={22} />
      <View style={styles.text}>
        <Text weight="bold" color="onDangerFill">
          {ar.forms.saveFailedTitle}
        </Text>
        <Text variant="caption" color="onDangerFill">
          {ar.forms.saveFailedMessage}
        </Text>
      </View>
      <IconButton label={ar.forms.dismissBanner} icon={X} color="onDangerFill" onPress={dismiss} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  banner: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.dangerFill,
    boxShadow: colors.overlayShadow,
  },
  text: {flex: 1, marginStart: SPACING.sm + 2},
}));
