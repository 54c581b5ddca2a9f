import {StyleSheet} from 'react-native';

import {HEIGHTS, SPACING} from '~theme/metrics';

import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const Link = ({label, icon, style, onPress}) => (
  <Touchable label={label} style={[styles.link, style]} onPress={onPress}>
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
    // The touch target extends past the text, which stays on the edge of its container.
    paddingHorizontal: SPACING.sm,
    marginHorizontal: -SPACING.sm,
  },
});
