import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {getSignColor} from '~components/ledger/appearance';
import {GroupedRow} from '~components/lists/GroupedRow';
import {formatAmount} from '~domain/money';
import {formatDate} from '~formatting/dates';
import {formatStatementLine} from '~formatting/documents';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateNumber, isolateText} from '~translations/bidi';

export const BalanceRow = ({label, amount, isFirst, isLast}) => (
  <GroupedRow isFirst={isFirst} isLast={isLast}>
    <Row accessible variant="spread" style={styles.row}>
      <Text weight="bold">{label}</Text>
      <Amount amount={amount} color={getSignColor(amount)} align="end" />
    </Row>
  </GroupedRow>
);

export const StatementRow = memo(({line}) => (
  <GroupedRow>
    <Row accessible style={styles.row}>
      <View style={styles.description}>
        <Text weight="semibold" numberOfLines={1}>
          {isolateText(line.projectName)}
        </Text>
        <Text variant="small" color="textSecondary">
          {formatStatementLine(line)}
        </Text>
        <Text variant="small" color="textSecondary">
          {formatDate(line.date)}
        </Text>
      </View>
      <View style={styles.figures}>
        <Amount
          amount={line.credit ? line.credit : line.debit}
          color={line.credit ? 'success' : 'text'}
          align="end"
        />
        <Text variant="small" color="textSecondary" align="end">
          {line.credit ? ar.statement.credit : ar.statement.debit}
        </Text>
        <Text variant="small" color="textSecondary" align="end">
          {`${ar.statement.balance} ${isolateNumber(formatAmount(line.balance))}`}
        </Text>
      </View>
    </Row>
  </GroupedRow>
));

const styles = StyleSheet.create({
  row: {paddingVertical: SPACING.md},
  description: {flex: 1},
  figures: {maxWidth: '50%', alignItems: 'flex-end'},
});
