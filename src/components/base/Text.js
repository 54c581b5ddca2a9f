import {memo} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS} from '~theme/typography';
import {forceRightToLeft} from '~translations/bidi';

/** `color` names a theme color, and `weight` overrides the variant's font. */
export const Text = memo(
  ({variant = 'body', color = 'text', weight, align = 'start', style, children, ...props}) => {
    const colorStyles = useColorStyles();
    return (
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles[variant], colorStyles[color], styles[align], weightStyles[weight], style]}
        {...props}>
        {typeof children === 'string' ? forceRightToLeft(children) : children}
      </NativeText>
    );
  },
);

/** Builds one style per token, each of which sets `property` to the token's value. */
const mapTokensToStyles = (tokens, property) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, {[property]: value}]));

const useColorStyles = createThemedStyles(colors => mapTokensToStyles(colors, 'color'));

const weightStyles = StyleSheet.create(mapTokensToStyles(FONT_FAMILIES, 'fontFamily'));

// A phone clips text to its box, and Arabic marks extend past the line by up to 0.15 em.
const MARK_PADDING_EM = 0.2;

const addMarkPadding = style => {
  const padding = Math.ceil(style.fontSize * MARK_PADDING_EM);
  return {...style, paddingVertical: padding, marginVertical: -padding};
};

const styles = StyleSheet.create({
  ...Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([name, style]) => [name, addMarkPadding(style)]),
  ),
  start: {textAlign: 'start'},
  center: {textAlign: 'center'},
  end: {textAlign: 'end'},
});
