import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {StyleSheet, View} from 'react-native';

import {Button} from '~components/base/Button';
import {Card} from '~components/base/Card';
import {Columns} from '~components/base/Columns';
import {Divider} from '~components/base/Divider';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {DueAmount} from '~components/ledger/DueAmount';
import {DueLines} from '~components/ledger/DueLines';
import {ROUTES} from '~constants/routeNames';
import {formatLastContact} from '~formatting/charges';
import {useClientDues, useShareReminder} from '~hooks/useCollections';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

/** The client's due amount, with the reminder and request buttons. Null when nothing is due. */
export const ClientDuesCard = ({clientId}) => {
  const navigation = useNavigation();
  const dues = useClientDues(clientId);
  const shareReminder = useShareReminder();
  const today = useToday();
  if (!dues?.totals.due) {
    return null;
  }
  return (
    <Card>
      <Row accessible>
        <View style={styles.titles}>
          <Text variant="section">{ar.collections.dueNow}</Text>
          <Text variant="caption" color="textSecondary">
            {formatLastContact(dues, today)}
          </Text>
        </View>
        <DueAmount dues={dues} />
      </Row>
      <Divider />
      <DueLines dues={dues} />
      <Columns>
        <Button
          variant="outline"
          layout="compact"
          icon={MessageSquareText}
          label={ar.reminder.send}
          onPress={() => shareReminder(dues)}
        />
        <Button
          variant="outline"
          layout="compact"
          icon={FileText}
          label={ar.paymentRequest.title}
          onPress={() => navigation.navigate(ROUTES.paymentRequest, {clientId})}
        />
      </Columns>
    </Card>
  );
};

const styles = StyleSheet.create({
  titles: {flex: 1},
});
