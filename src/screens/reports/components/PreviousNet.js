import {StyleSheet} from 'react-native';

import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {formatPeriod} from '~formatting/periods';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {HEIGHTS, SPACING} from '~theme/metrics';

/** The net of the period before, which opens that period's report. */
export const PreviousNet = ({monthRange, net, onPress}) => {
  const formatMoney = useMoneyFormatter();
  const text = `${formatPeriod(monthRange)}: ${formatMoney(net)}`;
  return (
    <Touchable label={text} style={styles.target} onPress={onPress}>
      <Text variant="caption" color="onHeaderSecondary">
        {text}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // Extends over the figure above, to the height of a touch target.
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: HEIGHTS.touchTarget,
    marginTop: -SPACING.md,
  },
});
