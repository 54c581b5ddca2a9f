import {useMemo, useState} from 'react';

import {SegmentedControl} from '~components/base/SegmentedControl';
import {BackButton} from '~components/layout/BackButton';
import {Screen} from '~components/layout/Screen';
import {Section} from '~components/layout/Section';
import {SectionHeading} from '~components/layout/SectionHeading';
import {TopBar} from '~components/layout/TopBar';
import {SubtotalHeading} from '~components/ledger/SubtotalHeading';
import {VirtualList} from '~components/lists/VirtualList';
import {useCollections} from '~hooks/useCollections';
import {ar} from '~translations/ar';

import {ChequeCard} from './components/ChequeCard';
import {CollectionsEmptyState} from './components/CollectionsEmptyState';
import {CollectionsHero} from './components/CollectionsHero';
import {DueCard} from './components/DueCard';
import {UpcomingRow} from './components/UpcomingRow';
import {ROW_BUILDERS} from './rowBuilders';

const ROW_RENDERERS = {
  heading: ({title, total}) =>
    total > 0 ? <SubtotalHeading title={title} total={total} /> : <SectionHeading title={title} />,
  due: ({dues}) => <DueCard dues={dues} />,
  upcoming: ({item, isFirst, isLast}) => (
    <UpcomingRow item={item} isFirst={isFirst} isLast={isLast} />
  ),
  cheque: ({item}) => <ChequeCard item={item} />,
};

const renderRow = ({item}) => ROW_RENDERERS[item.type](item);

export const CollectionsScreen = ({route}) => {
  const [tab, setTab] = useState(route.params?.tab ?? 'due');
  const {totals, dueList, upcoming, cheques} = useCollections();
  const rows = useMemo(
    () => ROW_BUILDERS[tab]({dueList, upcoming, cheques}),
    [tab, dueList, upcoming, cheques],
  );
  const counts = {
    due: dueList.length,
    upcoming: upcoming.itemCount,
    cheques: cheques.pending.length,
  };
  const tabOptions = Object.entries(counts).map(([value, count]) => ({
    value,
    label: ar.collections.tabs[value](count),
  }));

  return (
    <Screen>
      <TopBar hasPanel title={ar.collections.title} leading={<BackButton />} />
      <VirtualList
        data={rows}
        initialRowCount={2}
        renderItem={renderRow}
        header={
          <>
            <CollectionsHero tab={tab} totals={totals} upcomingTotal={upcoming.total} />
            <Section>
              <SegmentedControl role="tab" options={tabOptions} value={tab} onChange={setTab} />
            </Section>
          </>
        }
        ListEmptyComponent={<CollectionsEmptyState tab={tab} onChangeTab={setTab} />}
      />
    </Screen>
  );
};
