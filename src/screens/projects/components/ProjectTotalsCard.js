import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import {StyleSheet, View} from 'react-native';

import {Card} from '~components/base/Card';
import {Divider} from '~components/base/Divider';
import {Link} from '~components/base/Link';
import {getPaidColor, getSignColor, STATUS_APPEARANCE} from '~components/ledger/appearance';
import {Figures} from '~components/ledger/Figures';
import {ProgressLine} from '~components/ledger/ProgressLine';
import {UncollectedNotice} from '~components/ledger/UncollectedNotice';
import {ROUTES} from '~constants/routeNames';
import {calculateCollectedPercent} from '~domain/totals';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

export const ProjectTotalsCard = ({project, totals}) => {
  const navigation = useNavigation();
  const openStatement = () =>
    navigation.navigate(ROUTES.statement, {clientId: project.clientId, projectId: project.id});

  return (
    <Card style={styles.card}>
      <Figures
        figures={[
          {label: ar.totals.paid, amount: totals.paid, color: getPaidColor(totals.paid)},
          {label: ar.totals.expenses, amount: totals.expenses},
          {label: ar.totals.net, amount: totals.net, color: getSignColor(totals.net)},
        ]}
      />
      <Divider />
      <View style={styles.bars}>
        <ProgressLine
          label={ar.totals.progress}
          percent={project.progress}
          color={STATUS_APPEARANCE[project.status].barColor}
        />
        {project.contractValue > 0 && (
          <ProgressLine
            label={ar.totals.collection}
            percent={calculateCollectedPercent(totals)}
            color={totals.remaining < 0 ? 'danger' : 'success'}
          />
        )}
      </View>
      {totals.due > 0 && <UncollectedNotice amount={totals.due} />}
      <View style={styles.statement}>
        <Link icon={FileText} label={ar.statement.title} onPress={openStatement} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.sm + 2, paddingBottom: 0},
  bars: {gap: 2},
  statement: {marginTop: -SPACING.sm},
});
