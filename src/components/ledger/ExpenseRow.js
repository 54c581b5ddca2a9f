import {useNavigation} from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import {memo} from 'react';

import {ROUTES} from '~constants/routeNames';
import {isOfficeExpense} from '~domain/account';
import {formatShortDate} from '~formatting/dates';
import {formatList} from '~formatting/text';
import {useCategory} from '~hooks/useCategories';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {getCategoryIcon} from './categoryIcons';
import {getFutureDateBadge} from './futureDateBadge';
import {EntryRow} from '../lists/EntryRow';

const RECHARGED_BADGE = {tone: 'info', icon: UserRound, text: ar.fields.isRecharged};

/**
 * An expense under its category's name, which opens its form. In a list of several projects,
 * `projectName` leads its subtitle. Other props override those of the `EntryRow`.
 */
export const ExpenseRow = memo(({expense, projectName, ...rowProps}) => {
  const navigation = useNavigation();
  const category = useCategory(expense.categoryId);
  const today = useToday();
  // The screen of a deleted project still shows its rows while it closes.
  if (!category) {
    return null;
  }
  const ownerName = isOfficeExpense(expense) ? ar.officeExpenses : projectName;
  const futureDateBadge = getFutureDateBadge(expense, today);
  return (
    <EntryRow
      icon={getCategoryIcon(category)}
      tone="warning"
      title={category.name}
      subtitle={formatList(
        ownerName,
        // The row has one badge, which a future date takes.
        expense.isRecharged && futureDateBadge && RECHARGED_BADGE.text,
        expense.description,
        expense.payee,
      )}
      amount={expense.amount}
      caption={formatShortDate(expense.date, today)}
      badge={futureDateBadge ?? (expense.isRecharged ? RECHARGED_BADGE : undefined)}
      onPress={() => navigation.navigate(ROUTES.expenseForm, {expenseId: expense.id})}
      {...rowProps}
    />
  );
});
