import {useState} from 'react';

import {Stepper} from '~components/base/Stepper';
import {Section} from '~components/layout/Section';
import {CashFlowCard} from '~components/ledger/CashFlowCard';
import {PERIOD_LENGTHS} from '~domain/periods';
import {formatPeriod} from '~formatting/periods';
import {ar} from '~translations/ar';

const MAX_VISIBLE_MONTHS = 12;

const findLastActiveMonth = monthlyTotals =>
  monthlyTotals.filter(({collected, expenses}) => collected !== 0 || expenses !== 0).at(-1)?.month;

/** The bars of a period longer than a quarter. Beyond 12 months, it starts with the last 12. */
export const MonthlySection = ({monthlyTotals}) => {
  const maxStartIndex = Math.max(0, monthlyTotals.length - MAX_VISIBLE_MONTHS);
  const [startIndex, setStartIndex] = useState(maxStartIndex);
  if (monthlyTotals.length <= PERIOD_LENGTHS.quarter) {
    return null;
  }

  const visibleTotals = monthlyTotals.slice(startIndex, startIndex + MAX_VISIBLE_MONTHS);
  const createStepHandler = index =>
    index === startIndex ? undefined : () => setStartIndex(index);

  return (
    <Section>
      <CashFlowCard
        title={ar.reports.byMonth}
        monthlyTotals={visibleTotals}
        initialMonth={findLastActiveMonth(visibleTotals)}>
        {maxStartIndex > 0 && (
          <Stepper
            variant="caption"
            text={formatPeriod({from: visibleTotals[0].month, to: visibleTotals.at(-1).month})}
            previousLabel={ar.reports.earlierMonths}
            nextLabel={ar.reports.laterMonths}
            onPrevious={createStepHandler(Math.max(0, startIndex - MAX_VISIBLE_MONTHS))}
            onNext={createStepHandler(Math.min(maxStartIndex, startIndex + MAX_VISIBLE_MONTHS))}
          />
        )}
      </CashFlowCard>
    </Section>
  );
};
