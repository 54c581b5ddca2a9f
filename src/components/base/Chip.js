import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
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
  const hasCount = count !== undefined;
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      style={[styles.target, hasCount && styles.countedTarget]}
      onPress={onPress}>
      <View
        style={[styles.chip, hasCount && styles.countedChip, isSelected && styles.selectedChip]}>
        {startIcon && <Icon icon={startIcon} color={color} size={16} />}
        <Text
          variant="caption"
          weight={weight}
          color={color}
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
        {hasCount && (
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
  // Counted chips are tight and share the remaining width, so that four fit on a narrow phone.
  countedTarget: {flexGrow: 1},
  countedChip: {gap: 5, paddingHorizontal: 6},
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
