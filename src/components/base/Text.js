import {Text as NativeText} from 'react-native';

import {useTheme} from '~providers/ThemeProvider';
import {FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS} from '~theme/typography';
import {forceRightToLeft} from '~translations/bidi';

/** `color` names a theme color, and `weight` overrides the variant's font. */
export const Text = ({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  style,
  children,
  ...props
}) => {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: FONT_FAMILIES[weight]},
        style,
      ]}
      {...props}>
      {typeof children === 'string' ? forceRightToLeft(children) : children}
    </NativeText>
  );
};
