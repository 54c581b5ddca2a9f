import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '~components/base/Button';
import {Link} from '~components/base/Link';
import {SegmentedControl} from '~components/base/SegmentedControl';
import {DiscardGuard} from '~components/forms/DiscardGuard';
import {SubmitButton} from '~components/forms/SubmitButton';
import {BackButton} from '~components/layout/BackButton';
import {Footer} from '~components/layout/Footer';
import {HeaderButton} from '~components/layout/HeaderButton';
import {Screen} from '~components/layout/Screen';
import {Section} from '~components/layout/Section';
import {TopBar} from '~components/layout/TopBar';
import {listOptions} from '~components/ledger/options';
import {EmptyState} from '~components/lists/EmptyState';
import {getRowPosition} from '~components/lists/GroupedRow';
import {VirtualList} from '~components/lists/VirtualList';
import {useOverlays, useToasts} from '~contexts/app';
import {calculateUnscheduledAmount, MAX_INSTALMENT_COUNT} from '~domain/schedule';
import {useProjectAccount} from '~hooks/useSchedule';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {CoverageSummary} from './components/CoverageSummary';
import {ArrangeRow, EditorRow} from './components/EditorRows';
import {MonthlyFields} from './components/MonthlyFields';
import {ScheduleRowSheet} from './components/ScheduleRowSheet';
import {useScheduleEditor} from './hooks/useScheduleEditor';

const TEMPLATE_OPTIONS = listOptions(ar.schedule.templates);

const getRowKey = (_row, index) => String(index);

export const ScheduleFormScreen = ({route}) => {
  const account = useProjectAccount(route.params.projectId);
  const editor = useScheduleEditor(account);
  const {showSheet} = useOverlays();
  const {clearTransientToasts} = useToasts();
  const [isArranging, setIsArranging] = useState(false);
  const {form, template, rows} = editor;
  const {contractValue} = account.totals;
  useEffect(clearTransientToasts, [clearTransientToasts]);

  const openRowSheet = (row, onSave) =>
    showSheet(ScheduleRowSheet, {
      row,
      contractValue,
      unscheduledAmount: calculateUnscheduledAmount(rows, contractValue),
      onSave,
    });

  const renderRow = ({item, index}) =>
    isArranging ? (
      <ArrangeRow
        row={item}
        {...getRowPosition(index, rows)}
        onMove={offset => editor.swapRows(index, index + offset)}
        onRemove={() => editor.removeRow(index)}
      />
    ) : (
      <EditorRow
        row={item}
        contractValue={contractValue}
        {...getRowPosition(index, rows)}
        onPress={() => openRowSheet(item, fields => editor.updateRow(index, fields))}
      />
    );

  const header = (
    <Section style={styles.header}>
      <SegmentedControl
        options={TEMPLATE_OPTIONS}
        value={template}
        onChange={value => form.setFieldValue('template', value)}
      />
      {template === 'monthly' && <MonthlyFields control={form.control} />}
    </Section>
  );

  const addRowButton = (
    <Button
      variant="outline"
      layout="compact"
      icon={Plus}
      label={ar.schedule.addRow}
      onPress={() => openRowSheet(undefined, editor.addRow)}
    />
  );

  const emptyState = template === 'custom' && (
    <EmptyState drawing="wall" title={ar.schedule.noRowsTitle} message={ar.schedule.noRows}>
      {addRowButton}
    </EmptyState>
  );

  const rowActions = (
    <Section style={styles.rowActions}>
      {rows.length < MAX_INSTALMENT_COUNT && addRowButton}
      {rows.length > 0 && (
        <Link
          icon={isArranging ? Check : ArrowUpDown}
          label={isArranging ? ar.schedule.finishArranging : ar.schedule.arrange}
          onPress={() => setIsArranging(!isArranging)}
        />
      )}
    </Section>
  );

  return (
    <Screen>
      <DiscardGuard form={form} />
      <TopBar title={ar.schedule.title} subtitle={account.project.name} leading={<BackButton />}>
        {account.instalments.length > 0 && (
          <HeaderButton label={ar.schedule.delete} icon={Trash} onPress={editor.deleteSchedule} />
        )}
      </TopBar>
      <VirtualList
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        header={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={rowActions}
      />
      <Footer>
        {rows.length > 0 && <CoverageSummary rows={rows} contractValue={contractValue} />}
        <SubmitButton form={form} label={ar.schedule.save} />
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {paddingTop: SPACING.lg},
  rowActions: {gap: SPACING.xs},
});
