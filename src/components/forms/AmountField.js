import {useState} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {spellAmount} from '~domain/amountInWords';
import {formatPlainAmount, parseAmount} from '~domain/money';
import {useFormField} from '~hooks/forms/useFormField';
import {useCurrency} from '~hooks/useCurrency';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {FONT_FAMILIES, TEXT_VARIANTS} from '~theme/typography';

import {Field} from './Field';
import {InputBox} from './InputBox';
import {Text} from '../base/Text';

const MAX_INPUT_HEIGHT = 120;

/** A valid amount becomes plain text, which reads the same in every currency. */
const toFormValue = (text, currencyCode) => {
  const {amount, errorCode} = parseAmount(text, currencyCode);
  return errorCode ? text : formatPlainAmount(amount);
};

/**
 * Shows the text exactly as it was typed, and spells under it the amount that will be saved.
 * `variant` is "large", or "compact" for a form's secondary amounts. The input is multiline, as a
 * single-line one turns a pasted line break into a space, which would join two amounts into one.
 */
export const AmountField = ({
  control,
  name,
  label,
  isOptional,
  variant = 'large',
  footer,
  ...inputProps
}) => {
  const styles = useStyles();
  const {code, symbol} = useCurrency();
  const {value, onChange, onBlur, error, fieldRef, inputRef} = useFormField({control, name});
  const [typedText, setTypedText] = useState(value);
  const text = toFormValue(typedText, code) === value ? typedText : value;
  const {amount} = parseAmount(value);
  const isLarge = variant === 'large';

  const changeText = nextText => {
    setTypedText(nextText);
    onChange(toFormValue(nextText, code));
  };

  return (
    <Field ref={fieldRef} label={label} isOptional={isOptional} error={error} footer={footer}>
      <InputBox
        ref={inputRef}
        label={label}
        value={text}
        hasError={Boolean(error)}
        inputMode="decimal"
        placeholder="0"
        style={styles[variant]}
        onChangeText={changeText}
        onBlur={onBlur}
        multiline
        submitBehavior="blurAndSubmit"
        {...(isLarge && {maxFontSizeMultiplier: 1})}
        {...inputProps}>
        <View style={isLarge && styles.currencyTile}>
          <Text variant="caption" weight="semibold" color={isLarge ? 'onPrimary' : 'textSecondary'}>
            {symbol}
          </Text>
        </View>
      </InputBox>
      {amount > 0 && (
        <Text variant={isLarge ? 'caption' : 'small'} color="textSecondary">
          {spellAmount(amount, code)}
        </Text>
      )}
    </Field>
  );
};

const useStyles = createThemedStyles(colors => ({
  // The padding centers one line, which a multiline input puts at its top.
  large: {
    minHeight: HEIGHTS.amountField - 2,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 30,
  },
  compact: {
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: SPACING.md + 2,
    paddingBottom: SPACING.md + 2,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TEXT_VARIANTS.section.fontSize,
  },
  currencyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 46,
    minHeight: 40,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.primary,
  },
}));
