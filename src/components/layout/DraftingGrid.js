import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '~contexts/theme';

const CELL_SIZE = 22;
const ROW_COUNT = 48;
// The grid fades toward the text in bands, each one path of a few columns.
const BAND_OPACITIES = [0.06, 0.045, 0.03, 0.012];
const BAND_COLUMN_COUNT = 3;
const BAND_WIDTH = BAND_COLUMN_COUNT * CELL_SIZE;

const joinLines = (count, getLine) =>
  Array.from({length: count}, (_, index) => getLine(index * CELL_SIZE)).join('');

const BANDS = BAND_OPACITIES.map((opacity, index) => {
  const x = index * BAND_WIDTH;
  const columns = joinLines(
    BAND_COLUMN_COUNT,
    offset => `M${x + offset} 0v${ROW_COUNT * CELL_SIZE}`,
  );
  const rows = joinLines(ROW_COUNT, y => `M${x} ${y}h${BAND_WIDTH}`);
  return {opacity, path: columns + rows};
});

/** `isFlipped` starts the rows at the bottom, to meet the grid of the panel below. */
export const DraftingGrid = memo(({isFlipped = false}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.grid, isFlipped && styles.flipped]}>
      <Svg width="100%" height="100%">
        {BANDS.map(({opacity, path}) => (
          <Path
            key={opacity}
            d={path}
            fill="none"
            stroke={colors.onHeader}
            strokeOpacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    width: BAND_WIDTH * BANDS.length,
    pointerEvents: 'none',
  },
  flipped: {transform: [{scaleY: -1}]},
});
