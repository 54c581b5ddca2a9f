import {StyleSheet, View} from 'react-native';

import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {GroupedRow} from '~components/lists/GroupedRow';
import {SPACING} from '~theme/metrics';
import {isolateText} from '~translations/bidi';

/** A line of a document. `badge` goes under its text, and `children` are its figures. */
export const DocumentRow = ({title, caption, badge, isFirst, isLast, children}) => (
  <GroupedRow isFirst={isFirst} isLast={isLast}>
    <Row accessible gap={SPACING.md} style={styles.row}>
      <View style={styles.description}>
        <Text weight="medium" numberOfLines={2}>
          {isolateText(title)}
        </Text>
        {Boolean(caption) && (
          <Text variant="small" color="textSecondary" numberOfLines={4}>
            {caption}
          </Text>
        )}
        {badge && <Row>{badge}</Row>}
      </View>
      {children}
    </Row>
  </GroupedRow>
);

const styles = StyleSheet.create({
  row: {paddingVertical: SPACING.sm + 2},
  description: {flex: 1, gap: 2},
});
