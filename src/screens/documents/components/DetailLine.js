import {StyleSheet} from 'react-native';

import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {isolateText} from '~translations/bidi';

export const DetailLine = ({label, value}) => (
  <Row accessible style={styles.line}>
    <Text variant="caption" color="textSecondary" style={styles.label}>
      {label}
    </Text>
    <Text weight="semibold" style={styles.value}>
      {isolateText(value)}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  line: {alignItems: 'baseline'},
  label: {width: '28%'},
  value: {flex: 1},
});
