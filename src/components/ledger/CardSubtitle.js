import ClockAlert from 'lucide-react-native/icons/clock-alert';
import {StyleSheet} from 'react-native';

import {useMoneyFormatter} from '~hooks/useCurrency';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

import {Badge} from '../base/Badge';
import {Row} from '../base/Row';
import {Text} from '../base/Text';

/** The line under a project's or a client's name, which ends with the `overdue` amount, if any. */
export const CardSubtitle = ({text, overdue = 0}) => {
  const formatMoney = useMoneyFormatter();
  const caption = text !== '' && (
    <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
      {isolateText(text)}
    </Text>
  );
  if (overdue === 0) {
    return caption;
  }
  return (
    <Row variant="wrapped" gap={SPACING.xs} style={styles.row}>
      {caption}
      <Badge tone="danger" icon={ClockAlert} text={ar.projects.overdue(formatMoney(overdue))} />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {justifyContent: 'space-between'},
  text: {flexShrink: 1},
});
