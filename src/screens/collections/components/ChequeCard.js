import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo from 'lucide-react-native/icons/undo-2';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '~components/base/Button';
import {Columns} from '~components/base/Columns';
import {PaymentRow} from '~components/ledger/PaymentRow';
import {countDaysBetween} from '~domain/receivables';
import {formatShortDate} from '~formatting/dates';
import {formatList} from '~formatting/text';
import {useChequeActions} from '~hooks/useCheques';
import {useToday} from '~hooks/useToday';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

const ChequeButtons = ({payment}) => {
  const {markCleared, markBounced} = useChequeActions();
  return (
    <View style={styles.buttons}>
      <Columns>
        <Button
          layout="compact"
          icon={Check}
          label={ar.collections.markCleared}
          onPress={() => markCleared(payment)}
        />
        <Button
          layout="compact"
          variant="outline"
          icon={Undo}
          label={ar.collections.markBounced}
          onPress={() => markBounced(payment)}
        />
      </Columns>
    </View>
  );
};

const getPendingAppearance = daysAhead => {
  const badge =
    daysAhead > 0
      ? {tone: 'info', icon: Clock, text: ar.collections.daysAhead(daysAhead)}
      : {tone: 'warning', icon: Hourglass, text: ar.collections.chequeMatured};
  return {tone: badge.tone, badge};
};

/** A pending or bounced cheque. Once its day has come, a pending one asks how it ended. */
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
      {...(isPending && getPendingAppearance(daysAhead))}>
      {isPending && daysAhead <= 0 && <ChequeButtons payment={payment} />}
    </PaymentRow>
  );
});

const styles = StyleSheet.create({
  buttons: {paddingBottom: SPACING.lg - 1},
});
