import {BackButton} from '~components/layout/BackButton';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {EmptyPeriodState} from '~components/ledger/EmptyPeriodState';
import {getRowPosition, GroupedRow} from '~components/lists/GroupedRow';
import {VirtualList} from '~components/lists/VirtualList';
import {sumField} from '~domain/collections';
import {formatPeriod} from '~formatting/periods';
import {useRanking} from '~hooks/useReports';
import {ar} from '~translations/ar';

import {RankingRow} from './components/RankingRow';

/** Every row of a report's `ranking`, which is "projects" or "categories". */
export const ReportBreakdownScreen = ({route}) => {
  const {ranking, monthRange} = route.params;
  const items = useRanking(ranking, monthRange);
  const strings = ar.reports.rankings[ranking];

  const header = (
    <HeaderPanel>
      <HeroAmount
        label={ar.reports.inPeriod(strings.total, formatPeriod(monthRange))}
        amount={sumField(items, 'amount')}
      />
    </HeaderPanel>
  );

  const renderItem = ({item, index}) => (
    <GroupedRow {...getRowPosition(index, items)}>
      <RankingRow isDetailed item={item} items={items} monthRange={monthRange} />
    </GroupedRow>
  );

  return (
    <Screen>
      <TopBar hasPanel title={strings.heading} leading={<BackButton />} />
      <VirtualList
        data={items}
        renderItem={renderItem}
        header={header}
        ListEmptyComponent={<EmptyPeriodState />}
      />
    </Screen>
  );
};
