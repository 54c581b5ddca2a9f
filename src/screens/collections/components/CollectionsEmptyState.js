import {useNavigation} from '@react-navigation/native';

import {Button} from '~components/base/Button';
import {EmptyState} from '~components/lists/EmptyState';
import {ROUTES} from '~constants/routeNames';
import {ar} from '~translations/ar';

export const CollectionsEmptyState = ({tab, onChangeTab}) => {
  const navigation = useNavigation();
  const {actionLabel, onPress, ...explanation} = {
    due: {
      drawing: 'wall',
      title: ar.collections.nothingDue,
      message: ar.collections.nothingDueMessage,
      actionLabel: ar.collections.showUpcoming,
      onPress: () => onChangeTab('upcoming'),
    },
    upcoming: {
      drawing: 'building',
      title: ar.collections.nothingUpcoming,
      message: ar.collections.nothingUpcomingMessage,
      actionLabel: ar.collections.showProjects,
      onPress: () => navigation.navigate(ROUTES.projectsByStatus, {status: 'active'}),
    },
    cheques: {
      drawing: 'receipt',
      title: ar.collections.noCheques,
      message: ar.collections.noChequesMessage,
      actionLabel: ar.payments.add,
      onPress: () => navigation.navigate(ROUTES.paymentForm),
    },
  }[tab];

  return (
    <EmptyState {...explanation}>
      <Button variant="outline" label={actionLabel} onPress={onPress} />
    </EmptyState>
  );
};
