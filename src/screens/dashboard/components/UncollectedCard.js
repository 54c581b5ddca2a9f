import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {StyleSheet, View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Card} from '~components/base/Card';
import {Icon} from '~components/base/Icon';
import {IconTile} from '~components/base/IconTile';
import {Text} from '~components/base/Text';
import {ROUTES} from '~constants/routeNames';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

export const UncollectedCard = ({amount, projectCount}) => {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const countText = ar.counts.projects(projectCount);
  return (
    <Card
      label={formatList(ar.totals.uncollected, formatMoney(amount), countText)}
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.uncollectedWork)}>
      <IconTile icon={Hourglass} tone="warning" />
      <View style={styles.figure}>
        <Text variant="caption" color="textSecondary">
          {ar.totals.uncollected}
        </Text>
        <Amount amount={amount} variant="section" color="warning" />
      </View>
      <Text variant="small" color="textSecondary">
        {countText}
      </Text>
      <Icon icon={ChevronLeft} color="textSecondary" size={18} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md},
  figure: {flex: 1, marginStart: 2},
});
