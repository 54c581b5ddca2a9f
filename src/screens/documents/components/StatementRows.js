import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Badge} from '~components/base/Badge';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {getFutureDateBadge} from '~components/ledger/futureDateBadge';
import {GroupedRow} from '~components/lists/GroupedRow';
import {formatAmount} from '~domain/money';
import {formatDate} from '~formatting/dates';
import {describeStatementLine} from '~formatting/statement';
import {formatList} from '~formatting/text';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateNumber, isolateText} from '~translations/bidi';

import {DocumentRow} from './DocumentRow';

const formatChange = change => `${change > 0 ? '+' : ''}${formatAmount(change)}`;

const describeLine = (line, hasProjectName) => {
  const {title, detail, reference} = describeStatementLine(line);
  const caption = formatList(formatDate(line.date), detail, reference);
  return {
    title,
    caption: hasProjectName ? `${caption}\n${isolateText(line.projectName)}` : caption,
  };
};

/** `columns` is a result of `useFigureColumns`. */
export const StatementHead = ({title, columns}) => {
  const renderTitle = text => (
    <Text variant="small" color="textSecondary" align="end" style={columns.heading}>
      {text}
    </Text>
  );
  return (
    <GroupedRow isFirst>
      <Row gap={SPACING.md} style={styles.head}>
        <Text variant="small" color="textSecondary" numberOfLines={2} style={styles.title}>
          {isolateText(title)}
        </Text>
        {columns && (
          <View style={columns.container}>
            {renderTitle(ar.statement.change)}
            {renderTitle(ar.statement.balance)}
          </View>
        )}
      </Row>
    </GroupedRow>
  );
};

export const OpeningBalanceRow = ({amount}) => (
  <DocumentRow title={ar.statement.openingBalance}>
    <Amount amount={amount} weight="semibold" align="end" />
  </DocumentRow>
);

export const StatementRow = memo(({line, today, hasProjectName, columns, isLast}) => {
  const change = line.debit - line.credit;
  return (
    <DocumentRow
      {...describeLine(line, hasProjectName)}
      badge={line.isFuture && <Badge {...getFutureDateBadge(line, today)} />}
      isLast={isLast}>
      <View style={columns.container}>
        <Text
          weight="semibold"
          color={change < 0 ? 'success' : 'text'}
          align="end"
          style={columns.figure}>
          {isolateNumber(formatChange(change))}
        </Text>
        <Text color="textSecondary" align="end" style={columns.figure}>
          {isolateNumber(formatAmount(line.balance))}
        </Text>
      </View>
    </DocumentRow>
  );
});

export const PendingChequeRow = memo(({line, hasProjectName, isLast}) => (
  <DocumentRow {...describeLine(line, hasProjectName)} isLast={isLast}>
    <Amount amount={line.amount} weight="semibold" align="end" />
  </DocumentRow>
));

const styles = StyleSheet.create({
  head: {paddingVertical: SPACING.sm + 2},
  title: {flex: 1},
});
