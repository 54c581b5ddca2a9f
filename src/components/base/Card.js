import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {RADII, SPACING} from '~theme/metrics';

import {Touchable} from './Touchable';

/** With `onPress` and `label`, the whole card is one touch target. */
export const Card = ({style, ...props}) => {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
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
}));
