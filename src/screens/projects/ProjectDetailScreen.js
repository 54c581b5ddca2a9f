import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import {Button} from '~components/base/Button';
import {Columns} from '~components/base/Columns';
import {SegmentedControl} from '~components/base/SegmentedControl';
import {BackButton} from '~components/layout/BackButton';
import {HeaderButton} from '~components/layout/HeaderButton';
import {Screen} from '~components/layout/Screen';
import {Section} from '~components/layout/Section';
import {TopBar} from '~components/layout/TopBar';
import {ExpenseRow} from '~components/ledger/ExpenseRow';
import {NotesCard} from '~components/ledger/NotesCard';
import {PaymentRow} from '~components/ledger/PaymentRow';
import {EmptyState} from '~components/lists/EmptyState';
import {getRowPosition} from '~components/lists/GroupedRow';
import {VirtualList} from '~components/lists/VirtualList';
import {ROUTES} from '~constants/routeNames';
import {useRouteRecord} from '~hooks/ui/useRouteRecord';
import {useProjectDetail} from '~hooks/useProjects';
import {ar} from '~translations/ar';

import {ContractValueCard} from './components/ContractValueCard';
import {ProjectHero} from './components/ProjectHero';
import {ProjectTotalsCard} from './components/ProjectTotalsCard';
import {ScheduleTimeline} from './components/ScheduleTimeline';
import {useEntryTab} from './hooks/useEntryTab';
import {useProjectMenu} from './hooks/useProjectMenu';

const ENTRY_TABS = {
  payments: {strings: ar.payments, formRoute: ROUTES.paymentForm},
  expenses: {strings: ar.expenses, formRoute: ROUTES.expenseForm},
};

const CONTRACT_ROWS = [{id: 'contract', type: 'contract'}];

export const ProjectDetailScreen = ({navigation, route}) => {
  const {projectId, tab: initialTab = 'payments'} = route.params;
  const detail = useRouteRecord(useProjectDetail(projectId));
  const openMenu = useProjectMenu(detail);
  const {project, client, totals, payments, expenses} = detail;
  const [tab, setTab] = useEntryTab(initialTab, detail);
  const entries = tab === 'contract' ? CONTRACT_ROWS : detail[tab];

  const addEntry = entryTab => navigation.navigate(ENTRY_TABS[entryTab].formRoute, {projectId});

  const renderRow = ({item, index}) => {
    if (tab === 'contract') {
      return (
        <>
          <ScheduleTimeline projectId={projectId} />
          <ContractValueCard account={detail} />
        </>
      );
    }
    return tab === 'payments' ? (
      <PaymentRow payment={item} {...getRowPosition(index, entries)} />
    ) : (
      <ExpenseRow expense={item} {...getRowPosition(index, entries)} />
    );
  };

  const {strings} = ENTRY_TABS[tab] ?? {};
  const emptyState = strings && (
    <EmptyState drawing="receipt" title={strings.emptyTitle} message={strings.emptyMessage}>
      <Button variant="outline" label={strings.addFirst} onPress={() => addEntry(tab)} />
    </EmptyState>
  );

  const header = (
    <>
      <ProjectHero project={project} totals={totals} />
      <Section>
        <ProjectTotalsCard project={project} totals={totals} onTabChange={setTab} />
        <Columns>
          <Button
            variant="accent"
            layout="compact"
            icon={HandCoins}
            label={ar.payments.add}
            onPress={() => addEntry('payments')}
          />
          <Button
            variant="outline"
            layout="compact"
            icon={ReceiptText}
            label={ar.expenses.add}
            onPress={() => addEntry('expenses')}
          />
        </Columns>
        {project.notes && <NotesCard notes={project.notes} />}
        <SegmentedControl
          role="tab"
          options={[
            {value: 'payments', label: ar.projects.paymentsTab(payments.length)},
            {value: 'expenses', label: ar.projects.expensesTab(expenses.length)},
            {value: 'contract', label: ar.contract.tab},
          ]}
          value={tab}
          onChange={setTab}
        />
      </Section>
    </>
  );

  return (
    <Screen>
      <TopBar
        hasPanel
        title={project.name}
        subtitle={client.name}
        leading={<BackButton />}
        onSubtitlePress={() => navigation.navigate(ROUTES.clientDetail, {clientId: client.id})}>
        <HeaderButton
          label={ar.projects.edit}
          icon={Pencil}
          onPress={() => navigation.navigate(ROUTES.projectForm, {projectId})}
        />
        <HeaderButton label={ar.projects.more} icon={Ellipsis} onPress={openMenu} />
      </TopBar>
      <VirtualList
        data={entries}
        initialRowCount={2}
        renderItem={renderRow}
        header={header}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
};
