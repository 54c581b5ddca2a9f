import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Divider} from '~components/base/Divider';
import {Link} from '~components/base/Link';
import {Section} from '~components/layout/Section';
import {CashFlowCard} from '~components/ledger/CashFlowCard';
import {ROUTES} from '~constants/routeNames';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

export const ChartSection = memo(({monthlyTotals}) => {
  const navigation = useNavigation();
  return (
    <Section>
      <CashFlowCard summaryLabel={ar.chart.summaryPeriod} monthlyTotals={monthlyTotals}>
        <View style={styles.footer}>
          <Divider />
          <Link
            icon={ChartColumn}
            label={ar.reports.title}
            onPress={() => navigation.navigate(ROUTES.reports)}
          />
        </View>
      </CashFlowCard>
    </Section>
  );
});

const styles = StyleSheet.create({
  footer: {marginTop: SPACING.sm, marginBottom: -SPACING.sm, gap: SPACING.xs},
});
