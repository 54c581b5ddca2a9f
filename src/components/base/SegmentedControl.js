import {PixelRatio, View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';

import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

// A segment's padding, in characters.
const PADDING_LENGTH = 10;

/** Segments are equal, except in large text, where a longer label needs more of the width. */
const getSegmentFlex = label => (PixelRatio.getFontScale() > 1 ? label.length + PADDING_LENGTH : 1);

/** `options` is a list of `{value, label}`, each with an optional `icon` and `tone`. */
export const SegmentedControl = ({options, value, onChange, role = 'radio'}) => {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role={role}
            label={option.label}
            {...{[role === 'tab' ? 'aria-selected' : 'aria-checked']: isSelected}}
            style={[
              styles.segment,
              {flex: getSegmentFlex(option.label)},
              isSelected && styles.selectedSegment,
            ]}
            onPress={() => onChange(option.value)}>
            {option.icon && (
              <Icon icon={option.icon} color={isSelected ? option.tone : color} size={18} />
            )}
            <Text
              weight={isSelected ? 'bold' : 'medium'}
              color={color}
              align="center"
              style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: HEIGHTS.touchTarget,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field,
  },
  selectedSegment: {backgroundColor: colors.surfaceRaised, boxShadow: colors.raisedShadow},
  label: {flexShrink: 1, fontSize: 14},
}));
