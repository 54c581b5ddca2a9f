import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '~components/base/Card';
import {ChipGroup} from '~components/base/ChipGroup';
import {Section} from '~components/layout/Section';
import {MonthRangeChip} from '~components/ledger/MonthRangeChip';
import {VirtualList} from '~components/lists/VirtualList';
import {formatDate} from '~formatting/dates';
import {formatClosingLabel, formatStatementPeriod} from '~formatting/documents';
import {useStatement} from '~hooks/useDocuments';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {AmountPanel} from './components/AmountPanel';
import {DetailLine} from './components/DetailLine';
import {DocumentScreen} from './components/DocumentScreen';
import {Letterhead} from './components/Letterhead';
import {BalanceRow, StatementRow} from './components/StatementRows';

const renderLine = ({item}) => <StatementRow line={item} />;

export const StatementScreen = ({route}) => {
  const [monthRange, setMonthRange] = useState();
  const {settings, today, clientName, projectName, statement, share} = useStatement({
    ...route.params,
    monthRange,
  });

  const header = (
    <>
      <Section style={styles.summary}>
        <ChipGroup>
          <MonthRangeChip monthRange={monthRange} onChange={setMonthRange} />
        </ChipGroup>
        <Card>
          <Letterhead settings={settings} subtitles={[formatDate(today)]} />
          <DetailLine label={ar.fields.clientId} value={clientName} />
          {projectName && <DetailLine label={ar.fields.projectId} value={projectName} />}
          <DetailLine label={ar.period.title} value={formatStatementPeriod(monthRange)} />
          <AmountPanel
            label={formatClosingLabel(statement.closingBalance, monthRange)}
            amount={statement.closingBalance}
          />
        </Card>
      </Section>
      <BalanceRow isFirst label={ar.statement.openingBalance} amount={statement.openingBalance} />
    </>
  );

  return (
    <DocumentScreen title={ar.statement.title} onShare={share}>
      <VirtualList
        data={statement.lines}
        renderItem={renderLine}
        header={header}
        ListFooterComponent={
          <BalanceRow
            isLast
            label={ar.statement.closingBalance}
            amount={statement.closingBalance}
          />
        }
      />
    </DocumentScreen>
  );
};

const styles = StyleSheet.create({
  summary: {gap: SPACING.sm, paddingTop: SPACING.sm + 2},
});
