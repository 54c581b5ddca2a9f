import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {RADII, SPACING} from '~theme/metrics';

import {Divider} from '../base/Divider';

export const getRowPosition = (index, items) => ({
  isFirst: index === 0,
  isLast: index === items.length - 1,
});

/** One slice of a card, so that a virtualized list can draw a card of any length. */
export const GroupedRow = ({isFirst, isLast, children}) => {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg - 1,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  first: {borderTopWidth: 1, borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card},
  last: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomStartRadius: RADII.card,
    borderBottomEndRadius: RADII.card,
  },
}));
