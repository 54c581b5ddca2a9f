import ClockAlert from 'lucide-react-native/icons/clock-alert';
import {StyleSheet, View} from 'react-native';

import {useMoneyFormatter} from '~hooks/useCurrency';
import {ar} from '~translations/ar';

import {Badge} from '../base/Badge';

export const OverdueBadge = ({amount}) => {
  const formatMoney = useMoneyFormatter();
  return (
    <View style={styles.container}>
      <Badge tone="danger" icon={ClockAlert} text={ar.projects.overdue(formatMoney(amount))} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'flex-start'},
});
