import {StyleSheet} from 'react-native';

import {SPACING} from '~theme/metrics';

import {Amount} from '../base/Amount';
import {Row} from '../base/Row';
import {Text} from '../base/Text';

/** A label and its amount on one line. An end-aligned amount's spare width is the gap. */
export const InlineFigure = ({label, ...amountProps}) => (
  <Row gap={amountProps.align === 'end' ? 0 : SPACING.xs + 1} style={styles.figure}>
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
    <Amount {...amountProps} />
  </Row>
);

const styles = StyleSheet.create({
  figure: {flexShrink: 1},
});
