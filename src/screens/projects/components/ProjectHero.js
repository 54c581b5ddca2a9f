import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import {StyleSheet, View} from 'react-native';

import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {HeaderDetail} from '~components/layout/HeaderDetail';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {OverflowTitle} from '~components/layout/OverflowTitle';
import {StatusBadge} from '~components/ledger/StatusBadge';
import {useOverlays} from '~contexts/app';
import {formatDate} from '~formatting/dates';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {useProjectActions} from '~hooks/useProjects';
import {HEIGHTS, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

import {StatusSheet} from './StatusSheet';

export const ProjectHero = ({project, totals: {contractValue, recharged, remaining}}) => {
  const formatMoney = useMoneyFormatter();
  const {showSheet} = useOverlays();
  const {saveStatus} = useProjectActions();
  const describeRemaining =
    remaining < 0 ? ar.projects.overCollectedOfContract : ar.projects.remainingOfContract;
  const describeRecharged =
    remaining < 0 ? ar.projects.afterRecharged : ar.projects.includesRecharged;

  return (
    <HeaderPanel isOverlapped>
      <OverflowTitle title={project.name} />
      <HeroAmount
        label={describeRemaining(formatMoney(contractValue))}
        amount={Math.abs(remaining)}
        isDanger={remaining < 0}>
        <Touchable
          label={ar.projects.changeStatus(ar.statuses[project.status])}
          style={styles.status}
          onPress={() => showSheet(StatusSheet, {project, onSave: saveStatus})}>
          <StatusBadge status={project.status} variant="menu" />
        </Touchable>
      </HeroAmount>
      {recharged > 0 && (
        <Text variant="caption" color="onHeaderSecondary" style={styles.recharged}>
          {describeRecharged(formatMoney(recharged))}
        </Text>
      )}
      <View style={styles.details}>
        {project.location !== '' && (
          <HeaderDetail icon={MapPin} text={isolateText(project.location)} />
        )}
        <HeaderDetail icon={Calendar} text={formatDate(project.startDate)} />
      </View>
    </HeaderPanel>
  );
};

const styles = StyleSheet.create({
  status: {minHeight: HEIGHTS.touchTarget, justifyContent: 'center'},
  recharged: {marginBottom: SPACING.xs},
  details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg},
});
