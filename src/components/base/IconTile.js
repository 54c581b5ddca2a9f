import {StyleSheet, View} from 'react-native';

import {useTheme} from '~contexts/theme';
import {getTint} from '~theme/colors';
import {RADII} from '~theme/metrics';

import {Icon} from './Icon';

export const IconTile = ({icon, tone = 'neutral', size = 40, isRound = false}) => {
  const {colors} = useTheme();
  const borderRadius = isRound ? RADII.pill : RADII.button;
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius, backgroundColor: getTint(colors, tone)},
      ]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
