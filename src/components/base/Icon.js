import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {useTheme} from '~contexts/theme';

const STROKE_WIDTH = 1.9;

export const Icon = memo(({icon: LucideIcon, color = 'text', size = 20}) => {
  const {colors} = useTheme();
  return (
    <LucideIcon size={size} color={colors[color]} strokeWidth={STROKE_WIDTH} style={styles.icon} />
  );
});

const styles = StyleSheet.create({
  icon: {flexShrink: 0},
});
