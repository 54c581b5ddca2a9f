import {StyleSheet, View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Button} from '~components/base/Button';
import {Card} from '~components/base/Card';
import {Text} from '~components/base/Text';
import {Section} from '~components/layout/Section';
import {EmptyState} from '~components/lists/EmptyState';
import {getRowPosition} from '~components/lists/GroupedRow';
import {VirtualList} from '~components/lists/VirtualList';
import {ROUTES} from '~constants/routeNames';
import {formatDate} from '~formatting/dates';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {usePaymentRequest} from '~hooks/useDocuments';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {AmountPanel} from './components/AmountPanel';
import {BankCard} from './components/BankCard';
import {DetailLine} from './components/DetailLine';
import {DocumentRow} from './components/DocumentRow';
import {DocumentScreen} from './components/DocumentScreen';
import {Letterhead} from './components/Letterhead';

const RequestContent = ({settings, today, clientName, request}) => {
  const formatMoney = useMoneyFormatter();

  const header = (
    <Section style={styles.top}>
      <Card>
        <Letterhead settings={settings} />
        <DetailLine label={ar.fields.date} value={formatDate(today)} />
        <DetailLine label={ar.paymentRequest.addressee} value={clientName} />
        <AmountPanel label={ar.paymentRequest.total} amount={request.total}>
          <Text weight="medium">{request.totalInWords}</Text>
        </AmountPanel>
      </Card>
    </Section>
  );

  const renderLine = ({item, index}) => (
    <DocumentRow
      title={item.title}
      caption={formatList(item.date, item.projectName)}
      {...getRowPosition(index, request.lines)}>
      <Amount amount={item.amount} weight="semibold" align="end" />
    </DocumentRow>
  );

  const footer = (
    <Section style={styles.footer}>
      {request.credit > 0 && (
        <Text variant="caption" color="success">
          {ar.reminder.afterCredit(formatMoney(request.credit))}
        </Text>
      )}
      <BankCard settings={settings} />
      <Text variant="small" color="textSecondary" align="center">
        {ar.paymentRequest.disclaimer}
      </Text>
    </Section>
  );

  return (
    <VirtualList
      data={request.lines}
      renderItem={renderLine}
      header={header}
      ListFooterComponent={footer}
    />
  );
};

export const PaymentRequestScreen = ({navigation, route}) => {
  const {clientId} = route.params;
  const {sharePdf, ...document} = usePaymentRequest(clientId);

  if (document.request.total === 0) {
    return (
      <DocumentScreen title={ar.paymentRequest.title} subtitle={document.clientName}>
        <View style={styles.top}>
          <EmptyState
            drawing="receipt"
            title={ar.paymentRequest.nothingDue}
            message={ar.paymentRequest.nothingDueMessage}>
            <Button
              label={ar.paymentRequest.showStatement}
              onPress={() => navigation.replace(ROUTES.statement, {clientId})}
            />
          </EmptyState>
        </View>
      </DocumentScreen>
    );
  }
  return (
    <DocumentScreen title={ar.paymentRequest.title} onShare={sharePdf}>
      <RequestContent {...document} />
    </DocumentScreen>
  );
};

const styles = StyleSheet.create({
  top: {paddingTop: SPACING.lg},
  footer: {paddingTop: SPACING.xs},
});
