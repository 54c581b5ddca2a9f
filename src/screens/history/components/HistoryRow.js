import {useNavigation} from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {memo} from 'react';

import {EntryRow} from '~components/lists/EntryRow';
import {ROUTES} from '~constants/routeNames';
import {formatAmount} from '~domain/money';
import {formatDayAndMonth} from '~formatting/dates';
import {formatList} from '~formatting/text';
import {useCategory} from '~hooks/useCategories';
import {useProject} from '~hooks/useProjects';
import {ar} from '~translations/ar';

export const HistoryRow = memo(({expense, runningTotal, isFirst, isLast}) => {
  const navigation = useNavigation();
  const category = useCategory(expense.categoryId);
  const project = useProject(expense.projectId);
  // The list drops a deleted project's expenses one render after the store does.
  if (!category || !project) {
    return null;
  }
  return (
    <EntryRow
      icon={ReceiptText}
      tone="warning"
      title={expense.description || category.name}
      subtitle={formatList(
        formatDayAndMonth(expense.date),
        expense.description && category.name,
        project.name,
      )}
      amount={expense.amount}
      caption={ar.history.runningTotal(formatAmount(runningTotal))}
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => navigation.navigate(ROUTES.expenseForm, {expenseId: expense.id})}
    />
  );
});
