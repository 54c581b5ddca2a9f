import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {StyleSheet, View} from 'react-native';

import {formatDueStatus} from '~formatting/charges';

import {Amount} from '../base/Amount';
import {Badge} from '../base/Badge';

/** The total of a `ClientDues`, above how late it is. */
export const DueAmount = ({dues}) => (
  <View style={styles.figures}>
    <Amount amount={dues.totals.due} variant="section" align="end" />
    <Badge
      tone={dues.totals.overdue > 0 ? 'danger' : 'warning'}
      icon={dues.totals.overdue > 0 ? ClockAlert : Hourglass}
      text={formatDueStatus(dues)}
    />
  </View>
);

const styles = StyleSheet.create({
  figures: {maxWidth: '46%', alignItems: 'flex-end', gap: 2},
});
