import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {RADII, SPACING} from '~theme/metrics';

import {Touchable} from './Touchable';

/**
 * With `onPress` and `label`, the whole card is one touch target. With `isListItem`, it has the
 * margins and the tighter padding of a row in a list.
 */
export const Card = ({isListItem = false, style, ...props}) => {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, isListItem && styles.listItem, style]} {...props} />;
};

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: SPACING.lg - 1,
    gap: SPACING.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: colors.cardShadow,
  },
  listItem: {
    gap: SPACING.sm + 2,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md + 1,
  },
}));
