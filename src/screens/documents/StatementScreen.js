import Calendar from 'lucide-react-native/icons/calendar';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';

import {ChipGroup} from '~components/base/ChipGroup';
import {Text} from '~components/base/Text';
import {HeaderButton} from '~components/layout/HeaderButton';
import {Section} from '~components/layout/Section';
import {MonthRangeChip} from '~components/ledger/MonthRangeChip';
import {VirtualList} from '~components/lists/VirtualList';
import {MonthRangeSheet} from '~components/sheets/MonthRangeSheet';
import {useOverlays} from '~contexts/app';
import {useStatement} from '~hooks/useDocuments';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {BankCard} from './components/BankCard';
import {DocumentScreen} from './components/DocumentScreen';
import {
  OpeningBalanceRow,
  PendingChequeRow,
  StatementHead,
  StatementRow,
} from './components/StatementRows';
import {StatementSummary} from './components/StatementSummary';
import {useFigureColumns} from './hooks/useFigureColumns';

const CHEQUES_HEAD = {id: 'chequesHead', type: 'chequesHead'};

const listItems = ({lines, pendingCheques}) =>
  pendingCheques.length > 0 ? [...lines, CHEQUES_HEAD, ...pendingCheques] : lines;

export const StatementScreen = ({route}) => {
  const {showSheet} = useOverlays();
  const [monthRange, setMonthRange] = useState();
  const {settings, today, clientName, projectName, statement, due, sharePdf} = useStatement({
    ...route.params,
    monthRange,
  });
  const {lines, pendingCheques} = statement;
  const items = useMemo(() => listItems(statement), [statement]);
  const columns = useFigureColumns(lines);

  const chooseMonths = async () => {
    const choice = await showSheet(MonthRangeSheet);
    if (choice) {
      setMonthRange(choice.monthRange);
    }
  };

  const renderItem = ({item}) => {
    const rowProps = {line: item, hasProjectName: !projectName};
    switch (item.type) {
      case CHEQUES_HEAD.type:
        return <StatementHead title={ar.statement.pendingCheques} />;
      case 'pending_cheque':
        return <PendingChequeRow {...rowProps} isLast={item === pendingCheques.at(-1)} />;
      default:
        return (
          <StatementRow
            {...rowProps}
            today={today}
            columns={columns}
            isLast={item === lines.at(-1)}
          />
        );
    }
  };

  const isEmpty = lines.length === 0;
  const header = (
    <>
      <Section style={styles.summary}>
        {monthRange && (
          <ChipGroup>
            <MonthRangeChip monthRange={monthRange} onChange={setMonthRange} />
          </ChipGroup>
        )}
        <StatementSummary statement={statement} monthRange={monthRange} due={due} />
        {isEmpty && (
          <Text color="textSecondary" align="center">
            {ar.statement.noLines}
          </Text>
        )}
      </Section>
      {!isEmpty && <StatementHead title={projectName ?? ar.common.allProjects} columns={columns} />}
      {!isEmpty && monthRange && <OpeningBalanceRow amount={statement.openingBalance} />}
    </>
  );

  return (
    <DocumentScreen
      title={ar.statement.title}
      subtitle={clientName}
      action={
        <HeaderButton
          variant="labelled"
          icon={Calendar}
          label={monthRange ? ar.period.title : ar.period.all}
          onPress={chooseMonths}
        />
      }
      onShare={sharePdf}>
      <VirtualList
        data={items}
        renderItem={renderItem}
        header={header}
        ListFooterComponent={
          <Section style={styles.footer}>
            <BankCard settings={settings} />
          </Section>
        }
      />
    </DocumentScreen>
  );
};

const styles = StyleSheet.create({
  summary: {paddingTop: SPACING.lg},
  footer: {paddingTop: SPACING.xs},
});
