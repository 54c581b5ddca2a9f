import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet} from 'react-native';

import {forceRightToLeft, isolateText} from '~translations/bidi';

import {FieldBox} from './FieldBox';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';

/** Shows the value of a field that opens a picker, or `placeholder` while there is none. */
export const SelectionBox = ({text, description, placeholder, ...boxProps}) => (
  <FieldBox {...boxProps}>
    <Text color={text ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.text}>
      {forceRightToLeft(isolateText(text ?? placeholder))}
      {Boolean(description) && (
        <Text variant="caption" color="textSecondary">
          {`\u00a0 ${isolateText(description)}`}
        </Text>
      )}
    </Text>
    <Icon icon={ChevronDown} color="textSecondary" size={18} />
  </FieldBox>
);

const styles = StyleSheet.create({
  text: {flex: 1},
});
