import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatChargeName} from '~formatting/charges';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {HEIGHTS, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {Amount} from '../base/Amount';
import {OptionalTouchable} from '../base/OptionalTouchable';
import {Text} from '../base/Text';

const MAX_COLLAPSED_ROW_COUNT = 3;

const DueLine = ({text, amount, onPress}) => {
  const formatMoney = useMoneyFormatter();

  return (
    <OptionalTouchable
      label={formatList(text, formatMoney(amount))}
      style={[styles.line, onPress && styles.button]}
      onPress={onPress}>
      <Text
        variant="caption"
        color={onPress ? 'info' : 'textSecondary'}
        weight={onPress && 'medium'}
        numberOfLines={3}
        style={styles.text}>
        {text}
      </Text>
      <View style={styles.amount}>
        <Amount amount={amount} variant="caption" weight="semibold" align="end" />
      </View>
    </OptionalTouchable>
  );
};

/** The lines of a `ClientDues`. The rest of a long list is one sum, which a tap expands. */
export const DueLines = ({dues: {totals, lines}}) => {
  const formatMoney = useMoneyFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = lines.length > MAX_COLLAPSED_ROW_COUNT && !isExpanded;
  const shownCount = isCollapsed ? MAX_COLLAPSED_ROW_COUNT - 1 : lines.length;
  const hiddenLines = lines.slice(shownCount);

  return (
    <View style={styles.lines}>
      {lines.slice(0, shownCount).map(({charge, project}, index) => (
        <DueLine
          key={index}
          text={formatList(project.name, formatChargeName(charge))}
          amount={charge.openAmount}
        />
      ))}
      {isCollapsed && (
        <DueLine
          text={ar.collections.otherLines(hiddenLines.length)}
          amount={hiddenLines.reduce((total, {charge}) => total + charge.openAmount, 0)}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {totals.credit > 0 && (
        <Text variant="small" color="success">
          {ar.collections.afterCredit(formatMoney(totals.credit))}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  lines: {gap: SPACING.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  // The touch target overlaps the lines around it, so that it keeps their spacing.
  button: {minHeight: HEIGHTS.touchTarget, marginVertical: -SPACING.sm - 2},
  text: {flex: 1},
  amount: {maxWidth: '50%'},
});
