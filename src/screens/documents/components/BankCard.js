import {StyleSheet} from 'react-native';

import {Card} from '~components/base/Card';
import {Text} from '~components/base/Text';
import {formatBankDetails} from '~formatting/documents';
import {SPACING} from '~theme/metrics';
import {isolateNumber} from '~translations/bidi';

export const BankCard = ({settings}) => {
  const bank = formatBankDetails(settings);
  return (
    bank && (
      <Card accessible style={styles.card}>
        <Text variant="caption" color="textSecondary">
          {bank.heading}
        </Text>
        {bank.iban && <Text weight="semibold">{isolateNumber(bank.iban)}</Text>}
      </Card>
    )
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: SPACING.md},
});
