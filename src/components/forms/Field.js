import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {HEIGHTS, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {Icon} from '../base/Icon';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

const LABEL_GAP = 6;
// The add link's touch target extends over the gap above its field.
const ADD_LINK_OVERHANG = 18;

/**
 * A control with its label above, and its error and `footer` below. With `addLabel`, a link at the
 * end of the label's line calls `onAdd`.
 */
export const Field = ({
  ref,
  label,
  isOptional = false,
  addLabel,
  onAdd,
  error,
  footer,
  children,
}) => {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={ref} collapsable={false} style={[styles.field, addLabel && styles.withAddLink]}>
      <Text variant="caption" weight="medium">
        {isOptional ? ar.common.optional(label) : label}
      </Text>
      {children}
      {addLabel && (
        <Touchable label={addLabel} style={styles.addLink} onPress={onAdd}>
          <Icon icon={Plus} color="info" size={16} />
          <Text variant="caption" weight="medium" color="info">
            {addLabel}
          </Text>
        </Touchable>
      )}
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
  field: {gap: LABEL_GAP},
  withAddLink: {marginTop: -ADD_LINK_OVERHANG, paddingTop: ADD_LINK_OVERHANG},
  addLink: {
    position: 'absolute',
    top: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: HEIGHTS.touchTarget,
    paddingTop: ADD_LINK_OVERHANG,
    paddingBottom: LABEL_GAP,
    paddingHorizontal: SPACING.xs,
  },
  error: {flex: 1},
});
