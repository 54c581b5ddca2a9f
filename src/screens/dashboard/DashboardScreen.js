import ChartColumn from 'lucide-react-native/icons/chart-column';

import {Logo} from '~components/base/Logo';
import {HeaderButton} from '~components/layout/HeaderButton';
import {Screen} from '~components/layout/Screen';
import {Section} from '~components/layout/Section';
import {TopBar} from '~components/layout/TopBar';
import {VirtualList} from '~components/lists/VirtualList';
import {ROUTES} from '~constants/routeNames';
import {toLocalDate} from '~domain/dates';
import {formatDate} from '~formatting/dates';
import {useTabScrollRef} from '~hooks/ui/useTabScrollRef';
import {useDashboard} from '~hooks/useDashboard';
import {useOfficeName} from '~hooks/useSettings';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {BackupReminderCard} from './components/BackupReminderCard';
import {ChartSection} from './components/ChartSection';
import {DashboardHero} from './components/DashboardHero';
import {DuesCard} from './components/DuesCard';
import {FirstSteps} from './components/FirstSteps';
import {LatestExpenses, LatestPayments} from './components/LatestEntries';
import {QuickActions} from './components/QuickActions';
import {StatusCounts} from './components/StatusCounts';
import {TotalsCard} from './components/TotalsCard';

export const DashboardScreen = ({navigation}) => {
  const {totals, statusCounts, monthlyTotals, collectionCounts, hasExpenses} = useDashboard();
  const scrollRef = useTabScrollRef();
  const officeName = useOfficeName();
  const today = useToday();
  const hasProjects = totals.projectCount > 0;
  const hasRecords = hasProjects || hasExpenses;
  const weekday = ar.dates.weekdays[toLocalDate(today).getDay()];

  const header = (
    <>
      <DashboardHero totals={totals} />
      {/* Above the zero totals, which would push the first actions out of view. */}
      {!hasProjects && <FirstSteps />}
      <Section>
        <TotalsCard totals={totals} />
        <DuesCard totals={totals} counts={collectionCounts} />
        {hasProjects && <QuickActions />}
        <BackupReminderCard />
        <StatusCounts counts={statusCounts} />
      </Section>
    </>
  );

  const sections = {
    chart: <ChartSection monthlyTotals={monthlyTotals} />,
    latestPayments: <LatestPayments />,
    latestExpenses: <LatestExpenses />,
  };

  return (
    <Screen>
      <TopBar
        hasPanel
        title={officeName}
        subtitle={`${weekday} ${formatDate(today)}`}
        leading={<Logo size={38} />}>
        {hasRecords && (
          <HeaderButton
            label={ar.reports.title}
            icon={ChartColumn}
            onPress={() => navigation.navigate(ROUTES.reports)}
          />
        )}
      </TopBar>
      <VirtualList
        ref={scrollRef}
        header={header}
        data={hasRecords ? Object.keys(sections) : []}
        renderItem={({item}) => sections[item]}
        initialRowCount={1}
      />
    </Screen>
  );
};
