import {createThemedStyles} from '~contexts/theme';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {MAX_BAR_FONT_SCALE} from '~theme/typography';

import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

/** `variant` is "round", "accent" or "labelled". */
export const HeaderButton = ({label, icon, variant = 'round', onPress}) => {
  const styles = useStyles();
  const isLabelled = variant === 'labelled';
  return (
    <Touchable label={label} style={[styles.button, styles[variant]]} onPress={onPress}>
      <Icon
        icon={icon}
        color={variant === 'accent' ? 'onAccent' : 'onHeader'}
        size={isLabelled ? 18 : 22}
      />
      {isLabelled && (
        <Text
          variant="caption"
          weight="medium"
          color="onHeader"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </Text>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
    borderWidth: 1,
    borderColor: colors.headerBorder,
  },
  round: {borderRadius: RADII.pill},
  labelled: {gap: 6, paddingHorizontal: SPACING.md, borderRadius: RADII.pill},
  accent: {borderRadius: RADII.button, borderColor: colors.accent, backgroundColor: colors.accent},
}));
