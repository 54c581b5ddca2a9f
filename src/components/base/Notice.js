import {StyleSheet, View} from 'react-native';

import {useTheme} from '~contexts/theme';
import {getTint} from '~theme/colors';
import {RADII, SPACING} from '~theme/metrics';

import {Icon} from './Icon';
import {Text} from './Text';

/** A tinted message. `children` sit at its end, such as the amount that it is about. */
export const Notice = ({tone = 'warning', icon, message, children}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.notice, {backgroundColor: getTint(colors, tone)}]}>
      {icon && <Icon icon={icon} color={tone} size={18} />}
      <Text variant="caption" weight="medium" color={tone} style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.end}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm + 1,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
  },
  message: {flex: 1},
  end: {maxWidth: '50%'},
});
