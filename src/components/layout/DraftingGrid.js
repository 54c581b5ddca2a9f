import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '~providers/ThemeProvider';

const CELL_SIZE = 22;
const COLUMN_COUNT = 11;
const ROW_COUNT = 48;
const MAX_OPACITY = 0.065;

const COLUMN_PATHS = Array.from({length: COLUMN_COUNT}, (_, columnIndex) => {
  const x = columnIndex * CELL_SIZE;
  const rows = Array.from(
    {length: ROW_COUNT},
    (__, row) => `M${x} ${row * CELL_SIZE}h${CELL_SIZE}`,
  );
  return `M${x + CELL_SIZE} 0v${ROW_COUNT * CELL_SIZE}${rows.join('')}`;
});

/** `isFlipped` starts the rows at the bottom, to meet the grid of the panel below. */
export const DraftingGrid = memo(({isFlipped = false}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.grid, isFlipped && styles.flipped]}>
      <Svg width="100%" height="100%">
        {COLUMN_PATHS.map((path, index) => (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={colors.onHeader}
            strokeOpacity={MAX_OPACITY * (1 - index / COLUMN_COUNT)}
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
    width: CELL_SIZE * COLUMN_COUNT,
    pointerEvents: 'none',
  },
  flipped: {transform: [{scaleY: -1}]},
});
