import {StyleSheet} from 'react-native';

import {Card} from '~components/base/Card';
import {Divider} from '~components/base/Divider';
import {Text} from '~components/base/Text';
import {Figures} from '~components/ledger/Figures';
import {formatVatRate} from '~formatting/numbers';
import {useSettings} from '~hooks/useSettings';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

export const ImportSummary = ({preview: {rows, newClientCount, contractValue, paid}}) => {
  const {vatRate} = useSettings();
  const strings = ar.projectImport;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="section" weight="bold">
        {strings.summary(rows.length, newClientCount)}
      </Text>
      <Divider />
      <Figures
        figures={[
          {label: ar.totals.contracts, amount: contractValue},
          {label: strings.fields.paid, amount: paid, color: 'success'},
        ]}
      />
      {vatRate > 0 && (
        <Text variant="caption" color="textSecondary">
          {strings.vatNotice(formatVatRate(vatRate))}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginHorizontal: SPACING.lg, marginBottom: SPACING.md},
});
