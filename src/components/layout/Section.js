import {StyleSheet, View} from 'react-native';

import {SPACING} from '~theme/metrics';

/** Stacks content inside the page's side padding. */
export const Section = ({style, children}) => (
  <View style={[styles.section, style]}>{children}</View>
);

const styles = StyleSheet.create({
  section: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
