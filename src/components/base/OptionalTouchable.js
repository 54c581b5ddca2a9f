import {View} from 'react-native';

import {Touchable} from './Touchable';

/** A control when it has `onPress`; otherwise a plain view that is read aloud as `label`. */
export const OptionalTouchable = ({label, onPress, ...props}) =>
  onPress ? (
    <Touchable label={label} onPress={onPress} {...props} />
  ) : (
    <View accessible aria-label={label} {...props} />
  );
