import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import {ROUTES} from '~constants/routeNames';
import {formatShortDate} from '~formatting/dates';
import {formatPaymentMethod, formatReceiptReference} from '~formatting/payments';
import {formatList} from '~formatting/text';
import {useToday} from '~hooks/useToday';

import {METHOD_ICONS} from './appearance';
import {EntryRow} from '../lists/EntryRow';

/** A payment under its project's name. It opens the payment's form. */
export const PaymentRow = memo(({payment, isFirst, isLast}) => {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <EntryRow
      icon={METHOD_ICONS[payment.method]}
      tone="success"
      title={formatPaymentMethod(payment)}
      subtitle={formatList(formatReceiptReference(payment), payment.note)}
      amount={payment.amount}
      amountColor="success"
      caption={formatShortDate(payment.date, today)}
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => navigation.navigate(ROUTES.paymentForm, {paymentId: payment.id})}
    />
  );
});
