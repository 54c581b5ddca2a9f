import ChartColumn from 'lucide-react-native/icons/chart-column';
import {ScrollView, StyleSheet} from 'react-native';

import {Logo} from '~components/base/Logo';
import {Deferred} from '~components/layout/Deferred';
import {HeaderButton} from '~components/layout/HeaderButton';
import {Screen} from '~components/layout/Screen';
import {Section} from '~components/layout/Section';
import {TopBar} from '~components/layout/TopBar';
import {ROUTES} from '~constants/routeNames';
import {toLocalDate} from '~domain/dates';
import {formatDate} from '~formatting/dates';
import {useTabScrollRef} from '~hooks/ui/useTabScrollRef';
import {useDashboard} from '~hooks/useDashboard';
import {useOfficeName} from '~hooks/useSettings';
import {useToday} from '~hooks/useToday';
import {SPACING} from '~theme/metrics';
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
  const {totals, statusCounts, monthlyTotals, collectionCounts, latestPayments, latestExpenses} =
    useDashboard();
  const scrollRef = useTabScrollRef();
  const officeName = useOfficeName();
  const today = useToday();
  const hasProjects = totals.projectCount > 0;
  const hasRecords = hasProjects || latestExpenses.length > 0;
  const weekday = ar.dates.weekdays[toLocalDate(today).getDay()];

  return (
    <Screen>
      <TopBar
        hasPanel
        title={officeName}
        subtitle={`${weekday} ${formatDate(today)}`}
        leading={<Logo size={38} />}>
        {hasRecords && (
          <HeaderButton
            label={ar.dashboard.reports}
            icon={ChartColumn}
            onPress={() => navigation.navigate(ROUTES.reports)}
          />
        )}
      </TopBar>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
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
        {hasRecords && <ChartSection monthlyTotals={monthlyTotals} />}
        <Deferred>
          {latestPayments.length > 0 && <LatestPayments items={latestPayments} />}
          {latestExpenses.length > 0 && <LatestExpenses items={latestExpenses} />}
        </Deferred>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingBottom: SPACING.md},
});
