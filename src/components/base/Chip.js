import {View} from 'react-native';

import {createThemedStyles} from '~providers/ThemeProvider';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';

import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const Chip = ({
  title,
  label = title,
  count,
  startIcon,
  endIcon,
  isSelected = false,
  onPress,
}) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  const weight = isSelected ? 'semibold' : 'medium';
  return (
    <Touchable label={label} aria-selected={isSelected} style={styles.target} onPress={onPress}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {startIcon && <Icon icon={startIcon} color={color} size={16} />}
        <Text
          variant="caption"
          weight={weight}
          color={color}
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
        {count !== undefined && (
          <View style={[styles.count, isSelected && styles.selectedCount]}>
            <Text variant="small" weight="bold" color={color} align="center">
              {count}
            </Text>
          </View>
        )}
        {endIcon && <Icon icon={endIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  target: {minHeight: HEIGHTS.touchTarget, maxWidth: '100%', justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: HEIGHTS.touchTarget,
    minHeight: 38,
    paddingHorizontal: SPACING.md - 1,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: {backgroundColor: colors.primary},
  title: {flexShrink: 1},
  count: {
    minWidth: 20,
    paddingVertical: 1,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selectedCount: {backgroundColor: colors.headerControl},
}));
