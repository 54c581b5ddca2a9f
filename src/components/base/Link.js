import {StyleSheet} from 'react-native';

import {HEIGHTS} from '~theme/metrics';

import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const Link = ({label, icon, onPress}) => (
  <Touchable label={label} style={styles.link} onPress={onPress}>
    {icon && <Icon icon={icon} color="info" size={16} />}
    <Text variant="caption" weight="medium" color="info">
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: HEIGHTS.touchTarget,
    minHeight: HEIGHTS.touchTarget,
    justifyContent: 'center',
  },
});
