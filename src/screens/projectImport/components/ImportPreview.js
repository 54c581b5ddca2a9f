import Building from 'lucide-react-native/icons/building-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {SectionHeading} from '~components/layout/SectionHeading';
import {STATUS_APPEARANCE} from '~components/ledger/appearance';
import {EmptyState} from '~components/lists/EmptyState';
import {EntryRow} from '~components/lists/EntryRow';
import {getRowPosition, GroupedRow} from '~components/lists/GroupedRow';
import {MenuRow} from '~components/lists/MenuRow';
import {VirtualList} from '~components/lists/VirtualList';
import {formatAmount} from '~domain/money';
import {formatDate} from '~formatting/dates';
import {formatPercent} from '~formatting/numbers';
import {formatRowIssue, shortenCellText} from '~formatting/projectImport';
import {formatList} from '~formatting/text';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateNumber} from '~translations/bidi';

import {ImportSummary} from './ImportSummary';

const IssueRow = ({row, position}) => (
  <GroupedRow {...position}>
    <MenuRow
      icon={TriangleAlert}
      tone="warning"
      title={ar.projectImport.row(row.rowNumber, shortenCellText(row.name))}
      description={formatRowIssue(row)}
    />
  </GroupedRow>
);

const ProjectRow = ({row: {project}, position}) => {
  const {status, progress} = project;
  const {icon, tone} = STATUS_APPEARANCE[status];
  return (
    <EntryRow
      icon={Building}
      tone="info"
      title={project.name}
      subtitle={formatList(project.clientName, formatDate(project.startDate))}
      note={progress > 0 && `${ar.fields.progress} ${formatPercent(progress)}`}
      amount={project.contractValue}
      caption={
        project.paid > 0 && ar.projectImport.paidAmount(isolateNumber(formatAmount(project.paid)))
      }
      badge={status === 'active' ? undefined : {icon, tone, text: ar.statuses[status]}}
      {...position}
    />
  );
};

const ITEM_COMPONENTS = {heading: SectionHeading, issue: IssueRow, project: ProjectRow};

const renderItem = ({item: {type, props}}) => {
  const Component = ITEM_COMPONENTS[type];
  return <Component {...props} />;
};

const listSectionItems = (type, title, rows) =>
  rows.length === 0
    ? []
    : [
        {id: type, type: 'heading', props: {title}},
        ...rows.map((row, index) => ({
          id: `${type}-${row.rowNumber}`,
          type,
          props: {row, position: getRowPosition(index, rows)},
        })),
      ];

/** The totals, then `children`, then every row: first those that are skipped. */
export const ImportPreview = ({preview, children}) => {
  const {rows, issues} = preview;
  const strings = ar.projectImport;
  const items = useMemo(
    () => [
      ...listSectionItems('issue', ar.projectImport.skippedRows(issues.length), issues),
      ...listSectionItems('project', ar.projectImport.projects, rows),
    ],
    [issues, rows],
  );
  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      header={
        <View style={styles.header}>
          {rows.length > 0 ? (
            <ImportSummary preview={preview} />
          ) : (
            <EmptyState
              drawing="search"
              title={strings.nothingTitle}
              message={issues.length > 0 ? strings.allSkippedMessage : strings.noRowsMessage}
            />
          )}
          {children}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  header: {paddingTop: SPACING.lg},
});
