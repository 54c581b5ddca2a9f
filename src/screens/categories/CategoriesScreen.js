import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {StyleSheet, View} from 'react-native';

import {Button} from '~components/base/Button';
import {IconButton} from '~components/base/IconButton';
import {IconTile} from '~components/base/IconTile';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {BackButton} from '~components/layout/BackButton';
import {HeaderButton} from '~components/layout/HeaderButton';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {getCategoryIcon} from '~components/ledger/categoryIcons';
import {EmptyState} from '~components/lists/EmptyState';
import {getRowPosition, GroupedRow} from '~components/lists/GroupedRow';
import {VirtualList} from '~components/lists/VirtualList';
import {CategorySheet} from '~components/sheets/CategorySheet';
import {useOverlays} from '~contexts/app';
import {formatList} from '~formatting/text';
import {useCategoryActions, useCategoryUsage} from '~hooks/useCategories';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

export const CategoriesScreen = () => {
  const categories = useCategoryUsage();
  const {saveCategory, deleteCategory} = useCategoryActions();
  const {showSheet} = useOverlays();
  const openSheet = category => showSheet(CategorySheet, {category, onSave: saveCategory});

  const renderCategory = ({item: category, index}) => (
    <GroupedRow {...getRowPosition(index, categories)}>
      <Row gap={0} style={styles.row}>
        <IconTile icon={getCategoryIcon(category)} tone="warning" />
        <View accessible style={styles.names}>
          <Text weight="semibold">{isolateText(category.name)}</Text>
          <Text variant="caption" color="textSecondary">
            {category.expenseCount > 0
              ? ar.counts.expenses(category.expenseCount)
              : ar.categories.unused}
          </Text>
        </View>
        <IconButton
          label={formatList(ar.categories.editTitle, category.name)}
          icon={Pencil}
          onPress={() => openSheet(category)}
        />
        <IconButton
          label={formatList(ar.categories.delete, category.name)}
          icon={Trash}
          color={category.expenseCount > 0 ? 'textSecondary' : 'danger'}
          onPress={() => deleteCategory(category)}
        />
      </Row>
    </GroupedRow>
  );

  return (
    <Screen>
      <TopBar title={ar.categories.title} leading={<BackButton />}>
        <HeaderButton
          variant="accent"
          label={ar.categories.newTitle}
          icon={Plus}
          onPress={() => openSheet()}
        />
      </TopBar>
      <VirtualList
        data={categories}
        initialRowCount={10}
        renderItem={renderCategory}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            drawing="receipt"
            title={ar.categories.emptyTitle}
            message={ar.categories.emptyMessage}>
            <Button variant="accent" label={ar.categories.addFirst} onPress={() => openSheet()} />
          </EmptyState>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingVertical: SPACING.lg},
  row: {paddingVertical: SPACING.sm + 2, marginEnd: -SPACING.sm - 2},
  names: {flex: 1, marginStart: SPACING.sm + 2},
});
