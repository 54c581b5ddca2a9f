import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet} from 'react-native';

import {isolateText} from '~translations/bidi';

import {FieldBox} from './FieldBox';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';

/** Shows the value of a field that opens a picker, or `placeholder` while there is none. */
export const SelectionBox = ({text, placeholder, ...boxProps}) => (
  <FieldBox {...boxProps}>
    <Text color={text ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.text}>
      {isolateText(text ?? placeholder)}
    </Text>
    <Icon icon={ChevronDown} color="textSecondary" size={18} />
  </FieldBox>
);

const styles = StyleSheet.create({
  text: {flex: 1},
});
