import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Icon} from '~components/base/Icon';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {useTheme} from '~contexts/theme';
import {sumField} from '~domain/collections';
import {calculateUnscheduledAmount} from '~domain/schedule';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

// With more rows than this, their segments would be too thin to read, so the bar is one piece.
const MAX_SEGMENT_COUNT = 12;

const getCoverage = unscheduledAmount => {
  if (unscheduledAmount === 0) {
    return {icon: CircleCheck, tone: 'success', message: ar.schedule.coversContract};
  }
  return unscheduledAmount > 0
    ? {icon: CircleAlert, tone: 'warning', message: ar.schedule.belowContract}
    : {icon: TriangleAlert, tone: 'danger', message: ar.schedule.aboveContract};
};

/** Shows whether `rows` add up to the contract, and if not, by how much they differ. */
export const CoverageSummary = ({rows, contractValue}) => {
  const {colors} = useTheme();
  const unscheduledAmount = calculateUnscheduledAmount(rows, contractValue);
  const {icon, tone, message} = getCoverage(unscheduledAmount);
  const amounts =
    rows.length > MAX_SEGMENT_COUNT ? [sumField(rows, 'amount')] : rows.map(row => row.amount);
  const fullAmount = contractValue - Math.min(0, unscheduledAmount) || 1;

  const renderSegment = (amount, color, key) => (
    <View
      key={key}
      style={[styles.segment, {flex: (amount / fullAmount) * 100, backgroundColor: color}]}
    />
  );

  return (
    <View style={styles.summary}>
      <Row accessible gap={6}>
        <Icon icon={icon} color={tone} size={17} />
        <Text variant="caption" weight="medium" color={tone} style={styles.message}>
          {message}
        </Text>
        <Amount
          amount={Math.abs(unscheduledAmount) || contractValue}
          variant="caption"
          color={unscheduledAmount === 0 ? 'text' : tone}
          align="end"
        />
      </Row>
      <Row gap={3}>
        {amounts.map((amount, index) => renderSegment(amount, colors[tone], index))}
        {unscheduledAmount > 0 && renderSegment(unscheduledAmount, colors.border)}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: SPACING.sm, marginBottom: SPACING.xs},
  message: {flex: 1},
  segment: {height: 6, borderRadius: 3},
});
