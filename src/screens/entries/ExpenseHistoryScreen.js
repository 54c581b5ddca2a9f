import Plus from 'lucide-react-native/icons/plus';

import {Amount} from '~components/base/Amount';
import {Button} from '~components/base/Button';
import {BackButton} from '~components/layout/BackButton';
import {HeaderButton} from '~components/layout/HeaderButton';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {Screen} from '~components/layout/Screen';
import {Section} from '~components/layout/Section';
import {SectionHeading} from '~components/layout/SectionHeading';
import {TopBar} from '~components/layout/TopBar';
import {EmptyState} from '~components/lists/EmptyState';
import {NoMatchState} from '~components/lists/NoMatchState';
import {VirtualList} from '~components/lists/VirtualList';
import {getMonth} from '~domain/dates';
import {useExpenseHistory} from '~hooks/useExpenses';
import {ROUTES} from '~routes/routeNames';
import {ar} from '~translations/ar';
import {formatMonth} from '~translations/format';

import {CategoryTotalsCard} from './components/CategoryTotalsCard';
import {HistoryFilters} from './components/HistoryFilters';
import {HistoryRow} from './components/HistoryRow';

const MonthHeading = ({month, total}) => (
  <SectionHeading variant="body" title={formatMonth(month)}>
    <Amount amount={total} variant="caption" weight="medium" color="textSecondary" align="end" />
  </SectionHeading>
);

export const ExpenseHistoryScreen = ({navigation}) => {
  const {history, filters, changeFilters, clearFilters} = useExpenseHistory();
  const {expenses} = history;
  const hasFilters = Object.values(filters).some(Boolean);

  const addExpense = () =>
    navigation.navigate(ROUTES.expenseForm, {
      projectId: filters.project?.id,
      categoryId: filters.category?.id,
    });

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
          <HistoryFilters filters={filters} onChange={changeFilters} />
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
      onClear={clearFilters}
    />
  ) : (
    <EmptyState drawing="receipt" title={ar.expenses.emptyTitle} message={ar.expenses.emptyMessage}>
      <Button variant="accent" icon={Plus} label={ar.expenses.addFirst} onPress={addExpense} />
    </EmptyState>
  );

  return (
    <Screen>
      <TopBar hasPanel title={ar.history.title} leading={<BackButton />}>
        <HeaderButton variant="accent" label={ar.expenses.add} icon={Plus} onPress={addExpense} />
      </TopBar>
      <VirtualList
        data={expenses}
        renderItem={renderExpense}
        header={header}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
};
