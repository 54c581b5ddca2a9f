import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Card} from '~components/base/Card';
import {Columns} from '~components/base/Columns';
import {Divider} from '~components/base/Divider';
import {Notice} from '~components/base/Notice';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {useReceipt} from '~hooks/useDocuments';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {AmountPanel} from './components/AmountPanel';
import {DetailLine} from './components/DetailLine';
import {DocumentScreen} from './components/DocumentScreen';
import {Letterhead} from './components/Letterhead';

const NOTICE_ICONS = {info: Clock, danger: CircleX};

export const ReceiptScreen = ({route}) => {
  const {settings, receipt, sharePdf} = useReceipt(route.params.paymentId);
  return (
    <DocumentScreen title={receipt.title} onShare={sharePdf}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card>
          <Letterhead settings={settings} />
          <Row variant="spread">
            <Text weight="semibold">{ar.receipt.number(receipt.number)}</Text>
            <Text variant="caption" color="textSecondary">
              {receipt.date}
            </Text>
          </Row>
          {receipt.notice && (
            <Notice {...receipt.notice} icon={NOTICE_ICONS[receipt.notice.tone]} />
          )}
          <AmountPanel label={ar.fields.amount} amount={receipt.amount}>
            <Text weight="medium">{receipt.amountInWords}</Text>
          </AmountPanel>
          {receipt.details.map(({label, value}) => (
            <DetailLine key={label} label={label} value={value} />
          ))}
          <Columns gap={SPACING.xxl * 2}>
            {[ar.receipt.signature, ar.receipt.stamp].map(label => (
              <View key={label} style={styles.signature}>
                <Divider />
                <Text variant="caption" color="textSecondary" align="center">
                  {label}
                </Text>
              </View>
            ))}
          </Columns>
          <Text variant="small" color="textSecondary" align="center">
            {receipt.disclaimer}
          </Text>
        </Card>
      </ScrollView>
    </DocumentScreen>
  );
};

const styles = StyleSheet.create({
  content: {padding: SPACING.lg},
  signature: {gap: SPACING.xs, marginTop: SPACING.xxl * 2},
});
