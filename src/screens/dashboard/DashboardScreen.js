import {ScrollView, StyleSheet} from 'react-native';

import {Logo} from '~components/base/Logo';
import {Deferred} from '~components/layout/Deferred';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {Screen} from '~components/layout/Screen';
import {Section} from '~components/layout/Section';
import {TopBar} from '~components/layout/TopBar';
import {NoProjectsState} from '~components/ledger/NoProjectsState';
import {ROUTES} from '~constants/routeNames';
import {toLocalDate} from '~domain/dates';
import {formatDate} from '~formatting/dates';
import {useIsShortWindow} from '~hooks/ui/useIsShortWindow';
import {useTabScrollRef} from '~hooks/ui/useTabScrollRef';
import {useDashboard} from '~hooks/useDashboard';
import {useOfficeName} from '~hooks/useSettings';
import {useToday} from '~hooks/useToday';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {BackupReminderCard} from './components/BackupReminderCard';
import {CashFlowCard} from './components/CashFlowCard';
import {CollectionCard} from './components/CollectionCard';
import {LatestExpenses, LatestPayments} from './components/LatestEntries';
import {QuickActions} from './components/QuickActions';
import {StatusCounts} from './components/StatusCounts';
import {UncollectedCard} from './components/UncollectedCard';

export const DashboardScreen = ({navigation}) => {
  const {totals, statusCounts, monthlyTotals, uncollectedCount, latestPayments, latestExpenses} =
    useDashboard();
  const scrollRef = useTabScrollRef();
  const officeName = useOfficeName();
  const today = useToday();
  const hasProjects = totals.projectCount > 0;
  const weekday = ar.dates.weekdays[toLocalDate(today).getDay()];
  const isShortWindow = useIsShortWindow();
  const emptyState = !hasProjects && (
    <NoProjectsState onAdd={() => navigation.navigate(ROUTES.projectForm)} />
  );

  return (
    <Screen>
      <TopBar
        hasPanel
        title={officeName}
        subtitle={`${weekday} ${formatDate(today)}`}
        leading={<Logo size={38} />}
      />
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <HeaderPanel isOverlapped>
          <HeroAmount
            label={totals.remaining < 0 ? ar.totals.overCollected : ar.dashboard.totalRemaining}
            amount={totals.remaining}
          />
        </HeaderPanel>
        {/* On a short phone, the zero totals would push the first action out of view. */}
        {isShortWindow && emptyState}
        <Section>
          <CollectionCard totals={totals} />
          {hasProjects && <QuickActions />}
          <BackupReminderCard />
          <StatusCounts counts={statusCounts} />
          {uncollectedCount > 0 && (
            <UncollectedCard amount={totals.due} projectCount={uncollectedCount} />
          )}
          {hasProjects && <CashFlowCard monthlyTotals={monthlyTotals} />}
        </Section>
        {!isShortWindow && emptyState}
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
