import {FlashList} from '@shopify/flash-list';
import {createContext, useContext, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '~theme/metrics';

import {Deferred} from '../layout/Deferred';

// Rows are filtered and inserted at the top, so the list must not hold on to a visible row.
const NO_POSITION_ANCHOR = {disabled: true};
// How far beyond the viewport rows stay mounted, in points.
const DRAW_DISTANCE = 250;

// An item is an id, or an object with an `id` and, in a mixed list, a `type`.
const getItemKey = item => item.id ?? item;
const getItemType = item => item.type;

// FlashList measures every row whenever a prop changes, so the header reaches it through a context.
const HeaderContext = createContext(null);
const ListHeader = () => useContext(HeaderContext);

/** `header` answers a tap or a key at once; the rows follow in a render that can be interrupted. */
export const VirtualList = ({header, ...rowProps}) => {
  const deferredRowProps = useDeferredValue(rowProps);
  return (
    <View style={styles.container}>
      <Deferred>
        <HeaderContext value={header}>
          <FlashList
            keyExtractor={getItemKey}
            getItemType={getItemType}
            drawDistance={DRAW_DISTANCE}
            maintainVisibleContentPosition={NO_POSITION_ANCHOR}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
            ListHeaderComponent={ListHeader}
            {...deferredRowProps}
          />
        </HeaderContext>
      </Deferred>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {paddingBottom: SPACING.lg},
});
