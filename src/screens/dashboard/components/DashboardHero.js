import {useNavigation} from '@react-navigation/native';

import {Text} from '~components/base/Text';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {ROUTES} from '~constants/routeNames';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {ar} from '~translations/ar';

/** The total remaining, and what makes it differ from what the clients owe on their contracts. */
export const DashboardHero = ({totals: {remaining, recharged, overCollected}}) => {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  // When no client owes anything, the figure itself is the over-collection.
  const isOffset = overCollected > 0 && remaining + overCollected > 0;
  const formatOffset =
    remaining < 0 ? ar.dashboard.afterOutstanding : ar.dashboard.afterOverCollection;
  const notes = [
    recharged > 0 && ar.dashboard.includesRecharged(formatMoney(recharged)),
    isOffset && formatOffset(formatMoney(overCollected + Math.min(0, remaining))),
  ].filter(Boolean);

  return (
    <HeaderPanel isOverlapped>
      <HeroAmount
        label={remaining < 0 ? ar.totals.overCollected : ar.dashboard.totalRemaining}
        amount={Math.abs(remaining)}
        isDanger={remaining < 0}
        onPress={() => navigation.navigate(ROUTES.clientsByBalance)}
      />
      {notes.map(note => (
        <Text key={note} variant="caption" color="onHeaderSecondary">
          {note}
        </Text>
      ))}
    </HeaderPanel>
  );
};
