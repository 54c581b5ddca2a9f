import {StyleSheet} from 'react-native';

import {Icon} from '../base/Icon';
import {Row} from '../base/Row';
import {Text} from '../base/Text';

/** A secondary fact in the header, such as a location or a phone number. */
export const HeaderDetail = ({icon, text}) => (
  <Row gap={6} style={styles.detail}>
    <Icon icon={icon} color="onHeaderSecondary" size={15} />
    <Text variant="caption" color="onHeaderSecondary" style={styles.text}>
      {text}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  detail: {maxWidth: '100%'},
  text: {flexShrink: 1},
});
