import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '~components/base/Text';
import {getRowPosition, GroupedRow} from '~components/lists/GroupedRow';
import {SPACING} from '~theme/metrics';

export const SettingsGroup = ({title, children}) => (
  <View>
    <Text
      role="heading"
      variant="caption"
      weight="medium"
      color="textSecondary"
      style={styles.title}>
      {title}
    </Text>
    {Children.toArray(children).map((row, index, rows) => (
      <GroupedRow key={row.key} {...getRowPosition(index, rows)}>
        {row}
      </GroupedRow>
    ))}
  </View>
);

const styles = StyleSheet.create({
  title: {marginTop: SPACING.xs, marginBottom: SPACING.sm, marginHorizontal: SPACING.xl},
});
