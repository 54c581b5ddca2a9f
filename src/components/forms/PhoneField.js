import Phone from 'lucide-react-native/icons/phone';
import {StyleSheet} from 'react-native';

import {TextField} from './TextField';

export const PhoneField = props => (
  <TextField isOptional icon={Phone} inputMode="tel" style={styles.input} {...props} />
);

const styles = StyleSheet.create({
  input: {writingDirection: 'ltr'},
});
