import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {memo} from 'react';

import {METHOD_ICONS} from '~components/ledger/appearance';
import {EntryRow} from '~components/lists/EntryRow';
import {ROUTES} from '~constants/routeNames';
import {formatChargeName} from '~formatting/charges';
import {formatShortDate} from '~formatting/dates';
import {formatPaymentMethod} from '~formatting/payments';
import {useToday} from '~hooks/useToday';

/** A charge, which opens its project's schedule, or a pending cheque, which opens its form. */
export const UpcomingRow = memo(({item, ...position}) => {
  const navigation = useNavigation();
  const today = useToday();
  const {charge, payment, project, client, date, amount} = item;
  const openRecord = () =>
    charge
      ? navigation.navigate(ROUTES.projectDetail, {
          projectId: project.id,
          tab: charge.type === 'instalment' ? 'contract' : 'expenses',
        })
      : navigation.navigate(ROUTES.paymentForm, {paymentId: payment.id});

  return (
    <EntryRow
      {...position}
      icon={charge ? CalendarClock : METHOD_ICONS.cheque}
      tone={charge ? 'neutral' : 'info'}
      title={charge ? formatChargeName(charge) : formatPaymentMethod(payment)}
      subtitle={project.name}
      note={client.name}
      amount={amount}
      caption={formatShortDate(date, today)}
      onPress={openRecord}
    />
  );
});
