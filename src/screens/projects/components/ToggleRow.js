import {View} from 'react-native';

import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {createThemedStyles} from '~contexts/theme';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';

export const ToggleRow = ({label, isOn, onChange}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      style={styles.row}
      onPress={() => onChange(!isOn)}>
      <Text variant="caption" weight="medium" color="success" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: HEIGHTS.button,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.successTint,
  },
  label: {flex: 1},
  track: {
    flexDirection: 'row',
    width: 46,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
  },
  activeTrack: {justifyContent: 'flex-end', backgroundColor: colors.success},
  thumb: {width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.surface},
}));
