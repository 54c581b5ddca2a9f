import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '~components/base/Card';
import {Divider} from '~components/base/Divider';
import {Touchable} from '~components/base/Touchable';
import {ClientIdentity} from '~components/ledger/ClientIdentity';
import {DueAmount} from '~components/ledger/DueAmount';
import {DueLines} from '~components/ledger/DueLines';
import {ROUTES} from '~constants/routeNames';
import {formatDueStatus, formatLastContact} from '~formatting/charges';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {useToday} from '~hooks/useToday';
import {SPACING} from '~theme/metrics';

import {DueActions} from './DueActions';

export const DueCard = memo(({dues}) => {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const lastContact = formatLastContact(dues, useToday());
  const {client, totals} = dues;

  return (
    <Card isListItem>
      <Touchable
        label={formatList(client.name, formatMoney(totals.due), formatDueStatus(dues), lastContact)}
        style={styles.client}
        onPress={() => navigation.navigate(ROUTES.clientDetail, {clientId: client.id})}>
        <ClientIdentity name={client.name} description={lastContact} />
        <DueAmount dues={dues} />
      </Touchable>
      <Divider />
      <DueLines dues={dues} />
      <DueActions dues={dues} />
    </Card>
  );
});

const styles = StyleSheet.create({
  client: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2},
});
