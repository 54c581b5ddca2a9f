import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {ROUTES} from '~constants/routeNames';
import {formatPercent} from '~formatting/numbers';
import {getRemainingLabel} from '~formatting/projects';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {useProjectSummary} from '~hooks/useProjects';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

import {getSignColor, STATUS_APPEARANCE} from './appearance';
import {CardSubtitle} from './CardSubtitle';
import {InlineFigure} from './InlineFigure';
import {ProgressLine} from './ProgressLine';
import {StatusBadge} from './StatusBadge';
import {Card} from '../base/Card';
import {Row} from '../base/Row';
import {Text} from '../base/Text';

/** Under the client's own name, `isClientShown={false}` shows the location instead. */
export const ProjectCard = memo(({projectId, isClientShown = true}) => {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const summary = useProjectSummary(projectId);
  // The list drops a deleted project one render after the store does.
  if (!summary) {
    return null;
  }
  const {project, clientName, contractValue, remaining, overdue} = summary;
  const subtitle = isClientShown ? clientName : project.location;
  const label = formatList(
    project.name,
    subtitle,
    ar.statuses[project.status],
    `${ar.totals.progress} ${formatPercent(project.progress)}`,
    `${ar.totals.contract} ${formatMoney(contractValue)}`,
    `${getRemainingLabel(remaining)} ${formatMoney(Math.abs(remaining))}`,
    overdue > 0 && ar.projects.overdue(formatMoney(overdue)),
  );

  return (
    <Card
      isListItem
      label={label}
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.projectDetail, {projectId})}>
      <View style={styles.names}>
        <Row style={styles.heading}>
          <Text variant="section" numberOfLines={2} style={styles.name}>
            {isolateText(project.name)}
          </Text>
          <StatusBadge status={project.status} />
        </Row>
        <CardSubtitle text={subtitle} overdue={overdue} />
      </View>
      <ProgressLine
        label={ar.totals.progress}
        percent={project.progress}
        color={STATUS_APPEARANCE[project.status].barColor}
      />
      <Row variant="spread" gap={SPACING.xs} style={styles.figures}>
        <InlineFigure label={ar.totals.contract} amount={contractValue} weight="medium" />
        <InlineFigure
          label={getRemainingLabel(remaining)}
          amount={Math.abs(remaining)}
          color={getSignColor(remaining)}
          align="end"
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  heading: {alignItems: 'flex-start'},
  names: {gap: SPACING.xs - 1},
  name: {flex: 1},
  figures: {flexWrap: 'wrap'},
});
