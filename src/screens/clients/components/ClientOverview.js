import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Phone from 'lucide-react-native/icons/phone';

import {Amount} from '~components/base/Amount';
import {Button} from '~components/base/Button';
import {Card} from '~components/base/Card';
import {Columns} from '~components/base/Columns';
import {Notice} from '~components/base/Notice';
import {Text} from '~components/base/Text';
import {HeaderButton} from '~components/layout/HeaderButton';
import {HeaderDetail} from '~components/layout/HeaderDetail';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {OverflowTitle} from '~components/layout/OverflowTitle';
import {Section} from '~components/layout/Section';
import {getPaidColor, METHOD_ICONS} from '~components/ledger/appearance';
import {Figures} from '~components/ledger/Figures';
import {NotesCard} from '~components/ledger/NotesCard';
import {ROUTES} from '~constants/routeNames';
import {formatPhone} from '~formatting/numbers';
import {useCallClient} from '~hooks/useClients';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {ar} from '~translations/ar';

import {ClientDuesCard} from './ClientDuesCard';

export const ClientOverview = ({detail, onAddProject}) => {
  const navigation = useNavigation();
  const callClient = useCallClient();
  const formatMoney = useMoneyFormatter();
  const {client, totals} = detail;
  const openRoute = route => navigation.navigate(route, {clientId: client.id});

  return (
    <>
      <HeaderPanel isOverlapped>
        <OverflowTitle title={client.name} />
        <HeroAmount
          label={totals.remaining < 0 ? ar.totals.overCollected : ar.clients.remaining}
          amount={Math.abs(totals.remaining)}
          isDanger={totals.remaining < 0}>
          {client.phone && (
            <HeaderButton
              variant="labelled"
              label={ar.clients.call}
              icon={Phone}
              onPress={() => callClient(client)}
            />
          )}
        </HeroAmount>
        {totals.recharged > 0 && (
          <Text variant="caption" color="onHeaderSecondary">
            {ar.projects.includesRecharged(formatMoney(totals.recharged))}
          </Text>
        )}
        {client.phone && <HeaderDetail icon={Phone} text={formatPhone(client.phone)} />}
      </HeaderPanel>
      <Section>
        <Card>
          <Figures
            figures={[
              {label: ar.dashboard.totalContracts, amount: totals.contractValue},
              {label: ar.totals.paid, amount: totals.paid, color: getPaidColor(totals.paid)},
            ]}
          />
          {totals.pendingCheques > 0 && (
            <Notice tone="info" icon={METHOD_ICONS.cheque} message={ar.collections.pendingCheques}>
              <Amount amount={totals.pendingCheques} variant="caption" color="info" align="end" />
            </Notice>
          )}
        </Card>
        {totals.projectCount > 0 && (
          <Columns>
            <Button
              variant="accent"
              layout="stacked"
              icon={HandCoins}
              label={ar.payments.add}
              onPress={() => openRoute(ROUTES.paymentForm)}
            />
            <Button
              variant="outline"
              layout="stacked"
              icon={FileText}
              label={ar.statement.title}
              onPress={() => openRoute(ROUTES.statement)}
            />
            <Button
              variant="outline"
              layout="stacked"
              icon={FolderPlus}
              label={ar.projects.add}
              onPress={onAddProject}
            />
          </Columns>
        )}
        <ClientDuesCard clientId={client.id} />
        {client.notes && <NotesCard notes={client.notes} />}
      </Section>
    </>
  );
};
