import Plus from 'lucide-react-native/icons/plus';

import {BackButton} from '~components/layout/BackButton';
import {Deferred} from '~components/layout/Deferred';
import {HeaderButton} from '~components/layout/HeaderButton';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {ROUTES} from '~constants/routeNames';
import {useExpenseFilters} from '~hooks/useExpenseHistory';
import {ar} from '~translations/ar';

import {HistoryList} from './components/HistoryList';

export const ExpenseHistoryScreen = ({navigation}) => {
  const {filters, changeFilters, clearFilters} = useExpenseFilters();

  const addExpense = () =>
    navigation.navigate(ROUTES.expenseForm, {
      projectId: filters.project?.id,
      categoryId: filters.category?.id,
    });

  return (
    <Screen>
      <TopBar hasPanel title={ar.history.title} leading={<BackButton />}>
        <HeaderButton variant="accent" label={ar.expenses.add} icon={Plus} onPress={addExpense} />
      </TopBar>
      {/* The list sorts and sums every expense, which must not delay the screen. */}
      <Deferred>
        <HistoryList
          filters={filters}
          onChangeFilters={changeFilters}
          onClearFilters={clearFilters}
          onAddExpense={addExpense}
        />
      </Deferred>
    </Screen>
  );
};
