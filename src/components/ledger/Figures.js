import {Fragment} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

import {formatAmount} from '~domain/money';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {HEIGHTS, SPACING} from '~theme/metrics';

import {Amount} from '../base/Amount';
import {Divider} from '../base/Divider';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

// Beyond this many characters across the row, the columns would shrink the amounts unreadably.
const MAX_ROW_CHARACTERS = 42;
const CURRENCY_LENGTH = 4;

/** `layout` is "column" or "line". */
const Figure = ({label, amount, color, layout, style, onPress}) => {
  const formatMoney = useMoneyFormatter();
  const content = (
    <>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Amount
        amount={amount}
        variant="section"
        color={color}
        align={layout === 'line' ? 'end' : 'start'}
      />
    </>
  );
  return onPress ? (
    <Touchable label={formatList(label, formatMoney(amount))} style={style} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
};

/** `{label, amount, color, onPress}` figures, in equal columns or, when long, one to a line. */
export const Figures = ({figures, isDivided = true}) => {
  const maxLength = Math.max(...figures.map(({amount}) => formatAmount(amount).length));
  const rowLength = (maxLength + CURRENCY_LENGTH) * figures.length * PixelRatio.getFontScale();
  const layout = rowLength > MAX_ROW_CHARACTERS ? 'line' : 'column';
  const style = [styles[layout], figures.some(({onPress}) => onPress) && styles.target];

  return (
    <View style={layout === 'column' && styles.columns}>
      {figures.map((figure, index) => (
        <Fragment key={index}>
          {layout === 'column' && isDivided && index > 0 && <Divider isVertical />}
          <Figure {...figure} layout={layout} style={style} />
        </Fragment>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: SPACING.sm + 2},
  column: {flex: 1, justifyContent: 'space-between'},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  target: {minHeight: HEIGHTS.touchTarget},
});
