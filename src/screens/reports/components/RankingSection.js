import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Card} from '~components/base/Card';
import {Link} from '~components/base/Link';
import {SectionHeading} from '~components/layout/SectionHeading';
import {ROUTES} from '~constants/routeNames';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {RankingRow} from './RankingRow';

const VISIBLE_ROW_COUNT = 3;

/** The top of a report's `ranking`, which is "projects" or "categories". */
export const RankingSection = ({ranking, items, monthRange}) => {
  const navigation = useNavigation();
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={ar.reports.rankings[ranking].heading}>
        <Link
          label={ar.common.showAll}
          onPress={() => navigation.push(ROUTES.reportBreakdown, {ranking, monthRange})}
        />
      </SectionHeading>
      <Card style={styles.card}>
        {items.slice(0, VISIBLE_ROW_COUNT).map(item => (
          <RankingRow key={item.id} item={item} items={items} monthRange={monthRange} />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 2,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
