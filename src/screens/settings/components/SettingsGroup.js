import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '~components/base/Text';
import {getRowPosition, GroupedRow} from '~components/lists/GroupedRow';
import {SPACING} from '~theme/metrics';

export const SettingsGroup = ({title, hint, children}) => (
  <View>
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="textSecondary"
      style={styles.title}>
      {title}
    </Text>
    {Children.toArray(children).map((row, index, rows) => (
      <GroupedRow key={row.key} {...getRowPosition(index, rows)}>
        {row}
      </GroupedRow>
    ))}
    {hint && (
      <Text variant="small" color="textSecondary" style={styles.hint}>
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  title: {marginTop: SPACING.xs, marginBottom: SPACING.sm, marginHorizontal: SPACING.xl},
  hint: {marginBottom: SPACING.md, marginHorizontal: SPACING.xl},
});
