import {memo, useState} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

import {formatAmount} from '~domain/money';
import {useCurrency} from '~hooks/useCurrency';
import {MAX_FONT_SCALE, TEXT_VARIANTS} from '~theme/typography';
import {forceRightToLeft, isolateNumber} from '~translations/bidi';

import {estimateTextWidth} from './estimateTextWidth';
import {Text} from './Text';

const SYMBOL_FONT_SIZES = {hero: 17, title: 14, section: 13, body: 12, caption: 12};

/**
 * An amount with its currency, which shrinks to fit instead of wrapping or truncating. It takes its
 * full width, and scales the font when less is available. `isSigned` adds a plus sign.
 */
export const Amount = memo(
  ({
    amount,
    variant = 'body',
    color = 'text',
    symbolColor = color,
    weight = 'bold',
    align = 'start',
    isSigned = false,
  }) => {
    const {symbol} = useCurrency();
    const [availableWidth, setAvailableWidth] = useState(Infinity);

    const digits = `${isSigned && amount > 0 ? '+' : ''}${formatAmount(amount)}`;
    const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
    const digitSize = TEXT_VARIANTS[variant].fontSize * fontScale;
    const symbolSize = SYMBOL_FONT_SIZES[variant] * fontScale;
    const lineHeight = TEXT_VARIANTS[variant].lineHeight * fontScale;
    const fullWidth = Math.ceil(
      estimateTextWidth(`${digits} `, digitSize) + estimateTextWidth(symbol, symbolSize),
    );
    const scale = Math.min(1, availableWidth / fullWidth);

    const handleLayout = ({nativeEvent: {layout}}) =>
      setAvailableWidth(layout.width > 0 && layout.width < fullWidth - 1 ? layout.width : Infinity);

    return (
      <View testID="amount" style={[styles.box, {width: fullWidth}]} onLayout={handleLayout}>
        <Text
          color={color}
          weight={weight}
          align={align}
          numberOfLines={1}
          allowFontScaling={false}
          style={{fontSize: digitSize * scale, lineHeight}}>
          {forceRightToLeft(`${isolateNumber(digits)} `)}
          <Text
            color={symbolColor}
            weight="medium"
            align={align}
            allowFontScaling={false}
            style={{fontSize: symbolSize * scale, lineHeight}}>
            {symbol}
          </Text>
        </Text>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  box: {maxWidth: '100%', flexShrink: 1},
});
