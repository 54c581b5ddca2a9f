import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import {useDeferredValue, useState} from 'react';

import {Chip} from '~components/base/Chip';
import {ChipGroup} from '~components/base/ChipGroup';
import {BackButton} from '~components/layout/BackButton';
import {HeaderButton} from '~components/layout/HeaderButton';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {Screen} from '~components/layout/Screen';
import {Section} from '~components/layout/Section';
import {TopBar} from '~components/layout/TopBar';
import {NoProjectsState} from '~components/ledger/NoProjectsState';
import {ProjectCard} from '~components/ledger/ProjectCard';
import {SortedSearch} from '~components/ledger/SortedSearch';
import {NoMatchState} from '~components/lists/NoMatchState';
import {VirtualList} from '~components/lists/VirtualList';
import {ROUTES} from '~constants/routeNames';
import {PROJECT_STATUSES} from '~domain/ledger';
import {formatList} from '~formatting/text';
import {useCountIncrease} from '~hooks/ui/useCountIncrease';
import {useTabScrollRef} from '~hooks/ui/useTabScrollRef';
import {useProjectCount, useProjectList} from '~hooks/useProjects';
import {ar} from '~translations/ar';

const STATUS_FILTERS = [
  {value: 'all', title: ar.projects.all},
  ...PROJECT_STATUSES.map(value => ({value, title: ar.statuses[value]})),
];

const renderProject = ({item}) => <ProjectCard projectId={item} />;

/** The Projects tab and, with a `status` parameter, the list that a dashboard count opens. */
export const ProjectListScreen = ({navigation, route}) => {
  const isTabRoot = route.name === ROUTES.projectList;
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState(route.params?.status ?? 'all');
  const [sortKey, setSortKey] = useState('default');
  const {projectIds, statusCounts} = useProjectList(useDeferredValue(query), status, sortKey);
  const scrollRef = useTabScrollRef();
  const projectCount = useProjectCount();

  const addProject = () => navigation.navigate(ROUTES.projectForm);
  const clearFilters = () => {
    setQuery('');
    setStatus('all');
  };
  useCountIncrease(projectCount, clearFilters);

  const header = (
    <>
      <HeaderPanel>
        {projectCount > 0 && (
          <SortedSearch
            label={ar.projects.search}
            query={query}
            sortKey={sortKey}
            defaultSortLabel={ar.projects.defaultSort}
            onChange={setQuery}
            onSortChange={setSortKey}
          />
        )}
      </HeaderPanel>
      {projectCount > 0 && (
        <Section>
          <ChipGroup>
            {STATUS_FILTERS.map(({value, title}) => (
              <Chip
                key={value}
                isFlexible
                title={title}
                label={formatList(title, ar.counts.projects(statusCounts[value]))}
                count={statusCounts[value]}
                isSelected={value === status}
                onPress={() => setStatus(value)}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </>
  );

  const emptyState =
    projectCount === 0 ? (
      <NoProjectsState onAdd={addProject} />
    ) : (
      <NoMatchState
        message={ar.projects.noMatchMessage}
        clearLabel={ar.common.clearSearchAndFilters}
        onClear={clearFilters}
      />
    );

  return (
    <Screen>
      <TopBar
        hasPanel
        title={ar.tabs.projects}
        subtitle={ar.counts.projects(projectCount)}
        leading={!isTabRoot && <BackButton />}>
        {isTabRoot && (
          <HeaderButton
            variant="labelled"
            label={ar.expenseHistory.title}
            icon={History}
            onPress={() => navigation.navigate(ROUTES.expenseHistory)}
          />
        )}
        <HeaderButton variant="accent" label={ar.projects.add} icon={Plus} onPress={addProject} />
      </TopBar>
      <VirtualList
        ref={scrollRef}
        data={projectIds}
        initialRowCount={4}
        renderItem={renderProject}
        header={header}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
};
