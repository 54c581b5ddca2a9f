import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '~contexts/theme';
import {SPACING} from '~theme/metrics';

/** Pins a screen's main action above the keyboard or the home indicator. */
export const Footer = ({children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, {paddingBottom: insets.bottom + SPACING.md}]}>{children}</View>
  );
};

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
