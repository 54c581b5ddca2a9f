import {StyleSheet, View} from 'react-native';

import {HEIGHTS, SPACING} from '~theme/metrics';

import {Row} from '../base/Row';
import {Text} from '../base/Text';

/** `children` sit at the end: a total or a link. */
export const SectionHeading = ({title, variant = 'section', children}) => (
  <Row style={styles.heading}>
    <Text role="heading" variant={variant} weight="bold" numberOfLines={2} style={styles.title}>
      {title}
    </Text>
    {children && <View style={styles.end}>{children}</View>}
  </Row>
);

const styles = StyleSheet.create({
  heading: {minHeight: HEIGHTS.touchTarget, paddingHorizontal: SPACING.lg},
  title: {flex: 1},
  end: {maxWidth: '50%'},
});
