import {StyleSheet} from 'react-native';

import {HEIGHTS} from '~theme/metrics';

import {Icon} from './Icon';
import {Touchable} from './Touchable';

export const IconButton = ({icon, color = 'textSecondary', style, ...props}) => (
  <Touchable style={[styles.button, style]} {...props}>
    <Icon icon={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
  },
});
