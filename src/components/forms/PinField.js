import Lock from 'lucide-react-native/icons/lock';

import {TextField} from './TextField';

export const PinField = props => (
  <TextField icon={Lock} inputMode="numeric" secureTextEntry autoCorrect={false} {...props} />
);
