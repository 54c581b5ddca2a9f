import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {useMemo} from 'react';

import {Button} from '~components/base/Button';
import {BackButton} from '~components/layout/BackButton';
import {HeaderButton} from '~components/layout/HeaderButton';
import {Screen} from '~components/layout/Screen';
import {SectionHeading} from '~components/layout/SectionHeading';
import {TopBar} from '~components/layout/TopBar';
import {PaymentRow} from '~components/ledger/PaymentRow';
import {ProjectCard} from '~components/ledger/ProjectCard';
import {SubtotalHeading} from '~components/ledger/SubtotalHeading';
import {EmptyState} from '~components/lists/EmptyState';
import {getRowPosition} from '~components/lists/GroupedRow';
import {VirtualList} from '~components/lists/VirtualList';
import {ROUTES} from '~constants/routeNames';
import {useRouteRecord} from '~hooks/ui/useRouteRecord';
import {useClientActions, useClientDetail} from '~hooks/useClients';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

import {ClientOverview} from './components/ClientOverview';

// An id is unique only within its collection, so each row's id starts with the row's type.

const prependHeading = (title, rows) =>
  rows.length > 0 ? [{type: 'heading', id: `heading:${title}`, title}, ...rows] : [];

const listPaymentRows = ({project, totals, payments}) => [
  {type: 'paymentGroup', id: `paymentGroup:${project.id}`, title: project.name, paid: totals.paid},
  ...payments.map((payment, index) => ({
    type: 'payment',
    id: `payment:${payment.id}`,
    payment,
    ...getRowPosition(index, payments),
  })),
];

const listRows = accounts => [
  ...prependHeading(
    ar.clients.projects,
    accounts.map(({project}) => ({
      type: 'project',
      id: `project:${project.id}`,
      projectId: project.id,
    })),
  ),
  ...prependHeading(
    ar.clients.payments,
    accounts.filter(({payments}) => payments.length > 0).flatMap(listPaymentRows),
  ),
];

const ROW_RENDERERS = {
  heading: ({title}) => <SectionHeading title={title} />,
  project: ({projectId}) => <ProjectCard projectId={projectId} isClientShown={false} />,
  paymentGroup: ({title, paid}) => (
    <SubtotalHeading variant="caption" title={isolateText(title)} total={paid} />
  ),
  payment: ({payment, isFirst, isLast}) => (
    <PaymentRow payment={payment} isFirst={isFirst} isLast={isLast} />
  ),
};

const renderRow = ({item}) => ROW_RENDERERS[item.type](item);

export const ClientDetailScreen = ({navigation, route}) => {
  const {clientId} = route.params;
  const detail = useRouteRecord(useClientDetail(clientId));
  const {deleteClient} = useClientActions();
  const rows = useMemo(() => listRows(detail.accounts), [detail.accounts]);
  const addProject = () => navigation.navigate(ROUTES.projectForm, {clientId});

  return (
    <Screen>
      <TopBar
        hasPanel
        title={detail.client.name}
        subtitle={ar.counts.projects(detail.totals.projectCount)}
        leading={<BackButton />}>
        <HeaderButton
          label={ar.clients.edit}
          icon={Pencil}
          onPress={() => navigation.navigate(ROUTES.clientForm, {clientId})}
        />
        <HeaderButton label={ar.clients.delete} icon={Trash} onPress={() => deleteClient(detail)} />
      </TopBar>
      <VirtualList
        data={rows}
        initialRowCount={3}
        renderItem={renderRow}
        header={<ClientOverview detail={detail} onAddProject={addProject} />}
        ListEmptyComponent={
          <EmptyState
            drawing="building"
            title={ar.clients.noProjectsTitle}
            message={ar.clients.noProjectsMessage}>
            <Button variant="accent" icon={Plus} label={ar.projects.add} onPress={addProject} />
          </EmptyState>
        }
      />
    </Screen>
  );
};
