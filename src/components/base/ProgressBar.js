import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {useTheme} from '~providers/ThemeProvider';

const HEIGHT = 6;

/** Fills from the right: SVG coordinates are not mirrored. */
export const ProgressBar = ({percent, color = 'primary'}) => {
  const {colors} = useTheme();
  const width = Math.min(percent, 100);
  return (
    <View style={styles.track}>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.surfaceMuted} />
        <Rect
          x={`${100 - width}%`}
          width={`${width}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={colors[color]}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  track: {flex: 1, height: HEIGHT},
});
