import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {MAX_BAR_FONT_SCALE, MAX_FONT_SCALE} from '~theme/typography';

import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Chips with `isFlexible` share the spare width of their row. */
export const Chip = ({
  title,
  label = title,
  count,
  endIcon,
  isSelected = false,
  isFlexible = false,
  onPress,
}) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  const weight = isSelected ? 'semibold' : 'medium';
  const maxFontScale = isFlexible ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      style={[styles.target, isFlexible && styles.flexibleTarget]}
      onPress={onPress}>
      <View
        style={[styles.chip, isFlexible && styles.flexibleChip, isSelected && styles.selectedChip]}>
        <Text
          variant="caption"
          weight={weight}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.title}>
          {title}
        </Text>
        {count !== undefined && (
          <View style={[styles.count, isSelected && styles.selectedCount]}>
            <Text
              variant="small"
              weight="bold"
              color={color}
              align="center"
              maxFontSizeMultiplier={maxFontScale}>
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
  flexibleTarget: {flexGrow: 1},
  // Tight, so that a full row of them fits on a narrow phone.
  flexibleChip: {gap: 5, paddingHorizontal: 6},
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
