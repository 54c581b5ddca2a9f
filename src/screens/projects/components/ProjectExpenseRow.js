import {useNavigation} from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {memo} from 'react';

import {EntryRow} from '~components/lists/EntryRow';
import {ROUTES} from '~constants/routeNames';
import {formatShortDate} from '~formatting/dates';
import {useCategory} from '~hooks/useCategories';
import {useToday} from '~hooks/useToday';

export const ProjectExpenseRow = memo(({expense, isFirst, isLast}) => {
  const navigation = useNavigation();
  const category = useCategory(expense.categoryId);
  const today = useToday();
  // The screen of a deleted project still shows its rows while it closes.
  if (!category) {
    return null;
  }
  return (
    <EntryRow
      icon={ReceiptText}
      tone="warning"
      title={category.name}
      subtitle={expense.description}
      amount={expense.amount}
      caption={formatShortDate(expense.date, today)}
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => navigation.navigate(ROUTES.expenseForm, {expenseId: expense.id})}
    />
  );
});
