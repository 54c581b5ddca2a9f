import {StyleSheet, View} from 'react-native';

import {SPACING} from '~theme/metrics';

import {Drawing} from './Drawing';
import {Card} from '../base/Card';
import {Text} from '../base/Text';

/** A drawing, one sentence and, in `children`, what to do next. */
export const EmptyState = ({drawing, title, message, children}) => (
  <Card style={styles.card}>
    <View style={styles.explanation}>
      <Drawing name={drawing} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {marginBottom: SPACING.md, marginHorizontal: SPACING.lg, padding: SPACING.xl},
  explanation: {alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.xs},
});
