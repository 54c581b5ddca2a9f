import Plus from 'lucide-react-native/icons/plus';
import {useDeferredValue, useState} from 'react';

import {Button} from '~components/base/Button';
import {HeaderButton} from '~components/layout/HeaderButton';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {EmptyState} from '~components/lists/EmptyState';
import {NoMatchState} from '~components/lists/NoMatchState';
import {SearchField} from '~components/lists/SearchField';
import {VirtualList} from '~components/lists/VirtualList';
import {ROUTES} from '~constants/routeNames';
import {useTabScrollRef} from '~hooks/ui/useTabScrollRef';
import {useClientCount, useClientIds} from '~hooks/useClients';
import {ar} from '~translations/ar';

import {ClientCard} from './components/ClientCard';

const renderClient = ({item}) => <ClientCard clientId={item} />;

export const ClientListScreen = ({navigation}) => {
  const [query, setQuery] = useState('');
  const clientIds = useClientIds(useDeferredValue(query));
  const scrollRef = useTabScrollRef();
  const clientCount = useClientCount();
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
      <TopBar hasPanel title={ar.tabs.clients} subtitle={ar.counts.clients(clientCount)}>
        <HeaderButton variant="accent" label={ar.clients.add} icon={Plus} onPress={addClient} />
      </TopBar>
      <VirtualList
        ref={scrollRef}
        data={clientIds}
        renderItem={renderClient}
        header={
          <HeaderPanel>
            <SearchField label={ar.clients.search} query={query} onChange={setQuery} />
          </HeaderPanel>
        }
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
};
