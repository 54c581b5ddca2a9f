import {ActivityIndicator, StyleSheet} from 'react-native';

import {useTheme} from '~contexts/theme';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {MAX_BAR_FONT_SCALE, MAX_FONT_SCALE} from '~theme/typography';

import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', border: 'primary', content: 'onPrimary'},
  accent: {background: 'accent', border: 'accent', content: 'onAccent'},
  outline: {background: 'surface', border: 'border', content: 'text'},
  plain: {background: 'none', border: 'none', content: 'text'},
  danger: {background: 'dangerFill', border: 'dangerFill', content: 'onDangerFill'},
};

/** `layout` is "inline", "compact" (a lower button) or "stacked" (the icon above the label). */
export const Button = ({
  label,
  icon,
  variant = 'primary',
  layout = 'inline',
  isLoading = false,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const {background, border, content} = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[layout],
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}
      {...props}>
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon icon={icon} color={content} />}
      <Text
        weight="semibold"
        color={content}
        align="center"
        maxFontSizeMultiplier={layout === 'stacked' ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
        style={[styles.label, layout !== 'inline' && styles.smallLabel]}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.button,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  inline: {flexDirection: 'row', gap: SPACING.sm, minHeight: HEIGHTS.button},
  compact: {flexDirection: 'row', gap: SPACING.sm, minHeight: HEIGHTS.touchTarget + 2},
  stacked: {
    flexGrow: 1,
    gap: 2,
    minHeight: 68,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
  },
  label: {flexShrink: 1},
  smallLabel: {fontSize: 14},
});
