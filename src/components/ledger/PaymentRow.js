import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import {useToday} from '~hooks/useToday';
import {ROUTES} from '~routes/routeNames';
import {
  formatList,
  formatPaymentMethod,
  formatReceiptReference,
  formatShortDate,
} from '~translations/format';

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
