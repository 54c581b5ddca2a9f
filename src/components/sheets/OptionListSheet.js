import Check from 'lucide-react-native/icons/check';
import {useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {createSearchIndex, searchItems} from '~domain/search';
import {formatList} from '~formatting/text';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

import {Divider} from '../base/Divider';
import {Icon} from '../base/Icon';
import {IconTile} from '../base/IconTile';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import {NoMatchState} from '../lists/NoMatchState';
import {SearchField} from '../lists/SearchField';
import {VirtualList} from '../lists/VirtualList';
import {SheetLayout} from '../overlays/SheetLayout';

/** Above this count, a choice is made from a searchable list. */
export const MAX_PICKER_OPTIONS = 12;

const ROW_HEIGHT = 60;
const MAX_VISIBLE_ROWS = 8.5;

const getOptionKey = option => option.value;

const OptionRow = ({option: {label, description, icon, tone}, isSelected, isFirst, onPress}) => (
  <View style={styles.padded}>
    {!isFirst && <Divider />}
    <Touchable
      role="radio"
      label={formatList(label, description)}
      aria-checked={isSelected}
      style={styles.row}
      onPress={onPress}>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <View style={styles.labels}>
        <Text weight={isSelected ? 'bold' : 'medium'} numberOfLines={2}>
          {isolateText(label)}
        </Text>
        {Boolean(description) && (
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {isolateText(description)}
          </Text>
        )}
      </View>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Touchable>
  </View>
);

/** Closes with the value of the chosen option. */
export const OptionListSheet = ({title, options, value, onClose}) => {
  const [query, setQuery] = useState('');
  const listRef = useRef(null);
  const hasQuery = query !== '';
  const searchIndex = useMemo(
    () => hasQuery && createSearchIndex(options, item => `${item.label} ${item.description ?? ''}`),
    [hasQuery, options],
  );

  const changeQuery = text => {
    setQuery(text);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  };

  return (
    <SheetLayout title={title} isScrollable={false}>
      {options.length > MAX_PICKER_OPTIONS && (
        <View style={styles.padded}>
          <SearchField
            variant="sheet"
            label={ar.common.search}
            query={query}
            onChange={changeQuery}
          />
        </View>
      )}
      <View
        style={[styles.list, {height: Math.min(options.length, MAX_VISIBLE_ROWS) * ROW_HEIGHT}]}>
        <VirtualList
          ref={listRef}
          data={hasQuery ? searchItems(searchIndex, query) : options}
          initialRowCount={Math.ceil(MAX_VISIBLE_ROWS)}
          keyExtractor={getOptionKey}
          contentContainerStyle={undefined}
          renderItem={({item, index}) => (
            <OptionRow
              option={item}
              isFirst={index === 0}
              isSelected={item.value === value}
              onPress={() => onClose(item.value)}
            />
          )}
          ListEmptyComponent={
            <NoMatchState
              message={ar.common.noMatchMessage}
              clearLabel={ar.common.showAll}
              onClear={() => setQuery('')}
            />
          }
        />
      </View>
    </SheetLayout>
  );
};

const styles = StyleSheet.create({
  padded: {paddingHorizontal: SPACING.xl},
  list: {flexShrink: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: ROW_HEIGHT - 1,
    paddingVertical: SPACING.sm,
  },
  labels: {flex: 1},
});
