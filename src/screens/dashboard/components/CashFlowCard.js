import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Card} from '~components/base/Card';
import {Columns} from '~components/base/Columns';
import {Row} from '~components/base/Row';
import {Stepper} from '~components/base/Stepper';
import {Text} from '~components/base/Text';
import {useTheme} from '~contexts/theme';
import {sumField} from '~domain/collections';
import {formatMonth} from '~formatting/dates';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {CashFlowChart} from './CashFlowChart';

const LegendFigure = ({label, color, amount}) => {
  const {colors} = useTheme();
  return (
    <View accessible>
      <Row gap={6}>
        <View style={[styles.swatch, {backgroundColor: colors[color]}]} />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Row>
      <Amount amount={amount} variant="section" />
    </View>
  );
};

export const CashFlowCard = memo(({monthlyTotals}) => {
  const formatMoney = useMoneyFormatter();
  const [chosenMonth, setChosenMonth] = useState(null);
  const selected = monthlyTotals.find(({month}) => month === chosenMonth) ?? monthlyTotals.at(-1);

  const describeTotals = (period, collected, expenses) =>
    ar.chart.describe(period, formatMoney(collected), formatMoney(expenses));

  const createStepHandler = offset => {
    const target = monthlyTotals[monthlyTotals.indexOf(selected) + offset];
    return target && (() => setChosenMonth(target.month));
  };

  return (
    <Card style={styles.card}>
      <Row variant="wrapped" gap={0} style={styles.heading}>
        <Text
          role="heading"
          variant="section"
          aria-label={describeTotals(
            ar.chart.summaryPeriod,
            sumField(monthlyTotals, 'collected'),
            sumField(monthlyTotals, 'expenses'),
          )}>
          {ar.chart.title}
        </Text>
        <Stepper
          variant="caption"
          text={formatMonth(selected.month)}
          previousLabel={ar.chart.previousMonth}
          nextLabel={ar.chart.nextMonth}
          onPrevious={createStepHandler(-1)}
          onNext={createStepHandler(1)}
          style={styles.stepper}
        />
      </Row>
      <Columns>
        <LegendFigure label={ar.totals.collected} color="primary" amount={selected.collected} />
        <LegendFigure label={ar.totals.expenses} color="accent" amount={selected.expenses} />
      </Columns>
      <CashFlowChart
        monthlyTotals={monthlyTotals}
        selectedMonth={selected.month}
        describeMonth={({month, collected, expenses}) =>
          describeTotals(formatMonth(month), collected, expenses)
        }
        onSelect={setChosenMonth}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md},
  heading: {justifyContent: 'space-between'},
  stepper: {width: 164, marginEnd: -SPACING.md - 2},
  swatch: {width: 9, height: 9, borderRadius: 3},
});
