import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {RADII, SPACING} from '~theme/metrics';

import {DraftingGrid} from './DraftingGrid';

const CARD_OVERLAP = 44;
const OVERSCROLL_HEIGHT = 1000;

/** The scrolling part of the header. With `isOverlapped`, the next card overlaps its edge. */
export const HeaderPanel = ({isOverlapped = false, children}) => {
  const styles = useStyles();
  return (
    <View style={isOverlapped ? styles.overlappedContainer : styles.container}>
      <View style={styles.overscroll} />
      <View style={[styles.panel, isOverlapped && styles.overlappedPanel]}>
        <DraftingGrid />
        {children}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: {marginBottom: SPACING.md},
  overlappedContainer: {marginBottom: -CARD_OVERLAP},
  // Fills the gap that opens under the top bar when iOS bounces the content.
  overscroll: {
    position: 'absolute',
    top: 1 - OVERSCROLL_HEIGHT,
    start: 0,
    end: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
  panel: {
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
    overflow: 'hidden',
    borderBottomStartRadius: RADII.header,
    borderBottomEndRadius: RADII.header,
    backgroundColor: colors.header,
  },
  overlappedPanel: {paddingBottom: CARD_OVERLAP + SPACING.md},
}));
