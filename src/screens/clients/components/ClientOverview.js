import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';

import {Button} from '~components/base/Button';
import {Card} from '~components/base/Card';
import {Columns} from '~components/base/Columns';
import {HeaderButton} from '~components/layout/HeaderButton';
import {HeaderDetail} from '~components/layout/HeaderDetail';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {OverflowTitle} from '~components/layout/OverflowTitle';
import {Section} from '~components/layout/Section';
import {getPaidColor} from '~components/ledger/appearance';
import {Figures} from '~components/ledger/Figures';
import {NotesCard} from '~components/ledger/NotesCard';
import {UncollectedNotice} from '~components/ledger/UncollectedNotice';
import {ROUTES} from '~constants/routeNames';
import {useClientActions} from '~hooks/useClients';
import {ar} from '~translations/ar';
import {isolateNumber} from '~translations/bidi';

export const ClientOverview = ({detail, onAddProject}) => {
  const navigation = useNavigation();
  const {callClient, shareReminder} = useClientActions();
  const {client, totals} = detail;
  const hasUncollectedWork = totals.due > 0;

  return (
    <>
      <HeaderPanel isOverlapped>
        <OverflowTitle title={client.name} />
        <HeroAmount
          label={totals.remaining < 0 ? ar.totals.overCollected : ar.clients.remaining}
          amount={totals.remaining}>
          {client.phone && (
            <HeaderButton
              variant="labelled"
              label={ar.clients.call}
              icon={Phone}
              onPress={() => callClient(client)}
            />
          )}
        </HeroAmount>
        {client.phone && <HeaderDetail icon={Phone} text={isolateNumber(client.phone)} />}
      </HeaderPanel>
      <Section>
        <Card>
          <Figures
            figures={[
              {label: ar.dashboard.totalContracts, amount: totals.contractValue},
              {label: ar.totals.paid, amount: totals.paid, color: getPaidColor(totals.paid)},
            ]}
          />
          {hasUncollectedWork && <UncollectedNotice amount={totals.due} />}
        </Card>
        {totals.projectCount > 0 && (
          <Columns>
            <Button
              variant="accent"
              layout="stacked"
              icon={FolderPlus}
              label={ar.projects.add}
              onPress={onAddProject}
            />
            <Button
              variant="outline"
              layout="stacked"
              icon={FileText}
              label={ar.statement.title}
              onPress={() => navigation.navigate(ROUTES.statement, {clientId: client.id})}
            />
            {hasUncollectedWork && (
              <Button
                variant="outline"
                layout="stacked"
                icon={MessageSquareText}
                label={ar.uncollected.remind}
                onPress={() => shareReminder(detail)}
              />
            )}
          </Columns>
        )}
        {client.notes && <NotesCard notes={client.notes} />}
      </Section>
    </>
  );
};
