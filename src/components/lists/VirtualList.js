import {useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {SPACING} from '~theme/metrics';

// In viewport heights. A list mounts only what is visible until the user scrolls it, then
// enough ahead that a fling does not reach the last mounted row.
const RESTING_WINDOW_SIZE = 1;
const SCROLLING_WINDOW_SIZE = 9;

// The header is a row, because FlatList mounts every row while its own header fills the viewport.
const HEADER_ROW = Symbol('header');

// An item is an id, or an object with an `id`.
const getItemKey = item => item.id ?? item;

/** `initialRowCount` is how many rows fill the screen under `header`; they mount with it. */
export const VirtualList = ({
  data,
  renderItem,
  keyExtractor = getItemKey,
  header,
  initialRowCount = 6,
  ListEmptyComponent,
  ListFooterComponent,
  ...props
}) => {
  const [hasScrolled, setHasScrolled] = useState(false);
  const rows = useMemo(() => [HEADER_ROW].concat(data), [data]);

  return (
    <FlatList
      data={rows}
      renderItem={({item, index}) =>
        item === HEADER_ROW ? header : renderItem({item, index: index - 1})
      }
      keyExtractor={(item, index) =>
        item === HEADER_ROW ? 'header' : `row:${keyExtractor(item, index - 1)}`
      }
      ListFooterComponent={(data.length === 0 && ListEmptyComponent) || ListFooterComponent}
      initialNumToRender={initialRowCount + 1}
      windowSize={hasScrolled ? SCROLLING_WINDOW_SIZE : RESTING_WINDOW_SIZE}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={styles.content}
      onScroll={() => setHasScrolled(true)}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {paddingBottom: SPACING.lg},
});
