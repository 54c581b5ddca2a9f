import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash-2';
import {View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Icon} from '~components/base/Icon';
import {IconButton} from '~components/base/IconButton';
import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {GroupedRow} from '~components/lists/GroupedRow';
import {createThemedStyles} from '~contexts/theme';
import {formatPercent} from '~formatting/numbers';
import {formatDueDate} from '~formatting/schedule';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {RADII, SPACING} from '~theme/metrics';
import {MAX_BAR_FONT_SCALE} from '~theme/typography';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

const RowTitles = ({row}) => {
  const styles = useStyles();
  return (
    <View style={styles.titles}>
      <Text weight="semibold" numberOfLines={2}>
        {isolateText(row.name)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatDueDate(row.dueDate)}
      </Text>
    </View>
  );
};

export const EditorRow = ({row, contractValue, isFirst, isLast, onPress}) => {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        label={formatList(row.name, formatDueDate(row.dueDate), formatMoney(row.amount))}
        style={styles.row}
        onPress={onPress}>
        {row.amount <= contractValue && contractValue > 0 && (
          <View style={styles.percentTile}>
            <Text variant="small" weight="bold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {formatPercent(Math.round((row.amount / contractValue) * 100))}
            </Text>
          </View>
        )}
        <RowTitles row={row} />
        <View style={styles.amount}>
          <Amount amount={row.amount} align="end" />
        </View>
        <Icon icon={ChevronLeft} color="textSecondary" size={18} />
      </Touchable>
    </GroupedRow>
  );
};

/** `onMove` takes -1 for up and 1 for down. */
export const ArrangeRow = ({row, isFirst, isLast, onMove, onRemove}) => {
  const styles = useStyles();
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <View style={[styles.row, styles.arrangeRow]}>
        <RowTitles row={row} />
        <IconButton
          icon={ArrowUp}
          color="text"
          label={formatList(ar.schedule.moveUp, row.name)}
          isDisabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={ArrowDown}
          color="text"
          label={formatList(ar.schedule.moveDown, row.name)}
          isDisabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton
          icon={Trash}
          color="danger"
          label={formatList(ar.schedule.removeRow, row.name)}
          onPress={onRemove}
        />
      </View>
    </GroupedRow>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md},
  arrangeRow: {gap: 0, marginEnd: -SPACING.sm},
  percentTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 42,
    height: 42,
    marginEnd: 2,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  titles: {flex: 1},
  amount: {maxWidth: '40%'},
}));
