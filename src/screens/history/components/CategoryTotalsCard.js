import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Card} from '~components/base/Card';
import {Link} from '~components/base/Link';
import {ProgressBar} from '~components/base/ProgressBar';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {useCategory} from '~hooks/useCategories';
import {HEIGHTS, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

const COLLAPSED_ROW_COUNT = 3;

const CategoryTotal = ({categoryId, amount, percent}) => {
  const category = useCategory(categoryId);

  return (
    <Row accessible>
      <Text variant="caption" numberOfLines={1} style={styles.name}>
        {isolateText(category?.name ?? '')}
      </Text>
      <ProgressBar percent={percent} color="accent" />
      <View style={styles.amount}>
        <Amount amount={amount} variant="caption" align="end" />
      </View>
    </Row>
  );
};

/** `categoryTotals` are sorted by amount, and each bar is in proportion to the first. */
export const CategoryTotalsCard = ({categoryTotals}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownTotals = isExpanded ? categoryTotals : categoryTotals.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card style={styles.card}>
      <Row variant="spread" style={styles.heading}>
        <Text role="heading" weight="bold">
          {ar.expenseHistory.byCategory}
        </Text>
        {categoryTotals.length > COLLAPSED_ROW_COUNT && (
          <Link
            label={isExpanded ? ar.common.showLess : ar.common.showAll}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      {shownTotals.map(({categoryId, total: amount}) => (
        <CategoryTotal
          key={categoryId}
          categoryId={categoryId}
          amount={amount}
          percent={(amount / categoryTotals[0].total) * 100}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 6, paddingTop: 2, paddingBottom: SPACING.md},
  heading: {minHeight: HEIGHTS.touchTarget, marginBottom: -6},
  name: {width: '34%'},
  amount: {width: '36%', alignItems: 'flex-end'},
});
