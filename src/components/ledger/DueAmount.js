import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {StyleSheet, View} from 'react-native';

import {formatDaysLate} from '~formatting/charges';

import {Amount} from '../base/Amount';
import {Badge} from '../base/Badge';

/** The total of a `ClientDues`, above how late it is. */
export const DueAmount = ({dues: {totals, daysLate}}) => (
  <View style={styles.figures}>
    <Amount amount={totals.due} variant="section" align="end" />
    <Badge
      tone={daysLate > 0 ? 'danger' : 'warning'}
      icon={daysLate > 0 ? ClockAlert : Hourglass}
      text={formatDaysLate(daysLate)}
    />
  </View>
);

const styles = StyleSheet.create({
  figures: {maxWidth: '46%', alignItems: 'flex-end'},
});
