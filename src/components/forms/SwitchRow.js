import {Switch, View} from 'react-native';

import {createThemedStyles, useTheme} from '~contexts/theme';
import {formatList} from '~formatting/text';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';

import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

/** The whole row is the control, so the switch itself takes no touch and no focus. */
export const SwitchRow = ({label, description, isOn, onChange}) => {
  const styles = useStyles();
  const {colors} = useTheme();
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
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isOn}
          thumbColor={colors.onHeader}
          trackColor={{false: colors.inputBorder, true: colors.success}}
          ios_backgroundColor={colors.inputBorder}
        />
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
  switch: {pointerEvents: 'none'},
}));
