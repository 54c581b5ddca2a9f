import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Button} from '~components/base/Button';
import {BackButton} from '~components/layout/BackButton';
import {HeaderButton} from '~components/layout/HeaderButton';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {EmptyPeriodState} from '~components/ledger/EmptyPeriodState';
import {ExportFormatSheet} from '~components/sheets/ExportFormatSheet';
import {MonthRangeSheet} from '~components/sheets/MonthRangeSheet';
import {useOverlays} from '~contexts/app';
import {getCalendarPeriod} from '~domain/periods';
import {formatPeriod} from '~formatting/periods';
import {useReport} from '~hooks/useReports';
import {useSpreadsheetExport} from '~hooks/useSpreadsheetExport';
import {useToday} from '~hooks/useToday';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {MonthlySection} from './components/MonthlySection';
import {PeriodTabs} from './components/PeriodTabs';
import {PreviousNet} from './components/PreviousNet';
import {RankingSection} from './components/RankingSection';
import {SummaryCard} from './components/SummaryCard';
import {VatSection} from './components/VatSection';

export const ReportsScreen = ({route}) => {
  const today = useToday();
  const [monthRange, setMonthRange] = useState(
    () => route.params?.monthRange ?? getCalendarPeriod('month', today),
  );
  const {report, previous, projects, categories, monthlyTotals, hasVat, isEmpty, ...actions} =
    useReport(monthRange);
  const {showSheet} = useOverlays();
  const {shareWorkbook, shareCsv} = useSpreadsheetExport();

  const choosePeriod = async () => {
    const choice = await showSheet(MonthRangeSheet, {initialRange: monthRange});
    if (choice) {
      setMonthRange(choice.monthRange ?? actions.getLedgerPeriod());
    }
  };

  const chooseExportFormat = () =>
    showSheet(ExportFormatSheet, {
      onSharePdf: actions.sharePdf,
      onShareWorkbook: () => shareWorkbook(monthRange),
      onShareCsv: () => shareCsv(monthRange),
    });

  return (
    <Screen>
      <TopBar hasPanel title={ar.reports.title} leading={<BackButton />}>
        {!isEmpty && (
          <HeaderButton
            variant="labelled"
            label={ar.reports.export}
            icon={FileSpreadsheet}
            onPress={chooseExportFormat}
          />
        )}
      </TopBar>
      <ScrollView contentContainerStyle={styles.content}>
        <HeaderPanel isOverlapped>
          <HeroAmount label={ar.reports.periodNet(formatPeriod(monthRange))} amount={report.net} />
          <PreviousNet {...previous} onPress={() => setMonthRange(previous.monthRange)} />
          <PeriodTabs monthRange={monthRange} onChange={setMonthRange} onOther={choosePeriod} />
        </HeaderPanel>
        {isEmpty ? (
          <EmptyPeriodState message={ar.reports.emptyMessage}>
            <Button variant="outline" label={ar.reports.choosePeriod} onPress={choosePeriod} />
          </EmptyPeriodState>
        ) : (
          <>
            <SummaryCard report={report} hasVat={hasVat} monthRange={monthRange} />
            <RankingSection ranking="projects" items={projects} monthRange={monthRange} />
            <RankingSection ranking="categories" items={categories} monthRange={monthRange} />
            {hasVat && <VatSection report={report} monthRange={monthRange} />}
            <MonthlySection
              key={`${monthRange.from}:${monthRange.to}`}
              monthlyTotals={monthlyTotals}
            />
          </>
        )}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingBottom: SPACING.md},
});
