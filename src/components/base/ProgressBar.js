import {StyleSheet, View} from 'react-native';
import {Rect} from 'react-native-svg';

import {useTheme} from '~contexts/theme';

import {FluidSvg} from './FluidSvg';

const HEIGHT = 6;

/** Fills from the right: SVG coordinates are not mirrored. */
export const ProgressBar = ({percent, color = 'primary'}) => {
  const {colors} = useTheme();
  const width = Math.min(percent, 100);
  return (
    <View style={[styles.track, {backgroundColor: colors.border}]}>
      <FluidSvg height={HEIGHT}>
        <Rect
          x={`${100 - width}%`}
          width={`${width}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={colors[color]}
        />
      </FluidSvg>
    </View>
  );
};

const styles = StyleSheet.create({
  track: {flex: 1, height: HEIGHT, borderRadius: HEIGHT / 2},
});
