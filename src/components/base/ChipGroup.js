import {StyleSheet, View} from 'react-native';

import {SPACING} from '~theme/metrics';

/** Chips wrap, because horizontal lists start at the wrong offset in a right-to-left layout. */
export const ChipGroup = ({children}) => <View style={styles.group}>{children}</View>;

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm - 1},
});
