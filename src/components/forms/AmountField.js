import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {formatAmount, parseAmount} from '~domain/money';
import {useCurrency} from '~hooks/useCurrency';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {FONT_FAMILIES} from '~theme/typography';

import {TextField} from './TextField';
import {Text} from '../base/Text';

const regroupAmount = text => {
  const {amount, errorCode} = parseAmount(text);
  return errorCode ? text : formatAmount(amount);
};

export const AmountField = props => {
  const styles = useStyles();
  const {symbol} = useCurrency();
  return (
    <TextField
      inputMode="decimal"
      maxFontSizeMultiplier={1}
      formatOnBlur={regroupAmount}
      style={styles.input}
      {...props}>
      <View style={styles.currency}>
        <Text variant="caption" weight="semibold" color="onPrimary">
          {symbol}
        </Text>
      </View>
    </TextField>
  );
};

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: HEIGHTS.amountField - 2,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 30,
  },
  currency: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 46,
    minHeight: 40,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.primary,
  },
}));
