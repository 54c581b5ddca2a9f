import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatAmount} from '~domain/money';
import {SPACING} from '~theme/metrics';

import {Amount} from '../base/Amount';
import {Divider} from '../base/Divider';
import {Row} from '../base/Row';
import {Text} from '../base/Text';

// Beyond this many characters across the row, the columns would shrink the amounts unreadably.
const MAX_ROW_CHARACTERS = 32;

const FigureLabel = ({label}) => (
  <Text variant="caption" color="textSecondary" numberOfLines={1}>
    {label}
  </Text>
);

/** Labelled amounts, `{label, amount, color}`, in equal columns or, when long, one to a line. */
export const Figures = ({figures, isDivided = true}) => {
  const maxLength = Math.max(...figures.map(({amount}) => formatAmount(amount).length));

  if (maxLength * figures.length > MAX_ROW_CHARACTERS) {
    return (
      <View>
        {figures.map(({label, amount, color}, index) => (
          <Row key={index} accessible variant="spread">
            <FigureLabel label={label} />
            <Amount amount={amount} variant="section" color={color} align="end" />
          </Row>
        ))}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {figures.map(({label, amount, color}, index) => (
        <Fragment key={index}>
          {isDivided && index > 0 && <Divider isVertical />}
          <View accessible style={styles.column}>
            <FigureLabel label={label} />
            <Amount amount={amount} variant="section" color={color} />
          </View>
        </Fragment>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm + 2},
  column: {flex: 1},
});
