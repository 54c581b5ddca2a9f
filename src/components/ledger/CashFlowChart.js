import {memo} from 'react';
import {Animated, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {createThemedStyles, useTheme} from '~contexts/theme';
import {calculateAxisTicks} from '~domain/chartScale';
import {formatCompactAmount} from '~formatting/numbers';
import {useVisibilityAnimation} from '~hooks/ui/useVisibilityAnimation';
import {DURATIONS_MS, SPACING} from '~theme/metrics';
import {TEXT_VARIANTS} from '~theme/typography';

import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

const PLOT_HEIGHT = 120;
// The drawing's own width, which stretches to the card's.
const PLOT_WIDTH = 280;
const LABEL_HEIGHT = TEXT_VARIANTS.small.lineHeight;
const PLOT_TOP = LABEL_HEIGHT / 2;
const BAR_RADIUS = 3;
const MIN_BAR_HEIGHT = 2;

// Offsets and the bar width are fractions of a month's column, measured from its right edge.
const BAR_WIDTH = 0.34;
const SERIES = [
  {field: 'collected', color: 'primary', offset: 0.12},
  {field: 'expenses', color: 'accent', offset: 0.54},
];

/** The outline of a bar with round upper corners. */
const createBarPath = (x, width, height) => {
  const radius = Math.min(BAR_RADIUS, width / 2, height);
  const corner = `a${radius} ${radius} 0 0 1 ${radius}`;
  const top = `${corner} ${-radius}h${width - 2 * radius}${corner} ${radius}`;
  return `M${x} ${PLOT_HEIGHT}v${radius - height}${top}V${PLOT_HEIGHT}z`;
};

const Bars = memo(({monthlyTotals, maxAmount}) => {
  const {colors} = useTheme();
  const columnWidth = PLOT_WIDTH / monthlyTotals.length;

  const createSeriesPath = ({field, offset}) =>
    monthlyTotals
      .map((totals, index) => {
        const x = PLOT_WIDTH - (index + offset + BAR_WIDTH) * columnWidth;
        const height = Math.max(MIN_BAR_HEIGHT, (totals[field] / maxAmount) * PLOT_HEIGHT);
        return totals[field] > 0 ? createBarPath(x, BAR_WIDTH * columnWidth, height) : '';
      })
      .join('');

  return (
    <Svg
      width="100%"
      height={PLOT_HEIGHT}
      viewBox={`0 0 ${PLOT_WIDTH} ${PLOT_HEIGHT}`}
      preserveAspectRatio="none">
      {SERIES.map(series => (
        <Path key={series.field} d={createSeriesPath(series)} fill={colors[series.color]} />
      ))}
    </Svg>
  );
});

const MonthColumn = memo(({month, label, isSelected, onSelect}) => {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      style={[styles.column, isSelected && styles.selectedColumn]}
      onPress={() => onSelect(month)}>
      <Text
        variant="small"
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1}>
        {Number(month.slice(5))}
      </Text>
    </Touchable>
  );
});

/** Runs right to left, oldest month first. Labels are `Text`: SVG text breaks Arabic on Android. */
export const CashFlowChart = ({monthlyTotals, selectedMonth, describeMonth, onSelect}) => {
  const styles = useStyles();
  const growth = useVisibilityAnimation(DURATIONS_MS.grow);
  const ticks = calculateAxisTicks(
    Math.max(...monthlyTotals.flatMap(({collected, expenses}) => [collected, expenses])),
  );

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map(tick => (
          <Text key={tick} variant="small" color="textSecondary" maxFontSizeMultiplier={1}>
            {formatCompactAmount(tick)}
          </Text>
        ))}
      </View>
      <View style={styles.columns}>
        {monthlyTotals.map(totals => (
          <MonthColumn
            key={totals.month}
            month={totals.month}
            label={describeMonth(totals)}
            isSelected={totals.month === selectedMonth}
            onSelect={onSelect}
          />
        ))}
        <View style={[styles.plot, styles.gridLines]}>
          {ticks.map(tick => (
            <View key={tick} style={styles.gridLine} />
          ))}
        </View>
        <Animated.View style={[styles.plot, {transform: [{scaleY: growth}]}]}>
          <Bars monthlyTotals={monthlyTotals} maxAmount={ticks[0]} />
        </Animated.View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  chart: {flexDirection: 'row', gap: 6, marginTop: SPACING.xs},
  axis: {height: PLOT_HEIGHT + LABEL_HEIGHT, justifyContent: 'space-between'},
  columns: {flex: 1, flexDirection: 'row', height: PLOT_TOP + PLOT_HEIGHT + LABEL_HEIGHT + 6},
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 2,
    borderRadius: 7,
  },
  selectedColumn: {backgroundColor: colors.surfaceMuted},
  plot: {
    position: 'absolute',
    top: PLOT_TOP,
    start: 0,
    end: 0,
    height: PLOT_HEIGHT,
    transformOrigin: 'bottom',
    pointerEvents: 'none',
  },
  gridLines: {justifyContent: 'space-between'},
  gridLine: {height: 1, marginVertical: -0.5, backgroundColor: colors.border},
}));
