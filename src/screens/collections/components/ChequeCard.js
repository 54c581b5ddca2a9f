import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {memo} from 'react';

import {PaymentRow} from '~components/ledger/PaymentRow';
import {countDaysBetween} from '~domain/dates';
import {formatShortDate} from '~formatting/dates';
import {formatList} from '~formatting/text';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

const getPendingAppearance = daysAhead => {
  const badge =
    daysAhead > 0
      ? {tone: 'info', icon: Clock, text: ar.collections.daysAhead(daysAhead)}
      : {tone: 'warning', icon: Hourglass, text: ar.collections.chequeMatured};
  return {tone: badge.tone, badge};
};

/** A bounced cheque, or a pending one with the days until its date. */
export const ChequeCard = memo(({item: {payment, client}}) => {
  const today = useToday();
  const isPending = payment.chequeStatus === 'pending';
  const daysAhead = countDaysBetween(today, payment.date);
  return (
    <PaymentRow
      isFirst
      isLast
      payment={payment}
      subtitle={formatList(client.name, formatShortDate(payment.date, today))}
      caption={null}
      {...(isPending && getPendingAppearance(daysAhead))}
    />
  );
});
