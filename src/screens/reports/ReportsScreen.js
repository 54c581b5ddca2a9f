import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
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
import {useAccountantExport} from '~components/ledger/useAccountantExport';
import {MonthRangeSheet} from '~components/sheets/MonthRangeSheet';
import {useOverlays} from '~contexts/app';
import {getCalendarPeriod} from '~domain/periods';
import {formatPeriod} from '~formatting/periods';
import {useReport} from '~hooks/useReports';
import {useToday} from '~hooks/useToday';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {MonthlySection} from './components/MonthlySection';
import {PeriodTabs} from './components/PeriodTabs';
import {PreviousNet} from './components/PreviousNet';
import {RankingSection} from './components/RankingSection';
import {SummaryCard} from './components/SummaryCard';
import {VatSection} from './components/VatSection';

const PDF_ACTION = {
  icon: FileText,
  tone: 'info',
  title: ar.reports.pdf,
  description: ar.reports.pdfDescription,
};

export const ReportsScreen = ({route}) => {
  const today = useToday();
  const [monthRange, setMonthRange] = useState(
    () => route.params?.monthRange ?? getCalendarPeriod('month', today),
  );
  const {report, previous, projects, categories, monthlyTotals, hasVat, isEmpty, ...actions} =
    useReport(monthRange);
  const {showSheet} = useOverlays();
  const chooseExport = useAccountantExport();

  const choosePeriod = async () => {
    const choice = await showSheet(MonthRangeSheet, {initialRange: monthRange});
    if (choice) {
      setMonthRange(choice.monthRange ?? actions.getLedgerPeriod());
    }
  };

  return (
    <Screen>
      <TopBar hasPanel title={ar.reports.title} leading={<BackButton />}>
        {!isEmpty && (
          <HeaderButton
            variant="labelled"
            label={ar.reports.export}
            icon={FileSpreadsheet}
            onPress={() => chooseExport(monthRange, [{...PDF_ACTION, onPress: actions.sharePdf}])}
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
