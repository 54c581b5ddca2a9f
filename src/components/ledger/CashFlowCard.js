import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {ROUTES} from '~constants/routeNames';
import {sumField} from '~domain/collections';
import {formatMonth} from '~formatting/dates';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {CashFlowChart} from './CashFlowChart';
import {Amount} from '../base/Amount';
import {Card} from '../base/Card';
import {Columns} from '../base/Columns';
import {Icon} from '../base/Icon';
import {Row} from '../base/Row';
import {Stepper} from '../base/Stepper';
import {Swatch} from '../base/Swatch';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

/** A month's total, which opens the history `route` at that month. */
const LegendFigure = ({label, color, amount, month, route}) => {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  return (
    <Touchable
      label={formatList(label, formatMoney(amount))}
      onPress={() => navigation.push(route, {monthRange: {from: month, to: month}})}>
      <Row gap={6}>
        <Swatch color={color} />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Icon icon={ChevronLeft} color="textSecondary" size={14} />
      </Row>
      <Amount amount={amount} variant="section" />
    </Touchable>
  );
};

/**
 * Bars for `monthlyTotals`, `{month, collected, expenses}`, with the totals of the chosen month.
 * `summaryLabel` names the whole period for a screen reader, and `children` go under the bars.
 */
export const CashFlowCard = ({
  title = ar.chart.title,
  summaryLabel = title,
  monthlyTotals,
  initialMonth,
  children,
}) => {
  const formatMoney = useMoneyFormatter();
  const [chosenMonth, setChosenMonth] = useState(initialMonth);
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
            summaryLabel,
            sumField(monthlyTotals, 'collected'),
            sumField(monthlyTotals, 'expenses'),
          )}>
          {title}
        </Text>
        <Stepper
          isCompact
          variant="caption"
          text={formatMonth(selected.month)}
          previousLabel={ar.chart.previousMonth}
          nextLabel={ar.chart.nextMonth}
          onPrevious={createStepHandler(-1)}
          onNext={createStepHandler(1)}
        />
      </Row>
      <Columns>
        <LegendFigure
          label={ar.totals.collected}
          color="primary"
          amount={selected.collected}
          month={selected.month}
          route={ROUTES.paymentHistory}
        />
        <LegendFigure
          label={ar.totals.expenses}
          color="accent"
          amount={selected.expenses}
          month={selected.month}
          route={ROUTES.expenseHistory}
        />
      </Columns>
      <CashFlowChart
        monthlyTotals={monthlyTotals}
        selectedMonth={selected.month}
        describeMonth={({month, collected, expenses}) =>
          describeTotals(formatMonth(month), collected, expenses)
        }
        onSelect={setChosenMonth}
      />
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md},
  heading: {justifyContent: 'space-between'},
});
