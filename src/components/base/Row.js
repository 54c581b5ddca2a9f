import {StyleSheet, View} from 'react-native';

import {SPACING} from '~theme/metrics';

/** Lays its children out from the start side. `variant` is "packed", "spread" or "wrapped". */
export const Row = ({variant = 'packed', gap = SPACING.sm, style, ...props}) => (
  <View style={[styles.row, styles[variant], {gap}, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  packed: {justifyContent: 'flex-start'},
  spread: {justifyContent: 'space-between'},
  wrapped: {flexWrap: 'wrap'},
});
