import {useNavigation} from '@react-navigation/native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {memo} from 'react';

import {Button} from '~components/base/Button';
import {Columns} from '~components/base/Columns';
import {ROUTES} from '~constants/routeNames';
import {ar} from '~translations/ar';

const ACTIONS = [
  {route: ROUTES.paymentForm, label: ar.payments.add, icon: HandCoins, variant: 'accent'},
  {route: ROUTES.expenseForm, label: ar.expenses.add, icon: ReceiptText, variant: 'outline'},
  {route: ROUTES.projectForm, label: ar.projects.add, icon: FolderPlus, variant: 'outline'},
];

export const QuickActions = memo(() => {
  const navigation = useNavigation();
  return (
    <Columns>
      {ACTIONS.map(({route, ...buttonProps}) => (
        <Button
          key={route}
          {...buttonProps}
          layout="stacked"
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Columns>
  );
});
