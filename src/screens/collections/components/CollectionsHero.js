import {Text} from '~components/base/Text';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {ar} from '~translations/ar';

const describeDue = ({overdue}, formatMoney) => {
  if (overdue > 0) {
    return {caption: ar.collections.overduePart(formatMoney(overdue)), color: 'onHeaderDanger'};
  }
  return {caption: ar.collections.nothingOverdue};
};

/** The total of the open tab. */
export const CollectionsHero = ({tab, totals, upcomingTotal}) => {
  const formatMoney = useMoneyFormatter();
  const hero = {
    due: {label: ar.collections.dueNow, amount: totals.due, ...describeDue(totals, formatMoney)},
    upcoming: {
      label: ar.collections.upcomingTotal,
      amount: upcomingTotal,
      caption: ar.collections.upcomingExplanation,
    },
    cheques: {
      label: ar.collections.pendingCheques,
      amount: totals.pendingCheques,
      caption: ar.collections.chequesExplanation,
    },
  }[tab];

  return (
    <HeaderPanel>
      <HeroAmount label={hero.label} amount={hero.amount} />
      <Text variant="caption" color={hero.color ?? 'onHeaderSecondary'}>
        {hero.caption}
      </Text>
    </HeaderPanel>
  );
};
