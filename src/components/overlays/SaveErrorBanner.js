import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '~contexts/theme';
import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {Icon} from '../base/Icon';
import {IconButton} from '../base/IconButton';
import {Text} from '../base/Text';

/** Stays until it is closed or a save succeeds. */
export const SaveErrorBanner = ({onDismiss}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(`${ar.forms.saveFailedTitle}. ${ar.forms.saveFailedMessage}`);

  return (
    <View role="alert" style={[styles.banner, {paddingTop: insets.top + SPACING.sm}]}>
      <Icon icon={CircleAlert} color="onDangerFill" size={22} />
      <View style={styles.text}>
        <Text weight="bold" color="onDangerFill">
          {ar.forms.saveFailedTitle}
        </Text>
        <Text variant="caption" color="onDangerFill">
          {ar.forms.saveFailedMessage}
        </Text>
      </View>
      <IconButton
        label={ar.forms.dismissBanner}
        icon={X}
        color="onDangerFill"
        onPress={onDismiss}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: SPACING.sm,
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.sm,
    backgroundColor: colors.dangerFill,
  },
  text: {flex: 1, marginStart: SPACING.sm + 2},
}));
