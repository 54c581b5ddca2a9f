import Plus from 'lucide-react-native/icons/plus';
import {useDeferredValue, useState} from 'react';

import {Button} from '~components/base/Button';
import {BackButton} from '~components/layout/BackButton';
import {HeaderButton} from '~components/layout/HeaderButton';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {SortedSearch} from '~components/ledger/SortedSearch';
import {EmptyState} from '~components/lists/EmptyState';
import {NoMatchState} from '~components/lists/NoMatchState';
import {VirtualList} from '~components/lists/VirtualList';
import {ROUTES} from '~constants/routeNames';
import {useCountIncrease} from '~hooks/ui/useCountIncrease';
import {useTabScrollRef} from '~hooks/ui/useTabScrollRef';
import {useClientCount, useClientIds} from '~hooks/useClients';
import {ar} from '~translations/ar';

import {ClientCard} from './components/ClientCard';

const renderClient = ({item}) => <ClientCard clientId={item} />;

/** The Clients tab and, largest balance first, the list that the total remaining opens. */
export const ClientListScreen = ({navigation, route}) => {
  const isTabRoot = route.name === ROUTES.clientList;
  const [query, setQuery] = useState('');
  const [sortKey, setSortKey] = useState(isTabRoot ? 'default' : 'remaining');
  const clientIds = useClientIds(useDeferredValue(query), sortKey);
  const scrollRef = useTabScrollRef();
  const clientCount = useClientCount();
  useCountIncrease(clientCount, () => setQuery(''));
  const addClient = () => navigation.navigate(ROUTES.clientForm);

  const emptyState =
    clientCount === 0 ? (
      <EmptyState drawing="clients" title={ar.clients.emptyTitle} message={ar.clients.emptyMessage}>
        <Button variant="accent" icon={Plus} label={ar.clients.addFirst} onPress={addClient} />
      </EmptyState>
    ) : (
      <NoMatchState
        message={ar.common.noMatchMessage}
        clearLabel={ar.common.showAll}
        onClear={() => setQuery('')}
      />
    );

  return (
    <Screen>
      <TopBar
        hasPanel
        title={ar.tabs.clients}
        subtitle={ar.counts.clients(clientCount)}
        leading={!isTabRoot && <BackButton />}>
        <HeaderButton variant="accent" label={ar.clients.add} icon={Plus} onPress={addClient} />
      </TopBar>
      <VirtualList
        ref={scrollRef}
        initialRowCount={4}
        data={clientIds}
        renderItem={renderClient}
        header={
          <HeaderPanel>
            {clientCount > 0 && (
              <SortedSearch
                label={ar.clients.search}
                query={query}
                onChange={setQuery}
                sortKey={sortKey}
                defaultSortLabel={ar.clients.sortByName}
                onSortChange={setSortKey}
              />
            )}
          </HeaderPanel>
        }
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
};
