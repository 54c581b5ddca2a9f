import {useNavigation} from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '~components/base/Button';
import {Card} from '~components/base/Card';
import {Link} from '~components/base/Link';
import {Section} from '~components/layout/Section';
import {SectionHeading} from '~components/layout/SectionHeading';
import {MenuRow} from '~components/lists/MenuRow';
import {ROUTES} from '~constants/routeNames';
import {useInstalmentCharges, useStageDelivery} from '~hooks/useSchedule';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {TimelineRow} from './TimelineRow';

const INITIAL_ROW_COUNT = 6;
const PAGE_ROW_COUNT = 12;

/** A long schedule opens at the row before its first open one. */
const getInitialStart = charges => {
  const firstOpenIndex = charges.findIndex(charge => charge.openAmount > 0);
  const lastStart = charges.length - INITIAL_ROW_COUNT;
  return Math.max(0, firstOpenIndex < 0 ? lastStart : Math.min(firstOpenIndex - 1, lastStart));
};

const Timeline = ({charges}) => {
  const deliverStage = useStageDelivery();
  const [earlierCount, setEarlierCount] = useState(0);
  const [laterCount, setLaterCount] = useState(0);
  const initialStart = getInitialStart(charges);
  const start = Math.max(0, initialStart - earlierCount);
  const end = Math.min(charges.length, initialStart + INITIAL_ROW_COUNT + laterCount);

  return (
    <Card style={styles.timeline}>
      {start > 0 && (
        <Link
          label={ar.schedule.showEarlier(start)}
          style={styles.pageLink}
          onPress={() => setEarlierCount(earlierCount + PAGE_ROW_COUNT)}
        />
      )}
      {charges.slice(start, end).map((charge, index) => (
        <TimelineRow
          key={charge.record.id}
          charge={charge}
          isLast={start + index === end - 1}
          onDeliver={deliverStage}
        />
      ))}
      {end < charges.length && (
        <Link
          label={ar.schedule.showLater(charges.length - end)}
          style={styles.pageLink}
          onPress={() => setLaterCount(laterCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
};

const NoScheduleCard = ({onAdd}) => (
  <Card style={styles.prompt}>
    <MenuRow
      icon={CalendarRange}
      tone="info"
      title={ar.schedule.emptyTitle}
      description={ar.schedule.emptyMessage}
    />
    <Button variant="outline" layout="compact" label={ar.schedule.add} onPress={onAdd} />
  </Card>
);

/** The schedule's section of a project's contract tab. */
export const ScheduleTimeline = ({projectId}) => {
  const navigation = useNavigation();
  const charges = useInstalmentCharges(projectId);
  const hasSchedule = charges.length > 0;
  const openEditor = () => navigation.navigate(ROUTES.scheduleForm, {projectId});

  return (
    <>
      <SectionHeading title={ar.schedule.title}>
        {hasSchedule && <Link label={ar.common.edit} onPress={openEditor} />}
      </SectionHeading>
      <Section>
        {hasSchedule ? <Timeline charges={charges} /> : <NoScheduleCard onAdd={openEditor} />}
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  prompt: {gap: 2, paddingTop: SPACING.xs + 1},
  timeline: {gap: SPACING.lg},
  pageLink: {marginVertical: -SPACING.md},
});
