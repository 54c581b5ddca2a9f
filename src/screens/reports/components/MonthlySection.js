import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Stepper} from '~components/base/Stepper';
import {Section} from '~components/layout/Section';
import {CashFlowCard} from '~components/ledger/CashFlowCard';
import {getYear} from '~domain/dates';
import {PERIOD_LENGTHS} from '~domain/periods';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

const findLastActiveMonth = monthlyTotals =>
  (
    monthlyTotals.filter(({collected, expenses}) => collected !== 0 || expenses !== 0).at(-1) ??
    monthlyTotals.at(-1)
  ).month;

/** The bars of a period longer than a quarter. More than 12 months show a calendar year at a time. */
export const MonthlySection = ({monthlyTotals}) => {
  const [year, setYear] = useState(() => getYear(findLastActiveMonth(monthlyTotals)));
  if (monthlyTotals.length <= PERIOD_LENGTHS.quarter) {
    return null;
  }

  const listYearTotals = value => monthlyTotals.filter(({month}) => getYear(month) === value);
  const createStepHandler = nextYear =>
    listYearTotals(nextYear).length > 0 ? () => setYear(nextYear) : undefined;
  const isPaged = monthlyTotals.length > PERIOD_LENGTHS.year;
  const visibleTotals = isPaged ? listYearTotals(year) : monthlyTotals;

  return (
    <Section style={styles.section}>
      <CashFlowCard
        title={ar.reports.byMonth}
        monthlyTotals={visibleTotals}
        initialMonth={findLastActiveMonth(visibleTotals)}>
        {isPaged && (
          <Stepper
            variant="caption"
            text={ar.periodNames.year(year)}
            previousLabel={ar.period.previousYear}
            nextLabel={ar.period.nextYear}
            onPrevious={createStepHandler(year - 1)}
            onNext={createStepHandler(year + 1)}
          />
        )}
      </CashFlowCard>
    </Section>
  );
};

const styles = StyleSheet.create({
  section: {paddingTop: SPACING.xs},
});
