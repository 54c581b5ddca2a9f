import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {ar} from '~translations/ar';

import {Icon} from '../base/Icon';
import {Row} from '../base/Row';
import {Text} from '../base/Text';

/** A control with its label above, and its error and `footer` below. */
export const Field = ({ref, label, isOptional = false, error, footer, children}) => {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Text variant="caption" weight="medium">
        {isOptional ? ar.common.optional(label) : label}
      </Text>
      {children}
      {Boolean(error) && (
        <Row role="alert" gap={6}>
          <Icon icon={CircleAlert} color="danger" size={16} />
          <Text variant="caption" weight="medium" color="danger" style={styles.error}>
            {error}
          </Text>
        </Row>
      )}
      {footer}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 6},
  error: {flex: 1},
});
