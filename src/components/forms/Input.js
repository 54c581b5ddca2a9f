import {Platform, StyleSheet, TextInput} from 'react-native';

import {useIsInert} from '~contexts/app';
import {useTheme} from '~contexts/theme';
import {HEIGHTS} from '~theme/metrics';
import {FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS} from '~theme/typography';

export const Input = ({
  label,
  color = 'text',
  placeholderColor = 'textSecondary',
  isDisabled = false,
  style,
  ...props
}) => {
  const {colors, scheme} = useTheme();
  const isInert = useIsInert();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      readOnly={isInert || isDisabled}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors[placeholderColor]}
      cursorColor={colors[color]}
      style={[styles.input, {color: colors[color]}, props.inputMode && styles.numeric, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: HEIGHTS.touchTarget,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // eslint-disable-next-line no-restricted-syntax -- iOS resolves "start" to the left in an input.
    textAlign: 'right',
  },
  // Digits have no direction of their own, so "1250." and spaced groups would be reordered.
  numeric: Platform.OS === 'android' ? {direction: 'ltr'} : {writingDirection: 'ltr'},
});
