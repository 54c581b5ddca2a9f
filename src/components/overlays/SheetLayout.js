import {ScrollView, StyleSheet, View} from 'react-native';

import {SPACING} from '~theme/metrics';

import {Text} from '../base/Text';

/** A sheet's title, scrolling content and pinned `footer`. A list passes `isScrollable={false}`. */
export const SheetLayout = ({title, footer, isScrollable = true, children}) => (
  <View style={styles.layout}>
    <Text role="heading" variant="heading" style={styles.padded}>
      {title}
    </Text>
    {isScrollable ? (
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.padded, styles.content]}>
        {children}
      </ScrollView>
    ) : (
      children
    )}
    {footer && <View style={[styles.padded, styles.footer]}>{footer}</View>}
  </View>
);

const styles = StyleSheet.create({
  layout: {flexShrink: 1, gap: SPACING.md, paddingBottom: SPACING.md},
  padded: {paddingHorizontal: SPACING.xl},
  footer: {paddingTop: SPACING.xs},
  content: {gap: SPACING.md},
});
