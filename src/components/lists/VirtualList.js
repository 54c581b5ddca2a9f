import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';

import {SPACING} from '~theme/metrics';

// Rows are filtered and inserted at the top, so the list must not hold on to a visible row.
const NO_POSITION_ANCHOR = {disabled: true};

// An item is an id, or an object with an `id` and, in a mixed list, a `type`.
const getItemKey = item => item.id ?? item;
const getItemType = item => item.type;

export const VirtualList = props => (
  <FlashList
    keyExtractor={getItemKey}
    getItemType={getItemType}
    maintainVisibleContentPosition={NO_POSITION_ANCHOR}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {paddingBottom: SPACING.lg},
});
