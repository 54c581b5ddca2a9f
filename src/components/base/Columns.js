import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '~theme/metrics';

/** Gives each child an equal share of the width. */
export const Columns = ({gap = SPACING.sm + 2, children}) => (
  <View style={[styles.row, {gap}]}>
    {Children.toArray(children).map(child => (
      <View key={child.key} style={styles.column}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
