import {StyleSheet, View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {IconTile} from '~components/base/IconTile';
import {ProgressBar} from '~components/base/ProgressBar';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {getSignColor} from '~components/ledger/appearance';
import {getCategoryIcon} from '~components/ledger/categoryIcons';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {SPACING} from '~theme/metrics';
import {isolateText} from '~translations/bidi';

import {useOpenFigure} from '../hooks/useOpenFigure';

/** `items` are sorted by amount, so the longest bar is the first gain or the last loss. */
const calculateBarPercent = (amount, items) =>
  amount && (Math.abs(amount) / Math.max(items[0].amount, -items.at(-1).amount)) * 100;

/** A project's net or a category's total, which opens its entries. `item` is one of `items`. */
export const RankingRow = ({item, items, monthRange, isDetailed = false}) => {
  const formatMoney = useMoneyFormatter();
  const openFigure = useOpenFigure(monthRange);
  const {id, name, clientName, category, amount} = item;
  const netColor = amount < 0 ? 'danger' : 'success';

  return (
    <Touchable
      label={formatList(name, clientName, formatMoney(amount))}
      style={[styles.row, isDetailed && styles.detailedRow]}
      onPress={() =>
        category ? openFigure('expenses', {categoryId: id}) : openFigure('net', {projectId: id})
      }>
      {category && <IconTile icon={getCategoryIcon(category)} tone="warning" size={36} />}
      <View style={styles.content}>
        <Row>
          <View style={styles.names}>
            <Text weight="medium" numberOfLines={2}>
              {isolateText(name)}
            </Text>
            {isDetailed && clientName && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {isolateText(clientName)}
              </Text>
            )}
          </View>
          <Amount amount={amount} color={getSignColor(amount)} align="end" />
        </Row>
        <Row>
          <ProgressBar
            percent={calculateBarPercent(amount, items)}
            color={category ? 'accent' : netColor}
          />
        </Row>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    paddingVertical: SPACING.sm,
  },
  detailedRow: {paddingTop: SPACING.md, paddingBottom: SPACING.lg},
  content: {flex: 1, gap: SPACING.xs + 2},
  names: {flex: 1, minWidth: '45%'},
});
