import {memo} from 'react';
import {Animated, View} from 'react-native';
import {Rect} from 'react-native-svg';

import {createThemedStyles, useTheme} from '~contexts/theme';
import {calculateAxisTicks} from '~domain/chartScale';
import {formatCompactAmount} from '~formatting/numbers';
import {useVisibilityAnimation} from '~hooks/ui/useVisibilityAnimation';
import {DURATIONS_MS, SPACING} from '~theme/metrics';
import {TEXT_VARIANTS} from '~theme/typography';

import {FluidSvg} from '../base/FluidSvg';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

const PLOT_HEIGHT = 120;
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

const Bars = memo(({monthlyTotals, maxAmount}) => {
  const {colors} = useTheme();
  const columnWidth = 100 / monthlyTotals.length;

  const renderBar = (totals, index, {field, color, offset}) => {
    const height = Math.max(MIN_BAR_HEIGHT, (totals[field] / maxAmount) * PLOT_HEIGHT);
    return (
      <Rect
        key={`${totals.month}:${field}`}
        x={`${100 - (index + offset + BAR_WIDTH) * columnWidth}%`}
        y={PLOT_HEIGHT - height}
        width={`${BAR_WIDTH * columnWidth}%`}
        // The bar extends below the plot, which clips its lower corners square.
        height={height + BAR_RADIUS}
        rx={BAR_RADIUS}
        fill={colors[color]}
      />
    );
  };

  return (
    <FluidSvg height={PLOT_HEIGHT}>
      {monthlyTotals.flatMap((totals, index) =>
        SERIES.filter(({field}) => totals[field] > 0).map(series =>
          renderBar(totals, index, series),
        ),
      )}
    </FluidSvg>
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
