import {getCategoryIcon} from '~components/ledger/categoryIcons';
import {ROUTES} from '~constants/routeNames';
import {formatAmount} from '~domain/money';
import {useCategoryOptions} from '~hooks/useCategories';
import {useExpenseHistory, useHasOfficeExpenses, useHistoryCriteria} from '~hooks/useHistory';
import {ar} from '~translations/ar';

import {CategoryTotalsCard} from './components/CategoryTotalsCard';
import {FilteredHistory} from './components/FilteredHistory';
import {OptionChip} from './components/OptionChip';
import {ProjectChip} from './components/ProjectChip';

const SCOPES = ['office', 'projects'];

const addCategoryIcon = option => ({
  ...option,
  icon: getCategoryIcon(option.category),
  tone: 'warning',
});

export const ExpenseHistoryScreen = ({navigation, route}) => {
  const criteria = useHistoryCriteria(route.params);
  const history = useExpenseHistory(criteria);
  const categoryOptions = useCategoryOptions();
  const hasOfficeExpenses = useHasOfficeExpenses();
  const {filters, query, changeFilters} = criteria;
  const {rows, runningTotals, categoryTotals} = history;
  const hasSummary = rows.length > 0 && !filters.categoryId && !query;

  const addExpense = () =>
    navigation.navigate(ROUTES.expenseForm, {
      projectId: filters.scope === 'office' ? null : filters.projectId,
      categoryId: filters.categoryId,
    });

  return (
    <FilteredHistory
      strings={ar.expenseHistory}
      entryStrings={ar.expenses}
      totalLabel={ar.expenseHistory.total(rows.length)}
      history={history}
      criteria={criteria}
      summary={hasSummary && <CategoryTotalsCard categoryTotals={categoryTotals} />}
      getRowProps={(_row, index) => ({
        footnote: ar.expenseHistory.runningTotal(formatAmount(runningTotals[index])),
      })}
      onAdd={addExpense}>
      <ProjectChip
        filters={filters}
        scopes={hasOfficeExpenses || filters.scope ? SCOPES : []}
        onChange={changeFilters}
      />
      <OptionChip
        title={ar.fields.categoryId}
        placeholder={ar.expenseHistory.allCategories}
        options={categoryOptions.map(addCategoryIcon)}
        value={filters.categoryId}
        onChange={categoryId => changeFilters({categoryId})}
      />
    </FilteredHistory>
  );
};
