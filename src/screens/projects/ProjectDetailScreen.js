import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash-2';

import {Button} from '~components/base/Button';
import {Columns} from '~components/base/Columns';
import {SegmentedControl} from '~components/base/SegmentedControl';
import {BackButton} from '~components/layout/BackButton';
import {HeaderButton} from '~components/layout/HeaderButton';
import {Screen} from '~components/layout/Screen';
import {Section} from '~components/layout/Section';
import {TopBar} from '~components/layout/TopBar';
import {NotesCard} from '~components/ledger/NotesCard';
import {PaymentRow} from '~components/ledger/PaymentRow';
import {EmptyState} from '~components/lists/EmptyState';
import {getRowPosition} from '~components/lists/GroupedRow';
import {VirtualList} from '~components/lists/VirtualList';
import {ROUTES} from '~constants/routeNames';
import {useRouteRecord} from '~hooks/ui/useRouteRecord';
import {useProjectActions, useProjectDetail} from '~hooks/useProjects';
import {ar} from '~translations/ar';

import {ProjectExpenseRow} from './components/ProjectExpenseRow';
import {ProjectHero} from './components/ProjectHero';
import {ProjectTotalsCard} from './components/ProjectTotalsCard';
import {useEntryTab} from './components/useEntryTab';

const ENTRY_TABS = {
  payments: {strings: ar.payments, formRoute: ROUTES.paymentForm},
  expenses: {strings: ar.expenses, formRoute: ROUTES.expenseForm},
};

export const ProjectDetailScreen = ({navigation, route}) => {
  const {projectId, tab: initialTab = 'payments'} = route.params;
  const detail = useRouteRecord(useProjectDetail(projectId));
  const {deleteProject} = useProjectActions();
  const {project, client, totals, payments, expenses} = detail;
  const [tab, setTab] = useEntryTab(initialTab, payments.length, expenses.length);
  const entries = detail[tab];
  const {strings} = ENTRY_TABS[tab];

  const addEntry = entryTab => navigation.navigate(ENTRY_TABS[entryTab].formRoute, {projectId});

  const renderEntry = ({item, index}) =>
    tab === 'payments' ? (
      <PaymentRow payment={item} {...getRowPosition(index, entries)} />
    ) : (
      <ProjectExpenseRow expense={item} {...getRowPosition(index, entries)} />
    );

  const header = (
    <>
      <ProjectHero project={project} remaining={totals.remaining} />
      <Section>
        <ProjectTotalsCard project={project} totals={totals} />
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
          ]}
          value={tab}
          onChange={setTab}
        />
      </Section>
    </>
  );

  return (
    <Screen>
      <TopBar hasPanel title={project.name} subtitle={client.name} leading={<BackButton />}>
        <HeaderButton
          label={ar.projects.edit}
          icon={Pencil}
          onPress={() => navigation.navigate(ROUTES.projectForm, {projectId})}
        />
        <HeaderButton
          label={ar.projects.delete}
          icon={Trash}
          onPress={() => deleteProject(detail)}
        />
      </TopBar>
      <VirtualList
        data={entries}
        renderItem={renderEntry}
        header={header}
        ListEmptyComponent={
          <EmptyState drawing="receipt" title={strings.emptyTitle} message={strings.emptyMessage}>
            <Button variant="outline" label={strings.addFirst} onPress={() => addEntry(tab)} />
          </EmptyState>
        }
      />
    </Screen>
  );
};
