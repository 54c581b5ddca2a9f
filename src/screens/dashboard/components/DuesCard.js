import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {StyleSheet} from 'react-native';

import {Card} from '~components/base/Card';
import {Divider} from '~components/base/Divider';
import {METHOD_ICONS} from '~components/ledger/appearance';
import {MenuRow} from '~components/lists/MenuRow';
import {ROUTES} from '~constants/routeNames';
import {formatAmount} from '~domain/money';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateNumber} from '~translations/bidi';

const describeDue = ({due, overdue}, clientCount) => {
  if (due === 0) {
    return {icon: CircleCheck, tone: 'success', description: ar.collections.nothingDue};
  }
  // A non-breaking space keeps the number with its noun when the line wraps.
  const description = ar.counts.clients(clientCount).replace(' ', '\u00a0');
  return overdue > 0
    ? {
        icon: ClockAlert,
        tone: 'danger',
        alert: ar.collections.overduePart(isolateNumber(formatAmount(overdue))),
        description,
      }
    : {icon: Hourglass, tone: 'warning', description};
};

/** What is due and the pending cheques. An office with nothing to collect or await has no card. */
export const DuesCard = ({totals, counts}) => {
  const navigation = useNavigation();
  if (Object.values(counts).every(count => count === 0)) {
    return null;
  }
  const openTab = tab => navigation.navigate(ROUTES.collections, {tab});

  return (
    <Card style={styles.card}>
      <MenuRow
        {...describeDue(totals, counts.dueClients)}
        title={ar.collections.dueNow}
        titleColor="text"
        amount={totals.due}
        onPress={() => openTab('due')}
      />
      {counts.pendingCheques > 0 && (
        <>
          <Divider />
          <MenuRow
            icon={METHOD_ICONS.cheque}
            tone="info"
            title={ar.collections.pendingCheques}
            description={
              counts.maturedCheques > 0
                ? ar.collections.maturedChequeCount(counts.maturedCheques)
                : ar.collections.chequeCount(counts.pendingCheques)
            }
            amount={totals.pendingCheques}
            onPress={() => openTab('cheques')}
          />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: SPACING.xs / 2},
});
