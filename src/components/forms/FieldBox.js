import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';

import {Icon} from '../base/Icon';

export const FieldBox = ({icon, isFocused = false, hasError = false, children}) => {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon icon={icon} color="textSecondary" />}
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    minHeight: HEIGHTS.field,
    paddingHorizontal: SPACING.md + 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
}));
