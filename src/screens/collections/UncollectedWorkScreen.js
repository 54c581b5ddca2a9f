import {Button} from '~components/base/Button';
import {Text} from '~components/base/Text';
import {BackButton} from '~components/layout/BackButton';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {STATUS_APPEARANCE} from '~components/ledger/appearance';
import {EmptyState} from '~components/lists/EmptyState';
import {EntryRow} from '~components/lists/EntryRow';
import {getRowPosition} from '~components/lists/GroupedRow';
import {VirtualList} from '~components/lists/VirtualList';
import {ROUTES} from '~constants/routeNames';
import {formatPercent} from '~formatting/numbers';
import {formatList} from '~formatting/text';
import {useUncollectedList} from '~hooks/useProjects';
import {ar} from '~translations/ar';

export const UncollectedWorkScreen = ({navigation}) => {
  const {items, total} = useUncollectedList();

  const renderProject = ({item: {project, client, uncollected}, index}) => (
    <EntryRow
      icon={STATUS_APPEARANCE[project.status].icon}
      tone={STATUS_APPEARANCE[project.status].tone}
      title={project.name}
      subtitle={formatList(ar.statuses[project.status], client.name)}
      amount={uncollected}
      amountColor="warning"
      caption={`${ar.totals.progress} ${formatPercent(project.progress)}`}
      {...getRowPosition(index, items)}
      onPress={() => navigation.navigate(ROUTES.projectDetail, {projectId: project.id})}
    />
  );

  return (
    <Screen>
      <TopBar hasPanel title={ar.totals.uncollected} leading={<BackButton />} />
      <VirtualList
        data={items}
        renderItem={renderProject}
        header={
          <HeaderPanel>
            <HeroAmount label={ar.counts.projects(items.length)} amount={total} />
            <Text variant="caption" color="onHeaderSecondary">
              {ar.uncollected.explanation}
            </Text>
          </HeaderPanel>
        }
        ListEmptyComponent={
          <EmptyState
            drawing="building"
            title={ar.uncollected.emptyTitle}
            message={ar.uncollected.emptyMessage}>
            <Button variant="outline" label={ar.common.done} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
};
