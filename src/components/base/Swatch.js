import {StyleSheet, View} from 'react-native';

import {useTheme} from '~contexts/theme';

/** A legend's color sample. With no `color`, it only reserves its space. */
export const Swatch = ({color = 'none'}) => {
  const {colors} = useTheme();

  return <View style={[styles.swatch, {backgroundColor: colors[color]}]} />;
};

const styles = StyleSheet.create({
  swatch: {width: 9, height: 9, borderRadius: 3},
});
