import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import Undo from 'lucide-react-native/icons/undo-2';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {ROUTES} from '~constants/routeNames';
import {getPaymentType} from '~domain/account';
import {formatShortDate} from '~formatting/dates';
import {formatPaymentTitle, formatReceiptReference} from '~formatting/payments';
import {formatList} from '~formatting/text';
import {useSaveChequeStatus} from '~hooks/useCheques';
import {useToday} from '~hooks/useToday';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {METHOD_ICONS} from './appearance';
import {ChequeButtons} from './ChequeButtons';
import {getFutureDateBadge} from './futureDateBadge';
import {EntryRow} from '../lists/EntryRow';

const APPEARANCE_BY_TYPE = {
  payment: {tone: 'success', amountColor: 'success'},
  opening: {icon: History, tone: 'success', amountColor: 'success'},
  refund: {icon: Undo, tone: 'warning'},
  pending_cheque: {
    tone: 'info',
    badge: {tone: 'info', icon: Clock, text: ar.chequeStatuses.pending},
  },
  bounced_cheque: {
    tone: 'danger',
    amountColor: 'textSecondary',
    badge: {tone: 'danger', icon: Undo, text: ar.chequeStatuses.bounced},
  },
};

const getFormRoute = ({id, projectId}, type) => {
  if (type === 'opening') {
    return [ROUTES.projectForm, {projectId}];
  }
  return [type === 'refund' ? ROUTES.refundForm : ROUTES.paymentForm, {paymentId: id}];
};

const MaturedChequeButtons = ({payment}) => {
  const saveStatus = useSaveChequeStatus(payment);
  return (
    <View style={styles.buttons}>
      <ChequeButtons status="pending" onChange={saveStatus} />
    </View>
  );
};

/**
 * A payment of any type, which opens its form. In a list of several projects, `projectName` becomes
 * its title and `clientName` leads its subtitle. Other props override those of the `EntryRow`.
 * A pending cheque dated today or earlier has buttons that set its status.
 */
export const PaymentRow = memo(({payment, projectName, clientName, ...rowProps}) => {
  const navigation = useNavigation();
  const today = useToday();
  const type = getPaymentType(payment);
  const title = formatPaymentTitle(payment);
  return (
    <EntryRow
      icon={METHOD_ICONS[payment.method]}
      title={projectName ?? title}
      subtitle={
        projectName
          ? formatList(clientName, title)
          : formatList(formatReceiptReference(payment), payment.note)
      }
      amount={type === 'refund' ? -payment.amount : payment.amount}
      caption={formatShortDate(payment.date, today)}
      badge={getFutureDateBadge(payment, today)}
      onPress={() => navigation.navigate(...getFormRoute(payment, type))}
      {...APPEARANCE_BY_TYPE[type]}
      {...rowProps}>
      {type === 'pending_cheque' && payment.date <= today && (
        <MaturedChequeButtons payment={payment} />
      )}
    </EntryRow>
  );
});

const styles = StyleSheet.create({
  buttons: {paddingBottom: SPACING.lg - 1},
});
