import {StyleSheet} from 'react-native';

import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {Card} from '../base/Card';
import {Text} from '../base/Text';

export const NotesCard = ({notes}) => (
  <Card style={styles.card}>
    <Text variant="caption" color="textSecondary">
      {ar.fields.notes}
    </Text>
    <Text>{notes}</Text>
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
});
