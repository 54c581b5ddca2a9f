import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet, View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Card} from '~components/base/Card';
import {Divider} from '~components/base/Divider';
import {Icon} from '~components/base/Icon';
import {Swatch} from '~components/base/Swatch';
import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {useTheme} from '~contexts/theme';
import {formatNetLabel, listSummaryLines} from '~formatting/report';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {HEIGHTS, SPACING} from '~theme/metrics';

import {useOpenFigure} from '../hooks/useOpenFigure';

const CHEVRON_SIZE = 18;
const SEGMENT_COLORS = {projectExpenses: 'accent', officeExpenses: 'info', netVat: 'textSecondary'};

/** A proportional segment for each cost and for a positive `net`. */
const ProportionBar = ({lines, net}) => {
  const {colors} = useTheme();
  const segments = lines
    .filter(({figure}) => SEGMENT_COLORS[figure])
    .map(({figure, amount}) => ({color: SEGMENT_COLORS[figure], size: -amount}))
    .concat({color: 'success', size: net})
    .filter(({size}) => size > 0);
  return (
    segments.length > 0 && (
      <View style={styles.bar}>
        {segments.map(({color, size}) => (
          <View
            key={color}
            style={[styles.segment, {flexGrow: size, backgroundColor: colors[color]}]}
          />
        ))}
      </View>
    )
  );
};

/** The period's collected amount, costs and net. Each line opens its entries. */
export const SummaryCard = ({report, hasVat, monthRange}) => {
  const formatMoney = useMoneyFormatter();
  const openFigure = useOpenFigure(monthRange);
  const lines = listSummaryLines(report, hasVat);
  const netColor = report.net < 0 ? 'danger' : 'success';

  return (
    <Card style={styles.card}>
      <ProportionBar lines={lines} net={report.net} />
      {lines.map(({figure, label, amount}) => (
        <Touchable
          key={figure}
          label={formatList(label, formatMoney(amount))}
          style={styles.line}
          onPress={() => openFigure(figure)}>
          <Swatch color={SEGMENT_COLORS[figure]} />
          <Text style={styles.label}>{label}</Text>
          <Amount amount={amount} align="end" />
          <Icon icon={ChevronLeft} color="textSecondary" size={CHEVRON_SIZE} />
        </Touchable>
      ))}
      <Divider />
      <View accessible style={[styles.line, styles.netLine]}>
        <Swatch color={netColor} />
        <Text weight="bold" style={styles.label}>
          {formatNetLabel(report.net)}
        </Text>
        <Amount amount={report.net} color={netColor} align="end" />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, marginHorizontal: SPACING.lg, marginBottom: SPACING.md, paddingBottom: SPACING.xs},
  bar: {flexDirection: 'row', gap: 2, marginBottom: SPACING.sm},
  segment: {minWidth: SPACING.xs, height: 14, borderRadius: 5},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: HEIGHTS.touchTarget,
    paddingVertical: SPACING.xs,
  },
  netLine: {minHeight: HEIGHTS.button, paddingEnd: CHEVRON_SIZE + SPACING.sm},
  label: {flex: 1, minWidth: '30%'},
});
