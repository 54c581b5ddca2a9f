import {View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Text} from '~components/base/Text';
import {createThemedStyles} from '~contexts/theme';
import {RADII, SPACING} from '~theme/metrics';

export const AmountPanel = ({label, amount, children}) => {
  const styles = useStyles();
  return (
    <View accessible style={styles.panel}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Amount amount={amount} variant="hero" />
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  panel: {
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
