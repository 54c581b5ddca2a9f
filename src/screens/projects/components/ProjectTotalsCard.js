import {StyleSheet} from 'react-native';

import {Card} from '~components/base/Card';
import {Divider} from '~components/base/Divider';
import {getPaidColor, getSignColor} from '~components/ledger/appearance';
import {Figures} from '~components/ledger/Figures';
import {useHasVat} from '~hooks/useProjects';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {DueStrip} from './DueStrip';
import {ProjectProgress} from './ProjectProgress';

export const ProjectTotalsCard = ({project, totals, onTabChange}) => {
  const chargesVat = useHasVat(project);
  const hasVat = chargesVat || totals.netVat !== 0;
  return (
    <Card style={styles.card}>
      <Figures
        figures={[
          {
            label: ar.totals.paid,
            amount: totals.paid,
            color: getPaidColor(totals.paid),
            onPress: () => onTabChange('payments'),
          },
          {
            label: ar.totals.expenses,
            amount: totals.expenses,
            onPress: () => onTabChange('expenses'),
          },
          {
            label: hasVat ? ar.projects.netAfterVat : ar.totals.net,
            amount: totals.net,
            color: getSignColor(totals.net),
          },
        ]}
      />
      <Divider />
      <ProjectProgress project={project} totals={totals} />
      <DueStrip project={project} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.sm + 2},
});
