import Plus from 'lucide-react-native/icons/plus';

import {Amount} from '~components/base/Amount';
import {Button} from '~components/base/Button';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {Section} from '~components/layout/Section';
import {SectionHeading} from '~components/layout/SectionHeading';
import {EmptyState} from '~components/lists/EmptyState';
import {NoMatchState} from '~components/lists/NoMatchState';
import {VirtualList} from '~components/lists/VirtualList';
import {getMonth} from '~domain/dates';
import {formatMonth} from '~formatting/dates';
import {useExpenseHistory} from '~hooks/useExpenseHistory';
import {ar} from '~translations/ar';

import {CategoryTotalsCard} from './CategoryTotalsCard';
import {HistoryFilters} from './HistoryFilters';
import {HistoryRow} from './HistoryRow';

const MonthHeading = ({month, total}) => (
  <SectionHeading variant="body" title={formatMonth(month)}>
    <Amount amount={total} variant="caption" weight="medium" color="textSecondary" align="end" />
  </SectionHeading>
);

export const HistoryList = ({filters, onChangeFilters, onClearFilters, onAddExpense}) => {
  const history = useExpenseHistory(filters);
  const {expenses} = history;
  const hasFilters = Object.values(filters).some(Boolean);

  const renderExpense = ({item: expense, index}) => {
    const month = getMonth(expense.date);
    const isFirst = !expenses[index - 1]?.date.startsWith(month);
    const isLast = !expenses[index + 1]?.date.startsWith(month);
    return (
      <>
        {isFirst && <MonthHeading month={month} total={history.totalsByMonth.get(month)} />}
        <HistoryRow
          expense={expense}
          runningTotal={history.runningTotals[index]}
          isFirst={isFirst}
          isLast={isLast}
        />
      </>
    );
  };

  const header = (
    <>
      <HeaderPanel>
        <HeroAmount label={ar.history.total(expenses.length)} amount={history.total} />
      </HeaderPanel>
      {(hasFilters || expenses.length > 0) && (
        <Section>
          <HistoryFilters filters={filters} onChange={onChangeFilters} />
          {history.categoryTotals.length > 0 && !filters.category && (
            <CategoryTotalsCard categoryTotals={history.categoryTotals} total={history.total} />
          )}
        </Section>
      )}
    </>
  );

  const emptyState = hasFilters ? (
    <NoMatchState
      message={ar.history.noMatchMessage}
      clearLabel={ar.history.clearFilters}
      onClear={onClearFilters}
    />
  ) : (
    <EmptyState drawing="receipt" title={ar.expenses.emptyTitle} message={ar.expenses.emptyMessage}>
      <Button variant="accent" icon={Plus} label={ar.expenses.addFirst} onPress={onAddExpense} />
    </EmptyState>
  );

  return (
    <VirtualList
      data={expenses}
      renderItem={renderExpense}
      header={header}
      ListEmptyComponent={emptyState}
    />
  );
};
