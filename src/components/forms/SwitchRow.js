import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {formatList} from '~formatting/text';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';

import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

/** The whole row is the control. The switch at its end only shows the state. */
export const SwitchRow = ({label, description, isOn, onChange}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={formatList(label, description)}
      aria-checked={isOn}
      style={styles.row}
      onPress={() => onChange(!isOn)}>
      <View style={styles.labels}>
        <Text weight="medium">{label}</Text>
        {Boolean(description) && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, isOn && styles.onTrack]}>
        <View style={[styles.thumb, isOn && styles.onThumb]} />
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEIGHTS.field,
    paddingVertical: SPACING.sm + 2,
    paddingHorizontal: SPACING.md + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  labels: {flex: 1},
  track: {
    justifyContent: 'center',
    width: 46,
    height: 28,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  onTrack: {alignItems: 'flex-end', borderColor: colors.success, backgroundColor: colors.success},
  thumb: {
    width: 16,
    height: 16,
    marginHorizontal: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
  },
  onThumb: {width: 22, height: 22, marginHorizontal: 1, backgroundColor: colors.surface},
}));
