import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '~theme/metrics';
import {isolateText} from '~translations/bidi';

import {FieldBox} from './FieldBox';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';

/** Shows the value of a field that opens a picker, or `placeholder` while there is none. */
export const SelectionBox = ({text, description, placeholder, ...boxProps}) => (
  <FieldBox {...boxProps}>
    <View style={styles.labels}>
      <Text color={text ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.label}>
        {isolateText(text ?? placeholder)}
      </Text>
      {Boolean(description) && (
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.label}>
          {isolateText(description)}
        </Text>
      )}
    </View>
    <Icon icon={ChevronDown} color="textSecondary" size={18} />
  </FieldBox>
);

const styles = StyleSheet.create({
  // The description wraps under a long name, because it distinguishes two equal names.
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: {maxWidth: '100%'},
});
