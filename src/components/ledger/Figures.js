import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '~theme/metrics';

import {Amount} from '../base/Amount';
import {Divider} from '../base/Divider';
import {Text} from '../base/Text';

/** Labelled amounts in equal columns. `figures` is a list of `{label, amount, color}`. */
export const Figures = ({figures, isDivided = true}) => (
  <View style={styles.row}>
    {figures.map(({label, amount, color}, index) => (
      <Fragment key={index}>
        {isDivided && index > 0 && <Divider isVertical />}
        <View accessible style={styles.figure}>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {label}
          </Text>
          <Amount amount={amount} variant="section" color={color} />
        </View>
      </Fragment>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm + 2},
  figure: {flex: 1},
});
